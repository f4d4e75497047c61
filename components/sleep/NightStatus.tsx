import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { Caption, Display, Icon, Subheading, type IconName } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormats } from '@/hooks/useFormats';

/** Apart from the screen, so that each second redraws only these digits. */
export function ElapsedTime() {
  const formats = useFormats();
  const elapsedSec = useAppStore('session', ({ night }) => night?.elapsedSec ?? 0);
  return (
    <Display role="timer" textAlign="center" fontVariant={['tabular-nums']}>
      {formats.timer(elapsedSec, true)}
    </Display>
  );
}

interface LineProps {
  icon: IconName;
  text: string;
  detail?: string;
  color?: 'periwinkle' | 'peach';
}

function Line({ icon, text, detail, color = 'periwinkle' }: LineProps) {
  return (
    <YStack alignItems="center" gap="1" minHeight={68} testID="night-status">
      <XStack alignItems="center" gap="2" maxWidth="100%">
        <Icon name={icon} size={18} color={color} />
        <Subheading color={color} textAlign="center" flexShrink={1} fontVariant={['tabular-nums']}>
          {text}
        </Subheading>
      </XStack>
      {detail ? (
        <Caption textAlign="center" maxWidth={280}>
          {detail}
        </Caption>
      ) : null}
    </YStack>
  );
}

export function StatusLine() {
  const { t } = useTranslation('sleep');
  const formats = useFormats();
  const status = useAppStore('session', ({ night }) => night?.status ?? 'waiting');
  const delayLeftSec = useAppStore('session', ({ night }) =>
    night?.state === 'delaying' ? night.delayLeftSec : null,
  );
  const paused = status !== 'listening' && status !== 'waiting';
  useAnnouncement(paused ? t(`pause.${status}`) : null);

  if (paused) {
    return (
      <Line
        icon="pause-circle-outline"
        color="peach"
        text={t('paused')}
        detail={t(`pause.${status}`)}
      />
    );
  }
  if (delayLeftSec !== null) {
    const text = t('countdown', { time: formats.timer(delayLeftSec) });
    return <Line icon="hourglass-outline" text={text} detail={t('lockHint')} />;
  }
  return (
    <Line
      icon={status === 'listening' ? 'pulse' : 'ear-outline'}
      text={t(status)}
      detail={t('lockHint')}
    />
  );
}
