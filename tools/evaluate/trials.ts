import { analyzeAudio } from '@/tools/cli/analyzeAudio';
import type { CorpusFile } from '@/tools/simulation/corpus';
import { seededRandom } from '@/tools/simulation/sounds';
import type { Classifier } from '@/types/classifier';
import { SAMPLE_RATE, type Span } from '@/types/detection';
import { shifted } from '@/utils/spans';

import { BEDROOMS, heardIn, LEAD_SEC } from './bedrooms';
import { goOn, loudPeaks } from './takes';

/** One recording in one bedroom. Times count from the start of the recording. */
export interface Trial extends Pick<CorpusFile, 'file' | 'label' | 'kind' | 'group'> {
  bedroom: string;
  seconds: number;
  snoresAt: number[];
}

export interface Outcome extends Trial {
  episodes: Span[];
}

interface Staging {
  seconds: number;
  seed: number;
  /** Otherwise only a snorer sleeps in every bedroom, and `seed` chooses one for anything else. */
  inEveryBedroom?: boolean;
}

export function* trialsOf(
  { file, label, kind, group, gainDb, snoresAt: marks }: CorpusFile,
  recorded: Float32Array,
  { seconds, seed, inEveryBedroom }: Staging,
): Generator<[Trial, Float32Array]> {
  const random = seededRandom(seed);
  const isSnorer = label === 'snore';
  const once = {
    samples: recorded,
    snoresAt: isSnorer && marks.length === 0 ? loudPeaks(recorded) : marks,
  };
  const bedrooms = isSnorer || inEveryBedroom ? BEDROOMS : [BEDROOMS[seed % BEDROOMS.length]!];
  for (const bedroom of bedrooms) {
    const { samples, snoresAt } = goOn(once, seconds, random);
    const played = { bedroom: bedroom.name, seconds: samples.length / SAMPLE_RATE, snoresAt };
    yield [{ file, label, kind, group, ...played }, heardIn(bedroom, samples, random, gainDb)];
  }
}

/** Each trial is a night of its own, so no snorer lends evidence to the next. */
export async function outcomeOf(
  trial: Trial,
  audio: Float32Array,
  classifier: Classifier,
): Promise<Outcome> {
  const { episodes, gaps } = await analyzeAudio([audio], { classifier, sensitivity: 'medium' });
  if (gaps.length > 0) throw new Error(`The classifier failed on ${trial.file}.`);
  return { ...trial, episodes: episodes.map((episode) => shifted(episode, -LEAD_SEC)) };
}
