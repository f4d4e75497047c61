import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import type { NightTimeline } from '@/services/statistics/timeline';
import { palette } from '@/theme/palette';
import type { Span } from '@/types/detection';

import { BAND_THICKNESS, INTENSITIES } from '../IntensityMark';
import { LoudnessCurve } from './LoudnessCurve';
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
  const { rules } = decibelScale(levelsDb);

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
          const path = boxes(spans, LANE_MIDDLE - thickness / 2, thickness);
          return <Path key={intensity} d={path} fill={palette[intensity]} />;
        })}
        <PauseFill kind="delay" path={boxes(delay, 0, PLOT_HEIGHT)} />
        <PauseFill kind="gap" path={boxes(gaps, 0, PLOT_HEIGHT)} />
      </Svg>
      <LoudnessCurve timeline={timeline} width={width} />
    </View>
  );
});
