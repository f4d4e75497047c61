import { useServices } from '../useServices';
import { useQueryInView } from './useQueryInView';

export function useDamagedNightsQuery() {
  const { nights } = useServices();
  return useQueryInView({ queryKey: ['damagedNights'], queryFn: () => nights.damaged() });
}
