import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { palette } from '@/theme/palette';
import type { Span } from '@/types/detection';

import { LoudnessCurve } from './LoudnessCurve';
import { NudgeMarks, PAINTS, PauseFill, RoomLine } from './marks';
import { boxesOf, CURVE_HEIGHT, decibelScale, PLOT_HEIGHT, xOf, type Drawn } from './scale';
import { SnoreLane } from './SnoreLane';

/** The line breaks wherever the room was not measured. */
function roomPath({ timeline, width }: Drawn): string {
  const { roomDb } = timeline;
  const { yOf } = decibelScale(timeline);
  const step = width / roomDb.length;
  const steps = roomDb.map((db, slot) => {
    if (db === null) return '';
    const opening = typeof roomDb[slot - 1] === 'number' ? '' : `M${slot * step} ${yOf(db)}`;
    return `${opening}L${(slot + 1) * step} ${yOf(db)}`;
  });
  return steps.join('');
}

/** Darkens the foot of the plot, so that the peaks and the bands stand out. */
function Shade({ width }: { width: number }) {
  const id = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1={0} x2={0} y1={0} y2={1}>
          <Stop offset={0.2} stopColor={palette.skyNavy} stopOpacity={0} />
          <Stop offset={1} stopColor={palette.skyNavy} stopOpacity={0.62} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={CURVE_HEIGHT} fill={`url(#${id})`} />
    </>
  );
}

/** Loudness over the snore bands, with the room, pauses, awake time and nudges laid on top. */
export const TimelinePlot = memo(function TimelinePlot(drawn: Drawn) {
  const { timeline, width } = drawn;
  const rules = decibelScale(timeline).rules.map(({ y }) => `M0 ${y}h${width}`);
  const covering = (spans: Span[]) => boxesOf(drawn, spans, 0, PLOT_HEIGHT);
  const nudgeXs = timeline.nudges.map(({ startSec }) => xOf(drawn, startSec));

  return (
    <View style={{ height: PLOT_HEIGHT, pointerEvents: 'none' }} aria-hidden>
      <Svg width={width} height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
        <Path d={rules.join('')} stroke={palette.hairline} />
      </Svg>
      <LoudnessCurve {...drawn} />
      <SnoreLane {...drawn} />
      <Svg width={width} height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
        <Shade width={width} />
        <RoomLine path={roomPath(drawn)} />
        <PauseFill kind="delay" path={covering(timeline.delay)} />
        <PauseFill kind="gap" path={covering(timeline.gaps)} />
        <Path d={covering(timeline.awake)} {...PAINTS.awake} />
        <NudgeMarks xs={nudgeXs} height={CURVE_HEIGHT} />
      </Svg>
    </View>
  );
});
