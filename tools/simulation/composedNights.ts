import { join } from 'node:path';

import {
  type Cue,
  cyclingFan,
  endOfCue,
  type Random,
  ROOM_DB,
  type Scene,
  seededRandom,
  setLevel,
  snore,
  type SynthesisedNight,
} from '@/tools/simulation/sounds';
import { SAMPLE_RATE } from '@/types/detection';

import { readAudio, type CorpusFile } from './corpus';

const SPEECH_KINDS = ['speech', 'whispering', 'tv-over-breathing'];
const OUTDOOR_KINDS =
  /outdoors|bird|crow|rooster|dog|engine|traffic|horn|airplane|helicopter|train/;
const LONG_SNORING_SEC = 25;
const STRETCH_SEC = 180;
const PAUSE_SEC = 90;
/** From louder than a synthesised snore to quieter. */
const TALK_CUTS = [
  { seconds: 0.5, db: 64 },
  { seconds: 1, db: 58 },
  { seconds: 1.5, db: 52 },
];

type Source = Pick<CorpusFile, 'file' | 'path'>;

export const CHIMES: Source[] = ['bedtime.wav', 'wake.wav'].map((file) => ({
  file,
  path: join(__dirname, '../../assets/sounds', file),
}));

/**
 * Eight hours without a snore: 30 recordings of breathing, 100 of other sounds, all the speech, a
 * cycling fan and the app's chimes, each 15 to 25 dB over the room, or over the fan while it runs.
 */
export async function nightWithoutSnoring(corpus: CorpusFile[], seed: number) {
  const random = seededRandom(seed);
  const seconds = 8 * 3600;
  const isSpeech = ({ kind }: CorpusFile) => SPEECH_KINDS.includes(kind);
  // Khan's one-second cuts would outnumber the whole recordings.
  const drawn = shuffled(random, corpus).filter(({ file }) => !file.startsWith('khan/'));
  const sources = shuffled(random, [
    ...drawn.filter(({ label }) => label === 'breathing').slice(0, 30),
    ...drawn.filter((each) => each.label === 'other' && !isSpeech(each)).slice(0, 100),
    ...drawn.filter(isSpeech),
    ...CHIMES,
  ]);
  const fanDb = ROOM_DB + random.between(15, 25);
  const fan = cyclingFan(seconds, { db: fanDb, seed });

  const sounds: (Cue & { file: string })[] = [];
  for (const [index, { file, path }] of sources.entries()) {
    const atSec = ((index + random.between(0.2, 0.7)) * seconds) / sources.length;
    const isFanOn = fan.some((cue) => cue.atSec <= atSec && atSec < endOfCue(cue));
    const db = (isFanOn ? fanDb : ROOM_DB) + random.between(15, 25);
    sounds.push({ file, atSec, samples: setLevel(await readAudio(path), db) });
  }
  return { seconds, seed, cues: [...fan, ...sounds], sounds };
}

/** A night by an open window: birds, dogs, engines and voices, 10 to 25 dB over the room. */
export async function nightByOpenWindow(corpus: CorpusFile[], seed: number, hours = 8) {
  const random = seededRandom(seed);
  const seconds = hours * 3600;
  const outside = corpus.filter(({ kind }) => OUTDOOR_KINDS.test(kind) || kind === 'speech');
  const sounds: (Cue & { file: string })[] = [];
  for (const [index, { file, path }] of shuffled(random, outside).entries()) {
    const atSec = ((index + random.between(0.2, 0.7)) * seconds) / outside.length;
    const samples = setLevel(await readAudio(path), ROOM_DB + random.between(10, 25));
    sounds.push({ file, atSec, samples });
  }
  return { seconds, seed, cues: sounds, sounds };
}

/** About three minutes of each long snoring recording, peaking 20 to 30 dB over the room. */
export async function nightOfSnorers(
  corpus: CorpusFile[],
  seed: number,
): Promise<SynthesisedNight> {
  const random = seededRandom(seed);
  const snorers = corpus.filter(
    (each) => each.label === 'snore' && each.seconds > LONG_SNORING_SEC,
  );
  const cues: Cue[] = [];
  const snoring = [];
  let atSec = PAUSE_SEC;
  for (const { path } of snorers) {
    const samples = setLevel(await readAudio(path), ROOM_DB + random.between(20, 30));
    const startSec = atSec;
    for (; atSec < startSec + STRETCH_SEC; atSec += samples.length / SAMPLE_RATE) {
      cues.push({ atSec, samples });
    }
    snoring.push({ startSec, durationSec: atSec - startSec });
    atSec += PAUSE_SEC;
  }
  return { seconds: atSec, seed, cues, snoring };
}

/** The same talk five times, with a snore half a second after each and before the next. */
export function talkAroundSnores(samples: Float32Array, seed: number) {
  const cues: Cue[] = [];
  for (let index = 0, atSec = 5; index < 9; index++) {
    const cue = { atSec, samples: index % 2 ? snore(1.6, { seed: seed + index }) : samples };
    cues.push(cue);
    atSec = endOfCue(cue) + 0.5;
  }
  return { seconds: 30, cues, talk: cues.filter((cue) => cue.samples === samples) };
}

/** Cuts around the loudest moment of each recording of speech. */
export async function* recordedTalk(corpus: CorpusFile[]): AsyncGenerator<Float32Array> {
  for (const { path } of corpus.filter(({ kind }) => kind === 'speech')) {
    const samples = await readAudio(path);
    const loudest = samples.indexOf(samples.reduce((a, b) => Math.max(a, b)));
    for (const { seconds, db } of TALK_CUTS) {
      const start = Math.max(0, loudest - (seconds * SAMPLE_RATE) / 2);
      yield setLevel(samples.slice(start, start + seconds * SAMPLE_RATE), db);
    }
  }
}

/** The same sounds in the same room, all of it `db` quieter. */
export function quieter(scene: Scene, db: number): Scene {
  return {
    ...scene,
    roomDb: (scene.roomDb ?? ROOM_DB) - db,
    cues: scene.cues?.map((cue) => ({ ...cue, gainDb: (cue.gainDb ?? 0) - db })),
  };
}

function shuffled<T>(random: Random, items: T[]): T[] {
  return items
    .map((item) => ({ item, key: random.noise() }))
    .sort((a, b) => a.key - b.key)
    .map(({ item }) => item);
}
