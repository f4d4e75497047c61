import { useTranslation } from 'react-i18next';

import { Notice, Strong, Touch, useSave } from '@/components/ui';
import { useAppStore } from '@/hooks/useAppStore';
import { usePhoneCheck } from '@/hooks/usePhoneCheck';
import { useServices } from '@/hooks/useServices';
import { attempt } from '@/utils/attempt';

/** Points an Android phone that may put the app to sleep at its battery settings. */
export function BatteryTip() {
  const { t } = useTranslation('tonight');
  const { readiness, settings } = useServices();
  const save = useSave();
  const dismissed = useAppStore('settings', (state) => state.batteryTipDismissed);
  const optimised = usePhoneCheck(readiness.isBatteryOptimised, !dismissed);
  if (dismissed || !optimised) return null;

  return (
    <Notice
      icon="battery-half-outline"
      message={t('batteryTip.message')}
      onDismiss={() => void save(settings.update({ batteryTipDismissed: true }))}
    >
      <Touch
        onPress={() => void attempt(readiness.openBatterySettings)}
        style={{ marginBottom: -10, marginTop: -4 }}
      >
        <Strong fontSize={13} color="periwinkle">
          {t('batteryTip.action')}
        </Strong>
      </Touch>
    </Notice>
  );
}
