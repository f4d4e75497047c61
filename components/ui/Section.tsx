import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { Caption, Overline } from './Text';

export interface SectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps) {
  return (
    <YStack gap="2" marginTop="3">
      {title ? (
        <Overline role="heading" aria-level={2} paddingHorizontal="2">
          {title}
        </Overline>
      ) : null}
      {children}
      {footnote ? <Caption paddingHorizontal="2">{footnote}</Caption> : null}
    </YStack>
  );
}
