import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { Caption, Measured, Strong, TitledCard } from '@/components/ui';
import { AXIS_HEIGHT, ChartAxis } from '@/components/ui/ChartAxis';
import { BarPlot, type PlottedBar } from '@/components/ui/Plot';
import { useFormats } from '@/hooks/useFormats';
import { factorLabel } from '@/i18n/factorNames';
import { MARKED_FROM_POINTS, type FactorInsight } from '@/services/insights';

import { differenceText, lookOf } from './difference';

const ROW_HEIGHT = 42;

/** The bars lie on their side, which leaves room for the factors' names. */
function SidewaysBars({ rows, width }: { rows: FactorInsight[]; width: number }) {
  const formats = useFormats();
  const height = rows.length * ROW_HEIGHT;
  const max = Math.max(2 * MARKED_FROM_POINTS, ...rows.map((row) => Math.abs(row.difference)));
  const bars = rows.map((row): PlottedBar => ({
    value: row.difference,
    tone: lookOf(row).tone,
  }));
  const shift = (width - height) / 2;

  return (
    <View style={{ height }}>
      <YStack
        position="absolute"
        left="50%"
        top={0}
        bottom={0}
        width={1}
        backgroundColor="glassSelectedEdge"
      />
      <View
        style={{ position: 'absolute', left: shift, top: -shift, transform: [{ rotate: '90deg' }] }}
      >
        <BarPlot signed bars={bars} max={max} maxBarWidth={18} width={height} height={width} />
      </View>
      {rows.map((row) => (
        <YStack
          key={row.factor.id}
          width="50%"
          height={ROW_HEIGHT}
          paddingHorizontal="2"
          justifyContent="center"
          alignSelf={row.difference < 0 ? 'flex-end' : 'flex-start'}
        >
          <Strong
            fontSize={13}
            textAlign={row.difference < 0 ? 'left' : 'right'}
            maxFontSizeMultiplier={1.15}
          >
            {differenceText(row, formats)}
          </Strong>
        </YStack>
      ))}
    </View>
  );
}

export function DifferenceChart({ rows }: { rows: FactorInsight[] }) {
  const { t, i18n } = useTranslation('insights', { keyPrefix: 'chart' });
  const formats = useFormats();
  const nameOf = ({ factor }: FactorInsight) => factorLabel(factor, i18n.language);
  const summary = rows.map((row) => `${nameOf(row)} ${differenceText(row, formats)}`).join(', ');

  return (
    <TitledCard title={t('title')}>
      <View accessible role="img" aria-label={`${t('title')}: ${summary}`}>
        <XStack gap="2">
          <YStack width="38%">
            {rows.map((row) => (
              <YStack key={row.factor.id} height={ROW_HEIGHT} justifyContent="center">
                <Caption color="text" numberOfLines={2} maxFontSizeMultiplier={1.15}>
                  {nameOf(row)}
                </Caption>
              </YStack>
            ))}
          </YStack>
          <Measured height={rows.length * ROW_HEIGHT + AXIS_HEIGHT} style={{ flex: 1 }}>
            {(width) => (
              <>
                <SidewaysBars rows={rows} width={width} />
                <ChartAxis
                  labels={[
                    { x: width * 0.25, text: t('lower') },
                    { x: width * 0.75, text: t('higher') },
                  ]}
                />
              </>
            )}
          </Measured>
        </XStack>
      </View>
    </TitledCard>
  );
}
