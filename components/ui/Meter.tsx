import { YStack } from 'tamagui';

import { clamp } from '@/utils/numbers';

/** A thin bar, filled from 0 to 1. The text beside it gives the figure. */
export function Meter({ share }: { share: number }) {
  return (
    <YStack height={4} borderRadius="pill" backgroundColor="glassEdge" overflow="hidden">
      <YStack
        flex={1}
        backgroundColor="periwinkle"
        style={{ width: `${100 * clamp(share, 0, 1)}%` }}
      />
    </YStack>
  );
}
