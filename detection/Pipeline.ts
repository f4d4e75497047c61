import type { Classifier, Network, Verdict } from '@/types/classifier';
import { type GapReason, SAMPLE_RATE, type Sensitivity } from '@/types/detection';

import { Ambience } from './Ambience';
import { type ClipListener, Clips } from './Clips';
import { snoreFrame } from './edges';
import { Episodes } from './Episodes';
import { Gate, GATE_MARGIN_DB } from './Gate';
import { BandMeter, WHOLE_SOUND } from './BandMeter';
import { ONE_BAND_METER } from './oneBandMeter';
import { RecentSound } from './RecentSound';
import { Supervisor } from './Supervisor';
import { HOP_TICKS, TICK_SAMPLES, toTicks } from './ticks';
import { TimeLedger } from './TimeLedger';

export const SNORE_CONFIDENCE = 0.6;
const PRE_BUFFER_TICKS = toTicks(5);

export interface DetectorOptions {
  classifier: Classifier;
  /** The bundled `meter` graph. */
  meter?: Network;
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
  readonly room: Ambience;
  levelDb = 0;
  overRoomDb = 0;

  private readonly meter: BandMeter;
  private readonly marginDb: number;
  private readonly delayTicks: number;
  private snoreFramesUntil = 0;
  /** The part of the gaps so far that did not make a whole tick. */
  private gapSamples = 0;

  constructor(options: DetectorOptions) {
    const {
      classifier,
      meter = ONE_BAND_METER,
      sensitivity,
      dbOffset,
      delaySec = 0,
      onClip,
    } = options;
    this.marginDb = GATE_MARGIN_DB[sensitivity];
    this.delayTicks = toTicks(delaySec);
    this.sound = new RecentSound();
    this.meter = new BandMeter(meter, this.sound, dbOffset);
    this.room = new Ambience(this.meter);
    this.gate = new Gate(this.delayTicks);
    this.episodes = new Episodes(this.meter, onClip ? new Clips(this.sound, onClip) : null);
    this.supervisor = new Supervisor(classifier, this.sound, {
      onVerdict: (start, verdict) => this.take(start, verdict),
      onFailure: () => {
        this.episodes.close();
        this.ledger.failSince(this.unjudgedSince);
      },
    });
  }

  get thresholdDb(): number {
    return this.room.baselines[WHOLE_SOUND]!.db + this.marginDb;
  }

  /** Where the listened time that still lacks a verdict begins. */
  get unjudgedSince(): number {
    return Math.max(this.supervisor.waitingSince ?? this.ledger.now, this.episodes.until);
  }

  /**
   * Analyses the audio written to `sound`. Null means that it is done. A promise means that it
   * stopped to ask a network, and must be called again after that.
   */
  analyse(): Promise<void> | null {
    while (this.sound.samplesFrom(this.ledger.now) >= TICK_SAMPLES) {
      const tick = this.ledger.now;
      const asking = tick < this.meter.until ? this.step(tick) : this.meter.read(tick);
      if (asking) return asking;
    }
    return null;
  }

  /** Before a gap or the finish, so that a snore under way is not lost with its next frame. */
  classifyRest(): Promise<void> | null {
    const start = this.gate.lastFrame(this.ledger.now);
    return start === null || this.supervisor.hasFailed ? null : this.supervisor.classify(start);
  }

  skip(seconds: number, reason: GapReason): void {
    this.gapSamples += seconds * SAMPLE_RATE;
    if (Math.round(this.gapSamples) < TICK_SAMPLES / 2) return;
    this.settleAll();
    // A tick that the gap cut short cannot be metered, so it belongs to the gap.
    this.gapSamples += this.sound.samplesFrom(this.ledger.now);
    const ticks = Math.round(Math.round(this.gapSamples) / TICK_SAMPLES);
    this.gapSamples -= ticks * TICK_SAMPLES;
    this.room.leaveOut(this.ledger.now, this.ledger.now + ticks);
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
    const neededSince = this.episodes.openSince ?? this.supervisor.waitingSince ?? tick;
    this.sound.forgetBefore(Math.min(neededSince, tick + 1 - PRE_BUFFER_TICKS));

    const db = this.meter.levelAt(tick, WHOLE_SOUND);
    const isMetered = db >= 0;
    if (!isMetered && !this.supervisor.hasFailed) this.supervisor.fail(tick);
    this.levelDb = isMetered ? db : 0;
    this.overRoomDb = this.room.riseAt(tick);

    const isListening = tick >= this.delayTicks && !this.supervisor.hasFailed;
    const isLoud = isListening && this.overRoomDb > this.marginDb;
    // A loud tick waits for its verdict, or a snore just after Start would become the room.
    if (isLoud || !isMetered) this.room.leaveOut(tick, tick + 1);
    else this.room.include(tick);

    if (isListening) {
      this.ledger.addListenedTick(db, this.room);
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
      const frame = snoreFrame(this.meter, start, this.room, this.marginDb);
      this.room.leaveOut(start, frame.end);
      this.snoreFramesUntil = frame.end;
      this.episodes.addSnoreFrame({ ...frame, isDoubtful }, snore);
    } else {
      // Sound in the second half is also in the next frame, which decides on it.
      const middle = start + HOP_TICKS;
      for (let tick = Math.max(start, this.snoreFramesUntil); tick < middle; tick++) {
        this.room.include(tick);
      }
    }
  }
}
