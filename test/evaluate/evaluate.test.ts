import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { convolve } from '@/tools/evaluate/convolve';
import { formatTable, recallBySnorer, summaryOf } from '@/tools/evaluate/figures';
import { goOn, loudPeaks } from '@/tools/evaluate/takes';
import { outcomeOf, trialsOf } from '@/tools/evaluate/trials';
import { readIndex } from '@/tools/simulation/corpus';
import { EVERY_SOUND_A_SNORE } from '@/tools/simulation/listen';
import { render, roomTone, seededRandom, snore } from '@/tools/simulation/sounds';

const twoSnores = render({
  seconds: 9,
  roomDb: 0,
  cues: [1, 5].map((atSec) => ({ atSec, samples: snore(1) })),
});

describe('playing a recording', () => {
  it('echoes every sample, across the blocks of the transform', () => {
    const samples = roomTone(3, { db: 90 });
    const response = new Float32Array(4001);
    response[0] = 1;
    response[4000] = -0.5;
    const result = convolve(samples, response);
    const expected = (i) => (samples[i] ?? 0) - 0.5 * (samples[i - 4000] ?? 0);
    expect(result).toHaveLength(samples.length + 4000);
    expect(result.findIndex((value, i) => Math.abs(value - expected(i)) > 1e-5)).toBe(-1);
  });

  it('moves the marks along with the repeats', () => {
    const once = { samples: twoSnores, snoresAt: [1.5, 5.5] };
    const { samples, snoresAt } = goOn(once, 25, seededRandom(1));
    const peaks = loudPeaks(samples);
    expect(peaks).toHaveLength(6);
    expect(snoresAt).toEqual(peaks.map((sec) => expect.closeTo(sec, 0)));
  });

  async function play(label, classifier = EVERY_SOUND_A_SNORE) {
    const file = { file: 'a.wav', label, group: 'a', gainDb: 0, snoresAt: [] };
    const outcomes = [];
    for (const [trial, audio] of trialsOf(file, twoSnores, { seconds: 18, seed: 1 })) {
      outcomes.push(await outcomeOf(trial, audio, classifier));
    }
    return outcomes;
  }

  it('puts a snorer in every bedroom, where the detector finds the marked moments', async () => {
    const outcomes = await play('snore');
    expect(outcomes.map(({ bedroom }) => bedroom)).toEqual(['near', 'far', 'fan']);
    expect(recallBySnorer(outcomes)).toEqual([['a', '100.0%']]);
  });

  it('plays any other sound in one bedroom, or in all if asked', () => {
    const file = { label: 'other', gainDb: 0, snoresAt: [] };
    const bedrooms = (inEveryBedroom) =>
      Array.from(
        trialsOf(file, twoSnores, { seconds: 0, seed: 1, inEveryBedroom }),
        ([trial]) => trial.bedroom,
      );
    expect([bedrooms(false), bedrooms(true)]).toEqual([['far'], ['near', 'far', 'fan']]);
  });

  it('never takes a failed classifier for one that accuses nobody', async () => {
    const broken = { ...EVERY_SOUND_A_SNORE, classify: () => Promise.reject(new Error()) };
    await expect(play('other', broken)).rejects.toThrow('failed on a.wav');
  });
});

describe('the figures', () => {
  const outcome = (label, group, snoresAt, starts) => ({
    ...{ label, group, snoresAt, seconds: 600 },
    episodes: starts.map((startSec) => ({ startSec, durationSec: 1 })),
  });
  const outcomes = [
    outcome('snore', 'half', [5, 10], [5.4]),
    outcome('snore', 'third', [5, 10, 15], [3.6, 10.5]),
    outcome('breathing', 'quiet', [], []),
    outcome('other', 'saw', [], [1, 9, 20]),
    outcome('other', 'rain', [], []),
  ];

  it('count snorers with under half their snores found, and any episode against the others', () => {
    expect(Object.fromEntries(summaryOf(outcomes))).toEqual({
      'Snorers missed': '50.0%',
      'Snores found': '40.0%',
      'Breathers accused': '0.0%',
      'Other sounds accused': '50.0%',
      'False episodes an hour of sound': '6.0',
    });
  });

  it('count a snorer once, however many recordings there are of them', () => {
    const more = [...outcomes, ...Array(8).fill(outcomes[0])];
    expect(summaryOf(more)[0]).toEqual(['Snorers missed', '50.0%']);
  });

  it('stand in a column for each detector', () => {
    const deaf = outcomes.map((each) => ({ ...each, episodes: [] }));
    expect(formatTable('Who', { Ours: outcomes, Deaf: deaf }, recallBySnorer).split('\n')).toEqual([
      'Who        Ours      Deaf',
      'half      50.0%      0.0%',
      'third     33.3%      0.0%',
    ]);
  });
});

describe('a corpus index', () => {
  const folder = mkdtempSync(join(tmpdir(), 'corpus-'));
  afterAll(() => rmSync(folder, { recursive: true }));

  function read(row) {
    writeFileSync(join(folder, 'index.tsv'), `file\tlabel\tgroup\tseconds\tsnores_at\n${row}\n`);
    return readIndex(folder);
  }

  it('gives the marked snores', () => {
    expect(read('a.wav\tsnore\t7\t9.5\t1.5 6')).toMatchObject([
      { path: join(folder, 'a.wav'), group: '7', seconds: 9.5, snoresAt: [1.5, 6] },
    ]);
  });

  it.each(['a.wav\tsnoring\ta\t9\t', 'a.wav\tsnore\ta\tlong\t', 'a.wav\tsnore\ta\t9\t1,5'])(
    'refuses the row %j',
    (row) => expect(() => read(row)).toThrow('Row 1'),
  );

  it('must exist', () => expect(() => readIndex(join(folder, 'none'))).toThrow('no index.tsv'));
});
