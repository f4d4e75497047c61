import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { Caption, Subheading } from '@/components/ui';
import { comparedWith, USUAL_NIGHTS, type Usual } from '@/services/statistics/usual';

const INKS = { lower: 'lightText', about: 'text', higher: 'peach' } as const;

interface UsualComparisonProps {
  score: number;
  usual: Usual | null;
  /** Then a lower score is not shown as good news. */
  mayBeTooLow: boolean;
}

export function UsualComparison({ score, usual, mayBeTooLow }: UsualComparisonProps) {
  const { t } = useTranslation('report', { keyPrefix: 'usual' });
  if (!usual) return <Caption>{t('unknown', { nights: USUAL_NIGHTS.least })}</Caption>;
  const { side, points } = comparedWith(usual, score);

  return (
    <YStack testID="usual" gap={2}>
      <Subheading
        color={mayBeTooLow && side === 'lower' ? 'text' : INKS[side]}
        lineHeight={1.25}
        maxFontSizeMultiplier={1.6}
      >
        {t(side, { points })}
      </Subheading>
      <XStack alignItems="center" gap={6}>
        <YStack width={3} height={12} borderRadius="pill" backgroundColor="periwinkle" />
        <Caption flexShrink={1}>{t('score', { score: usual.score })}</Caption>
      </XStack>
    </YStack>
  );
}
