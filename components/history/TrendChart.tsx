import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { haptics, Measured } from '@/components/ui';
import { Bars, BARS_HEIGHT, GUIDE_LABEL_WIDTH, type Bar } from '@/components/ui/Bars';
import { Scrubber } from '@/components/ui/Scrubber';
import { useFormats } from '@/hooks/useFormats';
import type { DateStyle } from '@/i18n/formats';
import type { Trend, TrendBar, TrendMetric, TrendPeriod } from '@/services/history/trends';
import { TOUCH_TARGET } from '@/theme/metrics';
import { clamp } from '@/utils/numbers';

import { TrendFigure } from './TrendFigure';
import { useTrendMetric } from './useTrendMetric';

const LABELS: Record<TrendPeriod, { axis: DateStyle; width: number; name: DateStyle }> = {
  week: { axis: 'weekdayShort', width: 30, name: 'medium' },
  month: { axis: 'short', width: 60, name: 'medium' },
  year: { axis: 'month', width: 32, name: 'monthYear' },
};

interface TrendChartProps {
  trend: Trend;
  metric: TrendMetric;
  onOpen(bar: TrendBar): void;
}

/** A tap opens a bar, and a drag reads the bars, which in a month are too thin to aim at. */
export function TrendChart({ trend, metric, onOpen }: TrendChartProps) {
  const { t } = useTranslation('history', { keyPrefix: 'trend' });
  const formats = useFormats();
  const { floor, guides, toneOf, withUnit, ...words } = useTrendMetric(metric);
  const labels = LABELS[trend.view.period];
  const bars = useMemo(
    () =>
      trend.bars.map(({ date, [metric]: value }): Bar => ({
        value: Math.max(0, (value ?? 0) - floor),
        tone: value === null ? 'empty' : toneOf(value),
        label: formats.date(date, labels.axis),
        figure: value === null ? null : formats.number(value),
      })),
    [trend, metric, floor, toneOf, formats, labels],
  );

  const lines = guides.map((value) => ({ value: value - floor, label: formats.number(value) }));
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
  const { [metric]: shown, nights } = read ?? trend;
  const name = read ? formats.date(read.date, labels.name) : words.average;
  const count = nights > 0 ? t('nights', { count: nights }) : t('noNights');

  return (
    <>
      <TrendFigure value={shown} name={name} detail={count} />
      <YStack paddingRight={GUIDE_LABEL_WIDTH}>
        <Measured height={BARS_HEIGHT}>
          {(width) => (
            <Scrubber
              width={width}
              label={t(trend.view.period === 'year' ? 'byMonth' : 'byNight', { name: words.name })}
              position={read ? positionOf(read) : 0}
              spoken={shown === null ? count : `${name}: ${withUnit(shown)}, ${count}`}
              onTap={(position) => open(barNear(position, TOUCH_TARGET / 2 / width))}
              onDrag={(position) => pick(barNear(position))}
              onDragEnd={() => setPicked(undefined)}
              onStep={step}
              onActivate={() => open(read)}
            >
              <Bars
                bars={bars}
                guides={lines}
                max={Math.max(...[...lines, ...bars].map(({ value }) => value))}
                width={width}
                labelWidth={labels.width}
                stressed={read && trend.bars.indexOf(read)}
              />
            </Scrubber>
          )}
        </Measured>
      </YStack>
    </>
  );
}
