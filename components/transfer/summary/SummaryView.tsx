import { memo, useMemo } from 'react';
import { YStack } from 'tamagui';

import { StillTimeline } from '@/components/report/timeline/StillTimeline';
import {
  Body,
  Caption,
  Disclaimer,
  Measured,
  Strong,
  Subheading,
  Tile,
  TileGrid,
  TitledCard,
} from '@/components/ui';
import { Bars, BARS_HEIGHT } from '@/components/ui/Bars';
import { useFormats } from '@/hooks/useFormats';
import type { Summary } from '@/services/transfer/summary/load';
import { wordSummary } from '@/services/transfer/summary/wording';
import { scoreBand } from '@/theme/palette';

import { SummaryTable } from './SummaryTable';

const FIGURE_ICONS = {
  score: 'speedometer-outline',
  snoring: 'time-outline',
  listened: 'moon-outline',
  loudness: 'volume-medium-outline',
} as const;

interface SummaryViewProps {
  summary: Summary;
  withNotes: boolean;
}

export const SummaryView = memo(function SummaryView({ summary, withNotes }: SummaryViewProps) {
  const formats = useFormats();
  const page = useMemo(() => wordSummary(summary, formats), [summary, formats]);
  const { trend, method, notes } = page;
  const bars = trend.bars.map(({ score, label }) => ({
    label,
    value: score,
    tone: scoreBand(score),
    figure: formats.number(score),
  }));

  return (
    <>
      <YStack gap="1" padding="2">
        <Subheading role="heading" aria-level={2}>
          {page.finding}
        </Subheading>
        <Caption>{page.source}</Caption>
      </YStack>
      <TileGrid>
        {page.figures.map(({ name, label, value }) => (
          <Tile key={name} icon={FIGURE_ICONS[name]} label={label} value={value} />
        ))}
      </TileGrid>
      <TitledCard title={trend.title}>
        <Measured height={BARS_HEIGHT}>
          {(width) => (
            <Bars bars={bars} max={100} width={width} labelWidth={summary.months ? 110 : 70} />
          )}
        </Measured>
        <Body>{trend.sentence}</Body>
      </TitledCard>
      {page.examples.map(({ title, caption, report }) => (
        <TitledCard key={title} title={title}>
          <Body>{caption}</Body>
          <StillTimeline report={report} />
        </TitledCard>
      ))}
      {page.trials && <SummaryTable table={page.trials} />}
      <SummaryTable table={page.factors} />
      <TitledCard title={method.title}>
        {method.paragraphs.map((paragraph) => (
          <Caption key={paragraph}>{paragraph}</Caption>
        ))}
      </TitledCard>
      <SummaryTable table={page.nights} />
      {withNotes && notes.entries.length > 0 && (
        <TitledCard title={notes.title}>
          {notes.entries.map(({ id, date, note }) => (
            <YStack key={id}>
              <Strong fontSize={13}>{date}</Strong>
              <Body>{note}</Body>
            </YStack>
          ))}
        </TitledCard>
      )}
      <Disclaimer />
    </>
  );
});
