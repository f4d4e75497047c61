import { keepPreviousData } from '@tanstack/react-query';

import type { SummaryPeriod } from '@/services/transfer/summary/load';

import { useAppStore } from '../useAppStore';
import { useServices } from '../useServices';
import { useQueryInView } from './useQueryInView';

export function useSummaryQuery(period: SummaryPeriod) {
  const { transfer } = useServices();
  const factors = useAppStore('factors', (state) => state.factors);
  const sharesRoom = useAppStore('settings', (state) => state.sharesRoom);
  return useQueryInView({
    queryKey: ['summary', period, factors, sharesRoom],
    queryFn: () => transfer.summary(period),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
}
