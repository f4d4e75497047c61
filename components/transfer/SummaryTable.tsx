import { XStack, YStack } from 'tamagui';

import { Body, Caption, Card, Section } from '@/components/ui';
import type { TextTable } from '@/services/transfer/summaryPage';

// Five columns must fit the narrowest phone.
const MAX_TEXT_SCALE = 1.3;

interface SummaryTableProps {
  table: TextTable;
  /** Gives each row's name a line of its own, for names of any length. */
  namesAbove?: boolean;
}

export function SummaryTable({
  table: { title, columns, rows, note },
  namesAbove,
}: SummaryTableProps) {
  const line = ([name, ...figures]: string[], Cell: typeof Body, fontSize: number) => {
    const text = { fontSize, flexBasis: 0, maxFontSizeMultiplier: MAX_TEXT_SCALE };
    return (
      <XStack alignItems="flex-end" gap="1">
        {!namesAbove && (
          <Cell {...text} flexGrow={1.7}>
            {name}
          </Cell>
        )}
        {figures.map((figure, column) => (
          <Cell key={column} {...text} flexGrow={1} textAlign={namesAbove ? 'left' : 'right'}>
            {figure}
          </Cell>
        ))}
      </XStack>
    );
  };

  return (
    <Section title={title} footnote={note}>
      {rows.length > 0 && (
        <Card gap={0} paddingBottom="2">
          <YStack aria-hidden paddingBottom="2">
            {line(columns, Caption, 11)}
          </YStack>
          {rows.map((cells, index) => (
            <YStack
              key={index}
              accessible
              role="group"
              aria-label={cells.map((cell, column) => `${columns[column]} ${cell}`).join(', ')}
              paddingVertical="2"
              borderTopWidth={1}
              borderColor="hairline"
            >
              {namesAbove && <Body color="text">{cells[0]}</Body>}
              {line(cells, Body, 13)}
            </YStack>
          ))}
        </Card>
      )}
    </Section>
  );
}
