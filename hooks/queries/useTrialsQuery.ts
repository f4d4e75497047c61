import { useServices } from '../useServices';
import { useQueryInView } from './useQueryInView';

export function useTrialsQuery() {
  const { trials } = useServices();
  return useQueryInView({
    queryKey: ['trials'],
    queryFn: async () => ({ all: await trials.list(), unanswered: await trials.unanswered() }),
  });
}
