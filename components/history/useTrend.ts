import { useCallback, useState } from 'react';

import { useNightsQuery } from '@/hooks/useNightsQuery';
import type { Services } from '@/services';
import type { TrendPeriod } from '@/services/statistics/trends';

export type TrendQuery = ReturnType<typeof useTrend>;

export function useTrend() {
  const [view, setView] = useState<{ period: TrendPeriod; until?: string }>({ period: 'week' });
  const query = useNightsQuery(
    useCallback((app: Services) => app.statistics.trend(view.period, view.until), [view]),
  );
  return { ...query, view, setView };
}
