import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { XStack } from 'tamagui';

import { Body, Card, Icon, Section } from '@/components/ui';
import { sparklePath } from '@/theme/moon';
import { palette } from '@/theme/palette';

const TIPS = [
  { name: 'distance', icon: 'resize-outline' },
  { name: 'uncovered', icon: 'mic-outline' },
  { name: 'sameSpot', icon: 'repeat' },
] as const;

function Bedside() {
  return (
    <Svg width="100%" height={112} viewBox="0 0 280 112" aria-hidden>
      <G fill={palette.periwinkle} opacity={0.35}>
        <Rect x={10} y={66} width={62} height={7} rx={3.5} />
        <Rect x={15} y={70} width={52} height={24} rx={5} />
        <Rect x={19} y={88} width={6} height={20} rx={3} />
        <Rect x={57} y={88} width={6} height={20} rx={3} />
        <Rect x={98} y={54} width={8} height={54} rx={4} />
        <Rect x={100} y={80} width={168} height={16} rx={5} />
        <Rect x={262} y={70} width={8} height={38} rx={4} />
      </G>
      <Circle cx={41} cy={83} r={2.5} fill={palette.periwinkle} />
      <Rect x={24} y={58} width={38} height={7} rx={3.5} fill={palette.text} />
      <Rect x={109} y={66} width={46} height={14} rx={7} fill={palette.periwinkle} />
      <Circle cx={134} cy={55} r={15} fill={palette.peach} />
      <Path
        d="M148 80V66Q148 50 168 50Q188 50 204 56Q216 60 232 57Q258 53 258 80Z"
        fill={palette.blue}
      />
      <Path d="M148 80V66Q148 51 165 50V80Z" fill={palette.blueBright} />
      <G fill="none" strokeLinecap="round" strokeWidth={2}>
        <Path d="M125 53q2.5 3 5 0M136 53q2.5 3 5 0" stroke={palette.skyIndigo} strokeWidth={1.6} />
        <Path
          d="M110 34q-6 6-3 14M99 28q-9 10-6 22M87 24q-13 15-7 33"
          stroke={palette.peach}
          opacity={0.7}
        />
      </G>
      <Path
        d={sparklePath(196, 22, 6) + sparklePath(224, 32, 3.5) + sparklePath(32, 24, 4)}
        fill={palette.periwinkle}
        opacity={0.7}
      />
    </Svg>
  );
}

/** Memoised, because the screen around it redraws with every reading. */
export const Placement = memo(function Placement() {
  const { t } = useTranslation('soundCheck');
  return (
    <Section title={t('placement.title')}>
      <Card padding="5">
        <Bedside />
        {TIPS.map(({ name, icon }) => (
          <XStack key={name} gap="3">
            <Icon name={icon} color="periwinkle" />
            <Body flex={1}>{t(`placement.${name}`)}</Body>
          </XStack>
        ))}
      </Card>
    </Section>
  );
});
