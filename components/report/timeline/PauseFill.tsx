import { useId } from 'react';
import { Circle, Defs, Path, Pattern } from 'react-native-svg';

import { palette } from '@/theme/palette';

export type PauseKind = 'delay' | 'gap';

/** Time that was not analysed: dotted for the delay, hatched for a gap. It goes inside an `Svg`. */
export function PauseFill({ kind, path }: { kind: PauseKind; path: string }) {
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
      <Path d={path} fill={`url(#${id})`} opacity={0.6} />
    </>
  );
}
