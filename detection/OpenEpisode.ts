import type { Episode } from '@/types/detection';
import { clamp } from '@/utils/numbers';

import { roundDb } from './decibels';
import { type SnoreFrame, snoresIn } from './edges';
import { type BandMeter, WHOLE_SOUND } from './BandMeter';
import { FRAME_TICKS, type Stretch, toSpan, toTicks } from './ticks';

export const MIN_EPISODE_SEC = 1;
const MIN_EPISODE_TICKS = toTicks(MIN_EPISODE_SEC);
/** Unbroken snoring is measured in pieces, before its levels leave memory. */
const MAX_RUN_FRAMES = 10;
const REMEMBERED_TICKS = toTicks(60);

interface Loudness {
  energy: number;
  ticks: number;
  peakDb: number;
  peakTick: number;
  countedUntil: number;
}

const UNMEASURED: Loudness = { energy: 0, ticks: 0, peakDb: -1, peakTick: 0, countedUntil: 0 };

const isClear = (frame: SnoreFrame) => !frame.isDoubtful;

/** The episode under way. Its memory does not grow with its length. */
export class OpenEpisode implements Stretch {
  readonly start: number;
  end: number;
  lastFrameEnd: number;
  /** Every frame so far was doubtful. */
  isDoubtful = true;
  /** Another snore was heard a few breaths before or after it. */
  isConfirmed = false;
  /** The measured snores of the last minute, in order and apart from each other. */
  private readonly snores: (Stretch & { isSeconded: boolean })[] = [];
  private run: SnoreFrame[] = [];
  private runIsNew = true;
  private loudness = UNMEASURED;
  private confidenceSum = 0;
  private frameCount = 0;

  constructor(
    private readonly meter: BandMeter,
    private readonly first: SnoreFrame,
  ) {
    this.start = first.sound.start;
    this.end = first.sound.end;
    this.lastFrameEnd = first.end;
  }

  /** The time that it counts as: none for a lone short sound, a frame for a confirmed one. */
  get counted(): Stretch | null {
    if (this.end - this.start >= MIN_EPISODE_TICKS) return this;
    if (!this.isConfirmed) return null;
    const centred = Math.floor((this.start + this.end - FRAME_TICKS) / 2);
    const start = clamp(centred, this.first.start, this.lastFrameEnd - FRAME_TICKS);
    return { start, end: start + FRAME_TICKS };
  }

  get measuredUntil(): number {
    return this.run[0]?.start ?? this.end;
  }

  /** The loudest tick of the measured snores. */
  get peak(): { tick: number; db: number } {
    return { tick: this.loudness.peakTick, db: roundDb(this.loudness.peakDb) };
  }

  /**
   * Every sound lies in two frames at least. One that only a single frame or only doubtful ones take
   * for a snore may be a word, so it is left out unless it is the peak, which a clip must hold.
   */
  get snoresForClip(): Stretch[] {
    const { tick } = this.peak;
    return this.snores.filter(
      ({ start, end, isSeconded }) => isSeconded || (start <= tick && tick < end),
    );
  }

  add(frame: SnoreFrame, confidence: number): void {
    const isApart = frame.start > this.lastFrameEnd;
    if (isApart || this.run.length === MAX_RUN_FRAMES) {
      this.measureRun();
      this.runIsNew = isApart;
    }
    if (this.isDoubtful && isClear(frame)) {
      // What was measured until now may be a word, which must not stay the peak.
      this.isDoubtful = false;
      this.loudness = UNMEASURED;
      this.runIsNew = true;
    }
    this.run.push(frame);
    this.end = Math.max(this.end, frame.sound.end);
    this.lastFrameEnd = frame.end;
    this.confidenceSum += confidence;
    this.frameCount++;
  }

  /** Brings `snoresForClip` and `peak` up to the latest frame. */
  measureRun(): void {
    const snores = this.snoresOfRun();
    this.loudness = this.loudnessWith(snores);
    for (const snore of snores) {
      const frames = this.run.filter(({ start, end }) => start < snore.end && snore.start < end);
      const isSeconded = frames.length > 1 && frames.some(isClear);
      const last = this.snores.at(-1);
      if (last && snore.start <= last.end) {
        last.end = Math.max(last.end, snore.end);
        last.isSeconded ||= isSeconded;
      } else {
        this.snores.push({ ...snore, isSeconded });
      }
    }
    this.run = [];
    while (this.snores[0] && this.snores[0].end < this.end - REMEMBERED_TICKS) this.snores.shift();
  }

  toEpisode(): Episode {
    const { energy, ticks, peakDb } = this.loudnessWith(this.snoresOfRun());
    return {
      ...toSpan(this.counted ?? this),
      peakDb: roundDb(peakDb),
      meanDb: roundDb(Math.min(peakDb, 10 * Math.log10(energy / ticks))),
      confidence: Math.round((100 * this.confidenceSum) / this.frameCount) / 100,
    };
  }

  private snoresOfRun(): Stretch[] {
    const counts = this.isDoubtful || this.run.some(isClear);
    return counts ? snoresIn(this.run, this.runIsNew) : [];
  }

  private loudnessWith(snores: Stretch[]): Loudness {
    const sum = { ...this.loudness };
    for (const { start, end } of snores) {
      for (let tick = Math.max(start, sum.countedUntil); tick < end; tick++) {
        const db = this.meter.levelAt(tick, WHOLE_SOUND);
        sum.energy += 10 ** (db / 10);
        sum.ticks++;
        sum.countedUntil = tick + 1;
        if (db > sum.peakDb) [sum.peakDb, sum.peakTick] = [db, tick];
      }
    }
    return sum;
  }
}
