import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path, Rect } from 'react-native-svg';
import { XStack } from 'tamagui';

import { Caption } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import { pausesOf } from '@/services/statistics/timeline';
import { palette } from '@/theme/palette';
import type { Span } from '@/types/detection';
import type { NightReport, Standing } from '@/types/records';
import { sumOf } from '@/utils/numbers';

import { INTENSITIES, IntensityMark } from '../IntensityMark';
import { NudgeMarks, PAINTS, PauseFill, RoomLine } from './marks';

const SIDE = 12;
const SQUARE = `M0 0h${SIDE}v${SIDE}H0z`;

const swatch = (mark: ReactNode) => (
  <Svg width={SIDE} height={SIDE} aria-hidden>
    {mark}
  </Svg>
);

const FAINT = swatch(<Rect width={SIDE} height={SIDE} rx={2} {...PAINTS.uncounted} />);
const HATCHED = swatch(<PauseFill kind="gap" path={SQUARE} />);

const SWATCHES = {
  sound: swatch(<Rect width={SIDE} height={SIDE} rx={2} {...PAINTS.sound} />),
  otherVoice: FAINT,
  disowned: FAINT,
  awake: swatch(<Path d={SQUARE} stroke={palette.textSoft} {...PAINTS.awake} />),
  delay: swatch(<PauseFill kind="delay" path={SQUARE} />),
  gap: HATCHED,
  betweenRecordings: HATCHED,
  room: swatch(<RoomLine path={`M0 ${SIDE / 2}h${SIDE}`} />),
  nudge: swatch(<NudgeMarks xs={[SIDE / 2]} height={SIDE} />),
};

function Entry({ mark, children }: { mark: ReactNode; children: string }) {
  return (
    <XStack alignItems="center" gap={6} maxWidth="100%">
      {mark}
      <Caption fontSize={12} flexShrink={1}>
        {children}
      </Caption>
    </XStack>
  );
}

function uncountedParts(report: NightReport) {
  const snoring = (whose: Standing) =>
    report.uncountedEpisodes.filter(({ standing }) => standing === whose);
  const gaps = pausesOf(report).filter(({ reason }) => reason !== 'delay');
  return [
    ['otherVoice', snoring('otherVoice')],
    ['disowned', snoring('disowned')],
    ['awake', report.awake],
    ['delay', report.delays],
    ['gap', gaps.filter(({ reason }) => reason !== 'betweenRecordings')],
    ['betweenRecordings', gaps.filter(({ reason }) => reason === 'betweenRecordings')],
  ] as const;
}

/** Explains the whole night, so that it holds still during a zoom. */
export const TimelineLegend = memo(function TimelineLegend({ report }: { report: NightReport }) {
  const { t } = useTranslation(['report', 'common']);
  const formats = useFormats();
  const { night, episodes, nudges } = report;
  const lengthOf = (spans: Span[]) =>
    formats.duration(
      Math.max(
        1,
        sumOf(spans, (span) => span.durationSec),
      ),
    );

  return (
    <XStack testID="legend" flexWrap="wrap" justifyContent="center" columnGap="3" rowGap="1">
      {episodes.length > 0 &&
        INTENSITIES.map((intensity) => (
          <Entry key={intensity} mark={<IntensityMark intensity={intensity} />}>
            {t(`common:band.${intensity}`)}
          </Entry>
        ))}
      <Entry mark={SWATCHES.sound}>{t('timeline.legend.sound')}</Entry>
      {night.roomDb !== null && (
        <Entry mark={SWATCHES.room}>
          {t('timeline.legend.room', { level: formats.decibels(night.roomDb) })}
        </Entry>
      )}
      {uncountedParts(report)
        .filter(([, spans]) => spans.length > 0)
        .map(([name, spans]) => (
          <Entry key={name} mark={SWATCHES[name]}>
            {t(`timeline.legend.${name}`, { time: lengthOf(spans) })}
          </Entry>
        ))}
      {nudges.length > 0 && <Entry mark={SWATCHES.nudge}>{t('timeline.legend.nudge')}</Entry>}
    </XStack>
  );
});
