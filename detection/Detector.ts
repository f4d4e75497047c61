import { type GapReason, type Measurements, SAMPLE_RATE } from '@/types/detection';

import type { DetectorOptions } from './options';
import { Pipeline } from './Pipeline';
import { MAX_WRITE_SAMPLES } from './RecentSound';
import { toSec, toTicks } from './ticks';

/** Once this much audio waits for the classifier, more is dropped and becomes a gap. */
const MAX_BACKLOG_SAMPLES = 10 * SAMPLE_RATE;
const DONE = Promise.resolve();

type Work =
  | { kind: 'audio'; samples: Float32Array }
  | { kind: 'gap'; seconds: number; reason: GapReason }
  | { kind: 'finish' };

/**
 * Turns a night's audio into measurements and clips. Audio and gaps are analysed strictly in
 * order, so the result depends neither on buffer sizes nor on how soon the classifier answers.
 */
export class Detector {
  private readonly pipeline: Pipeline;
  private readonly backlog: Work[] = [];
  private backlogSamples = 0;
  /** Set while the classifier is being waited for. It resolves when the backlog is empty. */
  private working: Promise<void> | null = null;
  private pushedSamples = 0;
  private skippedSec = 0;

  constructor(options: DetectorOptions) {
    this.pipeline = new Pipeline(options);
  }

  /** All audio pushed and all gaps, whether or not they have been analysed yet. */
  get elapsedSec(): number {
    return (this.pushedSamples + Math.round(this.skippedSec * SAMPLE_RATE)) / SAMPLE_RATE;
  }

  /** Time analysed so far: no delay and no gaps. */
  get listenedSec(): number {
    return toSec(this.pipeline.ledger.listened);
  }

  /** Includes the episode under way. */
  get episodeCount(): number {
    return this.pipeline.findings.episodes.count;
  }

  /** The level of the latest 100 ms. */
  get levelDb(): number {
    return this.pipeline.levelDb;
  }

  /** The room's steady level. */
  get roomDb(): number {
    return this.pipeline.room.db;
  }

  /** How far the latest 100 ms stood over the room: what the gate compares with its margin. */
  get overRoomDb(): number {
    return this.pipeline.overRoomDb;
  }

  /** When a sound last passed the gate. */
  get lastSoundSec(): number | null {
    const tick = this.pipeline.gate.lastLoudTick;
    return tick === null ? null : toSec(tick + 1);
  }

  /** Audio is becoming a gap, because the classifier has failed or cannot keep up. */
  get isFailing(): boolean {
    const last = this.backlog.at(-1);
    const isDropping = last?.kind === 'gap' && last.reason === 'detectorFailed';
    return isDropping || this.pipeline.supervisor.hasFailed;
  }

  get framesClassified(): number {
    return this.pipeline.supervisor.framesClassified;
  }

  /** Takes audio of any length, which the caller may reuse at once. Never rejects. */
  push(samples: Float32Array): Promise<void> {
    this.pushedSamples += samples.length;
    if (this.backlogSamples >= MAX_BACKLOG_SAMPLES) {
      this.queueGap(samples.length / SAMPLE_RATE, 'detectorFailed');
      return DONE;
    }
    if (this.working || samples.length > MAX_WRITE_SAMPLES) {
      this.backlog.push({ kind: 'audio', samples: samples.slice() });
      this.backlogSamples += samples.length;
    } else {
      this.pipeline.sound.write(samples);
    }
    return this.work();
  }

  /** Marks time without audio to analyse. An episode under way ends here and is kept. */
  skip(seconds: number, reason: GapReason): void {
    if (!Number.isFinite(seconds) || seconds <= 0) return;
    this.skippedSec += seconds;
    this.queueGap(seconds, reason);
    void this.work();
  }

  /** Settles every verdict, closes the episode under way and hands over its clip. */
  finish(): Promise<void> {
    this.backlog.push({ kind: 'finish' });
    return this.work();
  }

  /**
   * The night so far, with the episode under way. It ends where the analysis stands, unless a gap
   * or the finish is stuck behind the classifier: then all that lacks a verdict counts as a gap.
   */
  measurements(): Measurements {
    const isHeldUp = this.backlog.some(({ kind }) => kind !== 'audio');
    const ledger = isHeldUp ? this.ledgerWithBacklog() : this.pipeline.ledger;
    return { ...ledger.measurements(), ...this.pipeline.findings.describe() };
  }

  private ledgerWithBacklog() {
    const ledger = this.pipeline.ledger.copy();
    ledger.failSince(this.pipeline.unjudgedSince);
    let endSec = toSec(ledger.now);
    const addGap = (seconds: number, reason: GapReason) => {
      endSec += seconds;
      ledger.addGap(toTicks(endSec) - ledger.now, reason);
    };
    addGap(this.pipeline.sound.samplesFrom(ledger.now) / SAMPLE_RATE, 'detectorFailed');
    for (const work of this.backlog) {
      if (work.kind === 'audio') addGap(work.samples.length / SAMPLE_RATE, 'detectorFailed');
      if (work.kind === 'gap') addGap(work.seconds, work.reason);
    }
    return ledger;
  }

  private queueGap(seconds: number, reason: GapReason): void {
    const last = this.backlog.at(-1);
    if (last?.kind === 'gap' && last.reason === reason) last.seconds += seconds;
    else this.backlog.push({ kind: 'gap', seconds, reason });
  }

  private work(): Promise<void> {
    if (!this.working) {
      const asking = this.workUntilAsking();
      if (asking) this.working = this.workAfter(asking);
    }
    return this.working ?? DONE;
  }

  private async workAfter(first: Promise<void>): Promise<void> {
    for (let asking: Promise<void> | null = first; asking; asking = this.workUntilAsking()) {
      await asking;
    }
    this.working = null;
  }

  /** Stays synchronous until a network has to be waited for, so a quiet room costs no promises. */
  private workUntilAsking(): Promise<void> | null {
    for (;;) {
      const asking = this.pipeline.analyse();
      const next = this.backlog[0];
      if (asking || !next) return asking;
      if (next.kind === 'audio') {
        const piece = next.samples.subarray(0, MAX_WRITE_SAMPLES);
        this.pipeline.sound.write(piece);
        this.backlogSamples -= piece.length;
        next.samples = next.samples.subarray(piece.length);
        if (next.samples.length === 0) this.backlog.shift();
      } else {
        const { pipeline } = this;
        const settling =
          next.kind === 'gap' ? pipeline.skip(next.seconds, next.reason) : pipeline.settleAll();
        if (settling) return settling;
        this.backlog.shift();
      }
    }
  }
}
