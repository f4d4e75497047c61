import { memo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { SCORE_SCALE } from '@/detection/score';
import type { JudgedPart } from '@/services/voices/heardVoices';
import { palette } from '@/theme/palette';
import { clamp } from '@/utils/numbers';

export const STRIP_HEIGHT = 96;

const BAR_WIDTH = 2;
const [FLOOR_DB, CEILING_DB] = [SCORE_SCALE.zeroDb - 10, SCORE_SCALE.fullDb + 15];

interface SnoringStripProps {
  parts: JudgedPart[];
  lengthSec: number;
  width: number;
}

/** A night's snoring alone, as tall as it was loud. */
export const SnoringStrip = memo(function SnoringStrip(props: SnoringStripProps) {
  const { parts, lengthSec, width } = props;
  const barSec = (lengthSec * BAR_WIDTH) / width;

  function bars(counted: boolean): string {
    const heights: number[] = [];
    for (const { startSec, durationSec, meanDb, standing } of parts) {
      if ((standing === 'own') !== counted) continue;
      const height = STRIP_HEIGHT * clamp((meanDb - FLOOR_DB) / (CEILING_DB - FLOOR_DB), 0.1, 0.95);
      for (let bar = Math.floor(startSec / barSec); bar * barSec < startSec + durationSec; bar++) {
        heights[bar] = Math.max(heights[bar] ?? 0, Math.round(height));
      }
    }
    return heights
      .map(
        (height, bar) => `M${bar * BAR_WIDTH} ${STRIP_HEIGHT}v${-height}h${BAR_WIDTH}v${height}z`,
      )
      .join('');
  }

  return (
    <Svg width={width} height={STRIP_HEIGHT} aria-hidden>
      <Rect width={width} height={STRIP_HEIGHT} rx={6} fill={palette.well} />
      <Path d={bars(false)} fill={palette.glassSelectedEdge} />
      <Path d={bars(true)} fill={palette.periwinkle} />
    </Svg>
  );
});
