import { useId } from 'react';
import { LineChart } from 'react-native-gifted-charts';
import { LinearGradient, Stop } from 'react-native-svg';

import { BARE_PLOT, Plot } from '@/components/ui/Plot';
import type { NightTimeline } from '@/services/statistics/timeline';
import { palette } from '@/theme/palette';

import { CURVE_HEIGHT, decibelScale } from './scale';

const paint = (stopColor: string, stopOpacity: number) => ({ stopColor, stopOpacity });

const PAINTS = {
  quiet: paint(palette.blue, 0.4),
  light: paint(palette.light, 0.6),
  moderate: paint(palette.moderate, 0.7),
  heavy: paint(palette.heavy, 0.75),
  line: paint(palette.textSoft, 1),
  none: paint(palette.textSoft, 0),
};

/** A sideways gradient with hard edges, which gives each slot of the night its own paint. */
function slotGradient(id: string, width: number, slots: (keyof typeof PAINTS)[]) {
  const stops = slots.flatMap((name, slot) => {
    const edges = [];
    if (name !== slots[slot - 1]) edges.push(slot);
    if (name !== slots[slot + 1]) edges.push(slot + 1);
    return edges.map((edge) => (
      <Stop key={`${slot}:${edge}`} offset={edge / slots.length} {...PAINTS[name]} />
    ));
  });
  return (
    <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1={0} x2={width} y1={0} y2={0}>
      {stops}
    </LinearGradient>
  );
}

/** The area takes the colour of the snoring, and the line breaks where nothing was analysed. */
export function LoudnessCurve({ timeline, width }: { timeline: NightTimeline; width: number }) {
  const [areaId, lineId] = [useId(), useId()];
  const { levelsDb, intensities } = timeline;
  const { floorDb, spanDb } = decibelScale(levelsDb);
  const area = levelsDb.map((db, slot) => (db === null ? 'none' : (intensities[slot] ?? 'quiet')));
  const line = levelsDb.map((db) => (db === null ? 'none' : 'line'));
  // Beside a pause the curve stays level, since a dive would read as silence.
  const data = levelsDb.map((db, slot) => ({
    value: (db ?? levelsDb[slot - 1] ?? levelsDb[slot + 1] ?? floorDb) - floorDb,
  }));

  return (
    <Plot width={width} height={CURVE_HEIGHT}>
      <LineChart
        {...BARE_PLOT}
        hideDataPoints
        data={data}
        width={width}
        height={CURVE_HEIGHT}
        maxValue={spanDb}
        spacing={width / (data.length - 1)}
        thickness={1.25}
        areaChart
        areaGradientId={areaId}
        areaGradientComponent={() => slotGradient(areaId, width, area)}
        lineGradient
        lineGradientId={lineId}
        lineGradientComponent={() => slotGradient(lineId, width, line)}
      />
    </Plot>
  );
}
