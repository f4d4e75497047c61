import { keepPreviousData } from '@tanstack/react-query';

import { headlineOf, withTrials } from '@/services/trials';

import { useAppStore } from '../useAppStore';
import { useServices } from '../useServices';
import { useQueryInView } from './useQueryInView';

export function useInsightsQuery() {
  const services = useServices();
  const factors = useAppStore('factors', (state) => state.factors);
  return useQueryInView({
    queryKey: ['insights', factors],
    async queryFn() {
      const insights = await services.insights.load(factors);
      const trials = await services.trials.list();
      const rows = withTrials(insights.rows, trials);
      return { ...insights, rows, headline: headlineOf(rows, trials), latestTrial: trials[0] };
    },
    placeholderData: keepPreviousData,
  });
}
