import {
  CHIMES,
  nightByOpenWindow,
  quieter,
  recordedTalk,
  talkAroundSnores,
} from '@/tools/simulation/composedNights';
import { readAudio, readCorpus } from '@/tools/simulation/corpus';
import { loadNetwork } from '@/tools/cli/networks';
import { createClassifier } from '@/detection/classifier';
import { totalsOf } from '@/detection/score';
import {
  breathing,
  type Cue,
  cyclingFan,
  endOfCue,
  generate,
  render,
  resonances,
  setLevel,
  snoring,
  speech,
  synthesiseNight,
} from '@/tools/simulation/sounds';
import { SENSITIVITIES } from '@/types/detection';
import { joinSamples } from '@/utils/pcm';

import { listen, loudestSample, tone } from '../detection/listen';

const SEEDS = [1, 2, 3, 4, 5];

async function hear(audio, sensitivity = 'medium') {
  const night = await listen(audio, {
    meter: await loadNetwork('meter'),
    classifier: await createClassifier(loadNetwork),
    sensitivity,
  });
  // A model that fails would otherwise pass for one that hears no snoring.
  expect(night.gaps).toEqual([]);
  expect(night.detector.framesClassified).toBeGreaterThan(0);
  return { ...night, ...totalsOf(night) };
}

function expectTenSecondsOfSnoring({ episodes, clips }) {
  expect(episodes).toHaveLength(1);
  expect(Math.abs(episodes[0].durationSec - 10)).toBeLessThanOrEqual(3);
  expect(clips.length).toBe(1);
  expect(loudestSample(clips)).toBeGreaterThan(0.5);
}

function expectNoSnoring({ episodes, clips }) {
  expect(episodes).toEqual([]);
  expect(clips.length).toBe(0);
}

function expectNoTalk({ episodes, clips }, { talk }) {
  expect(episodes.length).toBeGreaterThan(0);
  for (const cue of talk) expect(loudestSample(clips, cue.atSec, endOfCue(cue))).toBe(0);
}

describe('the real model on synthesised sounds', () => {
  it.each(SEEDS)('acceptance check 4: 10 s of snoring is one episode (seed %d)', async (seed) => {
    expectTenSecondsOfSnoring(await hear({ seconds: 20, cues: snoring(5, 10, { seed }) }));
  });

  it.each(SEEDS)('acceptance check 5: heavy breathing is ignored (seed %d)', async (seed) => {
    expectNoSnoring(await hear({ seconds: 40, cues: breathing(5, 30, { seed, db: 58 }) }));
  });

  it.each(SEEDS)('keeps talk between snores out of the clips (seed %d)', async (seed) => {
    const scene = talkAroundSnores(speech(0.3 * seed, { seed }), seed);
    expectNoTalk(await hear(scene), scene);
  });

  it.each([40, 46, 52])(
    'counts snoring under talk at %d dB, and keeps no clip of it',
    async (db) => {
      const cues = [...snoring(8, 20, { db: 58 }), { atSec: 5, samples: speech(26, { db }) }];
      const { snoreMin, clips } = await hear({ seconds: 35, cues });
      expect(60 * snoreMin).toBeGreaterThan(16);
      expect(clips.length).toBe(0);
    },
  );

  it.each([
    ['a bass line next door', (sec) => ((sec * 49) % 1) - 0.5],
    [
      'a phone rattling on a table',
      (sec) => Math.max(0, Math.sin(1000 * sec) + Math.sin(250 * sec) / 2 - 0.7),
    ],
  ])('takes %s for no snoring, though it comes at the pace of breathing', async (_, wave) => {
    const wall = resonances([[150, 500, 1]]);
    const samples = setLevel(
      generate(1.2, (sec) => wall(wave(sec)) * Math.min(1, 10 * sec, 12 - 10 * sec)),
      55,
    );
    const cues = Array.from({ length: 8 }, (__, index) => ({ atSec: 5 + 3.6 * index, samples }));
    expectNoSnoring(await hear({ seconds: 40, cues }));
  });

  it('scores 0 for a night of talk, breathing, a cycling fan and the chimes', async () => {
    const night = synthesiseNight({ hours: 1.5, snoreShare: 0 });
    const cues: Cue[] = [
      ...night.cues,
      ...cyclingFan(night.seconds, { db: 50 }),
      ...SEEDS.map((seed) => ({ atSec: seed * 900 + 300, samples: speech(20, { seed }) })),
    ];
    for (const [index, { path }] of CHIMES.entries()) {
      cues.push({ atSec: 60 + 60 * index, samples: setLevel(await readAudio(path), 55) });
    }
    const heard = await hear({ ...night, cues });
    expectNoSnoring(heard);
    expect(heard.score).toBe(0);
  });

  it('finds the snoring minutes within 10%, and the same within 5% 20 dB quieter', async () => {
    const night = synthesiseNight({ hours: 1, snoreShare: 0.2 });
    const { snoreMin } = await hear(night);
    expect(Math.abs(snoreMin / 12 - 1)).toBeLessThan(0.1);
    expect(Math.abs((await hear(quieter(night, 20))).snoreMin / snoreMin - 1)).toBeLessThan(0.05);
  });

  it('still hears the end of 20 minutes of heavy snoring', async () => {
    const { episodes, snoreMin } = await hear({
      seconds: 1270,
      cues: snoring(60, 1200, { db: 70 }),
    });
    expect(snoreMin).toBeGreaterThan(19.5);
    expect(episodes.at(-1).startSec + episodes.at(-1).durationSec).toBeCloseTo(1260, 0);
  });

  it('finds more at low, medium and high sensitivity, in that order', async () => {
    const cues = [35, 38.5, 55].flatMap((db, index) => snoring(60 + 120 * index, 60, { db }));
    const found = [0];
    for (const sensitivity of SENSITIVITIES) {
      const { snoreMin } = await hear({ seconds: 400, cues }, sensitivity);
      expect(snoreMin).toBeGreaterThan(found.at(-1));
      found.push(snoreMin);
    }
  });

  const snores = snoring(5, 10, { db: 65 });
  const clean = () => render({ seconds: 20, cues: snores });
  const hum = [tone(0, 20, 42, 50), tone(0, 20, 36, 150)];

  it.each([
    ['clipping', () => clean().map((sample) => Math.max(-1, Math.min(1, 50 * sample)))],
    ['a DC offset', () => clean().map((sample) => sample + 0.3)],
    ['mains hum', () => render({ seconds: 20, cues: [...snores, ...hum] })],
    ['digital silence', () => render({ seconds: 20, cues: snores, roomDb: -Infinity })],
  ])('hears snoring through %s', async (_, audio) => {
    expectTenSecondsOfSnoring(await hear(audio()));
  });
});

const corpus = readCorpus('test');
const title = 'the detector on real recordings';
if (!corpus) console.warn(`Skipped: ${title}, since SNORE_CORPUS is not set.`);

(corpus ? describe : describe.skip)(title, () => {
  async function play({ path }, seconds: number) {
    const samples = setLevel((await readAudio(path)).slice(0, seconds * 16_000), 60);
    return hear({ seconds: seconds + 10, cues: [{ atSec: 5, samples }] });
  }

  it('acceptance check 4: 10 s of recorded snoring is one episode with a clip', async () => {
    const recording = corpus.find(({ file }) => file === 'long/web-e.opus');
    expectTenSecondsOfSnoring(await play(recording, 10));
  });

  it('acceptance check 5: recorded heavy breathing is ignored', async () => {
    const recordings = corpus.filter(({ label }) => label === 'breathing');
    for (const recording of recordings.filter((_, index) => index % 12 === 0)) {
      expectNoSnoring(await play(recording, 30));
    }
  });

  // The rest are training recordings, so that no change to the model is steered by the test set.
  const everyNth = (step) => readCorpus('train').filter((_, index) => index % step === 0);

  it('hears two in three of the snorers in noisy home videos, within 10 s', async () => {
    const snorers = everyNth(8).filter(
      ({ kind, file }) => kind === 'snoring' && file.includes('audioset'),
    );
    let heard = 0;
    for (const snorer of snorers) if ((await play(snorer, 10)).snoreMin > 0) heard++;
    expect(heard / snorers.length).toBeGreaterThan(2 / 3);
  });

  it('keeps speech between snores out of the clips', async () => {
    for await (const samples of recordedTalk(everyNth(24))) {
      const scene = talkAroundSnores(samples, 1);
      expectNoTalk(await hear(scene), scene);
    }
  });

  it.each([36, 42, 48])(
    'counts snoring under recorded speech at %d dB, and keeps no clip of it',
    async (db) => {
      const readers = everyNth(1).filter(
        ({ kind, file }) => kind === 'speech' && /librosa/.test(file),
      );
      const talk = joinSamples(await Promise.all(readers.map(({ path }) => readAudio(path))));
      const cues = [...snoring(8, 28, { db: 56 }), { atSec: 5, samples: setLevel(talk, db) }];
      const { snoreMin, clips } = await hear({ seconds: 45, cues });
      expect(60 * snoreMin).toBeGreaterThan(22);
      expect(clips.length).toBe(0);
    },
  );

  it('scores 0 for a night of birds, engines and voices outside', async () => {
    const heard = await hear(await nightByOpenWindow(everyNth(12), 1, 0.6));
    expectNoSnoring(heard);
    expect(heard.score).toBe(0);
  });
});
