import { Fragment, memo } from 'react';
import { YStack } from 'tamagui';

import { AXIS_HEIGHT, ChartAxis, ChartLabel } from './ChartAxis';
import { BarPlot, type PlottedBar } from './Plot';

const PLOT_HEIGHT = 88;
const FIGURE_HEIGHT = 21;
const FIGURE_WIDTH = 15;
const LABEL_HEIGHT = 12;
/** Guides are labelled to the right of the chart, which must leave this much room. */
export const GUIDE_LABEL_WIDTH = 20;
export const BARS_HEIGHT = FIGURE_HEIGHT + PLOT_HEIGHT + AXIS_HEIGHT;

export interface Bar extends PlottedBar {
  label: string;
  /** Written above the bar, where there is room. */
  figure: string | null;
}

interface BarsProps {
  bars: Bar[];
  max: number;
  width: number;
  /** The room that one label needs. Where bars are closer, only some are labelled. */
  labelWidth: number;
  /** The index of a bar that stands out while the others dim. */
  stressed?: number;
  /** Lines behind the bars, lowest first. */
  guides?: { value: number; label: string }[];
}

export const Bars = memo(function Bars({
  bars,
  max,
  width,
  labelWidth,
  stressed,
  guides = [],
}: BarsProps) {
  const share = width / bars.length;
  const placed = bars.map((bar, index) => ({ ...bar, x: (index + 0.5) * share }));
  const every = Math.ceil(labelWidth / share);
  const labelled = placed.filter((_, index) => index % every === Math.floor((every - 1) / 2));
  const heightOf = (value: number) => (PLOT_HEIGHT * value) / max;

  return (
    <YStack position="relative" paddingTop={FIGURE_HEIGHT} aria-hidden>
      {guides.map(({ value, label }, index) => {
        const top = FIGURE_HEIGHT + PLOT_HEIGHT - heightOf(value);
        const hasRoom = heightOf((guides[index + 1]?.value ?? Infinity) - value) >= LABEL_HEIGHT;
        return (
          <Fragment key={value}>
            <YStack
              position="absolute"
              top={top}
              width={width}
              height={1}
              backgroundColor="hairline"
            />
            {hasRoom && (
              <ChartLabel x={width + GUIDE_LABEL_WIDTH / 2 + 2} top={top - 9} text={label} />
            )}
          </Fragment>
        );
      })}
      <BarPlot
        bars={bars}
        max={max}
        maxBarWidth={26}
        stressed={stressed}
        width={width}
        height={PLOT_HEIGHT}
      />
      {share >= FIGURE_WIDTH &&
        placed.map(({ x, value, figure }) =>
          figure ? (
            <ChartLabel key={x} x={x} top={PLOT_HEIGHT - heightOf(value)} text={figure} />
          ) : null,
        )}
      <ChartAxis labels={labelled.map(({ x, label }) => ({ x, text: label }))} />
    </YStack>
  );
});
