import { styled, YStack } from 'tamagui';

export const Card = styled(YStack, {
  backgroundColor: 'glass',
  borderColor: 'glassEdge',
  borderWidth: 1,
  borderRadius: 'card',
  padding: '4',
  gap: '3',
  variants: {
    hero: { true: { borderRadius: 'hero', padding: '5' } },
    selected: { true: { backgroundColor: 'glassSelected', borderColor: 'glassSelectedEdge' } },
  } as const,
});
