import { keepPreviousData } from '@tanstack/react-query';

import type { TrendView } from '@/services/history/trends';

import { useServices } from '../useServices';
import { useQueryInView } from './useQueryInView';

export function useTrendQuery(view: TrendView) {
  const { history } = useServices();
  return useQueryInView({
    queryKey: ['trend', view],
    queryFn: () => history.trend(view),
    placeholderData: keepPreviousData,
  });
}
