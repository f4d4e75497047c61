import { useServices } from '../useServices';
import { useQueryInView } from './useQueryInView';

export function useReportQuery(id: string) {
  const { nights } = useServices();
  return useQueryInView({ queryKey: ['report', id], queryFn: () => nights.report(id) });
}
