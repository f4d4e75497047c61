import type { Episode } from '@/types/detection';
import { clamp, sumOf } from '@/utils/numbers';

import { roundDb, toDb, toPower } from './decibels';
import { type SnoreFrame, snoresIn } from './edges';
import type { Loudness, Measurement } from './Loudness';
import { FRAME_TICKS, type Stretch, toSpan, toTicks } from './ticks';

export const MIN_EPISODE_SEC = 1;
const MIN_EPISODE_TICKS = toTicks(MIN_EPISODE_SEC);
/** Unbroken snoring is measured in pieces, before its levels leave memory. */
const MAX_RUN_FRAMES = 10;
/** More doubtful sounds in a row than this are no word beside the snoring, but the snoring itself. */
const MAX_DOUBTED = 3;

export interface Snore extends Measurement {
  /** How many snore frames hold it. None if all of them are doubtful. */
  witnesses: number;
}

/** An episode as its voices and its clip see it. Its end moves while it lasts. */
export interface Candidate extends Stretch {
  /** It counts once this is given, and nothing of it is kept once this is missed. */
  proof: 'awaited' | 'given' | 'missed';
}

const isClear = (frame: SnoreFrame) => !frame.isDoubtful;

/** The episode under way. Its memory does not grow with its length. */
export class OpenEpisode implements Candidate {
  readonly start: number;
  end: number;
  /** Another snore was heard a few breaths before or after it. */
  isConfirmed = false;
  proof: Candidate['proof'];
  /** Snores that have been counted, for the caller to take. */
  readonly newSnores: Snore[] = [];
  /** The overlapping frames that are still to be measured, and the frame before them. */
  private run: SnoreFrame[];
  private beforeRun: SnoreFrame[] = [];
  private lastFrame: SnoreFrame;
  /** The latest sounds of doubtful frames alone. A clear snore shows that they may be words. */
  private doubted: Snore[] = [];
  private measuredUntil = 0;
  private total = { energy: 0, ticks: 0, peakDb: 0 };
  private confidenceSum: number;
  private frameCount = 1;

  constructor(
    private readonly loudness: Loudness,
    private readonly firstFrame: SnoreFrame,
  ) {
    this.start = firstFrame.sound.start;
    this.end = firstFrame.sound.end;
    this.proof = firstFrame.awaitsProof ? 'awaited' : 'given';
    this.lastFrame = firstFrame;
    this.run = [firstFrame];
    this.confidenceSum = firstFrame.confidence;
  }

  /** The time that it counts as: none for a lone short sound, a frame for a confirmed one. */
  get counted(): Stretch | null {
    if (this.end - this.start >= MIN_EPISODE_TICKS) return this;
    if (!this.isConfirmed) return null;
    const centred = Math.floor((this.start + this.end - FRAME_TICKS) / 2);
    const start = clamp(centred, this.firstFrame.start, this.lastFrame.start);
    return { start, end: start + FRAME_TICKS };
  }

  add(frame: SnoreFrame): void {
    const isApart = frame.start > this.lastFrame.end;
    if (isApart || this.run.length === MAX_RUN_FRAMES) {
      this.endRun();
      this.beforeRun = isApart ? [] : [this.lastFrame];
    }
    this.run.push(frame);
    if (!frame.awaitsProof) this.proof = 'given';
    this.lastFrame = frame;
    this.end = Math.max(this.end, frame.sound.end);
    this.confidenceSum += frame.confidence;
    this.frameCount++;
  }

  /** Counts its last snores. */
  finish(): void {
    this.endRun();
    if (this.total.ticks === 0) this.count(this.doubted);
  }

  toEpisode(): Episode {
    const counts = this.run.some(isClear) || this.total.ticks === 0;
    const latest = this.totalWith(counts ? this.snoresOfRun() : []);
    const { energy, ticks, peakDb } = latest.ticks > 0 ? latest : this.totalWith(this.doubted);
    return {
      ...toSpan(this.counted ?? this),
      peakDb: roundDb(peakDb),
      meanDb: roundDb(Math.min(peakDb, toDb(energy / ticks))),
      confidence: Math.round((100 * this.confidenceSum) / this.frameCount) / 100,
    };
  }

  private endRun(): void {
    const snores = this.snoresOfRun();
    this.measuredUntil = snores.at(-1)?.end ?? this.measuredUntil;
    if (this.run.some(isClear) && snores.length > 0) {
      this.doubted = [];
      this.count(snores);
    } else {
      this.doubted.push(...snores);
      this.count(this.doubted.splice(0, this.doubted.length - MAX_DOUBTED));
    }
    this.run = [];
  }

  private snoresOfRun(): Snore[] {
    const { run, beforeRun, measuredUntil } = this;
    const isContinued = beforeRun.some(isClear);
    return snoresIn(run, !isContinued)
      .filter(({ end }) => end > measuredUntil)
      .map(({ start, end }) => {
        const snore = { start: Math.max(start, measuredUntil), end };
        const frames = beforeRun.concat(run).filter((each) => each.start < end && start < each.end);
        const witnesses = frames.some(isClear) ? frames.length : 0;
        return { ...this.loudness.measure(snore, run[0]!.room), witnesses };
      });
  }

  private count(snores: Snore[]): void {
    this.total = this.totalWith(snores);
    for (const snore of snores) this.loudness.remember(snore);
    this.newSnores.push(...snores);
  }

  private totalWith(snores: Snore[]) {
    const { energy, ticks, peakDb } = this.total;
    return {
      energy: energy + sumOf(snores, ({ start, end, meanDb }) => (end - start) * toPower(meanDb)),
      ticks: ticks + sumOf(snores, ({ start, end }) => end - start),
      peakDb: Math.max(peakDb, ...snores.map((snore) => snore.peakDb)),
    };
  }
}
