import type { Network } from '@/types/classifier';
import type { Episode, Measurements } from '@/types/detection';
import type { Voice, Voiceprint } from '@/types/voices';

import { toPower } from '../decibels';
import type { Candidate } from '../OpenEpisode';
import type { RecentSound } from '../RecentSound';
import { FRAME_TICKS, TICK_SAMPLES, toTicks } from '../ticks';
import { findVoices, type Passage, SAME_SLEEPER } from './findVoices';
import { followTurn, type HeardSnore, type MeasuredSnore, voiceAt } from './turns';
import { VoicedEpisodes } from './VoicedEpisodes';
import { contrastOf, lengthOf, likeness, sumOfPrints, toVoiceprint } from './voiceprint';

const WINDOW_TICKS = toTicks(0.8);
/** A quieter sound this soon after a snore is the rest of the same breath. */
const BREATH_TICKS = toTicks(2.5);
/** To save battery, a night with this many passages listens to steady snoring only so often. */
const STEADY = { passages: 16, ticks: toTicks(7), db: 6 };
const PASSAGE = { snores: 3, pauseTicks: toTicks(15) };
/** Voices are sought anew each time the night has grown by this much, so the work stays linear. */
const GROWTH = 1.25;

/** A snore that waits for its print, or for proof of its episode. */
interface Arrival {
  snore: HeardSnore;
  episode: Pick<Candidate, 'proof'>;
  samples: Float32Array | undefined;
}

/** Faint and short sounds count less: they are often breaths out, and the room colours them more. */
function passageOf(snores: HeardSnore[]): Passage {
  const loudestDb = Math.max(...snores.map(({ peakDb }) => peakDb));
  const prints = snores.map(({ print, peakDb, start, end }) => {
    const loudness = Math.sqrt(toPower(peakDb - loudestDb));
    const weight = loudness * Math.min(1, (end - start) / FRAME_TICKS);
    return print!.map((value) => weight * value);
  });
  return { print: sumOfPrints(prints), snores: snores.length };
}

/** Tells the sleepers of one recording apart as it goes. What it says may change until the end. */
export class Voices {
  private readonly snores: HeardSnore[] = [];
  private readonly arrivals: Arrival[] = [];
  private heardUntil = 0;
  private lastListenedTo: HeardSnore | undefined;
  private readonly passages: Passage[] = [];
  private openPassage: HeardSnore[] = [];
  private passagesAtSearch = 0;
  private voiceprints: Voiceprint[] = [];
  private contrast: Float32Array | undefined;
  /** How many snores have their voice. */
  private followed = 0;
  private readonly voiced = new VoicedEpisodes(this.snores);

  /** Without a network, episodes get parts but no voices. */
  constructor(
    private readonly sound: Pick<RecentSound, 'read'>,
    private readonly network?: Network,
  ) {}

  /** Takes each snore in order, while its audio is still in memory. */
  hear(measured: MeasuredSnore, episode: Arrival['episode']): void {
    const start = Math.max(measured.start, this.heardUntil);
    if (start >= measured.end) return;
    this.heardUntil = measured.end;
    const snore = { ...measured, start, evidence: 0, lean: 0 };
    const samples = this.network && this.isNews(snore) ? this.listenTo(snore) : undefined;
    this.arrivals.push({ snore, episode, samples });
  }

  /** Null means that no print is due. A promise never rejects, and must be followed by another call. */
  work(): Promise<void> | null {
    if (this.arrivals.length === 0) return null;
    this.admitArrivals();
    const next = this.arrivals.find(({ samples }) => samples);
    return next ? this.takePrint(next) : null;
  }

  /** Judges the whole recording on all that has been heard. */
  settle(): void {
    this.closePassage();
    if (this.passages.length > this.passagesAtSearch) this.search();
  }

  voiceAt(tick: number): Voice {
    this.follow();
    return voiceAt(this.snores, tick) ?? 1;
  }

  describe(episodes: Episode[]): Pick<Measurements, 'episodes' | 'voiceprints'> {
    this.follow();
    const voiceprints = episodes.length > 0 ? this.voiceprints : [];
    return { episodes: this.voiced.of(episodes), voiceprints };
  }

  private isNews({ peakTick, peakDb }: HeardSnore): boolean {
    const last = this.lastListenedTo;
    if (!last) return true;
    const [ticks, riseDb] = [peakTick - last.peakTick, peakDb - last.peakDb];
    if (ticks < BREATH_TICKS && riseDb <= 0) return false;
    const isSteady = ticks < STEADY.ticks && Math.abs(riseDb) < STEADY.db;
    return !isSteady || this.passages.length < STEADY.passages;
  }

  private listenTo(snore: HeardSnore): Float32Array {
    const { start, end, peakTick } = (this.lastListenedTo = snore);
    const samples = new Float32Array(WINDOW_TICKS * TICK_SAMPLES);
    const from = Math.max(start, Math.min(peakTick - WINDOW_TICKS / 2, end - WINDOW_TICKS));
    // What follows a short snore may not have been recorded yet.
    this.sound.read(from, samples.subarray(0, (end - from) * TICK_SAMPLES));
    return samples;
  }

  private async takePrint(arrival: Arrival): Promise<void> {
    try {
      const print = (await this.network!(arrival.samples!)).slice();
      if (lengthOf(print) > 0) arrival.snore.print = print;
    } catch {
      // The snore still counts, and goes to the voice of those around it.
    }
    arrival.samples = undefined;
    this.admitArrivals();
  }

  private admitArrivals(): void {
    const { arrivals } = this;
    while (arrivals[0] && !arrivals[0].samples && arrivals[0].episode.proof !== 'awaited') {
      const { snore, episode } = arrivals.shift()!;
      if (episode.proof === 'given') this.admit(snore);
    }
  }

  private admit(snore: HeardSnore): void {
    this.snores.push(snore);
    this.voiced.voicesChangedSince(snore.start);
    if (!snore.print) return;
    const before = this.openPassage.at(-1);
    if (before && snore.start - before.end > PASSAGE.pauseTicks) this.closePassage();
    this.openPassage.push(snore);
    if (this.voiceprints.length === 0) this.adopt([snore.print]);
    if (this.openPassage.length === PASSAGE.snores) this.closePassage();
  }

  private closePassage(): void {
    if (this.openPassage.length === 0) return;
    this.passages.push(passageOf(this.openPassage));
    this.openPassage = [];
    // A second sleeper must be noticed before their clips have pushed out those of the first.
    const lately = sumOfPrints(this.passages.slice(-2).map((passage) => passage.print));
    const isStranger =
      this.voiceprints.length === 1 && likeness(lately, this.voiceprints[0]!) < SAME_SLEEPER;
    if (isStranger || this.passages.length >= GROWTH * this.passagesAtSearch) this.search();
  }

  private search(): void {
    this.passagesAtSearch = this.passages.length;
    this.adopt(findVoices(this.passages));
  }

  private adopt(prints: Float32Array[]): void {
    if (prints.length !== 1 || this.voiceprints.length !== 1) this.followed = 0;
    this.voiceprints = prints.map(toVoiceprint);
    this.contrast = contrastOf(prints[0]!, prints.at(-1)!);
  }

  private follow(): void {
    const { snores, contrast, followed } = this;
    if (!contrast || followed === snores.length) return;
    let changedFrom = followed;
    for (; this.followed < snores.length; this.followed++) {
      changedFrom = Math.min(changedFrom, followTurn(snores, this.followed, contrast));
    }
    this.voiced.voicesChangedSince(snores[changedFrom]!.start);
  }
}
