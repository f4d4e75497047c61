import { useServices } from '../useServices';
import { useQueryInView } from './useQueryInView';

/** The space that all clips take. */
export function useClipBytesQuery() {
  const { nights } = useServices();
  return useQueryInView({ queryKey: ['clipBytes'], queryFn: () => nights.clipBytes() });
}
