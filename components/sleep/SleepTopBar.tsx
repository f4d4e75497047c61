import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { Caption, Icon, IconButton, Touch } from '@/components/ui';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormats } from '@/hooks/useFormats';

/** The two ways to the tabs. The night goes on behind them. */
export function SleepTopBar() {
  const { t } = useTranslation('sleep');
  const formats = useFormats();
  const allowed = useAppStore('permissions', ({ notifications }) => notifications === 'granted');
  const wakeChime = useAppStore('session', ({ night }) => allowed && night?.wakeChime);
  const endsAt = useAppStore('session', ({ night }) => night?.endsAt);
  // The end is worth a line where the user set it, or where it is why their chime will not ring.
  const showsEnd = useAppStore('settings', (settings) => {
    const wantsChime = allowed && settings.chimesOn && settings.wakeChime !== null;
    return settings.stopAt !== null || (wantsChime && !wakeChime);
  });

  return (
    <XStack alignItems="center" justifyContent="space-between" gap="3">
      <IconButton
        plain
        icon="chevron-down"
        color="textMuted"
        label={t('leave')}
        onPress={() => router.dismissTo('/')}
        style={{ marginLeft: -12 }}
      />
      <Touch
        accessibilityHint={t('wakeHint')}
        onPress={() => router.dismissTo('/settings')}
        style={{ flexShrink: 1 }}
      >
        <XStack alignItems="center" justifyContent="flex-end" gap={6}>
          <Icon
            name={wakeChime ? 'notifications-outline' : 'notifications-off-outline'}
            size={16}
            color="textMuted"
          />
          <Caption flexShrink={1}>
            {wakeChime ? t('wakeAt', { time: formats.timeOfDay(wakeChime) }) : t('noWakeChime')}
          </Caption>
        </XStack>
        {showsEnd && endsAt ? (
          <Caption textAlign="right">{t('endsAt', { time: formats.timeOfDay(endsAt) })}</Caption>
        ) : null}
      </Touch>
    </XStack>
  );
}
