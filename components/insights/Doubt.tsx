import { useTranslation } from 'react-i18next';

import { Caption, Notice, Strong } from '@/components/ui';
import { factorLabel } from '@/i18n/factorNames';
import type { FactorInsight } from '@/services/statistics/insights';
import { clamp } from '@/utils/numbers';

// Two scores are never more than 100 apart, however wide the interval of a few nights is.
const points = (end: number) => clamp(Math.round(Math.abs(end)), 1, 100);

/** How sure a difference is, and what else could explain it. */
export function Doubt({ row: { interval, companions, tagged } }: { row: FactorInsight }) {
  const { t, i18n } = useTranslation('insights', { keyPrefix: 'doubt' });
  const sure = interval.low > 0 || interval.high < 0;
  const direction = interval.low > 0 ? 'higher' : 'lower';
  const ends = { low: points(interval.low), high: points(interval.high) };
  const names = companions.map(({ factor, nights }) =>
    t('companion', { name: factorLabel(factor, i18n.language), nights, total: tagged.nights }),
  );

  return (
    <>
      <Caption>
        <Strong fontSize={13} color="textSoft">
          {t(sure ? 'sure' : 'unsure')}
        </Strong>{' '}
        {t(sure ? direction : 'either', ends)}
      </Caption>
      {names.length > 0 && (
        <Notice icon="link" message={t('together', { names: names.join(', ') })} />
      )}
    </>
  );
}
