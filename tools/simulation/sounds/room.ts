import { seededRandom } from './random';
import { generate, resonances, setLevel, type SoundOptions } from './signal';

export const ROOM_DB = 32;

/** The steady hush of a bedroom: roughly pink noise. */
export function roomTone(seconds: number, { db = ROOM_DB, seed = 1 }: SoundOptions = {}) {
  const random = seededRandom(seed);
  let low = 0;
  let middle = 0;
  const samples = generate(seconds, () => {
    const white = random.noise() / 4;
    low = 0.96 * low + 0.16 * white;
    middle = 0.7 * middle + 0.3 * white;
    return low + middle + 0.3 * white;
  });
  return setLevel(samples, db, Infinity);
}

/** Rushing air over a motor's hum. */
export function fan(seconds: number, { db = 48, seed = 1 }: SoundOptions = {}) {
  const random = seededRandom(seed);
  const humHz = 10 * Math.round(random.between(9, 14));
  const duct = resonances([
    [random.between(200, 320), 400, 1],
    [random.between(900, 1400), 1800, 0.4],
  ]);
  const samples = generate(
    seconds,
    (sec) => duct(random.noise()) + 0.08 * Math.sin(2 * Math.PI * humHz * sec),
  );
  return setLevel(samples, db, Infinity);
}
