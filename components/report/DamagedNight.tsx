import { useTranslation } from 'react-i18next';

import { Body, EmptyState, TitledCard } from '@/components/ui';
import type { NightReport } from '@/types/records';

import { Adjustments } from './adjust/Adjustments';

export function DamagedNight({ report }: { report: NightReport }) {
  const { score, note, recordingCount } = report.night;
  const { t } = useTranslation('report');
  const known = score === null ? '' : ` ${t('damaged.score', { score })}`;
  return (
    <>
      <EmptyState
        icon="bandage-outline"
        title={t('damaged.title')}
        message={t('damaged.message') + known}
      />
      {note ? (
        <TitledCard title={t('note.label')}>
          <Body userSelect="text">{note}</Body>
        </TitledCard>
      ) : null}
      {/* A split saves the recordings that can still be read. */}
      {recordingCount > 1 && <Adjustments report={report} canRejoin={false} />}
    </>
  );
}
