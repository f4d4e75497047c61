import { useMemo } from 'react';
import { YStack } from 'tamagui';

import {
  Body,
  Caption,
  Disclaimer,
  Measured,
  Subheading,
  Tile,
  TileGrid,
  TitledCard,
} from '@/components/ui';
import { Bars, BARS_HEIGHT } from '@/components/ui/Bars';
import { useFormats } from '@/hooks/useFormats';
import type { Summary } from '@/services/transfer/summary';
import { wordSummary } from '@/services/transfer/summaryPage';
import { scoreBand } from '@/theme/palette';

import { SummaryTable } from './SummaryTable';

const FIGURE_ICONS = {
  score: 'speedometer-outline',
  snoring: 'time-outline',
  listened: 'moon-outline',
  loudness: 'volume-medium-outline',
} as const;

export function SummaryView({ summary }: { summary: Summary }) {
  const formats = useFormats();
  const page = useMemo(() => wordSummary(summary, formats), [summary, formats]);
  const bars = summary.nights.map(({ score, nightDate }) => ({
    value: score,
    tone: scoreBand(score),
    label: formats.date(nightDate, 'short'),
    figure: formats.number(score),
  }));

  return (
    <>
      <YStack paddingHorizontal="2" paddingTop="2">
        <Subheading role="heading" aria-level={2}>
          {page.heading}
        </Subheading>
        <Caption>{page.period}</Caption>
      </YStack>
      <TileGrid>
        {page.figures.map(({ name, label, value }) => (
          <Tile key={name} icon={FIGURE_ICONS[name]} label={label} value={value} />
        ))}
      </TileGrid>
      <TitledCard title={page.trend.title}>
        <Measured height={BARS_HEIGHT}>
          {(width) => <Bars bars={bars} max={100} width={width} labelWidth={70} />}
        </Measured>
        <Body>{page.trend.sentence}</Body>
      </TitledCard>
      <SummaryTable table={page.factors} namesAbove />
      <SummaryTable table={page.nights} />
      <Caption paddingHorizontal="2">{page.method}</Caption>
      <Disclaimer />
    </>
  );
}
