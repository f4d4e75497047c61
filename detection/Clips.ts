import type { ClipAudio, Span } from '@/types/detection';
import { attempt } from '@/utils/attempt';

import { clipAudio } from './clipAudio';
import type { OpenEpisode } from './OpenEpisode';
import type { RecentSound } from './RecentSound';
import { toTicks } from './ticks';

export const MAX_CLIPS = 20;
export const MAX_CLIP_SEC = 30;
const MAX_CLIP_TICKS = toTicks(MAX_CLIP_SEC);

/** `replaces` is the span of an earlier clip that must make way for this one. */
export type ClipListener = (clip: ClipAudio, replaces: Span | null) => void;

/** Chooses the night's loudest episodes and cuts a clip of each. The others are never copied. */
export class Clips {
  /** Loudest first. */
  private readonly kept: { span: Span; peakDb: number }[] = [];
  private draft: { clip: ClipAudio; peakTick: number } | null = null;

  constructor(
    private readonly sound: RecentSound,
    private readonly onClip: ClipListener,
  ) {}

  /** Cuts the stretch around a long episode's peak while that audio is still in memory. */
  follow(episode: OpenEpisode): void {
    const start = Math.max(episode.start, episode.peak.tick - MAX_CLIP_TICKS / 2);
    if (episode.measuredUntil >= start + MAX_CLIP_TICKS) this.cut(episode, start);
  }

  close(episode: OpenEpisode): void {
    const latest = Math.min(episode.peak.tick - MAX_CLIP_TICKS / 2, episode.end - MAX_CLIP_TICKS);
    this.cut(episode, Math.max(episode.start, latest));
    if (!this.draft) return;
    const { clip } = this.draft;
    this.draft = null;

    const [replaced] = this.kept.splice(MAX_CLIPS - 1);
    const { startSec, durationSec, peakDb } = clip;
    this.kept.push({ span: { startSec, durationSec }, peakDb });
    this.kept.sort((a, b) => b.peakDb - a.peakDb || a.span.startSec - b.span.startSec);
    void attempt(() => this.onClip(clip, replaced?.span ?? null));
  }

  private cut(episode: OpenEpisode, start: number): void {
    const { tick, db } = episode.peak;
    const dbToBeat = this.kept[MAX_CLIPS - 1]?.peakDb ?? -Infinity;
    if (episode.isDoubtful || db <= dbToBeat || this.draft?.peakTick === tick) return;
    const window = { start, end: start + MAX_CLIP_TICKS };
    this.draft = { clip: clipAudio(this.sound, episode.snoresForClip, window, db), peakTick: tick };
  }
}
