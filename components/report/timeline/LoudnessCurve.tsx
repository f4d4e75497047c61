import { useId } from 'react';
import { LineChart } from 'react-native-gifted-charts';
import { LinearGradient, Stop } from 'react-native-svg';

import { BARE_PLOT, Plot } from '@/components/ui/Plot';

import { PAINTS, type Paint } from './marks';
import { CURVE_HEIGHT, decibelScale, type Drawn } from './scale';

/** A sideways gradient with hard edges, which gives each slot its own paint. */
function slotGradient(id: string, width: number, slots: Paint[]) {
  const stops = slots.flatMap((name, slot) => {
    const { fill, opacity } = PAINTS[name];
    const edges = [];
    if (name !== slots[slot - 1]) edges.push(slot);
    if (name !== slots[slot + 1]) edges.push(slot + 1);
    return edges.map((edge) => (
      <Stop
        key={`${slot}:${edge}`}
        offset={edge / slots.length}
        stopColor={fill}
        stopOpacity={opacity}
      />
    ));
  });
  return (
    <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1={0} x2={width} y1={0} y2={0}>
      {stops}
    </LinearGradient>
  );
}

/** Each slot is one step, in the colour of what was heard in it. */
export function LoudnessCurve({ timeline, width }: Drawn) {
  const id = useId();
  const { levelsDb, intensities, standings } = timeline;
  const { floorDb, spanDb } = decibelScale(timeline);
  const paints = intensities.map((own, slot) => own ?? (standings[slot] ? 'uncounted' : 'sound'));
  // The last step needs a point to end on.
  const data = [...levelsDb, null].map((db) => ({ value: (db ?? floorDb) - floorDb }));

  return (
    <Plot width={width} height={CURVE_HEIGHT}>
      <LineChart
        {...BARE_PLOT}
        stepChart
        hideDataPoints
        data={data}
        width={width}
        height={CURVE_HEIGHT}
        maxValue={spanDb}
        spacing={width / levelsDb.length}
        color="transparent"
        areaChart
        areaGradientId={id}
        areaGradientComponent={() => slotGradient(id, width, paints)}
      />
    </Plot>
  );
}
