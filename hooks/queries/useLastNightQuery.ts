import { useServices } from '../useServices';
import { useQueryInView } from './useQueryInView';

/** Last night's Report, or null before the first night. */
export function useLastNightQuery() {
  const { nights } = useServices();
  return useQueryInView({
    queryKey: ['lastNight'],
    queryFn: () => nights.last().then((night) => night && nights.report(night.id)),
  });
}
