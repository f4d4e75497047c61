import { Children, isValidElement } from 'react';
import { styled, YStack } from 'tamagui';

import { Card } from './Card';
import { Section, type SectionProps } from './Section';

export const RowDivider = styled(YStack, {
  height: 1,
  marginHorizontal: '4',
  backgroundColor: 'hairline',
});

/** A titled glass card of rows, with a hairline between them. */
export function Group({ children, ...section }: SectionProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Section {...section}>
      <Card borderRadius="hero" paddingHorizontal={0} paddingVertical="1" gap={0} overflow="hidden">
        {rows.map((row, index) => (
          <YStack key={row.key}>
            {index > 0 && <RowDivider />}
            {row}
          </YStack>
        ))}
      </Card>
    </Section>
  );
}
