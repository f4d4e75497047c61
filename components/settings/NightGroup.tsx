import { millisecondsInDay } from 'date-fns/constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Group, Row, SwitchRow } from '@/components/ui';
import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { MAX_NIGHT_SEC } from '@/types/records';
import type { Settings } from '@/types/settings';
import { attempt } from '@/utils/attempt';
import { nextOccurrence } from '@/utils/timeOfDay';

import { TimeRow } from './TimeRow';
import { useSetting } from './useSetting';

/** Whether the night would end shortly before the chime, and so cancel it. */
function endsBeforeChime({ stopAt, wakeChime }: Settings): boolean {
  if (!stopAt || !wakeChime || stopAt === wakeChime) return false;
  const endMs = nextOccurrence(stopAt, 0);
  return nextOccurrence(wakeChime, endMs) - endMs < millisecondsInDay - MAX_NIGHT_SEC * 1000;
}

export function NightGroup() {
  const { t } = useTranslation(['settings', 'common']);
  const { access, stores } = useServices();
  const [chimesOn, setChimesOn] = useSetting('chimesOn');
  const permission = useAppStore('permissions', (state) => state.notifications);
  const nudgesOn = useAppStore('settings', (settings) => settings.nudgesOn);
  const chimeTooLate = useAppStore('settings', endsBeforeChime);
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
    <Group title={t('groups.night')}>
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
      <TimeRow
        setting="wakeChime"
        hint={chimeTooLate ? t('wakeChime.afterEnd') : undefined}
        disabled={!audible}
      />
      <TimeRow setting="bedtimeReminder" disabled={!allowed} />
      <TimeRow setting="stopAt" />
      <Row
        icon="hand-left-outline"
        label={t('nudge.title')}
        value={t(nudgesOn ? 'on' : 'off')}
        onPress={() => router.navigate('/nudge')}
      />
    </Group>
  );
}
