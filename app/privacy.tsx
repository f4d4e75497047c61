import { useTranslation } from 'react-i18next';

import { TextCard } from '@/components/settings/TextCard';
import { Screen, Title } from '@/components/ui';

const POINTS = [
  ['microphone', 'mic-outline'],
  ['kept', 'pulse-outline'],
  ['network', 'cloud-offline-outline'],
  ['lockScreen', 'eye-outline'],
  ['files', 'folder-open-outline'],
  ['deleting', 'trash-outline'],
] as const;

export default function Privacy() {
  const { t } = useTranslation('settings', { keyPrefix: 'privacy' });
  return (
    <Screen back title={t('title')}>
      <Title color="periwinkle" paddingHorizontal="2" paddingVertical="3">
        {t('promise')}
      </Title>
      {POINTS.map(([point, icon]) => (
        <TextCard
          key={point}
          icon={icon}
          title={t(`points.${point}.title`)}
          text={t(`points.${point}.text`)}
        />
      ))}
    </Screen>
  );
}
