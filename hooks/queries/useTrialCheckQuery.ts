import { useServices } from '../useServices';
import { useQueryInView } from './useQueryInView';

export function useTrialCheckQuery(nightId: string) {
  const { trials } = useServices();
  return useQueryInView({
    queryKey: ['trialCheck', nightId],
    queryFn: () => trials.checkOf(nightId),
  });
}
