import { keepPreviousData } from '@tanstack/react-query';

import { useAppStore } from '../useAppStore';
import { useServices } from '../useServices';
import { useQueryInView } from './useQueryInView';

export function useTonightTagsQuery() {
  const { tonightTags } = useServices();
  const planned = useAppStore('settings', (settings) => settings.plannedTags);
  const factors = useAppStore('factors', (state) => state.factors);
  const runningId = useAppStore('session', ({ night }) => night?.id);
  return useQueryInView({
    queryKey: ['tonightTags', planned, factors, runningId],
    queryFn: () => tonightTags.get(),
    placeholderData: keepPreviousData,
    // A plan runs out with the clock.
    staleTime: 0,
  });
}
