import { useTranslation } from 'react-i18next';

import { Group, Row, SwitchRow } from '@/components/ui';
import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { attempt } from '@/utils/attempt';

import { TimeRow } from './TimeRow';
import { useSetting } from './useSetting';

export function ChimesGroup() {
  const { t } = useTranslation(['settings', 'common']);
  const { access, stores } = useServices();
  const [chimesOn, setChimesOn] = useSetting('chimesOn');
  const permission = useAppStore('permissions', (state) => state.notifications);
  const allowed = permission === 'granted';
  const audible = chimesOn && allowed;
  const openSettings = () => void attempt(access.openSettings);

  async function switchChimes(on: boolean): Promise<void> {
    setChimesOn(on);
    if (allowed) return;
    // Android reports a refusal before it has ever asked, so the question always comes first.
    await access.requestNotifications();
    const answer = stores.permissions.getState().notifications;
    if (permission === 'denied' && answer === 'denied') openSettings();
  }

  return (
    <Group title={t('groups.chimes')}>
      <SwitchRow
        icon={allowed ? 'notifications-outline' : 'notifications-off-outline'}
        label={t('chimes.label')}
        hint={t(allowed ? 'chimes.hint' : 'chimes.notificationsOff')}
        value={audible}
        onChange={(on) => void switchChimes(on)}
      />
      {permission === 'denied' && (
        <Row
          icon="open-outline"
          label={t('common:openSettings')}
          hint={t('chimes.allow')}
          onPress={openSettings}
        />
      )}
      <TimeRow setting="wakeChime" disabled={!audible} />
    </Group>
  );
}
