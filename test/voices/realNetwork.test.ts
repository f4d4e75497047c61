import { corrected } from '@/data/night/corrections';
import { reportOf } from '@/data/night/report';
import { likeness } from '@/detection/voices/voiceprint';
import { stretchesOf } from '@/services/voices/stretches';
import { loadNetwork } from '@/tools/cli/networks';
import { EVERY_SOUND_A_SNORE, listen } from '@/tools/simulation/listen';
import { nightRecord } from '@/tools/simulation/records';
import { generate, setLevel, snore } from '@/tools/simulation/sounds';

const [SNORES, BREATH_SEC] = [22, 3.5];
const MINE = snore(1.4, { db: 52 });
/** A buzz at 120 Hz, where the user's snore rattles. */
const THEIRS = setLevel(
  generate(1.4, (sec) => (((120 * sec) % 1) - 0.5) * Math.sin((Math.PI * sec) / 1.4)),
  72,
);

/** The user snores, and after the pause their louder partner, in a night of 30 minutes. */
async function recorded(pauseSec: number) {
  const turn = (samples: Float32Array, fromSec: number) =>
    Array.from({ length: SNORES }, (_, index) => ({
      atSec: fromSec + index * BREATH_SEC,
      samples,
    }));
  const cues = [...turn(MINE, 20), ...turn(THEIRS, 20 + SNORES * BREATH_SEC + pauseSec)];
  const classifier = { ...EVERY_SOUND_A_SNORE, voiceprintOf: await loadNetwork('voice') };
  const { detector, clips } = await listen(
    { seconds: 200, cues },
    { classifier, sharesRoom: true },
  );
  return {
    ...nightRecord(),
    measurements: { ...detector.measurements(), elapsedSec: 1800, listenedSec: 1800 },
    clips: clips.map(({ startSec, durationSec }) => ({
      startSec,
      durationSec,
      sizeBytes: 1,
      starred: false,
    })),
  };
}

test('a print does not depend on the level, and digital silence gives numbers too', async () => {
  const network = await loadNetwork('voice');
  const printAt = async (gain: number) =>
    (await network(MINE.slice(4000, 16_800).map((sample) => gain * sample))).slice();
  expect(likeness(await printAt(0.1), await printAt(30))).toBeGreaterThan(0.99);
  expect((await printAt(0)).every(Number.isFinite)).toBe(true);
});

test('a partner who snores straight on is taken out as cleanly as one who lies apart', async () => {
  const [together, apart] = [await recorded(0), await recorded(15)];
  expect([together, apart].map((each) => each.measurements.episodes.length)).toEqual([1, 2]);
  expect(reportOf([together]).clips.map(({ voice }) => voice)).toEqual([1, 2]);

  const mine = apart.measurements.episodes.slice(0, 1);
  const { night: truth } = reportOf([
    { ...apart, measurements: { ...apart.measurements, episodes: mine } },
  ]);
  const stretch = stretchesOf(reportOf([together])).bouts[1]!;
  for (const correction of [
    { kind: 'claim', stretch, isOwn: false },
    { kind: 'voices', recordingId: together.facts.id, choice: { own: [1], byUser: true } },
  ] satisfies Parameters<typeof corrected>[1][]) {
    const { night, clips } = reportOf(corrected([together], correction));
    expect(night).toMatchObject({ score: truth.score, meanDb: truth.meanDb, peakDb: truth.peakDb });
    expect(clips.map(({ voice }) => voice)).toEqual([1]);
  }
});
