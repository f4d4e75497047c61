import type { Services } from '@/services';

import { useNightsQuery } from './useNightsQuery';

const loadClipBytes = (services: Services) => services.nights.clipBytes();

/** The space that all clips take, or undefined until it is known. */
export function useClipBytes(): number | undefined {
  return useNightsQuery(loadClipBytes).data;
}
