import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { Caption, Icon, Touch, type IconName } from '@/components/ui';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormats } from '@/hooks/useFormats';

function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <XStack alignItems="center" gap={6} maxWidth="100%">
      <Icon name={icon} size={15} color="periwinkle" />
      <Caption color="textSoft" flexShrink={1}>
        {text}
      </Caption>
    </XStack>
  );
}

/** The settings that Start will use. A tap leads to where they are changed. */
export function NightSetup() {
  const { t } = useTranslation(['tonight', 'common']);
  const formats = useFormats();
  const delayMin = useAppStore('settings', (settings) => settings.delayMin);
  const sensitivity = useAppStore('settings', (settings) => settings.sensitivity);
  const stopAt = useAppStore('settings', (settings) => settings.stopAt);
  const nudgesOn = useAppStore('settings', (settings) => settings.nudgesOn);

  return (
    <Touch
      accessibilityHint={t('setup.hint')}
      onPress={() => router.navigate('/settings')}
      style={{ marginVertical: -10, paddingVertical: 10 }}
    >
      <XStack flexWrap="wrap" justifyContent="center" columnGap="4">
        <Fact
          icon="hourglass-outline"
          text={
            delayMin > 0
              ? t('setup.delay', { time: formats.minutes(delayMin) })
              : t('setup.noDelay')
          }
        />
        <Fact
          icon="ear-outline"
          text={t('setup.sensitivity', { level: t(`common:sensitivity.${sensitivity}`) })}
        />
        {stopAt !== null && (
          <Fact
            icon="stop-circle-outline"
            text={t('setup.stopAt', { time: formats.timeOfDay(stopAt) })}
          />
        )}
        {nudgesOn && <Fact icon="hand-left-outline" text={t('setup.nudges')} />}
      </XStack>
    </Touch>
  );
}
