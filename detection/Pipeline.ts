import type { Classifier, Verdict } from '@/types/classifier';
import { type GapReason, SAMPLE_RATE, type Sensitivity } from '@/types/detection';

import { Baseline } from './Baseline';
import { type ClipListener, Clips } from './Clips';
import { snoreFrame } from './edges';
import { Episodes } from './Episodes';
import { Gate, GATE_MARGIN_DB } from './Gate';
import { RecentSound } from './RecentSound';
import { Retry } from './Retry';
import { FRAME_TICKS, HOP_TICKS, TICK_SAMPLES, toSec, toTicks } from './ticks';
import { TimeLedger } from './TimeLedger';

export const SNORE_CONFIDENCE = 0.6;
const PRE_BUFFER_TICKS = toTicks(5);
/** A verdict is demanded after this long, since its frame's audio cannot wait for ever. */
const MAX_VERDICT_WAIT_TICKS = toTicks(20);

export interface DetectorOptions {
  classifier: Classifier;
  sensitivity: Sensitivity;
  /** Added to RMS dBFS to estimate the sound level in the room. */
  dbOffset: number;
  /** Until this much of the night has passed, audio feeds only the baseline. */
  delaySec?: number;
  onClip?: ClipListener;
}

/** Takes audio tick by tick through meter, gate, classifier and episodes. One call at a time. */
export class Pipeline {
  readonly ledger = new TimeLedger();
  readonly retry = new Retry();
  readonly sound: RecentSound;
  readonly gate: Gate;
  readonly episodes: Episodes;
  levelDb = 0;
  framesClassified = 0;

  private readonly classifier: Classifier;
  private readonly marginDb: number;
  private readonly delayTicks: number;
  private readonly baseline = new Baseline();
  private readonly frameSamples = new Float32Array(FRAME_TICKS * TICK_SAMPLES);
  /** The starts of the frames that the classifier has not settled yet. */
  private readonly awaitingVerdict: number[] = [];
  private snoreFramesUntil = 0;
  /** The part of the gaps so far that did not make a whole tick. */
  private gapSamples = 0;

  constructor({ classifier, sensitivity, dbOffset, delaySec = 0, onClip }: DetectorOptions) {
    this.classifier = classifier;
    this.marginDb = GATE_MARGIN_DB[sensitivity];
    this.delayTicks = toTicks(delaySec);
    this.sound = new RecentSound(dbOffset);
    this.gate = new Gate(this.delayTicks);
    this.episodes = new Episodes(this.sound, onClip ? new Clips(this.sound, onClip) : null);
  }

  get thresholdDb(): number {
    return this.baseline.db + this.marginDb;
  }

  /** Where the listened time that still lacks a verdict begins. */
  get unjudgedSince(): number {
    return Math.max(this.awaitingVerdict[0] ?? this.ledger.now, this.episodes.until);
  }

  /**
   * Analyses the audio written to `sound`. Null means that it is done. A promise means that it
   * stopped to ask the classifier, and must be called again after that.
   */
  analyse(): Promise<void> | null {
    while (this.sound.samplesFrom(this.ledger.now) >= TICK_SAMPLES) {
      const asking = this.step(this.ledger.now);
      if (asking) return asking;
    }
    return null;
  }

  skip(seconds: number, reason: GapReason): void {
    this.gapSamples += seconds * SAMPLE_RATE;
    if (Math.round(this.gapSamples) < TICK_SAMPLES / 2) return;
    this.settleAll();
    // A tick that the gap cut short cannot be metered, so it belongs to the gap.
    this.gapSamples += this.sound.samplesFrom(this.ledger.now);
    const ticks = Math.round(Math.round(this.gapSamples) / TICK_SAMPLES);
    this.gapSamples -= ticks * TICK_SAMPLES;
    this.baseline.leaveOut(this.ledger.now, this.ledger.now + ticks);
    this.ledger.addGap(ticks, reason);
    this.sound.restartAt(this.ledger.now);
    this.gate.restartAt(this.ledger.now);
  }

  /** Settles every verdict and closes the episode under way. */
  settleAll(): void {
    if (this.awaitingVerdict.length > 0) this.flush();
    if (this.awaitingVerdict.length > 0) this.fail();
    this.episodes.close();
    this.gate.restartAt(this.ledger.now);
  }

  private step(tick: number): Promise<void> | null {
    const db = (this.levelDb = this.sound.meter(tick));
    const neededSince = this.episodes.openSince ?? this.awaitingVerdict[0] ?? tick;
    this.sound.forgetBefore(Math.min(neededSince, tick + 1 - PRE_BUFFER_TICKS));

    const isListening = tick >= this.delayTicks && !this.retry.isWaiting;
    const isLoud = isListening && this.baseline.isKnown && db > this.thresholdDb;
    // A loud tick waits for its verdict, or a snore just after Start would become the room.
    if (isLoud) this.baseline.leaveOut(tick, tick + 1);
    else this.baseline.include(tick, db);

    if (isListening) {
      this.ledger.addListenedTick(db);
      const frameStart = this.gate.step(tick, isLoud);
      if (frameStart !== null) return this.classify(frameStart);
      this.advance();
    } else if (this.retry.isWaiting) {
      this.ledger.addGap(1, 'detectorFailed');
      if (this.retry.isDue(this.ledger.now)) return this.tryAgain();
    } else {
      this.ledger.addDelayTick();
    }
    return null;
  }

  private async classify(start: number): Promise<void> {
    this.awaitingVerdict.push(start);
    try {
      this.settle(await this.ask(start));
      this.framesClassified++;
    } catch {
      this.fail();
    }
  }

  private ask(start: number): Promise<Verdict[]> {
    this.sound.read(start, this.frameSamples);
    return this.classifier.classify({ startSec: toSec(start), samples: this.frameSamples });
  }

  private advance(): void {
    const { now } = this.ledger;
    const nextStart = this.gate.earliestStart(now);
    const oldest = this.awaitingVerdict[0];
    if (oldest !== undefined) {
      const isOverdue = now - oldest > MAX_VERDICT_WAIT_TICKS;
      try {
        this.settle(
          isOverdue ? this.classifier.flush() : this.classifier.advance(toSec(nextStart)),
        );
        if (isOverdue && this.awaitingVerdict.length > 0) this.fail();
      } catch {
        this.fail();
      }
    }
    this.episodes.advance(this.awaitingVerdict[0] ?? nextStart);
  }

  private settle(verdicts: Verdict[]): void {
    for (const { startSec, snore, isDoubtful } of verdicts) {
      const start = toTicks(startSec);
      if (start !== this.awaitingVerdict[0] || !Number.isFinite(snore)) {
        throw new Error(`The classifier gave no usable verdict at ${startSec} s.`);
      }
      this.awaitingVerdict.shift();
      if (snore >= SNORE_CONFIDENCE) {
        const frame = snoreFrame(this.sound, start, this.baseline, this.thresholdDb);
        this.baseline.leaveOut(start, frame.end);
        this.snoreFramesUntil = frame.end;
        this.episodes.addSnoreFrame({ ...frame, isDoubtful }, snore);
      } else {
        // Sound in the second half is also in the next frame, which decides on it.
        const middle = start + HOP_TICKS;
        for (let tick = Math.max(start, this.snoreFramesUntil); tick < middle; tick++) {
          this.baseline.include(tick, this.sound.levelAt(tick));
        }
      }
    }
  }

  private flush(): void {
    try {
      this.settle(this.classifier.flush());
    } catch {
      // The frames that are still waiting become a gap.
    }
  }

  /** Keeps what the classifier can still settle. The rest is a gap, until it answers again. */
  private fail(): void {
    this.flush();
    this.episodes.close();
    this.ledger.failSince(this.unjudgedSince);
    this.awaitingVerdict.length = 0;
    this.retry.failed(this.ledger.now);
  }

  /** Asks even in a quiet room, or one failure would void every silent hour after it. */
  private async tryAgain(): Promise<void> {
    const { now } = this.ledger;
    try {
      const verdicts = [...(await this.ask(now - FRAME_TICKS)), ...this.classifier.flush()];
      if (!Number.isFinite(verdicts.at(-1)?.snore)) return this.retry.failed(now);
      this.retry.succeeded();
      this.gate.restartAt(now);
    } catch {
      this.retry.failed(now);
    }
  }
}
