import { useId } from 'react';
import { Circle, Defs, Path, Pattern } from 'react-native-svg';

import { palette } from '@/theme/palette';

// How each thing on the timeline looks, for the plot and its legend alike. They go inside an `Svg`.

export const PAINTS = {
  light: { fill: palette.light, opacity: 1 },
  moderate: { fill: palette.moderate, opacity: 1 },
  heavy: { fill: palette.heavy, opacity: 1 },
  sound: { fill: palette.blueBright, opacity: 0.7 },
  uncounted: { fill: palette.textSoft, opacity: 0.35 },
  awake: { fill: palette.ground, opacity: 0.6 },
};

export type Paint = keyof typeof PAINTS;

export function RoomLine({ path }: { path: string }) {
  return <Path d={path} fill="none" stroke={palette.textSoft} strokeDasharray="4 3" />;
}

export function NudgeMarks({ xs, height }: { xs: number[]; height: number }) {
  const path = xs.map((x) => `M${x} 1l4 4l-4 4l-4 -4zM${x} 9V${height}`).join('');
  return <Path d={path} fill={palette.peach} stroke={palette.peach} />;
}

/** Time that was not analysed: dotted for the delay, hatched for a gap. */
export function PauseFill({ kind, path }: { kind: 'delay' | 'gap'; path: string }) {
  const id = useId();
  if (!path) return null;
  return (
    <>
      <Defs>
        <Pattern id={id} width={6} height={6} patternUnits="userSpaceOnUse">
          {kind === 'delay' ? (
            <Circle cx={3} cy={3} r={1} fill={palette.periwinkle} />
          ) : (
            <Path d="M0 6L6 0" stroke={palette.textSoft} />
          )}
        </Pattern>
      </Defs>
      <Path d={path} fill={palette.glass} />
      <Path d={path} fill={`url(#${id})`} opacity={0.45} />
    </>
  );
}
