import { saveProgress } from '@/data/recordingProgress';
import { beginRecording } from '@/data/recordingWrites';
import { Detector } from '@/detection/Detector';
import {
  NO_CORRECTIONS,
  type RecordingFacts,
  type Recording,
  type NightState,
} from '@/types/recordings';
import type { ActiveNight } from '@/types/state';
import { coalesce } from '@/utils/coalesce';
import { twice } from '@/utils/twice';

import type { ServiceContext } from '../context';
import { loadTagsAtStart } from '../tonightTags';
import { AudioIntake } from './AudioIntake';
import { ClipWriter } from './ClipWriter';
import { ClockWatch } from './ClockWatch';
import type { EndedNight } from './endedNights';
import type { Hearing } from './hearing';
import { NightSchedule } from './NightSchedule';
import { newRecordingFacts } from './recordingFacts';

// With the wait for a verdict, and one failed write, this keeps a kill's loss under 30 s.
const SAVE_EVERY_SEC = 15;
const RETRY_AFTER_SEC = 2;
const LISTENING_SHOWN_SEC = 10;

export type Ending = 'finished' | 'interrupted';

/** One night's detector, clips and saved row. */
export class NightRecorder {
  readonly intake: AudioIntake;
  readonly detector: Detector;
  readonly schedule = new NightSchedule();
  nudgesOn: boolean;
  private readonly startedAtMs: number;
  private readonly clips: ClipWriter;
  private readonly clockWatch: ClockWatch;
  private saveDueSec = SAVE_EVERY_SEC;
  private closed = false;

  private readonly saveOrRetrySoon = coalesce(async () => {
    const savedAtSec = this.elapsedSec;
    await this.save();
    this.saveDueSec = savedAtSec + SAVE_EVERY_SEC;
  });

  /** Begins a night now and saves its row. If that fails, nothing is left of it. */
  static async open(context: ServiceContext, hearing: Hearing): Promise<NightRecorder> {
    const { database, stores, clock, clipFolders } = context;
    const id = context.newId();
    const factorIds = await twice(() =>
      database.read((db) => loadTagsAtStart(db, new Date(clock.now()))),
    );
    const closeFolder = await twice(() => clipFolders.openForWriting([id]));
    const [now, settings] = [new Date(clock.now()), stores.settings.getState()];
    const facts = {
      ...newRecordingFacts(id, now, settings),
      levelOffsetDb: hearing.dbOffset,
      factorIds,
    };
    const recorder = new NightRecorder(context, facts, closeFolder, hearing);
    try {
      await twice(() => database.write((db) => beginRecording(db, recorder.record())));
    } catch (error) {
      await closeFolder();
      throw error;
    }
    return recorder;
  }

  private constructor(
    private readonly context: ServiceContext,
    private readonly facts: RecordingFacts,
    private readonly closeFolder: () => Promise<void>,
    hearing: Hearing,
  ) {
    this.nudgesOn = facts.nudgesOn;
    this.startedAtMs = context.clock.steadyMs();
    this.clockWatch = new ClockWatch(context.clock);
    this.clips = new ClipWriter(facts.id, context, () => this.save());
    this.detector = new Detector({
      ...hearing,
      sensitivity: facts.sensitivity,
      sharesRoom: context.stores.settings.getState().sharesRoom === true,
      delaySec: facts.delayMin * 60,
      onClip: (clip, replaces) => this.clips.add(clip, replaces),
    });
    this.intake = new AudioIntake(this.detector, context.clock, this.schedule);
  }

  get elapsedSec(): number {
    return this.detector.elapsedSec;
  }

  view(): ActiveNight {
    const elapsedSec = Math.floor(this.elapsedSec);
    const delaySec = this.facts.delayMin * 60;
    const { resumedAtSec } = this.intake;
    const pause = this.intake.pause ?? (this.detector.isFailing ? 'detectorFailed' : null);
    const alertedAtSec = Math.max(delaySec, resumedAtSec, this.detector.lastSoundSec ?? 0);
    return {
      id: this.facts.id,
      state: elapsedSec < delaySec ? 'delaying' : 'listening',
      elapsedSec,
      delayLeftSec: Math.max(0, delaySec - elapsedSec),
      listenedMin: Math.floor(this.detector.listenedSec / 60),
      status: pause ?? (elapsedSec - alertedAtSec < LISTENING_SHOWN_SEC ? 'listening' : 'waiting'),
      snoreCount: this.detector.episodeCount,
      endsAt: this.schedule.endsAt,
      wakeChime: this.schedule.wakeTime,
    };
  }

  followClock(): void {
    const { clock, stores } = this.context;
    const clockMoved = this.clockWatch.look(this.elapsedSec);
    const sinceStartMs = clock.steadyMs() - this.startedAtMs;
    this.schedule.update(stores.settings.getState(), clock.now(), sinceStartMs, clockMoved);
  }

  saveIfDue(): void {
    if (this.elapsedSec < this.saveDueSec) return;
    this.saveDueSec = this.elapsedSec + RETRY_AFTER_SEC;
    void this.saveOrRetrySoon();
  }

  /** Settles the last verdicts and writes the last clips. */
  async finish(): Promise<void> {
    void this.intake.settle();
    await this.detector.finish();
    await this.clips.drain();
  }

  /** From here on the recorder writes nothing more. */
  close(ending: Ending): EndedNight {
    this.closed = true;
    this.clips.close();
    return { record: this.record(ending), afterSave: this.closeFolder };
  }

  private record(state: NightState = this.view().state): Recording {
    return {
      facts: { ...this.facts, state, nudgesOn: this.nudgesOn, clockShifts: this.clockWatch.shifts },
      corrections: NO_CORRECTIONS,
      measurements: this.detector.measurements(),
      clips: this.clips.stored,
    };
  }

  private save(): Promise<void> {
    return this.context.database.write(async (db) => {
      if (!this.closed) await saveProgress(db, this.record());
    });
  }
}
