import { useTranslation } from 'react-i18next';
import Svg from 'react-native-svg';
import { styled, XStack } from 'tamagui';

import { Caption } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import type { NightTimeline } from '@/services/statistics/timeline';
import type { Span } from '@/types/detection';
import { sumOf } from '@/utils/numbers';

import { INTENSITIES, IntensityMark } from '../IntensityMark';
import { PauseFill, type PauseKind } from './PauseFill';

const Entry = styled(XStack, { alignItems: 'center', gap: 6, maxWidth: '100%' });

function PauseEntry({ kind, spans }: { kind: PauseKind; spans: Span[] }) {
  const { t } = useTranslation('report');
  const formats = useFormats();
  if (spans.length === 0) return null;
  const time = formats.duration(Math.ceil(sumOf(spans, (span) => span.durationSec)));
  return (
    <Entry>
      <Svg width={12} height={12}>
        <PauseFill kind={kind} path="M0 0h12v12H0z" />
      </Svg>
      <Caption flexShrink={1}>{t(`timeline.legend.${kind}`, { time })}</Caption>
    </Entry>
  );
}

export function TimelineLegend({ timeline: { bands, delay, gaps } }: { timeline: NightTimeline }) {
  const { t } = useTranslation();
  if (bands.length + delay.length + gaps.length === 0) return null;
  return (
    <XStack flexWrap="wrap" justifyContent="center" columnGap="4" rowGap="1">
      {bands.length > 0 &&
        INTENSITIES.map((intensity) => (
          <Entry key={intensity} aria-hidden>
            <IntensityMark intensity={intensity} />
            <Caption>{t(`band.${intensity}`)}</Caption>
          </Entry>
        ))}
      <PauseEntry kind="delay" spans={delay} />
      <PauseEntry kind="gap" spans={gaps} />
    </XStack>
  );
}
