import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { XStack } from 'tamagui';

import { TrialOffer } from '@/components/trials/TrialOffer';
import { Caption, Card, factorIcon, Heading, Icon, Subheading, Tag, TONES } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import { factorLabel } from '@/i18n/factorNames';
import type { TriedInsight } from '@/services/trials';
import type { ColorName } from '@/theme/palette';

import { differenceText, lookOf } from './difference';
import { Doubt } from './Doubt';
import { useUncountedText } from './useUncountedText';

interface FigureProps {
  label: string;
  value: string;
  detail: string;
  color?: ColorName;
}

function Figure({ label, value, detail, color = 'text' }: FigureProps) {
  return (
    <View accessible style={{ flexGrow: 1, minWidth: '30%' }}>
      <Caption color="textSoft">{label}</Caption>
      <Heading color={color}>{value}</Heading>
      <Caption>{detail}</Caption>
    </View>
  );
}

export function InsightRow({ row }: { row: TriedInsight }) {
  const { t, i18n } = useTranslation('insights');
  const formats = useFormats();
  const { factor, mark } = row;
  const look = lookOf(row);
  const uncounted = useUncountedText()(row.uncounted);

  return (
    <Card testID={`insight-${factor.id}`}>
      <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" gap="2">
        <XStack alignItems="center" gap="2" maxWidth="100%">
          <Icon name={factorIcon(factor.icon)} color="periwinkle" />
          <Subheading role="heading" aria-level={2} flexShrink={1} minWidth={0}>
            {factorLabel(factor, i18n.language)}
          </Subheading>
        </XStack>
        {mark && <Tag {...look} label={t(mark)} />}
      </XStack>
      <XStack flexWrap="wrap" gap="2">
        {(['tagged', 'untagged'] as const).map((side) => (
          <Figure
            key={side}
            label={t(side)}
            value={formats.number(row[side].meanScore, 1)}
            detail={t('nights', { count: row[side].nights })}
          />
        ))}
        <Figure
          label={t('difference')}
          value={differenceText(row, formats)}
          detail={t('points')}
          color={TONES[look.tone].ink}
        />
      </XStack>
      {uncounted ? <Caption>{uncounted}</Caption> : null}
      <Doubt row={row} />
      {row.offersTrial && <TrialOffer factor={factor} />}
    </Card>
  );
}
