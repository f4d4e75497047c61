import { XStack } from 'tamagui';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon } from './Icon';
import { Caption } from './Text';

/** An error beside the control that caused it. */
export function ErrorText({ children }: { children: string }) {
  useAnnouncement(children);
  return (
    <XStack gap={6} paddingHorizontal="2">
      <Icon name="alert-circle" size={17} color="heavyText" />
      <Caption role="alert" color="heavyText" flex={1}>
        {children}
      </Caption>
    </XStack>
  );
}
