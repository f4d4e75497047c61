import type { Classifier, Verdict } from '@/types/classifier';

import type { RecentSound } from './RecentSound';
import { Retry } from './Retry';
import { FRAME_TICKS, TICK_SAMPLES, toSec, toTicks } from './ticks';

/** A verdict is demanded after this long, since its frame's audio cannot wait for ever. */
const MAX_VERDICT_WAIT_TICKS = toTicks(20);

interface Listener {
  onVerdict(start: number, verdict: Verdict): void;
  /** The frames from `waitingSince` on will get no verdict. */
  onFailure(): void;
}

/** Asks the classifier, holds it to its contract, and tries it again after a failure. */
export class Supervisor {
  framesClassified = 0;
  hasFailed = false;
  private readonly retry = new Retry();
  private readonly frameSamples = new Float32Array(FRAME_TICKS * TICK_SAMPLES);
  /** The starts of the frames that the classifier has not settled yet. */
  private readonly waiting: number[] = [];

  constructor(
    private readonly classifier: Classifier,
    private readonly sound: RecentSound,
    private readonly listener: Listener,
  ) {}

  get waitingSince(): number | undefined {
    return this.waiting[0];
  }

  /** Takes the frame that has just ended. */
  async classify(start: number): Promise<void> {
    this.waiting.push(start);
    try {
      this.settle(await this.ask(start));
      this.framesClassified++;
    } catch {
      this.fail(start + FRAME_TICKS);
    }
  }

  /** Says that no further frame starts before `nextStart`. Returns how far the verdicts reach. */
  advance(now: number, nextStart: number): number {
    if (this.waiting.length === 0) return nextStart;
    try {
      if (now - this.waiting[0]! > MAX_VERDICT_WAIT_TICKS) this.demandVerdicts(now);
      else this.settle(this.classifier.advance(toSec(nextStart)));
    } catch {
      this.fail(now);
    }
    return this.waitingSince ?? nextStart;
  }

  demandVerdicts(now: number): void {
    if (this.waiting.length > 0) this.flush();
    if (this.waiting.length > 0) this.fail(now);
  }

  /** Keeps what the classifier can still settle. The rest is a gap, until it answers again. */
  fail(now: number): void {
    this.flush();
    this.listener.onFailure();
    this.waiting.length = 0;
    this.hasFailed = true;
    this.retry.failed(now);
  }

  /** Asks even in a quiet room, or one failure would void every silent hour after it. */
  retryIfDue(now: number): Promise<void> | null {
    return this.retry.isDue(now) ? this.tryAgain(now) : null;
  }

  private async tryAgain(now: number): Promise<void> {
    try {
      const verdicts = [...(await this.ask(now - FRAME_TICKS)), ...this.classifier.flush()];
      if (Number.isFinite(verdicts.at(-1)?.snore)) this.hasFailed = false;
      else this.retry.failed(now);
    } catch {
      this.retry.failed(now);
    }
  }

  private ask(start: number): Promise<Verdict[]> {
    this.sound.read(start, this.frameSamples);
    return this.classifier.classify({ startSec: toSec(start), samples: this.frameSamples });
  }

  private settle(verdicts: Verdict[]): void {
    for (const verdict of verdicts) {
      const start = toTicks(verdict.startSec);
      if (start !== this.waiting[0] || !Number.isFinite(verdict.snore)) {
        throw new Error(`The classifier gave no usable verdict at ${verdict.startSec} s.`);
      }
      this.waiting.shift();
      this.listener.onVerdict(start, verdict);
    }
  }

  private flush(): void {
    try {
      this.settle(this.classifier.flush());
    } catch {
      // The frames that are still waiting become a gap.
    }
  }
}
