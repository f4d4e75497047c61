import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog, DialogActions, ErrorText, Row } from '@/components/ui';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormats } from '@/hooks/useFormats';
import { useServices } from '@/hooks/useServices';
import { attempt } from '@/utils/attempt';

import { faceOf, timeOn } from './clockFace';
import { TimePicker } from './TimePicker';

const SUGGESTED_TIME = '07:00';

export function WakeChimeRow({ disabled }: { disabled: boolean }) {
  const { t } = useTranslation(['settings', 'common']);
  const { settings } = useServices();
  const { timeOfDay, uses24hourClock } = useFormats();
  const wakeChime = useAppStore('settings', (state) => state.wakeChime);
  const savedFace = faceOf(wakeChime ?? SUGGESTED_TIME, uses24hourClock);
  const [face, setFace] = useState(savedFace);
  const [status, setStatus] = useState<'closed' | 'open' | 'invalid' | 'failed'>('closed');
  const time = timeOn(face);

  function open(): void {
    setFace(savedFace);
    setStatus('open');
  }

  async function save(next: string | null): Promise<void> {
    setStatus((await attempt(() => settings.update({ wakeChime: next }))) ? 'closed' : 'failed');
  }

  return (
    <>
      <Row
        icon="sunny-outline"
        label={t('wake.label')}
        value={wakeChime ? timeOfDay(wakeChime) : t('off')}
        disabled={disabled}
        onPress={open}
      />
      <Dialog
        visible={status !== 'closed'}
        title={t('wake.label')}
        message={t('wake.message')}
        onClose={() => setStatus('closed')}
      >
        <TimePicker face={face} onChange={setFace} />
        {status === 'failed' && <ErrorText>{t('common:saveFailed')}</ErrorText>}
        {status === 'invalid' && !time && (
          <ErrorText>
            {t('wake.invalid', uses24hourClock ? { from: 0, to: 23 } : { from: 1, to: 12 })}
          </ErrorText>
        )}
        <DialogActions>
          <Button
            label={t('common:save')}
            onPress={() => (time ? void save(time) : setStatus('invalid'))}
          />
          {wakeChime !== null && (
            <Button label={t('wake.turnOff')} variant="secondary" onPress={() => void save(null)} />
          )}
          <Button label={t('common:cancel')} variant="text" onPress={() => setStatus('closed')} />
        </DialogActions>
      </Dialog>
    </>
  );
}
