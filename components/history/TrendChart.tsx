import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { haptics, Measured } from '@/components/ui';
import { Bars, BARS_HEIGHT, type Bar } from '@/components/ui/Bars';
import { Scrubber } from '@/components/ui/Scrubber';
import { useFormats } from '@/hooks/useFormats';
import type { DateStyle } from '@/i18n/formats';
import type { Trend, TrendBar, TrendPeriod } from '@/services/statistics/trends';
import { TOUCH_TARGET } from '@/theme/metrics';
import { HEAVY_FROM_SCORE, scoreBand } from '@/theme/palette';
import { clamp } from '@/utils/numbers';

import { TrendChange, TrendFigure } from './TrendFigure';

const LABELS: Record<TrendPeriod, { axis: DateStyle; width: number; name: DateStyle }> = {
  week: { axis: 'weekdayShort', width: 30, name: 'medium' },
  month: { axis: 'short', width: 60, name: 'medium' },
  year: { axis: 'month', width: 32, name: 'monthYear' },
};

interface TrendChartProps {
  trend: Trend;
  onOpen(bar: TrendBar): void;
}

/** A tap opens a bar, and a drag reads the bars, which in a month are too thin to aim at. */
export function TrendChart({ trend, onOpen }: TrendChartProps) {
  const { t } = useTranslation('history', { keyPrefix: 'trend' });
  const formats = useFormats();
  const labels = LABELS[trend.period];
  const bars = useMemo(
    () =>
      trend.bars.map(({ from, meanScore }): Bar => ({
        value: meanScore ?? 0,
        tone: meanScore === null ? 'empty' : scoreBand(Math.round(meanScore)),
        label: formats.date(from, labels.axis),
        figure: meanScore === null ? null : formats.number(meanScore),
      })),
    [trend, formats, labels],
  );

  const filled = trend.bars.filter(({ nights }) => nights > 0);
  const [picked, setPicked] = useState<TrendBar>();
  const read = filled.find((bar) => bar === picked);
  const positionOf = (bar: TrendBar) => (trend.bars.indexOf(bar) + 0.5) / trend.bars.length;

  function barNear(position: number, reach = 1): TrendBar | undefined {
    const distance = (bar: TrendBar) => Math.abs(positionOf(bar) - position);
    return filled
      .filter((bar) => distance(bar) <= reach)
      .sort((a, b) => distance(a) - distance(b))[0];
  }

  function pick(bar: TrendBar | undefined): void {
    if (bar !== read) haptics.select();
    setPicked(bar);
  }

  function step(direction: number): void {
    const next = read ? filled.indexOf(read) + direction : 0;
    pick(filled[clamp(next, 0, filled.length - 1)]);
  }

  const open = (bar: TrendBar | undefined) => bar && onOpen(bar);
  const { meanScore, nights } = read ?? trend;
  const name = read ? formats.date(read.from, labels.name) : t('average');
  const count = nights > 0 ? t('nights', { count: nights }) : t('noNights');

  return (
    <>
      <TrendFigure score={meanScore} name={name} detail={count} />
      <Measured height={BARS_HEIGHT}>
        {(width) => (
          <Scrubber
            width={width}
            label={t(trend.period === 'year' ? 'byMonth' : 'byNight')}
            position={read ? positionOf(read) : 0}
            spoken={meanScore === null ? count : `${name}: ${formats.number(meanScore)}, ${count}`}
            onTap={(position) => open(barNear(position, TOUCH_TARGET / 2 / width))}
            onDrag={(position) => pick(barNear(position))}
            onDragEnd={() => setPicked(undefined)}
            onStep={step}
            onActivate={() => open(read)}
          >
            <Bars
              bars={bars}
              max={Math.max(HEAVY_FROM_SCORE, ...bars.map(({ value }) => value))}
              width={width}
              labelWidth={labels.width}
              stressed={read && trend.bars.indexOf(read)}
            />
          </Scrubber>
        )}
      </Measured>
      <TrendChange period={trend.period} change={trend.change} />
    </>
  );
}
