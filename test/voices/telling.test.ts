import { packDetail } from '@/data/packing';
import { partsOf } from '@/data/night/slots';
import { Voices } from '@/detection/voices/Voices';
import { lengthOf, likeness } from '@/detection/voices/voiceprint';
import { nightRecord } from '@/tools/simulation/records';
import { seededRandom } from '@/tools/simulation/sounds';
import type { Episode } from '@/types/detection';
import { sumOf } from '@/utils/numbers';
import { endOf, spanBetween } from '@/utils/spans';

/** A night whose network answers with the sleeper's own direction, and as much again of noise. */
function bedroom({ fails = false, hasNetwork = true } = {}) {
  const random = seededRandom(1);
  let degrees = 0;
  function network() {
    if (fails) throw new Error('No answer');
    const print = Float32Array.from({ length: 32 }, () => 0.3 * random.noise());
    print[0]! += Math.cos((degrees * Math.PI) / 180);
    print[1]! += Math.sin((degrees * Math.PI) / 180);
    const length = lengthOf(print);
    return print.map((value) => value / length);
  }
  const voices = new Voices({ read() {} }, hasNetwork ? network : undefined);
  const episodes: Episode[] = [];
  let tick = 0;

  return {
    voices,
    /** A snore of 1 s in every 4 s. Without a pause they go on the episode before. */
    async snore(count: number, sleeperDegrees: number, { db = 50, pauseSec = 0 } = {}) {
      degrees = sleeperDegrees;
      tick += pauseSec * 10;
      const startSec = (pauseSec === 0 ? episodes.pop()?.startSec : undefined) ?? tick / 10;
      const levels = { meanDb: db, peakDb: db + 4 };
      for (let left = count; left > 0; left--, tick += 40) {
        voices.hear(
          { start: tick, end: tick + 10, peakTick: tick + 5, ...levels },
          { proof: 'given' },
        );
        await voices.work();
      }
      episodes.push({ ...spanBetween(startSec, tick / 10 - 3), ...levels, confidence: 0.9 });
    },
    soFar: () => voices.describe(episodes),
    end() {
      voices.settle();
      return voices.describe(episodes);
    },
  };
}

const [ME, TURNED_OVER, PARTNER] = [0, 30, 90];

test('each episode gets the voice of its sleeper, and voice 1 is the first heard', async () => {
  const room = bedroom();
  for (const who of [PARTNER, ME, ME, PARTNER, TURNED_OVER - 60]) {
    await room.snore(20, who, { pauseSec: 100 });
  }
  const { episodes, voiceprints } = room.end();
  expect(episodes.map(({ voice }) => voice)).toEqual([1, 2, 2, 1, 2]);
  expect(voiceprints.map((print) => print.length)).toEqual([32, 32]);
  expect(voiceprints.flat().every((each) => Number.isInteger(each) && Math.abs(each) <= 127)).toBe(
    true,
  );
});

test('snoring that runs straight on is parted between the right two snores', async () => {
  const room = bedroom();
  await room.snore(50, ME, { db: 48 });
  await room.snore(50, PARTNER, { db: 70 });
  const [episode] = room.end().episodes;
  const parts = partsOf(episode!);
  expect(endOf(parts.at(-1)!)).toBe(endOf(episode!));
  expect(parts.find(({ voice }) => voice === 2)!.startSec).toBe(198.5);
  expect(new Set(parts.map(({ voice, meanDb, peakDb }) => `${voice} ${meanDb} ${peakDb}`))).toEqual(
    new Set(['1 48 52', '2 70 74']),
  );
  expect(Math.max(...parts.map(({ durationSec }) => durationSec))).toBeLessThanOrEqual(90);
});

test('when both snore at once, parts stay few and each has the level of its own voice', async () => {
  const room = bedroom();
  await room.snore(400, ME, { db: 48 });
  await room.snore(400, PARTNER, { db: 70 });
  for (let breath = 0; breath < 150; breath++) {
    await room.snore(breath % 5 === 0 ? 2 : 1, ME, { db: 48 });
    await room.snore(1, PARTNER, { db: 70 });
  }
  const [episode] = room.end().episodes;
  const parts = partsOf(episode!);
  const right = parts.filter(({ voice, meanDb }) => meanDb === (voice === 1 ? 48 : 70));
  expect(parts.length).toBeLessThan((1.5 * episode!.durationSec) / 60);
  expect(right.length / parts.length).toBeGreaterThan(0.9);
});

test('a lone sleeper who turns over, and snorts oddly a few times, stays one voice', async () => {
  const room = bedroom();
  await room.snore(100, ME);
  await room.snore(3, 180, { pauseSec: 100 });
  await room.snore(100, TURNED_OVER, { db: 62, pauseSec: 100 });
  const { episodes, voiceprints } = room.end();
  expect(voiceprints).toHaveLength(1);
  expect(episodes.map(({ voice }) => voice)).toEqual([1, 1, 1]);
});

test('faint breaths out that pass for snores hardly change a sleeper’s print', async () => {
  const [near, far] = [bedroom(), bedroom()];
  await far.snore(30, ME, { db: 45 });
  for (let breath = 0; breath < 30; breath++) {
    await near.snore(1, ME, { db: 60 });
    await near.snore(1, 90, { db: 44 });
  }
  const { voiceprints } = near.end();
  expect(voiceprints).toHaveLength(1);
  expect(likeness(voiceprints[0], far.end().voiceprints[0])).toBeGreaterThan(0.9);
});

test('a partner who snores for a minute is noticed at once, after hours of the user', async () => {
  const room = bedroom();
  await room.snore(1500, ME);
  await room.snore(18, PARTNER, { pauseSec: 100 });
  expect([room.voices.voiceAt(0), room.voices.voiceAt(61_005)]).toEqual([1, 2]);
});

test('looking at the night as it goes changes nothing in the end', async () => {
  const [watched, left] = [bedroom(), bedroom()];
  const random = seededRandom(2);
  for (let turn = 0; turn < 150; turn++) {
    const count = random.pick([1, 1, 2, 5, 30]);
    const [who, pauseSec] = [turn % 10 < 5 ? ME : PARTNER, random.pick([0, 0, 0, 0, 0, 5, 200])];
    for (const room of [watched, left]) await room.snore(count, who, { pauseSec });
    watched.soFar();
  }
  expect(watched.soFar()).toEqual(left.soFar());
  expect(watched.end()).toEqual(left.end());
});

test.each([{ fails: true }, { hasNetwork: false }])(
  'with %o, snoring has no voice but is still parted where its level steps',
  async (options) => {
    const room = bedroom(options);
    await room.snore(10, ME, { db: 48 });
    await room.snore(10, ME, { db: 70 });
    expect(room.end()).toMatchObject({ voiceprints: [] });
    expect(room.end().episodes[0]!.parts).toEqual([
      { durationSec: 38.5, meanDb: 48, peakDb: 52 },
      { durationSec: 38.5, meanDb: 70, peakDb: 74 },
    ]);
  },
);

test('voices add under 1 KB to a night of 1,000 episodes and 50 handovers', async () => {
  const room = bedroom();
  for (let episode = 0; episode < 1000; episode++) {
    const [who, next] = episode % 40 < 20 ? [ME, PARTNER] : [PARTNER, ME];
    await room.snore(5, who!, { pauseSec: 5 });
    if (episode % 20 === 19) await room.snore(5, next!);
  }
  const told = room.end();
  const { measurements } = nightRecord();
  const bytesOf = (change: object) =>
    packDetail({ measurements: { ...measurements, ...change }, clips: [] }).length;
  const plain = told.episodes.map(({ voice, parts, ...episode }) => episode);
  expect(sumOf(told.episodes, ({ voice }) => +(voice === 2))).toBeGreaterThan(450);
  expect(bytesOf(told) - bytesOf({ episodes: plain })).toBeLessThan(1000);
});
