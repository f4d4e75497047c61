import type { Classifier, Verdict } from '@/types/classifier';
import { type GapReason, SAMPLE_RATE, type Sensitivity } from '@/types/detection';

import { Baseline } from './Baseline';
import { type ClipListener, Clips } from './Clips';
import { snoreFrame } from './edges';
import { Episodes } from './Episodes';
import { Gate, GATE_MARGIN_DB } from './Gate';
import { RecentSound } from './RecentSound';
import { Supervisor } from './Supervisor';
import { HOP_TICKS, TICK_SAMPLES, toTicks } from './ticks';
import { TimeLedger } from './TimeLedger';

export const SNORE_CONFIDENCE = 0.6;
const PRE_BUFFER_TICKS = toTicks(5);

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
  readonly sound: RecentSound;
  readonly gate: Gate;
  readonly episodes: Episodes;
  readonly supervisor: Supervisor;
  levelDb = 0;

  private readonly marginDb: number;
  private readonly delayTicks: number;
  private readonly baseline = new Baseline();
  private snoreFramesUntil = 0;
  /** The part of the gaps so far that did not make a whole tick. */
  private gapSamples = 0;

  constructor({ classifier, sensitivity, dbOffset, delaySec = 0, onClip }: DetectorOptions) {
    this.marginDb = GATE_MARGIN_DB[sensitivity];
    this.delayTicks = toTicks(delaySec);
    this.sound = new RecentSound(dbOffset);
    this.gate = new Gate(this.delayTicks);
    this.episodes = new Episodes(this.sound, onClip ? new Clips(this.sound, onClip) : null);
    this.supervisor = new Supervisor(classifier, this.sound, {
      onVerdict: (start, verdict) => this.take(start, verdict),
      onFailure: () => {
        this.episodes.close();
        this.ledger.failSince(this.unjudgedSince);
      },
    });
  }

  get thresholdDb(): number {
    return this.baseline.db + this.marginDb;
  }

  /** Where the listened time that still lacks a verdict begins. */
  get unjudgedSince(): number {
    return Math.max(this.supervisor.waitingSince ?? this.ledger.now, this.episodes.until);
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
    this.supervisor.demandVerdicts(this.ledger.now);
    this.episodes.close();
    this.gate.restartAt(this.ledger.now);
  }

  private step(tick: number): Promise<void> | null {
    const db = (this.levelDb = this.sound.meter(tick));
    const neededSince = this.episodes.openSince ?? this.supervisor.waitingSince ?? tick;
    this.sound.forgetBefore(Math.min(neededSince, tick + 1 - PRE_BUFFER_TICKS));

    const isListening = tick >= this.delayTicks && !this.supervisor.hasFailed;
    const isLoud = isListening && this.baseline.isKnown && db > this.thresholdDb;
    // A loud tick waits for its verdict, or a snore just after Start would become the room.
    if (isLoud) this.baseline.leaveOut(tick, tick + 1);
    else this.baseline.include(tick, db);

    if (isListening) {
      this.ledger.addListenedTick(db);
      const frameStart = this.gate.step(tick, isLoud);
      if (frameStart !== null) return this.supervisor.classify(frameStart);
      const nextStart = this.gate.earliestStart(tick + 1);
      this.supervisor.advance(tick + 1, nextStart);
      this.episodes.advance(this.supervisor.waitingSince ?? nextStart);
    } else if (this.supervisor.hasFailed) {
      this.ledger.addGap(1, 'detectorFailed');
      this.gate.restartAt(tick + 1);
      return this.supervisor.retryIfDue(tick + 1);
    } else {
      this.ledger.addDelayTick();
    }
    return null;
  }

  private take(start: number, { snore, isDoubtful }: Verdict): void {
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
