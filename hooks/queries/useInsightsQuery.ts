import { keepPreviousData } from '@tanstack/react-query';

import { useAppStore } from '../useAppStore';
import { useServices } from '../useServices';
import { useQueryInView } from './useQueryInView';

export function useInsightsQuery() {
  const { statistics } = useServices();
  const factors = useAppStore('factors', (state) => state.factors);
  return useQueryInView({
    queryKey: ['insights', factors],
    queryFn: () => statistics.insights(factors),
    placeholderData: keepPreviousData,
  });
}
