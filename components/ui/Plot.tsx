import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { palette } from '@/theme/palette';

/** The library draws only the data. Axes and labels are ours, so they follow the theme. */
export const BARE_PLOT = {
  hideAxesAndRules: true,
  disableScroll: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  yAxisExtraHeight: 0,
  xAxisThickness: 0,
  initialSpacing: 0,
  endSpacing: 0,
  noOfSections: 1,
};

const STUB_HEIGHT = 3;

const shades = (frontColor: string, gradientColor = frontColor) => ({ frontColor, gradientColor });

const BAR_TONES = {
  empty: shades(palette.glassEdge),
  neutral: shades(palette.textMuted),
  blue: shades(palette.blue, palette.periwinkle),
  light: shades(palette.light, palette.lightText),
  moderate: shades(palette.moderate, palette.moderateText),
  heavy: shades(palette.heavy, palette.heavyText),
};

export interface PlottedBar {
  value: number;
  tone: keyof typeof BAR_TONES;
}

interface PlotSize {
  width: number;
  height: number;
}

interface PlotProps extends PlotSize {
  /** In place of the library's `initialSpacing`, which a browser applies to bars twice. */
  indent?: number;
  children: ReactNode;
}

/** Crops a chart to its data, so that what is laid over it lines up. */
export function Plot({ width, height, indent, children }: PlotProps) {
  return (
    <View aria-hidden style={{ width, height, overflow: 'hidden', pointerEvents: 'none' }}>
      <View style={{ marginLeft: indent }}>{children}</View>
    </View>
  );
}

interface BarPlotProps extends PlotSize {
  bars: PlottedBar[];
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
    <Plot width={width} height={height} indent={(share - barWidth) / 2}>
      <BarChart
        {...BARE_PLOT}
        disablePress
        showGradient
        data={bars.map(({ value, tone }) => ({ value, ...BAR_TONES[tone] }))}
        width={width}
        height={signed ? height / 2 : height}
        maxValue={max}
        mostNegativeValue={signed ? -max : 0}
        noOfSectionsBelowXAxis={signed ? 1 : 0}
        barWidth={barWidth}
        spacing={share - barWidth}
        barBorderRadius={Math.min(6, barWidth / 2)}
        highlightEnabled
        highlightedBarIndex={stressed ?? -1}
        minHeight={STUB_HEIGHT}
      />
    </Plot>
  );
}
