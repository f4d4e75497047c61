import { useTranslation } from 'react-i18next';

import type { PlottedBar } from '@/components/ui/Plot';
import { HEAVY_FROM_DB, intensityOf, MODERATE_FROM_DB } from '@/detection/score';
import { useFormats } from '@/hooks/useFormats';
import type { TrendMetric } from '@/services/history/trends';
import { HEAVY_FROM_SCORE, MODERATE_FROM_SCORE, scoreBand } from '@/theme/palette';

interface Scale {
  /** Where the bars begin. No bedroom is near 0 dB. */
  floor: number;
  guides: number[];
  /** A smaller change from one period to the next is ordinary, and gets no colour. */
  notableChange: number;
  toneOf(value: number): PlottedBar['tone'];
}

const SCALES: Record<TrendMetric, Scale> = {
  score: {
    floor: 0,
    guides: [MODERATE_FROM_SCORE, HEAVY_FROM_SCORE],
    notableChange: 5,
    toneOf: scoreBand,
  },
  snoreMin: { floor: 0, guides: [30, 60], notableChange: 10, toneOf: () => 'blue' },
  meanDb: {
    floor: 30,
    guides: [MODERATE_FROM_DB, HEAVY_FROM_DB],
    notableChange: 3,
    toneOf: intensityOf,
  },
};

/** How a trend draws and words one of its measures. */
export function useTrendMetric(metric: TrendMetric) {
  const { t } = useTranslation('history', { keyPrefix: 'trend' });
  const formats = useFormats();
  const withUnit = { score: formats.number, snoreMin: formats.minutes, meanDb: formats.decibels };
  return {
    ...SCALES[metric],
    withUnit: withUnit[metric],
    name: t(`${metric}.name`),
    average: t(`${metric}.average`),
  };
}
