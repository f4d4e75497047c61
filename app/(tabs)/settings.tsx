import { useTranslation } from 'react-i18next';

import { ChimesGroup } from '@/components/settings/ChimesGroup';
import { DataGroup } from '@/components/settings/DataGroup';
import { DeleteAllGroup } from '@/components/settings/DeleteAllGroup';
import { GeneralGroup } from '@/components/settings/GeneralGroup';
import { ListeningGroup } from '@/components/settings/ListeningGroup';
import { Screen } from '@/components/ui';

export default function SettingsTab() {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.settings')}>
      <ListeningGroup />
      <ChimesGroup />
      <DataGroup />
      <GeneralGroup />
      <DeleteAllGroup />
    </Screen>
  );
}
