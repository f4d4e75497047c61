import { skipToken } from '@tanstack/react-query';

import type { Correction } from '@/data/night/corrections';
import type { Night } from '@/types/records';

import { useServices } from '../useServices';
import { useQueryInView } from './useQueryInView';

/** The Report as it would be after a correction. */
export function usePreviewQuery(night: Night, correction: Correction | null) {
  const { nights } = useServices();
  return useQueryInView({
    queryKey: ['preview', night.id, correction],
    queryFn: correction ? () => nights.preview(night, correction) : skipToken,
    // Each step of a picker makes a whole Report.
    gcTime: 0,
  });
}
