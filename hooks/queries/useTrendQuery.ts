import { keepPreviousData } from '@tanstack/react-query';

import type { TrendPeriod } from '@/services/statistics/trends';

import { useServices } from '../useServices';
import { useQueryInView } from './useQueryInView';

export function useTrendQuery(period: TrendPeriod, until?: string) {
  const { statistics } = useServices();
  return useQueryInView({
    queryKey: ['trend', period, until],
    queryFn: () => statistics.trend(period, until),
    placeholderData: keepPreviousData,
  });
}
