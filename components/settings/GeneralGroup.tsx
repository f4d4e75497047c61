import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Group, Row } from '@/components/ui';
import { LANGUAGES } from '@/i18n';

import { ChoiceRow } from './ChoiceRow';
import { useSetting } from './useSetting';

export function GeneralGroup() {
  const { t } = useTranslation('settings');
  const [language, setLanguage] = useSetting('language');
  return (
    <Group title={t('groups.general')}>
      <ChoiceRow
        icon="language-outline"
        label={t('language.label')}
        choices={[
          { value: 'system' as const, label: t('language.system') },
          ...LANGUAGES.map((value) => ({ value, label: t('language.ownName', { lng: value }) })),
        ]}
        value={language}
        onChange={setLanguage}
      />
      <Row
        icon="flash-outline"
        label={t('shortcuts.title')}
        onPress={() => router.navigate('/shortcuts')}
      />
      <Row
        icon="information-circle-outline"
        label={t('about.title')}
        onPress={() => router.navigate('/about')}
      />
    </Group>
  );
}
