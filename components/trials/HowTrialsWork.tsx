import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { Body, Icon, TitledCard } from '@/components/ui';

const STEPS = [
  ['plan', 'shuffle'],
  ['confirm', 'moon-outline'],
  ['verdict', 'flask-outline'],
] as const;

export function HowTrialsWork() {
  const { t } = useTranslation('trials', { keyPrefix: 'how' });
  return (
    <TitledCard title={t('title')}>
      {STEPS.map(([step, icon]) => (
        <XStack key={step} gap="3">
          <Icon name={icon} color="peach" />
          <Body flex={1}>{t(step)}</Body>
        </XStack>
      ))}
    </TitledCard>
  );
}
