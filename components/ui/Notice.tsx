import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { TONES, type Tone } from './Tag';
import { Caption, Strong } from './Text';

interface NoticeProps {
  icon: IconName;
  title?: string;
  message: string;
  tone?: Tone;
  /** Spoken as soon as it appears. */
  urgent?: boolean;
  onDismiss?(): void;
  /** An action, under the message. */
  children?: ReactNode;
}

/** A calm, tinted message within a screen. */
export function Notice(props: NoticeProps) {
  const { icon, title, message, tone = 'info', urgent, onDismiss, children } = props;
  const { t } = useTranslation();
  const { ink, fill } = TONES[tone];
  useAnnouncement(urgent ? message : null);

  return (
    <XStack
      gap="3"
      paddingVertical="3"
      paddingHorizontal="4"
      borderRadius="tile"
      backgroundColor={fill}
    >
      <Icon name={icon} color={ink} />
      <YStack flex={1} gap={2} justifyContent="center" role={urgent ? 'alert' : undefined}>
        {title ? <Strong>{title}</Strong> : null}
        <Caption color="textSoft">{message}</Caption>
        {children}
      </YStack>
      {onDismiss && (
        <IconButton
          plain
          icon="close"
          color="textSoft"
          label={t('dismiss')}
          onPress={onDismiss}
          style={{ alignSelf: 'flex-start', margin: -12 }}
        />
      )}
    </XStack>
  );
}
