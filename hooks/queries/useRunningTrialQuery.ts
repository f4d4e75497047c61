import { useServices } from '../useServices';
import { useQueryInView } from './useQueryInView';

export function useRunningTrialQuery() {
  const { trials } = useServices();
  return useQueryInView({ queryKey: ['runningTrial'], queryFn: () => trials.running() });
}
