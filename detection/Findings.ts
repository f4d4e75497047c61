import type { Verdict } from '@/types/classifier';
import type { Measurements } from '@/types/detection';

import { ClipCutter } from './clipping/ClipCutter';
import { Clips } from './Clips';
import type { SnoreFrame } from './edges';
import { Episodes } from './Episodes';
import type { DetectorOptions } from './options';
import type { RecentSound } from './RecentSound';
import { Voices } from './voices/Voices';

/** What the verdicts add up to: episodes, their voices and their clips. */
export class Findings {
  readonly episodes: Episodes;
  private readonly voices: Voices;
  private readonly cutter: ClipCutter | undefined;

  constructor(sound: RecentSound, { classifier, sharesRoom, onClip }: DetectorOptions) {
    const voices = (this.voices = new Voices(sound, classifier.voiceprintOf));
    const voiceAt = (tick: number) => (sharesRoom ? voices.voiceAt(tick) : 1);
    this.cutter = onClip && new ClipCutter(sound, new Clips(onClip, voiceAt), voiceAt);
    this.episodes = new Episodes((snore, episode) => {
      const { start, end, peakTick, peakDb, meanDb } = snore;
      voices.hear({ start, end, peakTick, peakDb, meanDb }, episode);
      this.cutter?.hear(snore, episode);
    });
  }

  /** The first tick whose audio may still be needed. */
  get neededSince(): number {
    return Math.min(this.episodes.openSince, this.cutter?.neededSince ?? Infinity);
  }

  take(start: number, { hasSpeech }: Verdict, frame: SnoreFrame | null): void {
    if (hasSpeech) this.cutter?.talk.hear(start);
    if (frame) this.episodes.add(frame);
  }

  /** Says that every frame which starts before `tick` has had its verdict. */
  advance(tick: number): Promise<void> | null {
    this.episodes.advance(tick);
    this.cutter?.advance(tick);
    return this.voices.work();
  }

  /** Closes the episode under way, and hands over its clip. */
  interrupt(): void {
    this.episodes.advance(Infinity);
    this.cutter?.advance(Infinity);
  }

  /** The same, once every snore has its voice. After a promise it must be called again. */
  settle(): Promise<void> | null {
    this.episodes.advance(Infinity);
    const asking = this.voices.work();
    if (asking) return asking;
    this.voices.settle();
    this.interrupt();
    return null;
  }

  describe(): Pick<Measurements, 'episodes' | 'voiceprints'> {
    return this.voices.describe(this.episodes.list());
  }
}
