import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import { likelyWaking } from '@/services/statistics/usual';
import type { Night, NightReport } from '@/types/records';

import { SleepTimeDialog } from './SleepTimeDialog';

/** Suggests "I woke at…" when a recording seems to have been left running. */
export function LateEndNotice({ report, earlier }: { report: NightReport; earlier: Night[] }) {
  const { t } = useTranslation('report', { keyPrefix: 'trim' });
  const formats = useFormats();
  const [status, setStatus] = useState<'offered' | 'picking' | 'dismissed'>('offered');
  const waking = likelyWaking(report, earlier);
  const timeAt = (sec: number) => formats.nightTime(report.night, sec);

  return (
    <>
      {waking && status !== 'dismissed' && (
        <Notice
          icon="alarm-outline"
          title={t('late.title')}
          message={t(waking.isUsual ? 'late.pastUsual' : 'late.long', {
            end: timeAt(report.elapsedSec),
            usual: timeAt(waking.sec),
          })}
          onDismiss={() => setStatus('dismissed')}
        >
          <Button
            compact
            variant="secondary"
            label={t('wokeSec.label')}
            onPress={() => setStatus('picking')}
            style={{ marginTop: 8 }}
          />
        </Notice>
      )}
      <SleepTimeDialog
        report={report}
        edge="wokeSec"
        suggestedSec={waking?.sec}
        visible={status === 'picking'}
        onClose={() => setStatus('offered')}
      />
    </>
  );
}
