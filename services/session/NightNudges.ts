import { countEarlierNudges } from '@/data/nudges';
import { NUDGE_SEC } from '@/types/adapters';
import type { Span } from '@/types/detection';
import type { Settings } from '@/types/settings';
import { attempt } from '@/utils/attempt';
import { endOf } from '@/utils/spans';

import type { ServiceContext } from '../context';
import { isOthersSnoring } from '../voices/recognition';
import type { NightRecorder } from './NightRecorder';

const LOOK_EVERY_SEC = 10;
const SNORED_FOR_SEC = 60;
/** Leaves room for a slow breather who snores every other breath. */
const LONGEST_PAUSE_SEC = 20;
/** Verdicts come late, so snoring this old may be the newest that is known. */
const VERDICT_LATE_SEC = 40;
/** The meter is never late. A room that has been quiet for this long needs no nudge. */
const QUIET_SEC = 8;

/** Whether snoring is under way, and has lasted a while without a real pause. */
function hasGoneOn(episodes: Span[], nowSec: number): boolean {
  const last = episodes.at(-1);
  if (!last || nowSec - endOf(last) > VERDICT_LATE_SEC) return false;
  let sinceSec = last.startSec;
  for (const episode of [...episodes].reverse()) {
    if (sinceSec - endOf(episode) > LONGEST_PAUSE_SEC) break;
    sinceSec = episode.startSec;
  }
  return endOf(last) - sinceSec >= SNORED_FOR_SEC;
}

/** Prompts the sleeper to turn over. It follows the settings through the night. */
export class NightNudges {
  private count = 0;
  private lookedAtSec = 0;
  private nudgedAtSec = -Infinity;
  private switchedOnSec = 0;

  constructor(
    private readonly context: ServiceContext,
    private readonly recorder: NightRecorder,
  ) {}

  /** The limit is for a night, however often it is stopped and started again. */
  async countEarlierOnes(): Promise<void> {
    const { database, clock, stores } = this.context;
    if (!stores.settings.getState().nudgesOn) return;
    await attempt(async () => {
      this.count = await database.read((db) => countEarlierNudges(db, new Date(clock.now())));
    });
  }

  update(): void {
    const { recorder } = this;
    const { elapsedSec } = recorder;
    if (elapsedSec - this.lookedAtSec < LOOK_EVERY_SEC) return;
    const settings = this.context.stores.settings.getState();
    if (settings.nudgesOn) this.switchedOnSec += elapsedSec - this.lookedAtSec;
    this.lookedAtSec = elapsedSec;
    if (settings.nudgesOn && this.isDue(settings)) void this.nudge(settings);
    // Insights compares nights by this, so a switch at bedtime or in the morning must not decide it.
    recorder.nudgesOn = this.nudgedAtSec >= 0 || this.switchedOnSec >= elapsedSec / 2;
  }

  private isDue(settings: Settings): boolean {
    const { nudgeLimit, nudgeRestMin } = settings;
    const { detector, intake, elapsedSec } = this.recorder;
    const isResting = elapsedSec - this.nudgedAtSec < nudgeRestMin * 60;
    const isQuiet = elapsedSec - (detector.lastSoundSec ?? -Infinity) > QUIET_SEC;
    if (this.count >= nudgeLimit || isResting || isQuiet || intake.pause) return false;
    const night = detector.measurements();
    return hasGoneOn(night.episodes, elapsedSec) && !isOthersSnoring(night, settings);
  }

  private async nudge({ nudgeKind: kind, nudgeLevel: level }: Settings): Promise<void> {
    const { intake, elapsedSec } = this.recorder;
    this.nudgedAtSec = elapsedSec;
    const play = () => this.context.chimePlayer.nudge({ kind, level });
    if (await intake.playUnheard(play, NUDGE_SEC, 'nudge')) this.count++;
  }
}
