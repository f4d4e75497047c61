import { useTranslation } from 'react-i18next';

import { TrialCheck } from '@/components/trials/TrialCheck';
import { TitledCard } from '@/components/ui';
import { VoicesCard } from '@/components/voices';
import type { ReportPage } from '@/hooks/queries/useReportQuery';

import { Adjustments } from './adjust/Adjustments';
import { LateEndNotice } from './adjust/LateEndNotice';
import { ClipList } from './ClipList';
import { Figures } from './Figures';
import { IntensitySplit } from './IntensitySplit';
import { NightChart } from './NightChart';
import { NightFactors } from './NightFactors';
import { NightLabels } from './NightLabels';
import { NightNote } from './NightNote';
import { ScoreCard } from './score/ScoreCard';
import { TimelineCard } from './timeline/TimelineCard';

export function ReportBody({ report, earlier, canRejoin }: ReportPage) {
  const { t } = useTranslation('report');
  const { night, minutes, episodes, elapsedSec } = report;

  return (
    <>
      <NightLabels report={report} />
      <ScoreCard report={report} earlier={earlier} />
      <TrialCheck night={night} />
      <NightFactors night={night} />
      <LateEndNotice report={report} earlier={earlier} />
      <VoicesCard report={report} />
      {/* A split or a join changes what the zoom's seconds mean. */}
      {minutes.length > 0 && <TimelineCard key={elapsedSec} report={report} />}
      <Figures report={report} />
      <ClipList report={report} />
      {episodes.length > 0 && (
        <>
          <TitledCard title={t('nightChart.title')}>
            <NightChart report={report} />
          </TitledCard>
          <IntensitySplit episodes={episodes} />
        </>
      )}
      <NightNote night={night} />
      <Adjustments report={report} canRejoin={canRejoin} />
    </>
  );
}
