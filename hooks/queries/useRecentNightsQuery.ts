import type { Services } from '@/services';

import { useServices } from '../useServices';
import { useQueryInView } from './useQueryInView';

/** `report` is the latest night that has a score, or failing that the latest night. */
async function loadRecentNights(nights: Services['nights']) {
  const [latest] = await nights.list(1);
  const shown = (await nights.lastScored()) ?? latest;
  return {
    report: shown ? await nights.report(shown.id) : null,
    // A false start has no tags of its own worth repeating.
    lastFactorIds: (latest?.factorIds.length ? latest : shown)?.factorIds ?? [],
  };
}

export function useRecentNightsQuery() {
  const { nights } = useServices();
  return useQueryInView({ queryKey: ['recentNights'], queryFn: () => loadRecentNights(nights) });
}
