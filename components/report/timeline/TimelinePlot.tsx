import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { BARE_PLOT, Plot } from '@/components/ui/Plot';
import type { NightTimeline } from '@/services/statistics/timeline';
import { palette } from '@/theme/palette';
import type { Span } from '@/types/detection';

import { BAND_THICKNESS, INTENSITIES } from '../IntensityMark';
import { PauseFill } from './PauseFill';
import { CURVE_HEIGHT, decibelScale, LANE_HEIGHT, PLOT_HEIGHT } from './scale';

const THINNEST_SPAN = 2;
const LANE_MIDDLE = CURVE_HEIGHT + LANE_HEIGHT / 2;

interface TimelinePlotProps {
  timeline: NightTimeline;
  width: number;
}

/** Loudness as a curve, over the snore bands and pauses. */
export const TimelinePlot = memo(function TimelinePlot({ timeline, width }: TimelinePlotProps) {
  const { lengthSec, levelsDb, bands, delay, gaps } = timeline;
  const { floorDb, spanDb, rules } = decibelScale(levelsDb);

  // One path holds all the spans of a kind, however many the night has.
  function boxes(spans: Span[], top: number, height: number): string {
    const box = ({ startSec, durationSec }: Span) => {
      const across = Math.max(THINNEST_SPAN, (width * durationSec) / lengthSec);
      return `M${(width * startSec) / lengthSec} ${top}h${across}v${height}h${-across}z`;
    };
    return spans.map(box).join('');
  }

  return (
    <View style={{ height: PLOT_HEIGHT, pointerEvents: 'none' }} aria-hidden>
      <Svg width={width} height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
        <Path d={rules.map(({ y }) => `M0 ${y}h${width}`).join('')} stroke={palette.hairline} />
        <Rect y={CURVE_HEIGHT} width={width} height={LANE_HEIGHT} fill={palette.well} />
        {INTENSITIES.map((intensity) => {
          const spans = bands.filter((band) => band.intensity === intensity);
          const thickness = BAND_THICKNESS[intensity];
          return (
            <G key={intensity} fill={palette[intensity]}>
              <Path d={boxes(spans, 0, CURVE_HEIGHT)} fillOpacity={0.14} />
              <Path d={boxes(spans, LANE_MIDDLE - thickness / 2, thickness)} />
            </G>
          );
        })}
        <PauseFill kind="delay" path={boxes(delay, 0, PLOT_HEIGHT)} />
        <PauseFill kind="gap" path={boxes(gaps, 0, PLOT_HEIGHT)} />
      </Svg>
      <Plot width={width} height={CURVE_HEIGHT}>
        <LineChart
          {...BARE_PLOT}
          areaChart
          hideDataPoints
          data={levelsDb.map((db) => ({ value: (db ?? floorDb) - floorDb }))}
          width={width}
          height={CURVE_HEIGHT}
          maxValue={spanDb}
          initialSpacing={0}
          spacing={width / (levelsDb.length - 1)}
          thickness={1.5}
          color={palette.periwinkle}
          startFillColor={palette.blueBright}
          endFillColor={palette.blue}
          startOpacity={0.7}
          endOpacity={0.15}
        />
      </Plot>
    </View>
  );
});
