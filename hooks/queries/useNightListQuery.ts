import { keepPreviousData, skipToken } from '@tanstack/react-query';

import type { NightFilter } from '@/services/history';

import { useServices } from '../useServices';
import { useQueryInView } from './useQueryInView';

/** It waits while there is no filter yet. */
export function useNightListQuery(filter: NightFilter | undefined, limit: number) {
  const { history } = useServices();
  return useQueryInView({
    queryKey: ['nightList', filter, limit],
    queryFn: filter ? () => history.list(filter, limit) : skipToken,
    placeholderData: keepPreviousData,
  });
}
