import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { ChartLabel } from '@/components/ui/ChartAxis';
import { palette, scoreColor, scoreTextColor } from '@/theme/palette';

const WIDTH = 216;
const HEIGHT = 196;
const CENTRE = WIDTH / 2;
const RADIUS = 96;
const STROKE = 14;
const SWEEP = (250 * Math.PI) / 180;

function pointAt(score: number) {
  const angle = (score / 100 - 0.5) * SWEEP;
  return { x: CENTRE + RADIUS * Math.sin(angle), y: CENTRE - RADIUS * Math.cos(angle) };
}

function Arc({ to, stroke }: { to: number; stroke: string }) {
  const [start, end] = [pointAt(0), pointAt(to)];
  const large = Number((to / 100) * SWEEP > Math.PI);
  const path = `M${start.x} ${start.y} A${RADIUS} ${RADIUS} 0 ${large} 1 ${end.x} ${end.y}`;
  return <Path d={path} stroke={stroke} strokeWidth={STROKE} strokeLinecap="round" fill="none" />;
}

function Needle({ score }: { score: number }) {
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
      <Circle
        cx={tip.x}
        cy={tip.y}
        r={9}
        fill={scoreColor(score)}
        stroke={palette.text}
        strokeWidth={4}
      />
    </>
  );
}

interface ScoreDialProps {
  score: number | null;
  /** What a screen reader says in place of the dial and its children. */
  label: string;
  children: ReactNode;
}

export function ScoreDial({ score, label, children }: ScoreDialProps) {
  return (
    <View accessible role="img" aria-label={label} style={styles.dial}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Arc to={100} stroke={palette.hairline} />
        {score !== null && <Needle score={score} />}
      </Svg>
      {[0, 100].map((end) => (
        <ChartLabel key={end} x={pointAt(end).x} top={pointAt(end).y + 14} text={String(end)} />
      ))}
      <View style={styles.face}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { width: WIDTH, height: HEIGHT },
  face: {
    position: 'absolute',
    top: 36,
    right: 28,
    bottom: 34,
    left: 28,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
