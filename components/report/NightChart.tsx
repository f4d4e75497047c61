import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { Caption, Measured } from '@/components/ui';
import { Bars, BARS_HEIGHT, type Bar } from '@/components/ui/Bars';
import { useFormats } from '@/hooks/useFormats';
import { snoringByHour } from '@/services/statistics/snoring';
import type { NightReport } from '@/types/records';

// A minute of snoring should not fill the chart just because the other hours had none.
const LEAST_FULL_SCALE_MIN = 5;

/** Minutes of snoring in each hour of the clock. */
export function NightChart({ report }: { report: NightReport }) {
  const { t } = useTranslation('report', { keyPrefix: 'nightChart' });
  const formats = useFormats();
  const bars = useMemo((): Bar[] => {
    const figureOf = (min: number) => (min < 1 ? '<1' : formats.number(min));
    return snoringByHour(report).map(({ startSec, snoreSec }) => ({
      value: snoreSec / 60,
      tone: snoreSec > 0 ? 'blue' : 'empty',
      label: formats.nightHour(report.night, startSec),
      figure: snoreSec > 0 ? figureOf(snoreSec / 60) : null,
    }));
  }, [report, formats]);
  const leastMax = Math.min(LEAST_FULL_SCALE_MIN, report.elapsedSec / 60);
  const max = Math.max(leastMax, ...bars.map(({ value }) => value));
  const hours = bars.map(({ label, value }) => `${label} ${formats.duration(value * 60)}`);

  return (
    <YStack gap="1">
      <Measured
        height={BARS_HEIGHT}
        accessible
        role="img"
        aria-label={`${t('caption')}: ${hours.join(', ')}`}
      >
        {(width) => <Bars bars={bars} max={max} width={width} labelWidth={54} />}
      </Measured>
      <Caption textAlign="center" aria-hidden>
        {t('caption')}
      </Caption>
    </YStack>
  );
}
