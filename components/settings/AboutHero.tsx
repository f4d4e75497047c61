import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { Body, Caption, Moon, Title } from '@/components/ui';

export function AboutHero() {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <YStack alignItems="center" paddingBottom="3">
      <Moon size={140} />
      <Title>{t('common:appName')}</Title>
      <Caption>{t('about.version', { version: Constants.expoConfig?.version })}</Caption>
      <Body textAlign="center" maxWidth={300} marginTop="3">
        {t('about.tagline')}
      </Body>
    </YStack>
  );
}
