import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog, DialogActions, Row, TimePicker, type IconName } from '@/components/ui';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormats } from '@/hooks/useFormats';
import { useOnLeave } from '@/hooks/useOnLeave';
import { useServices } from '@/hooks/useServices';
import { attempt } from '@/utils/attempt';

const TIME_SETTINGS = {
  wakeChime: { icon: 'sunny-outline', suggested: '07:00' },
  stopAt: { icon: 'stop-circle-outline', suggested: '08:00' },
  bedtimeReminder: { icon: 'moon-outline', suggested: '22:30' },
} satisfies Record<string, { icon: IconName; suggested: string }>;

interface TimeRowProps {
  setting: keyof typeof TIME_SETTINGS;
  hint?: string;
  disabled?: boolean;
}

/** A setting that is a time of day, or off. */
export function TimeRow({ setting, ...row }: TimeRowProps) {
  const { t } = useTranslation(['settings', 'common']);
  const { settings } = useServices();
  const { timeOfDay } = useFormats();
  const { icon, suggested } = TIME_SETTINGS[setting];
  const saved = useAppStore('settings', (state) => state[setting]);
  const [time, setTime] = useState(saved);
  const [status, setStatus] = useState<'closed' | 'open' | 'invalid' | 'failed'>('closed');
  const initial = saved ?? suggested;
  const label = t(`${setting}.label`);
  const close = () => setStatus('closed');
  useOnLeave(close);

  function open(): void {
    setTime(initial);
    setStatus('open');
  }

  async function save(next: string | null): Promise<void> {
    setStatus((await attempt(() => settings.update({ [setting]: next }))) ? 'closed' : 'failed');
  }

  return (
    <>
      <Row
        {...row}
        icon={icon}
        label={label}
        value={saved ? timeOfDay(saved) : t('off')}
        onPress={open}
      />
      <Dialog
        visible={status !== 'closed'}
        title={label}
        message={t(`${setting}.message`)}
        onClose={close}
      >
        <TimePicker initial={initial} submitted={status === 'invalid'} onChange={setTime} />
        <DialogActions error={status === 'failed' && t('common:saveFailed')}>
          <Button
            label={t('common:save')}
            onPress={() => (time ? void save(time) : setStatus('invalid'))}
          />
          {saved !== null && (
            <Button label={t('turnOff')} variant="secondary" onPress={() => void save(null)} />
          )}
          <Button label={t('common:cancel')} variant="text" onPress={close} />
        </DialogActions>
      </Dialog>
    </>
  );
}
