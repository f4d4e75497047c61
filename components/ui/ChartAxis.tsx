import { styled, YStack } from 'tamagui';

import { Caption } from './Text';

export const AXIS_HEIGHT = 24;
/** Room for the longest clock time or short date. */
const AXIS_LABEL_WIDTH = 64;

/** It grows only a little with the system's text size, since every chart has a summary too. */
const ChartText = styled(Caption, {
  fontSize: 11,
  textAlign: 'center',
  maxFontSizeMultiplier: 1.15,
});

/** Text centred on a point of a chart. */
export function ChartLabel({ x, top, text }: { x: number; top: number; text: string }) {
  return (
    <ChartText
      position="absolute"
      top={top}
      left={x - AXIS_LABEL_WIDTH / 2}
      width={AXIS_LABEL_WIDTH}
    >
      {text}
    </ChartText>
  );
}

export function ChartAxis({ labels }: { labels: { x: number; text: string }[] }) {
  return (
    <YStack position="relative" height={AXIS_HEIGHT} aria-hidden>
      {labels.map((label) => (
        <ChartLabel key={label.x} top={6} {...label} />
      ))}
    </YStack>
  );
}
