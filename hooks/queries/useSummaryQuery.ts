import { useServices } from '../useServices';
import { useQueryInView } from './useQueryInView';

export function useSummaryQuery() {
  const { transfer } = useServices();
  return useQueryInView({ queryKey: ['summary'], queryFn: () => transfer.summary() });
}
