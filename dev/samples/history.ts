import { seededRandom } from '@/tools/simulation/sounds';
import { sumOf } from '@/utils/numbers';

import type { SampleNight } from './night';

/** How often the sample sleeper tags each factor, and how much worse it makes the night. */
const HABITS = [
  { id: 'alcohol', chance: 0.28, effect: 0.55 },
  { id: 'lateMeal', chance: 0.25, effect: 0.08 },
  { id: 'congestion', chance: 0.12, effect: 0.4 },
  { id: 'backSleeping', chance: 0.3, effect: 0.35 },
  { id: 'nasalStrip', chance: 0.35, effect: -0.55 },
  { id: 'mouthTape', chance: 0.03, effect: -0.2 },
];

const NIGHTS_WITH_CLIPS = 3;
const SKIPS_A_DAY_EVERY = 11;

/** By place in the history, newest first. */
const ODD_NIGHTS: Record<number, SampleNight> = {
  0: { note: 'Dinner with friends. Woke up once, thirsty.' },
  2: {
    gaps: [{ startSec: 4200, durationSec: 840, reason: 'microphoneBusy' }],
    note: 'A call from work after midnight.',
  },
  4: { state: 'interrupted', hours: 3.2, snoreMin: 21 },
  6: { hours: 0.3, snoreMin: 1, delayMin: 0, note: 'Could not sleep, so I got up again.' },
  9: { snoreMin: 0, factorIds: ['nasalStrip'], note: 'New pillow, slept on my side.' },
};

/** One believable sleeper's nights, newest first, slowly getting quieter. */
export function sampleHistory(count: number): SampleNight[] {
  const random = seededRandom(7);
  return Array.from({ length: count }, (_, index) => {
    const habits = HABITS.filter(({ chance }) => random.between(0, 1) < chance);
    const severity =
      sumOf(habits, ({ effect }) => effect) +
      Math.min(0.3, index / 200) +
      random.between(-0.25, 0.25);
    const hours = random.between(6.3, 8.2);
    return {
      daysAgo: 1 + index + Math.floor(index / SKIPS_A_DAY_EVERY),
      hours,
      delayMin: random.pick([0, 15, 15]),
      snoreMin: hours * 5 * Math.exp(severity),
      meanDb: 51 + 7 * severity,
      factorIds: habits.map(({ id }) => id),
      clips: index < NIGHTS_WITH_CLIPS ? 5 : 0,
      ...ODD_NIGHTS[index],
    };
  });
}
