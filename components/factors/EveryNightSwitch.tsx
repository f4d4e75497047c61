import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { SwitchRow } from '@/components/ui';

export function EveryNightSwitch(props: { value: boolean; onChange(value: boolean): void }) {
  const { t } = useTranslation('factors');
  return (
    <YStack borderRadius="field" backgroundColor="well">
      <SwitchRow label={t('everyNight')} hint={t('everyNightHint')} {...props} />
    </YStack>
  );
}
