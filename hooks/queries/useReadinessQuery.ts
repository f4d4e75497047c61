import { useServices } from '../useServices';
import { useQueryInView } from './useQueryInView';

const ASK_EVERY_MS = 2000;

/** Keeps asking while in view, so that a warning leaves as the phone is plugged in. */
export function useReadinessQuery() {
  const { readiness } = useServices();
  const { data, refetch } = useQueryInView({
    queryKey: ['readiness'],
    queryFn: async () => ({
      warnings: await readiness.warnings(),
      batteryOptimised: await readiness.isBatteryOptimised(),
    }),
    staleTime: 0,
    refetchInterval: ASK_EVERY_MS,
  });
  return { warnings: [], batteryOptimised: false, ...data, refetch };
}
