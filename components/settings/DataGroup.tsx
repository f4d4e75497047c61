import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Group, Row } from '@/components/ui';

import { RetentionRow } from './RetentionRow';

export function DataGroup() {
  const { t } = useTranslation(['settings', 'factors', 'transfer']);
  return (
    <Group title={t('groups.data')}>
      <RetentionRow />
      <Row
        icon="pricetags-outline"
        label={t('factors:title')}
        onPress={() => router.navigate('/factors')}
      />
      <Row
        icon="archive-outline"
        label={t('transfer:title')}
        onPress={() => router.navigate('/transfer')}
      />
      <Row
        icon="medkit-outline"
        label={t('transfer:summary.title')}
        onPress={() => router.navigate('/summary')}
      />
    </Group>
  );
}
