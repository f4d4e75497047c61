import { useState } from 'react';

import { useTrendQuery } from '@/hooks/queries/useTrendQuery';
import type { TrendPeriod } from '@/services/statistics/trends';

export type TrendQuery = ReturnType<typeof useTrend>;

export function useTrend() {
  const [view, setView] = useState<{ period: TrendPeriod; until?: string }>({ period: 'week' });
  const { data, isError, refetch } = useTrendQuery(view.period, view.until);
  return { data, isError, refetch, view, setView };
}
