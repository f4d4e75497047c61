import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row, useSave } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import { useServices } from '@/hooks/useServices';
import { trimAt, type SleepEdge } from '@/services/statistics/sleepTimes';
import type { NightReport } from '@/types/records';

import { SleepTimeDialog } from './SleepTimeDialog';

const ICONS = { asleepSec: 'moon-outline', wokeSec: 'alarm-outline' } as const;

export function SleepTimeRow({ report, edge }: { report: NightReport; edge: SleepEdge }) {
  const { t } = useTranslation('report', { keyPrefix: 'trim' });
  const formats = useFormats();
  const { nights } = useServices();
  const save = useSave();
  const [picking, setPicking] = useState(false);
  const { night } = report;
  const saidSec = night[edge];

  return (
    <>
      <Row
        icon={ICONS[edge]}
        label={t(`${edge}.label`)}
        value={saidSec === null ? undefined : formats.nightTime(night, saidSec)}
        onPress={() => setPicking(true)}
      >
        {saidSec !== null && (
          <Button
            compact
            variant="secondary"
            icon="arrow-undo-outline"
            label={t('undo')}
            aria-label={t(`${edge}.undo`)}
            onPress={() => void save(nights.correct(night.id, trimAt(report, edge, null)))}
          />
        )}
      </Row>
      <SleepTimeDialog
        report={report}
        edge={edge}
        visible={picking}
        onClose={() => setPicking(false)}
      />
    </>
  );
}
