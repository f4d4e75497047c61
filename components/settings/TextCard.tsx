import { XStack } from 'tamagui';

import { Body, Card, Icon, Strong, type IconName } from '@/components/ui';

interface TextCardProps {
  icon: IconName;
  title: string;
  text: string;
}

export function TextCard({ icon, title, text }: TextCardProps) {
  return (
    <Card gap="2">
      <XStack alignItems="center" gap="3">
        <Icon name={icon} color="peach" />
        <Strong role="heading" aria-level={2} flex={1}>
          {title}
        </Strong>
      </XStack>
      <Body>{text}</Body>
    </Card>
  );
}
