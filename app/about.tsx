import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AboutHero } from '@/components/settings/AboutHero';
import { Credits } from '@/components/settings/Credits';
import { TextCard } from '@/components/settings/TextCard';
import { Group, Row, Screen } from '@/components/ui';

export default function About() {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <Screen back title={t('about.title')}>
      <AboutHero />
      <TextCard icon="medkit-outline" title={t('about.medical')} text={t('common:disclaimer')} />
      <Group>
        <Row
          icon="lock-closed-outline"
          label={t('privacy.title')}
          hint={t('privacy.hint')}
          onPress={() => router.navigate('/privacy')}
        />
      </Group>
      <Credits />
    </Screen>
  );
}
