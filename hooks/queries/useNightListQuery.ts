import { keepPreviousData } from '@tanstack/react-query';

import { useServices } from '../useServices';
import { useQueryInView } from './useQueryInView';

export function useNightListQuery(limit: number) {
  const { nights } = useServices();
  return useQueryInView({
    queryKey: ['nightList', limit],
    queryFn: () => nights.list(limit),
    placeholderData: keepPreviousData,
  });
}
