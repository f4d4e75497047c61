import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

/** The library draws only the data. Axes and labels are ours, so they follow the theme. */
export const BARE_PLOT = {
  hideAxesAndRules: true,
  disableScroll: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  yAxisExtraHeight: 0,
  xAxisThickness: 0,
  endSpacing: 0,
  noOfSections: 1,
};

const LIBRARY_TOP_PADDING = 10;
const STUB_HEIGHT = 3;

interface PlotSize {
  width: number;
  height: number;
}

/** Crops a chart to its data, so that what is laid over it lines up. */
export function Plot({ width, height, children }: PlotSize & { children: ReactNode }) {
  return (
    <View aria-hidden style={{ width, height, overflow: 'hidden', pointerEvents: 'none' }}>
      <View style={{ marginTop: -LIBRARY_TOP_PADDING }}>{children}</View>
    </View>
  );
}

interface BarPlotProps extends PlotSize {
  bars: { value: number; color: string }[];
  max: number;
  maxBarWidth: number;
  /** Puts zero in the middle, with `-max` at the bottom. */
  signed?: boolean;
  stressed?: number;
}

/** Each bar is centred in an equal share of the width. */
export function BarPlot({ bars, max, maxBarWidth, signed, stressed, width, height }: BarPlotProps) {
  const share = width / bars.length;
  const barWidth = Math.min(maxBarWidth, share * 0.62);
  return (
    <Plot width={width} height={height}>
      <BarChart
        {...BARE_PLOT}
        disablePress
        data={bars.map(({ value, color }) => ({ value, frontColor: color }))}
        width={width}
        height={signed ? height / 2 : height}
        maxValue={max}
        mostNegativeValue={signed ? -max : 0}
        noOfSectionsBelowXAxis={signed ? 1 : 0}
        barWidth={barWidth}
        spacing={share - barWidth}
        initialSpacing={(share - barWidth) / 2}
        barBorderRadius={Math.min(6, barWidth / 2)}
        highlightEnabled
        highlightedBarIndex={stressed ?? -1}
        minHeight={STUB_HEIGHT}
      />
    </Plot>
  );
}
