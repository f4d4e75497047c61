import type { Verdict } from '@/types/classifier';
import { type GapReason, SAMPLE_RATE } from '@/types/detection';

import { Ambience } from './Ambience';
import { BandMeter, WHOLE_SOUND } from './BandMeter';
import { type SnoreFrame, soundInFrame } from './edges';
import { Findings } from './Findings';
import { Gate, GATE_MARGIN_DB } from './Gate';
import type { DetectorOptions } from './options';
import { RecentSound } from './RecentSound';
import { Supervisor } from './Supervisor';
import { FRAME_TICKS, HOP_TICKS, TICK_SAMPLES, toTicks } from './ticks';
import { TimeLedger } from './TimeLedger';

export const SNORE_CONFIDENCE = 0.6;
const PRE_BUFFER_TICKS = toTicks(5);
const ADVANCE_EVERY_TICKS = toTicks(1);

/**
 * Takes audio tick by tick through meter, gate and classifier. One call at a time: a method that
 * returns a promise has stopped to ask a network, and must be called again after that.
 */
export class Pipeline {
  readonly ledger = new TimeLedger();
  readonly sound = new RecentSound();
  readonly room: Ambience;
  readonly gate: Gate;
  readonly supervisor: Supervisor;
  readonly findings: Findings;
  levelDb = 0;
  overRoomDb = 0;

  private readonly meter: BandMeter;
  private readonly marginDb: number;
  private readonly delayTicks: number;
  private snoreFramesUntil = 0;
  private nextAdvanceTick = 0;
  /** The part of the gaps so far that did not make a whole tick. */
  private gapSamples = 0;

  constructor(options: DetectorOptions) {
    this.marginDb = GATE_MARGIN_DB[options.sensitivity];
    this.delayTicks = toTicks(options.delaySec ?? 0);
    this.meter = new BandMeter(options.meter, this.sound, options.dbOffset);
    this.room = new Ambience(this.meter);
    this.gate = new Gate(this.delayTicks);
    this.findings = new Findings(this.sound, options);
    this.supervisor = new Supervisor(options.classifier, this.sound, {
      onVerdict: (start, verdict) => this.findings.take(start, verdict, this.sort(start, verdict)),
      onFailure: () => {
        this.findings.interrupt();
        this.ledger.failSince(this.unjudgedSince);
      },
    });
  }

  /** Where the listened time that still lacks a verdict begins. */
  get unjudgedSince(): number {
    return Math.max(this.supervisor.waitingSince ?? this.ledger.now, this.findings.episodes.until);
  }

  /** Analyses the audio written to `sound`. */
  analyse(): Promise<void> | null {
    const { sound, ledger, meter } = this;
    while (ledger.now < meter.until || sound.samplesFrom(ledger.now) >= TICK_SAMPLES) {
      const tick = ledger.now;
      const asking = tick < meter.until ? this.step(tick) : meter.read(tick);
      if (asking) return asking;
    }
    const { waitingSince = Infinity } = this.supervisor;
    const { neededSince } = this.findings;
    sound.forgetBefore(Math.min(neededSince, waitingSince, ledger.now - PRE_BUFFER_TICKS));
    return null;
  }

  skip(seconds: number, reason: GapReason): Promise<void> | null {
    const isNoticed = Math.round(this.gapSamples + seconds * SAMPLE_RATE) >= TICK_SAMPLES / 2;
    const asking = isNoticed ? this.settleAll() : null;
    if (asking) return asking;
    this.gapSamples += seconds * SAMPLE_RATE;
    if (isNoticed) this.markGap(reason);
    return null;
  }

  /** Settles every verdict, also on a snore that is under way, and closes its episode. */
  settleAll(): Promise<void> | null {
    const start = this.gate.lastFrame(this.ledger.now);
    if (start !== null && !this.supervisor.hasFailed) return this.supervisor.classify(start);
    this.supervisor.demandVerdicts(this.ledger.now);
    return this.findings.settle();
  }

  private markGap(reason: GapReason): void {
    // A tick that the gap cut short cannot be metered, so it belongs to the gap.
    this.gapSamples += this.sound.samplesFrom(this.ledger.now);
    const ticks = Math.round(Math.round(this.gapSamples) / TICK_SAMPLES);
    this.gapSamples -= ticks * TICK_SAMPLES;
    this.room.leaveOut(this.ledger.now, this.ledger.now + ticks);
    this.ledger.addGap(ticks, reason);
    this.sound.restartAt(this.ledger.now);
    this.gate.restartAt(this.ledger.now);
  }

  private step(tick: number): Promise<void> | null {
    const { ledger, meter, room, gate, supervisor } = this;
    const reading = meter.readingAt(tick, WHOLE_SOUND);
    const isMetered = reading >= 0;
    if (!isMetered && !supervisor.hasFailed) supervisor.fail(tick);
    this.levelDb = meter.levelOf(reading);
    this.overRoomDb = room.riseAt(tick);

    const { hasFailed } = supervisor;
    const isListening = tick >= this.delayTicks && !hasFailed;
    const isLoud = isListening && this.overRoomDb > this.marginDb;
    // A loud tick waits for its verdict, or a snore just after Start would become the room.
    if (isLoud || !isMetered) room.leaveOut(tick, tick + 1);
    else room.include(tick);

    if (isListening) {
      ledger.addListenedTick(this.levelDb, room);
      const frameStart = gate.step(tick, isLoud);
      if (frameStart !== null) return supervisor.classify(frameStart);
      if (tick < this.nextAdvanceTick) return null;
      this.nextAdvanceTick = tick + ADVANCE_EVERY_TICKS;
      return this.findings.advance(supervisor.advance(tick + 1, gate.earliestStart(tick + 1)));
    }
    if (hasFailed) {
      ledger.addGap(1, 'detectorFailed');
      gate.restartAt(tick + 1);
      return supervisor.retryIfDue(tick + 1);
    }
    ledger.addDelayTick();
    return null;
  }

  /** A snore frame stays out of the room's baseline, and any other sound goes into it. */
  private sort(start: number, verdict: Verdict): SnoreFrame | null {
    const { snore, isDoubtful = false, awaitsProof = false } = verdict;
    if (snore < SNORE_CONFIDENCE) {
      // Sound in the second half is also in the next frame, which decides on it.
      for (let tick = Math.max(start, this.snoreFramesUntil); tick < start + HOP_TICKS; tick++) {
        this.room.include(tick);
      }
      return null;
    }
    const room = this.room.backdrop();
    const sound = soundInFrame(start, room, this.marginDb);
    const end = (this.snoreFramesUntil = start + FRAME_TICKS);
    this.room.leaveOut(start, end);
    return { start, end, room, sound, confidence: snore, isDoubtful, awaitsProof };
  }
}
