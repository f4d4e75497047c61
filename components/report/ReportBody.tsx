import { useTranslation } from 'react-i18next';

import { Button, Disclaimer, Notice, TitledCard } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import type { NightReport } from '@/types/records';

import { ClipList } from './ClipList';
import { Figures } from './Figures';
import { IntensitySplit } from './IntensitySplit';
import { NightChart } from './NightChart';
import { NightFactors } from './NightFactors';
import { NightNote } from './NightNote';
import { ScoreCard } from './ScoreCard';
import { TimelineCard } from './timeline/TimelineCard';

export function ReportBody({ report, onDelete }: { report: NightReport; onDelete(): void }) {
  const { t } = useTranslation(['report', 'common']);
  const formats = useFormats();
  const { night, minutes, episodes, elapsedSec } = report;

  return (
    <>
      {night.state === 'interrupted' && (
        <Notice
          tone="warm"
          icon="cloudy-night-outline"
          title={t('common:partialNight')}
          message={t('partial', { time: formats.nightTime(night, elapsedSec) })}
        />
      )}
      <ScoreCard report={report} />
      <Figures report={report} />
      {minutes.length > 0 && <TimelineCard report={report} />}
      <ClipList report={report} />
      {episodes.length > 0 && (
        <>
          <TitledCard title={t('nightChart.title')}>
            <NightChart report={report} />
          </TitledCard>
          <IntensitySplit episodes={episodes} />
        </>
      )}
      <NightFactors night={night} />
      <NightNote night={night} />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('delete.action')}
        onPress={onDelete}
        style={{ marginTop: 20 }}
      />
      <Disclaimer />
    </>
  );
}
