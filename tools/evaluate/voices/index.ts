import { type CorpusFile, readAudio } from '@/tools/simulation/corpus';
import { seededRandom, toSamples } from '@/tools/simulation/sounds';

import { formatTable } from '../figures';
import { randomPlace, throughOneMicrophone } from './colouring';
import { pickOn, secOf, totalSec, voiceFigures, type VoiceOutcomes } from './figures';
import { hearNight, turnOf } from './nights';

/** A long recording is cut in two, so that a later night holds snores that the first did not. */
const RECORDING_SEC = { least: 8, long: 20, most: 100 };
/** Every two sleepers of a cast are a couple. */
const CAST = { long: 6, short: 4 };

async function halvesOf({ path, seconds }: CorpusFile): Promise<Float32Array[]> {
  const whole = throughOneMicrophone(
    (await readAudio(path)).slice(0, toSamples(RECORDING_SEC.most)),
  );
  if (seconds < RECORDING_SEC.long) return [whole, whole];
  return [whole.slice(0, whole.length >> 1), whole.slice(whole.length >> 1)];
}

/** All of a cast are heard from the same places, so a place says nothing of who is in it. */
async function addCast(cast: CorpusFile[], seed: number, { couples, alone, picks }: VoiceOutcomes) {
  const random = seededRandom(seed);
  const [early, late, last] = [2, 2, 1].map((length) =>
    Array.from({ length }, () => randomPlace(random)),
  );
  const sleepers = [];
  for (const file of cast) {
    const halves = await halvesOf(file);
    const turnsAt = (places: Float32Array[], half: number) =>
      places.map((place) => turnOf(file.group, halves[half]!, place, random));
    const [first, later] = [turnsAt(early!, 0), turnsAt(late!, 1)];
    const lone = await hearNight([...later, ...turnsAt(last!, 0)].map((turn) => [turn]));
    sleepers.push({ name: file.group, first, later, lone });
  }

  // Whom the detector does not hear is counted among the snorers missed.
  const heard = sleepers.filter(({ lone }) => totalSec(lone) > 0);
  for (const [index, a] of heard.entries()) {
    alone.push(a.lone);
    for (const b of heard.slice(index + 1)) {
      const first = await hearNight(a.first.map((turn, place) => [turn, b.first[place]!]));
      const later = await hearNight(b.later.map((turn, place) => [turn, a.later[place]!]));
      const nights = [first, later];
      if (nights.some((night) => secOf(night, a.name) * secOf(night, b.name) === 0)) continue;
      couples.push(...nights);
      for (const night of [later, a.lone, b.lone]) picks.push(pickOn(first, night, a.name));
    }
  }
}

async function outcomesOf(files: CorpusFile[], castSize: number): Promise<VoiceOutcomes> {
  const outcomes = { couples: [], alone: [], picks: [] };
  for (let first = 0; first < files.length; first += castSize) {
    await addCast(files.slice(first, first + castSize), first + castSize, outcomes);
  }
  return outcomes;
}

/** Pairs off the corpus's snorers, each in their longest recording, and runs the shipped detector. */
export async function evaluateVoices(corpus: CorpusFile[]): Promise<string> {
  const snoring = corpus
    .filter(({ label, seconds }) => label === 'snore' && seconds >= RECORDING_SEC.least)
    .sort((a, b) => a.seconds - b.seconds);
  const files = [...new Map(snoring.map((file) => [file.group, file])).values()];
  const isLong = ({ seconds }: CorpusFile) => seconds >= RECORDING_SEC.long;
  const outcomes = {
    Long: await outcomesOf(files.filter(isLong), CAST.long),
    Short: await outcomesOf(
      files.filter((file) => !isLong(file)),
      CAST.short,
    ),
  };
  return formatTable('Voices, by length of recording', outcomes, voiceFigures);
}
