import { useTranslation } from 'react-i18next';

import { DataGroup } from '@/components/settings/DataGroup';
import { DeleteAllGroup } from '@/components/settings/DeleteAllGroup';
import { GeneralGroup } from '@/components/settings/GeneralGroup';
import { ListeningGroup } from '@/components/settings/ListeningGroup';
import { NightGroup } from '@/components/settings/NightGroup';
import { Screen } from '@/components/ui';
import { SharedRoomGroup } from '@/components/voices';

export default function SettingsTab() {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.settings')}>
      <ListeningGroup />
      <NightGroup />
      <SharedRoomGroup />
      <DataGroup />
      <GeneralGroup />
      <DeleteAllGroup />
    </Screen>
  );
}
