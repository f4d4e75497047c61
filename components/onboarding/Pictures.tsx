import { useId, type ComponentType } from 'react';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { MoonShapes } from '@/components/ui';
import { sparklePath } from '@/theme/moon';
import { palette } from '@/theme/palette';

/** The two gradients that every picture is painted with. */
interface Paints {
  warm: string;
  cool: string;
}

const LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
const NIGHT_LEVELS = [6, 10, 8, 24, 42, 30, 10, 6, 12, 34, 54, 40, 22, 8, 10, 6];
const SNORE_LEVEL = 20;

function Listens() {
  return (
    <>
      <G transform="translate(20 -12) scale(1.1)">
        <MoonShapes halo={false} />
      </G>
      {NIGHT_LEVELS.map((level, index) => (
        <Rect
          key={index}
          x={37 + index * 12}
          y={204 - level / 2}
          width={6}
          height={level}
          rx={3}
          fill={level > SNORE_LEVEL ? palette.peach : palette.blueBright}
        />
      ))}
    </>
  );
}

function Privacy({ warm, cool }: Paints) {
  return (
    <>
      <Circle
        cx={130}
        cy={130}
        r={112}
        {...LINE}
        stroke={palette.periwinkle}
        strokeWidth={2}
        strokeDasharray={[1, 10]}
        opacity={0.6}
      />
      <Rect
        x={82}
        y={42}
        width={96}
        height={176}
        rx={22}
        fill={palette.skyNavy}
        stroke={cool}
        strokeWidth={5}
      />
      <Rect x={117} y={53} width={26} height={6} rx={3} fill={palette.blueBright} />
      <G transform="translate(72 56) scale(0.58)">
        <MoonShapes halo={false} />
      </G>
      <Path d="M157 170v-12a15 15 0 0 1 30 0v12" {...LINE} stroke={palette.moon} strokeWidth={7} />
      <Rect x={143} y={166} width={58} height={48} rx={13} fill={warm} />
      <Circle cx={172} cy={186} r={5.5} fill={palette.skyIndigo} />
      <Rect x={169.5} y={187} width={5} height={13} rx={2.5} fill={palette.skyIndigo} />
    </>
  );
}

function Medical({ warm, cool }: Paints) {
  return (
    <>
      <Path
        d="M106 160v14a42 42 0 0 0 84 0v-22"
        {...LINE}
        stroke={palette.blueBright}
        strokeWidth={8}
      />
      <Path
        d="M76 48h-6q-14 0-14 16v46a50 50 0 0 0 100 0V64q0-16-14-16h-6"
        {...LINE}
        stroke={cool}
        strokeWidth={8}
      />
      <Circle cx={79} cy={48} r={8} fill={palette.moon} />
      <Circle cx={133} cy={48} r={8} fill={palette.moon} />
      <Circle cx={190} cy={134} r={22} fill={cool} />
      <Circle cx={190} cy={134} r={10} fill={palette.skyNavy} />
      <Path
        d="M106 134C88 122 76 111 76 97c0-18 22-23 30-7 8-16 30-11 30 7 0 14-12 25-30 37Z"
        fill={warm}
      />
    </>
  );
}

function Ripples() {
  return (
    <G {...LINE} stroke={palette.periwinkle} strokeWidth={5}>
      <Path d="M58 96q-10 24 0 48M202 96q10 24 0 48" opacity={0.6} />
      <Path d="M38 84q-15 36 0 72M222 84q15 36 0 72" opacity={0.25} />
    </G>
  );
}

function SleepingFace({ y }: { y: number }) {
  return (
    <Path
      d={`M112 ${y}q6 7 12 0m12 0q6 7 12 0m-22 14q4 4 8 0`}
      {...LINE}
      stroke={palette.skyIndigo}
      strokeWidth={3}
    />
  );
}

function Microphone({ warm, cool }: Paints) {
  return (
    <>
      <Ripples />
      <Rect x={98} y={48} width={64} height={112} rx={32} fill={warm} />
      <SleepingFace y={102} />
      <Path
        d="M80 126a50 50 0 0 0 100 0M130 178v28m-26 2h52"
        {...LINE}
        stroke={cool}
        strokeWidth={8}
      />
    </>
  );
}

function Notifications({ warm, cool }: Paints) {
  return (
    <>
      <Ripples />
      <Circle cx={130} cy={188} r={17} fill={cool} />
      <Circle cx={130} cy={56} r={9} fill={cool} />
      <Path
        d="M130 60c-30 0-46 22-46 52 0 30-4 42-14 54-6 8-2 18 9 18h102c11 0 15-10 9-18-10-12-14-24-14-54 0-30-16-52-46-52Z"
        fill={warm}
      />
      <SleepingFace y={124} />
    </>
  );
}

const SUBJECTS = {
  listens: Listens,
  privacy: Privacy,
  medical: Medical,
  microphone: Microphone,
  notifications: Notifications,
} satisfies Record<string, ComponentType<Paints>>;

export type Topic = keyof typeof SUBJECTS;

export function Picture({ topic, size }: { topic: Topic; size: number }) {
  const id = useId();
  const Subject = SUBJECTS[topic];
  return (
    <Svg width={size} height={size} viewBox="0 0 260 260" aria-hidden>
      <Defs>
        <RadialGradient id={`${id}glow`}>
          <Stop offset={0.2} stopColor={palette.blueBright} stopOpacity={0.3} />
          <Stop offset={1} stopColor={palette.blue} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id={`${id}warm`} x1="10%" y1="0%" x2="80%" y2="100%">
          <Stop offset={0} stopColor={palette.moon} />
          <Stop offset={1} stopColor={palette.peach} />
        </LinearGradient>
        <LinearGradient id={`${id}cool`} x1="0%" y1="0%" x2="0%" y2="100%">
          <Stop offset={0} stopColor={palette.periwinkle} />
          <Stop offset={1} stopColor={palette.blueBright} />
        </LinearGradient>
      </Defs>
      <Circle cx={130} cy={130} r={130} fill={`url(#${id}glow)`} />
      <Path
        d={sparklePath(26, 44, 7) + sparklePath(232, 34, 5) + sparklePath(246, 176, 4)}
        fill={palette.peach}
        opacity={0.75}
      />
      <Subject warm={`url(#${id}warm)`} cool={`url(#${id}cool)`} />
    </Svg>
  );
}
