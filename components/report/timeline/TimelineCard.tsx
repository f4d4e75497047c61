import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, TitledCard } from '@/components/ui';
import { snoreSecWithin } from '@/services/statistics/snoring';
import { stretchAround } from '@/services/statistics/stretch';
import { timelineOf } from '@/services/statistics/timeline';
import type { Span } from '@/types/detection';
import type { NightReport } from '@/types/records';

import { NotMySnoreDialog } from '../NotMySnoreDialog';
import { StretchPicker } from './StretchPicker';
import { TimelineLegend } from './TimelineLegend';
import { TimelineReader } from './TimelineReader';

export function TimelineCard({ report }: { report: NightReport }) {
  const { t } = useTranslation(['report', 'common']);
  const timeline = useMemo(() => timelineOf(report), [report]);
  const [cursorSec, setCursorSec] = useState<number | null>(null);
  const [stretch, setStretch] = useState<Span | null>(null);
  const [disowned, setDisowned] = useState<Span | null>(null);
  const togglePicker = () =>
    setStretch(stretch ? null : stretchAround(timeline.stops, report.episodes, cursorSec ?? 0));

  return (
    <TitledCard title={t(stretch ? 'notMySnore.action' : 'timeline.title')}>
      {stretch ? (
        <>
          <StretchPicker
            report={report}
            timeline={timeline}
            stretch={stretch}
            onChange={setStretch}
          />
          <Button
            compact
            variant="danger"
            label={t('stretch.remove')}
            disabled={snoreSecWithin(report.episodes, stretch) === 0}
            onPress={() => setDisowned(stretch)}
          />
        </>
      ) : (
        <>
          <TimelineReader
            report={report}
            timeline={timeline}
            cursorSec={cursorSec}
            onCursor={setCursorSec}
          />
          <TimelineLegend timeline={timeline} />
        </>
      )}
      {/* One button both opens and closes the picker, so a screen reader keeps its place. */}
      {report.episodes.length > 0 && (
        <Button
          compact
          variant="text"
          icon={stretch ? undefined : 'person-remove-outline'}
          label={t(stretch ? 'common:cancel' : 'notMySnore.action')}
          accessibilityHint={stretch ? undefined : t('stretch.opens')}
          onPress={togglePicker}
          style={{ marginVertical: -8 }}
        />
      )}
      <NotMySnoreDialog
        report={report}
        stretch={disowned}
        onRemoved={() => setStretch(null)}
        onClose={() => setDisowned(null)}
      />
    </TitledCard>
  );
}
