import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { Group, IconButton, Row, Segments, Strong, SwitchRow } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import {
  SUMMARY_LENGTHS,
  type Summary,
  type SummaryPeriod,
} from '@/services/transfer/summary/load';
import { datesOf } from '@/services/transfer/summary/tables';

interface SummaryChoicesProps {
  summary: Summary;
  period: SummaryPeriod;
  onPeriod(period: SummaryPeriod): void;
  withNotes: boolean;
  onWithNotes(withNotes: boolean): void;
}

export function SummaryChoices(props: SummaryChoicesProps) {
  const { summary, period, onPeriod, withNotes, onWithNotes } = props;
  const { t } = useTranslation('transfer', { keyPrefix: 'summary.choices' });
  const formats = useFormats();
  // Steps count from the period on screen, so that quick taps cannot run past the first night.
  const shown = summary.period;
  const goBackBy = (steps: number) =>
    onPeriod({ ...shown, periodsBack: shown.periodsBack + steps });

  return (
    <Group>
      <Row icon="calendar-outline" label={t('length')}>
        <Segments
          label={t('length')}
          choices={SUMMARY_LENGTHS.map((value) => ({ value, label: String(value ?? t('all')) }))}
          value={period.length}
          onChange={(length) => onPeriod({ length, periodsBack: 0 })}
        />
        <XStack alignItems="center" marginHorizontal={-8} marginBottom={-8}>
          <IconButton
            plain
            repeats
            icon="chevron-back"
            label={t('earlier')}
            disabled={!summary.hasEarlier}
            onPress={() => goBackBy(1)}
          />
          <Strong flex={1} fontSize={13} color="textSoft" textAlign="center">
            {datesOf(summary, formats)}
          </Strong>
          <IconButton
            plain
            repeats
            icon="chevron-forward"
            label={t('later')}
            disabled={shown.periodsBack === 0}
            onPress={() => goBackBy(-1)}
          />
        </XStack>
      </Row>
      <SwitchRow
        icon="create-outline"
        label={t('withNotes')}
        value={withNotes}
        onChange={onWithNotes}
      />
    </Group>
  );
}
