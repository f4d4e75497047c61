import { bundle, CAN_RUN_HERMES, runOnHermes } from '@/tools/hermes/engine';
import { playOnNode } from '@/tools/hermes/onNode';
import { snoring, speech } from '@/tools/simulation/sounds';

const testOnHermes = CAN_RUN_HERMES ? test : test.skip;

testOnHermes('Hermes and Node store the same night', async () => {
  const cues = [
    ...snoring(10, 25),
    { atSec: 55, samples: speech(3) },
    ...snoring(75, 15, { seed: 2 }),
  ];
  const { stored, job } = await playOnNode({ seconds: 95, cues });
  expect(stored.measurements.episodes).toHaveLength(2);
  expect(runOnHermes(bundle(), job).printed).toBe(JSON.stringify(stored));
});
