import { XStack, YStack } from 'tamagui';

import { Body, Caption, Card, Section, Strong } from '@/components/ui';
import type { TextRow, TextTable } from '@/services/transfer/summary/tables';

// Four columns must fit the narrowest phone.
const MAX_TEXT_SCALE = 1.3;
const COLUMN_WIDTHS = [4, 7, 5, 5];

const cellsOf = ({ name, figures, remark }: TextRow) => [name, ...figures, remark];

/** A row's words get lines of their own, above and below its figures. */
export function SummaryTable({ table: { title, headings, rows, note } }: { table: TextTable }) {
  const line = ({ figures }: TextRow, Cell: typeof Body, fontSize: number) => (
    <XStack alignItems="flex-end" gap={10}>
      {figures.map((figure, column) => (
        <Cell
          key={column}
          flexBasis={0}
          flexGrow={COLUMN_WIDTHS[column]}
          fontSize={fontSize}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {figure}
        </Cell>
      ))}
    </XStack>
  );
  const spoken = (row: TextRow) =>
    cellsOf(row)
      .flatMap((cell, column) => (cell ? `${cellsOf(headings)[column]} ${cell}` : []))
      .join(', ');

  return (
    <Section title={title} footnote={note}>
      {rows.length > 0 && (
        <Card gap={0} paddingBottom="2">
          <YStack aria-hidden paddingBottom="2">
            {line(headings, Caption, 11)}
          </YStack>
          {rows.map((row, index) => (
            <YStack
              key={index}
              accessible
              role="group"
              aria-label={spoken(row)}
              paddingVertical="2"
              borderTopWidth={1}
              borderColor="hairline"
            >
              <Strong fontSize={13}>{row.name}</Strong>
              {line(row, Body, 13)}
              {row.remark ? <Caption>{row.remark}</Caption> : null}
            </YStack>
          ))}
        </Card>
      )}
    </Section>
  );
}
