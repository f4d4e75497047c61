import { YStack } from 'tamagui';

import type { Intensity } from '@/detection/score';

export const INTENSITIES: Intensity[] = ['light', 'moderate', 'heavy'];

/** A louder band is also thicker, so that it can be told apart without its colour. */
export const BAND_THICKNESS: Record<Intensity, number> = { light: 4, moderate: 9, heavy: 14 };

export function IntensityMark({ intensity }: { intensity: Intensity }) {
  const height = BAND_THICKNESS[intensity];
  return <YStack width={12} height={height} borderRadius={2} backgroundColor={intensity} />;
}
