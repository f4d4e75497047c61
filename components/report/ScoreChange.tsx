import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { Icon, ScoreBadge, Strong } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Night } from '@/types/records';

interface ScoreChangeProps {
  before: Night;
  /** Undefined until it is known. */
  after: Night | undefined;
}

/** What a correction would do to the score, shown before it is saved. */
export function ScoreChange({ before, after }: ScoreChangeProps) {
  const { t } = useTranslation('report', { keyPrefix: 'change' });

  function describe({ score }: Night): string {
    if (score === null) return t('tooShort');
    return t(score === before.score ? 'same' : 'becomes', { score });
  }
  const outcome = after ? describe(after) : null;
  useAnnouncement(outcome);

  return (
    <XStack
      testID="score-change"
      alignItems="center"
      gap="3"
      padding="2"
      borderRadius="card"
      backgroundColor="well"
    >
      <XStack alignItems="center" gap="1" aria-hidden>
        <ScoreBadge score={before.score} />
        <Icon name="arrow-forward" size={16} color="textMuted" />
        <YStack opacity={after ? 1 : 0}>
          <ScoreBadge score={after?.score ?? null} />
        </YStack>
      </XStack>
      <Strong flex={1} fontSize={13}>
        {outcome}
      </Strong>
    </XStack>
  );
}
