import { Mutex } from 'async-mutex';

import { Detector } from '@/detection/Detector';
import { SNORE_CONFIDENCE } from '@/detection/Pipeline';
import { FRAME_TICKS, TICK_SAMPLES } from '@/detection/ticks';
import type { MicrophoneListener } from '@/types/adapters';
import type { Classifier, SoundLabel, Verdict } from '@/types/classifier';
import type { SoundCheckReading } from '@/types/state';

import type { Hearing } from '../session/hearing';

/** The room's level means little until some of it has been heard. */
const LEARNING_SEC = 3;
const LABEL_SHOWN_SEC = 2;
/** Snores this close are one try, of which the clearest counts. */
const SAME_TRY_SEC = 8;

function labelOf({ snore, breathing, other }: Verdict): SoundLabel {
  if (snore >= SNORE_CONFIDENCE) return 'snore';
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
  /** Of the latest frame's ticks. */
  private risesDb: number[] = [];
  private newLabel: SoundLabel | null = null;
  private shown: { label: SoundLabel; untilSec: number } | null = null;
  private snore: { overRoomDb: number; atSec: number } | null = null;
  private loudestOverRoomDb = 0;

  constructor(
    hearing: Hearing,
    private readonly onReading: (reading: SoundCheckReading) => void,
  ) {
    const classifier = impatient(
      hearing.classifier,
      (verdict) => (this.newLabel = labelOf(verdict)),
    );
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
    this.risesDb = [...this.risesDb, overRoomDb].slice(-FRAME_TICKS);
    if (elapsedSec > LEARNING_SEC) {
      this.loudestOverRoomDb = Math.max(this.loudestOverRoomDb, overRoomDb);
    }
    if (this.shown && elapsedSec >= this.shown.untilSec) this.shown = null;
    if (this.newLabel) this.noteLabel(this.newLabel, elapsedSec);
    this.newLabel = null;
  }

  private noteLabel(label: SoundLabel, atSec: number): void {
    // A snore's tail holds too little of it, and would flash up as another sound.
    if (label !== 'snore' && this.shown?.label === 'snore') return;
    this.shown = { label, untilSec: atSec + LABEL_SHOWN_SEC };
    if (label !== 'snore') return;
    const soFarDb =
      this.snore && atSec - this.snore.atSec < SAME_TRY_SEC ? this.snore.overRoomDb : 0;
    this.snore = { overRoomDb: Math.max(soFarDb, ...this.risesDb), atSec };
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
