import { useId, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { palette, scoreColor, scoreTextColor } from '@/theme/palette';
import { clamp } from '@/utils/numbers';

// In the units of the drawing, which is scaled to the phone.
const WIDTH = 220;
const HEIGHT = 190;
const CENTRE = WIDTH / 2;
const RADIUS = 95;
const STROKE = 17;
const SWEEP = (260 * Math.PI) / 180;

function pointAt(score: number, radius = RADIUS) {
  const angle = (score / 100 - 0.5) * SWEEP;
  return { x: CENTRE + radius * Math.sin(angle), y: CENTRE - radius * Math.cos(angle) };
}

function Arc({ to, stroke }: { to: number; stroke: string }) {
  const [start, end] = [pointAt(0), pointAt(to)];
  const large = Number((to / 100) * SWEEP > Math.PI);
  const path = `M${start.x} ${start.y} A${RADIUS} ${RADIUS} 0 ${large} 1 ${end.x} ${end.y}`;
  return <Path d={path} stroke={stroke} strokeWidth={STROKE} strokeLinecap="round" fill="none" />;
}

function Notch({ score }: { score: number }) {
  const [from, to] = [pointAt(score, RADIUS - 12), pointAt(score, RADIUS + 12)];
  const path = `M${from.x} ${from.y}L${to.x} ${to.y}`;
  return <Path d={path} stroke={palette.periwinkle} strokeWidth={5} strokeLinecap="round" />;
}

function Needle({ score, usualScore }: { score: number; usualScore?: number }) {
  const id = useId();
  const tip = pointAt(score);
  return (
    <>
      <Defs>
        <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1={0} x2={WIDTH} y1={0} y2={0}>
          <Stop offset={0} stopColor={scoreTextColor(score)} />
          <Stop offset={1} stopColor={scoreColor(score)} />
        </LinearGradient>
      </Defs>
      {score > 0 && <Arc to={score} stroke={`url(#${id})`} />}
      {usualScore !== undefined && <Notch score={usualScore} />}
      <Circle
        cx={tip.x}
        cy={tip.y}
        r={11}
        fill={scoreColor(score)}
        stroke={palette.text}
        strokeWidth={5}
      />
    </>
  );
}

interface ScoreDialProps {
  score: number | null;
  usualScore?: number;
  /** What a screen reader says in place of the dial and its children. */
  label: string;
  children: ReactNode;
}

export function ScoreDial({ score, usualScore, label, children }: ScoreDialProps) {
  const width = clamp(0.38 * useWindowDimensions().width, 120, 160);
  const size = { width, height: (width * HEIGHT) / WIDTH };
  return (
    <View accessible role="img" aria-label={label} style={size}>
      <Svg {...size} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Arc to={100} stroke={palette.hairline} />
        {score !== null && <Needle score={score} usualScore={usualScore} />}
      </Svg>
      <View style={[styles.face, { width, height: width }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
