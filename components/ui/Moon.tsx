import { useId } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import { MOON, MOON_STARS } from '@/theme/moon';
import { palette } from '@/theme/palette';

/** The moon as part of a larger drawing. It fills a 200 × 200 box. */
export function MoonShapes({ halo = true }: { halo?: boolean }) {
  const id = useId();
  return (
    <G>
      <Defs>
        <RadialGradient id={`${id}halo`}>
          <Stop offset={0.2} stopColor={palette.blueBright} stopOpacity={0.36} />
          <Stop offset={0.65} stopColor={palette.blue} stopOpacity={0.15} />
          <Stop offset={1} stopColor={palette.blue} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id={`${id}body`} x1="15%" y1="10%" x2="80%" y2="100%">
          <Stop offset={0.1} stopColor={palette.moon} />
          <Stop offset={1} stopColor={palette.peach} />
        </LinearGradient>
      </Defs>
      {halo && <Circle cx={100} cy={100} r={100} fill={`url(#${id}halo)`} />}
      <Path d={MOON.body} fill={`url(#${id}body)`} />
      {MOON.craters.map((crater) => (
        <Circle key={crater.cx} {...crater} fill={palette.moonShade} opacity={0.2} />
      ))}
      {MOON.cheeks.map((cheek) => (
        <Circle key={cheek.cx} {...cheek} fill={palette.moonShade} opacity={0.4} />
      ))}
      <Path
        d={MOON.eyes + MOON.mouth}
        fill="none"
        stroke={palette.skyIndigo}
        strokeWidth={2.6}
        strokeLinecap="round"
      />
      <Path d={MOON_STARS} fill={palette.periwinkle} />
    </G>
  );
}

export function Moon({ size, halo }: { size: number | '100%'; halo?: boolean }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 200 200" aria-hidden>
      <MoonShapes halo={halo} />
    </Svg>
  );
}
