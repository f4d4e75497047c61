import { XStack, YStack } from 'tamagui';

import type { LiveReading } from '@/hooks/useSoundCheck';
import { clamp } from '@/utils/numbers';

const FROM_DB = 15;
const DB_PER_BAR = 2.5;
const BARS = Array.from({ length: 28 }, (_, index) => index);

const barAt = (db: number) => clamp(Math.round((db - FROM_DB) / DB_PER_BAR), 0, BARS.length - 1);

/** Bars light up to the level. A taller one marks where the detector wakes. */
export function LevelMeter({ reading }: { reading: LiveReading | null }) {
  const level = reading ? barAt(reading.levelDb) : -1;
  const threshold = reading && !reading.learning ? barAt(reading.thresholdDb) : Infinity;

  function colorOf(bar: number) {
    if (bar === threshold) return 'text';
    if (bar > level) return 'glassEdge';
    return bar > threshold ? 'peach' : 'blueBright';
  }

  return (
    <XStack aria-hidden height={44} alignItems="center" justifyContent="space-between">
      {BARS.map((bar) => (
        <YStack
          key={bar}
          width={5}
          height={bar === threshold ? 44 : 26}
          borderRadius="pill"
          backgroundColor={colorOf(bar)}
        />
      ))}
    </XStack>
  );
}
