import { PROOF_REACH_TICKS } from '../Episodes';
import { toTicks } from '../ticks';
import { Commotion } from './Commotion';
import type { HeardFrame } from './heardFrame';
import { KnownSnore } from './KnownSnore';
import { LikelySnores } from './LikelySnores';
import { PAST_TICKS, type Rule } from './rhythmEvidence';

/** A growl or a creak can be as plain as a snore, but it is over before the next breath. */
const MIN_RUN_TICKS = toTicks(5);
/** Snoring comes in bouts, so this soon after plain or lasting snores, one likely snore is proof. */
const EXPECTED_TICKS = toTicks(1800);
/** Any sound is like itself, so a bout speaks only for those that follow after such a pause. */
const BOUT_PAUSE_TICKS = toTicks(60);

/** Whether someone is surely snoring about now: there were plain snores, or likely ones went on. */
export class Proof {
  readonly commotion = new Commotion();
  private readonly known = new KnownSnore();
  private readonly likely = new LikelySnores();
  /** The latest snores, each within a few breaths of the one before. */
  private run = { start: -Infinity, end: -Infinity, holdsPlain: false };
  private expectedUntilTick = -Infinity;
  private provenTick = -Infinity;

  constructor(private readonly rule: Rule) {}

  /** Takes each frame that is a snore unaided. */
  hear({ tick, bands }: HeardFrame, logOdds: number, isClear: boolean): void {
    const pause = tick - this.run.end;
    if (pause > BOUT_PAUSE_TICKS) this.known.endBout();
    if (pause > PAST_TICKS) this.run = { start: tick, end: tick, holdsPlain: false };
    const { run, known, likely } = this;
    run.end = tick;
    run.holdsPlain ||= isClear && logOdds >= this.plainFrom(tick, bands);
    if (run.holdsPlain && tick - run.start >= MIN_RUN_TICKS) this.establish(tick);
    if (logOdds < this.rule.lastingFrom) return;

    likely.hear(tick);
    if (likely.haveLasted) this.establish(tick);
    else if (tick <= this.expectedUntilTick) this.provenTick = tick;
    if (isClear) known.learn(bands, this.reaches(tick));
  }

  reaches(tick: number): boolean {
    return tick - this.provenTick <= PROOF_REACH_TICKS;
  }

  /** It takes more in a busy room, and less for a sound like tonight's earlier snores. */
  private plainFrom(tick: number, bands: Float32Array): number {
    const { plainFrom, extraWhenBusy } = this.rule;
    const extra = extraWhenBusy * this.commotion.levelAt(tick);
    return (plainFrom + extra) * (1 - this.known.likeness(bands));
  }

  private establish(tick: number): void {
    this.provenTick = tick;
    this.expectedUntilTick = tick + EXPECTED_TICKS;
    // Or one plain snore would prove a run of heavy breathing for as long as it lasts.
    this.run.holdsPlain = false;
  }
}
