import { YStack } from 'tamagui';

import { scoreBand } from '@/theme/palette';

import { TONES } from './Tag';
import { Display } from './Text';

export function ScoreBadge({ score }: { score: number | null }) {
  const { ink, fill } = TONES[score === null ? 'neutral' : scoreBand(score)];
  return (
    <YStack
      width={48}
      height={48}
      alignItems="center"
      justifyContent="center"
      borderRadius="field"
      backgroundColor={fill}
    >
      <Display fontSize={18} letterSpacing={0} color={ink}>
        {score ?? '—'}
      </Display>
    </YStack>
  );
}
