import { useTranslation } from 'react-i18next';

import { useSetting } from '@/components/settings/useSetting';
import type { IconName } from '@/components/ui';
import { useReadinessQuery } from '@/hooks/queries/useReadinessQuery';
import { useServices } from '@/hooks/useServices';
import type { StartWarning } from '@/services/readiness';
import { attempt } from '@/utils/attempt';

import { Pointer } from './Pointer';

export const WARNING_ICONS: Record<StartWarning, IconName> = {
  batteryLow: 'battery-dead-outline',
  storageLow: 'file-tray-full-outline',
};

/** Whatever about the phone could cost the night. */
export function Warnings() {
  const { t } = useTranslation('tonight');
  const { readiness } = useServices();
  const { warnings, batteryOptimised } = useReadinessQuery();
  const [tipDismissed, setTipDismissed] = useSetting('batteryTipDismissed');

  return (
    <>
      {warnings.map((name) => (
        <Pointer
          key={name}
          tone="warm"
          icon={WARNING_ICONS[name]}
          text={t(`warning.${name}.line`)}
        />
      ))}
      {batteryOptimised && !tipDismissed && (
        <Pointer
          tone="warm"
          icon="battery-half-outline"
          text={t('batteryTip.message')}
          action={{
            label: t('batteryTip.action'),
            onPress: () => void attempt(readiness.openBatterySettings),
            onDismiss: () => setTipDismissed(true),
          }}
        />
      )}
    </>
  );
}
