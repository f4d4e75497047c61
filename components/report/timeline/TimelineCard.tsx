import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { Card, Notice, Overline } from '@/components/ui';
import { NotMySnore } from '@/components/voices';
import { countStoppingNudges } from '@/services/statistics/nudgeOutcomes';
import type { NightReport } from '@/types/records';

import { TimelineLegend } from './TimelineLegend';
import { TimelineReader } from './TimelineReader';
import { useTimelineView } from './useTimelineView';
import { ZoomButtons, ZoomOverview } from './ZoomControls';

function NudgeOutcome({ report }: { report: NightReport }) {
  const { t } = useTranslation('report', { keyPrefix: 'nudges' });
  const counts = { count: report.nudges.length, stopped: countStoppingNudges(report) };
  return (
    <Notice icon="hand-left-outline" message={t(counts.stopped > 0 ? 'some' : 'none', counts)} />
  );
}

export function TimelineCard({ report }: { report: NightReport }) {
  const { t } = useTranslation('report');
  const view = useTimelineView(report);

  return (
    <Card>
      <NotMySnore report={report} atSec={view.focusSec}>
        <XStack
          flexWrap="wrap"
          alignItems="center"
          justifyContent="space-between"
          marginVertical={-6}
          marginRight={-6}
        >
          <Overline role="heading" aria-level={2} paddingVertical={6}>
            {t('timeline.title')}
          </Overline>
          <ZoomButtons view={view} />
        </XStack>
        <TimelineReader report={report} view={view} />
        {view.canZoom(-1) && <ZoomOverview night={report.night} view={view} />}
        <TimelineLegend report={report} />
        {report.nudges.length > 0 && <NudgeOutcome report={report} />}
      </NotMySnore>
    </Card>
  );
}
