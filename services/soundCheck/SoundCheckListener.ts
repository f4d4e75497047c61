import { Mutex } from 'async-mutex';

import { Detector } from '@/detection/Detector';
import { SNORE_CONFIDENCE } from '@/detection/Pipeline';
import { FRAME_TICKS, TICK_SAMPLES, toTicks } from '@/detection/ticks';
import type { MicrophoneListener } from '@/types/adapters';
import type { Classifier, SoundLabel, Verdict } from '@/types/classifier';
import { SAMPLE_RATE } from '@/types/detection';
import type { SoundCheckReading } from '@/types/state';

import type { Hearing } from '../session/hearing';

/** The room's level means little until some of it has been heard. */
const LEARNING_SEC = 3;
const LABEL_SHOWN_SEC = 3;
/** Snores this close are one try, of which the clearest counts. */
const SAME_TRY_SEC = 8;
/** One snore must do, though it has none of the rhythm that confirms snoring at night. */
const LONE_SNORE_CONFIDENCE = 0.7;

function labelOf({ snore, snoreAlone = 0, breathing, other }: Verdict): SoundLabel {
  if (snore >= SNORE_CONFIDENCE || snoreAlone >= LONE_SNORE_CONFIDENCE) return 'snore';
  return breathing > other ? 'breathing' : 'other';
}

/** Settles each frame as it comes, without waiting for rhythm. */
function impatient(classifier: Classifier, onVerdict: (verdict: Verdict) => void): Classifier {
  return {
    async classify(frame) {
      const verdicts = [...(await classifier.classify(frame)), ...classifier.flush()];
      verdicts.forEach(onVerdict);
      return verdicts;
    },
    advance: (sec) => classifier.advance(sec),
    flush: () => classifier.flush(),
  };
}

/**
 * The night's detector with nothing saved. It listens at high sensitivity, so that it can also tell
 * of a snore that the user's own setting would miss.
 */
export class SoundCheckListener implements MicrophoneListener {
  private readonly detector: Detector;
  private readonly lock = new Mutex();
  /** By the tick at which each ended. */
  private readonly risesDb: number[] = [];
  private shown: { label: SoundLabel; untilSec: number } | null = null;
  private snore: { overRoomDb: number; atSec: number } | null = null;
  private loudestOverRoomDb = 0;

  constructor(
    hearing: Hearing,
    private readonly onReading: (reading: SoundCheckReading) => void,
  ) {
    const classifier = impatient(hearing.classifier, (verdict) => this.noteVerdict(verdict));
    this.detector = new Detector({ ...hearing, classifier, sensitivity: 'high' });
  }

  onAudio(buffer: Float32Array): Promise<void> {
    const samples = buffer.slice();
    return this.lock.runExclusive(async () => {
      // Tick by tick, so that no peak is missed however the microphone cuts its buffers.
      for (let at = 0; at < samples.length; at += TICK_SAMPLES) {
        await this.detector.push(samples.subarray(at, at + TICK_SAMPLES));
        this.noteTick();
      }
      this.report(this.heard());
    });
  }

  onBusy(): void {
    this.report('noSignal');
  }

  private noteTick(): void {
    const { overRoomDb, elapsedSec } = this.detector;
    this.risesDb[Math.floor(Math.round(elapsedSec * SAMPLE_RATE) / TICK_SAMPLES)] = overRoomDb;
    if (elapsedSec > LEARNING_SEC) {
      this.loudestOverRoomDb = Math.max(this.loudestOverRoomDb, overRoomDb);
    }
    if (this.shown && elapsedSec >= this.shown.untilSec) this.shown = null;
  }

  private noteVerdict(verdict: Verdict): void {
    const label = labelOf(verdict);
    // A snore's tail holds too little of it, and would flash up as another sound.
    if (label !== 'snore' && this.shown?.label === 'snore') return;
    this.shown = { label, untilSec: this.detector.elapsedSec + LABEL_SHOWN_SEC };
    if (label !== 'snore') return;
    const atSec = verdict.startSec;
    const rises = this.risesDb.slice(toTicks(atSec) + 1).slice(0, FRAME_TICKS);
    if (this.snore && atSec - this.snore.atSec < SAME_TRY_SEC) rises.push(this.snore.overRoomDb);
    this.snore = { overRoomDb: Math.max(...rises), atSec };
  }

  private heard(): SoundCheckReading['heard'] {
    const { elapsedSec, levelDb, isFailing } = this.detector;
    if (isFailing) return 'failed';
    if (elapsedSec < LEARNING_SEC) return 'learning';
    return levelDb === 0 ? 'noSignal' : (this.shown?.label ?? 'quiet');
  }

  private report(heard: SoundCheckReading['heard']): void {
    const { levelDb, roomDb, overRoomDb, elapsedSec } = this.detector;
    this.onReading({
      heard,
      levelDb,
      roomDb,
      overRoomDb,
      triedSec: Math.max(0, elapsedSec - LEARNING_SEC),
      snoreOverRoomDb: this.snore?.overRoomDb ?? null,
      loudestOverRoomDb: this.loudestOverRoomDb,
    });
  }
}
