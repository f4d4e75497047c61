import type { Network } from '@/types/classifier';
import type { Episode, Measurements } from '@/types/detection';
import type { Voice } from '@/types/voices';
import { endOf } from '@/utils/spans';

import { TICK_SAMPLES, toTicks } from '../ticks';
import { findVoices, type Passage, SAME_SLEEPER } from './findVoices';
import { withParts } from './parts';
import { followTurn, type HeardSnore, type MeasuredSnore } from './turns';
import { contrastOf, lengthOf, likeness, sumOfPrints, toVoiceprint } from './voiceprint';

const WINDOW_TICKS = toTicks(0.8);
/** A quieter sound this soon after a snore is the rest of the same breath. */
const BREATH_TICKS = toTicks(2.5);
const PASSAGE = { snores: 8, pauseTicks: toTicks(30) };
/** Voices are sought anew each time the night has grown by this much, so the work stays linear. */
const GROWTH = 1.25;

interface Sound {
  read(tick: number, target: Float32Array): void;
}

/** Tells the sleepers of one recording apart as it goes. What it says may change until the end. */
export class Voices {
  private readonly snores: HeardSnore[] = [];
  private readonly waiting: { snore: HeardSnore; samples: Float32Array }[] = [];
  private lastListenedTo: HeardSnore | undefined;
  private readonly passages: Passage[] = [];
  private openPassage: HeardSnore[] = [];
  private passagesAtSearch = 0;
  private prints: Float32Array[] = [];
  /** How many snores have their voice. */
  private followed = 0;
  /** The episodes so far that nothing has changed since they were described. */
  private readonly described: Episode[] = [];

  /** Without a network, episodes get parts but no voices. */
  constructor(
    private readonly sound: Sound,
    private readonly network?: Network,
  ) {}

  /** Takes each snore in order, while its audio is still in memory. */
  hear(measured: MeasuredSnore): void {
    const start = Math.max(measured.start, this.snores.at(-1)?.end ?? 0);
    if (start >= measured.end) return;
    const snore = { ...measured, start, evidence: 0, lean: 0 };
    this.snores.push(snore);

    const { end, peakTick, peakDb } = snore;
    const last = this.lastListenedTo;
    const isSameBreath = last && peakTick - last.peakTick < BREATH_TICKS && peakDb <= last.peakDb;
    if (!this.network || isSameBreath) return;
    const samples = new Float32Array(WINDOW_TICKS * TICK_SAMPLES);
    const from = Math.max(start, Math.min(peakTick - WINDOW_TICKS / 2, end - WINDOW_TICKS));
    // What follows a short snore may not have been recorded yet.
    this.sound.read(from, samples.subarray(0, (end - from) * TICK_SAMPLES));
    this.waiting.push({ snore, samples });
    this.lastListenedTo = snore;
  }

  /** Null means that nothing waits. A promise never rejects, and must be followed by another call. */
  work(): Promise<void> | null {
    const next = this.waiting.shift();
    return next ? this.takePrint(next.snore, next.samples) : null;
  }

  /** Judges the whole recording on all that has been heard. */
  settle(): void {
    this.closePassage();
    if (this.passages.length > this.passagesAtSearch) this.search();
  }

  voiceAt(tick: number): Voice {
    this.follow();
    return (this.snores[this.indexAfter(tick)] ?? this.snores.at(-1))?.voice ?? 1;
  }

  /** Takes all the episodes so far, of which only the last may have changed since the last call. */
  describe(episodes: Episode[]): Pick<Measurements, 'episodes' | 'voiceprints'> {
    this.follow();
    const { described } = this;
    described.pop();
    for (const episode of episodes.slice(described.length)) described.push(this.withVoice(episode));
    return { episodes: described.slice(), voiceprints: this.prints.map(toVoiceprint) };
  }

  private withVoice(episode: Episode): Episode {
    const [start, end] = [toTicks(episode.startSec), toTicks(endOf(episode))];
    const snores = this.snores.slice(this.indexAfter(start), this.indexAfter(end));
    if (snores.length > 0) return withParts(episode, snores);
    return this.prints.length > 0 ? { ...episode, voice: this.voiceAt(start) } : episode;
  }

  /** Of the first snore that ends after `tick`. */
  private indexAfter(tick: number): number {
    let [low, high] = [0, this.snores.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.snores[middle]!.end > tick) high = middle;
      else low = middle + 1;
    }
    return low;
  }

  private async takePrint(snore: HeardSnore, samples: Float32Array): Promise<void> {
    try {
      const print = (await this.network!(samples)).slice();
      if (lengthOf(print) > 0) snore.print = print;
    } catch {
      // The snore still counts, and goes to the voice of those around it.
    }
    if (!snore.print) return;
    this.followed = Math.min(this.followed, this.snores.lastIndexOf(snore));
    const before = this.openPassage.at(-1);
    if (before && snore.start - before.end > PASSAGE.pauseTicks) this.closePassage();
    this.openPassage.push(snore);
    if (this.prints.length === 0) this.adopt([snore.print]);
    if (this.openPassage.length === PASSAGE.snores) this.closePassage();
  }

  private closePassage(): void {
    if (this.openPassage.length === 0) return;
    const print = sumOfPrints(this.openPassage.map((snore) => snore.print!));
    this.passages.push({ print, snores: this.openPassage.length });
    this.openPassage = [];
    // A second sleeper must be noticed before their clips have pushed out those of the first.
    const isStranger = this.prints.length === 1 && likeness(print, this.prints[0]!) < SAME_SLEEPER;
    if (isStranger || this.passages.length >= GROWTH * this.passagesAtSearch) this.search();
  }

  private search(): void {
    this.passagesAtSearch = this.passages.length;
    this.adopt(findVoices(this.passages));
  }

  private adopt(prints: Float32Array[]): void {
    if (prints.length !== 1 || this.prints.length !== 1) this.followed = 0;
    this.prints = prints;
  }

  private follow(): void {
    const { snores, described, followed } = this;
    const [first, second] = this.prints;
    if (!first || followed === snores.length) return;
    const contrast = contrastOf(first, second ?? first);
    let changedFrom = followed;
    for (; this.followed < snores.length; this.followed++) {
      changedFrom = Math.min(changedFrom, followTurn(snores, this.followed, contrast));
    }
    const since = snores[changedFrom - 1]?.end ?? 0;
    while (described.length > 0 && toTicks(endOf(described.at(-1)!)) > since) described.pop();
  }
}
