import { memo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { palette } from '@/theme/palette';
import type { Span } from '@/types/detection';

import { BAND_THICKNESS, INTENSITIES } from '../IntensityMark';
import { PAINTS } from './marks';
import { boxesOf, LANE_HEIGHT, type Drawn } from './scale';

/** The snore bands, with those that do not count faint behind them. */
export const SnoreLane = memo(function SnoreLane(drawn: Drawn) {
  const { bands, uncounted } = drawn.timeline;
  const centred = (spans: Span[], thickness: number) =>
    boxesOf(drawn, spans, (LANE_HEIGHT - thickness) / 2, thickness);

  return (
    <Svg width={drawn.width} height={LANE_HEIGHT}>
      <Rect width={drawn.width} height={LANE_HEIGHT} fill={palette.well} />
      <Path d={centred(uncounted, BAND_THICKNESS.heavy)} {...PAINTS.uncounted} />
      {INTENSITIES.map((intensity) => {
        const spans = bands.filter((band) => band.intensity === intensity);
        const path = centred(spans, BAND_THICKNESS[intensity]);
        return <Path key={intensity} d={path} fill={palette[intensity]} />;
      })}
    </Svg>
  );
});
