import type { Voice } from '@/types/voices';
import { attempt } from '@/utils/attempt';

import { clipSamples, type Piece } from './clipping/clipSamples';
import type { Candidate } from './OpenEpisode';
import type { ClipListener } from './options';
import { type Stretch, toSpan } from './ticks';

export const MAX_CLIPS = 20;
export const MAX_CLIP_SEC = 30;

export type VoiceAt = (tick: number) => Voice;

/** The snore that a clip is cut around. */
export interface Lead {
  episode: Candidate;
  peakTick: number;
  peakDb: number;
}

export interface Draft extends Lead {
  pieces: Piece[];
}

type Kept = Lead & Stretch;

/** Keeps the night's loudest clips: at most one for each voice of an episode. */
export class Clips {
  /** Quietest first, and the later of two equals. */
  private kept: Kept[] = [];

  constructor(
    private readonly onClip: ClipListener,
    private readonly voiceAt: VoiceAt,
  ) {}

  areRivals(a: Lead, b: Lead): boolean {
    return a.episode === b.episode && this.voiceAt(a.peakTick) === this.voiceAt(b.peakTick);
  }

  holdsRivalOf(lead: Lead): boolean {
    return this.kept.some((clip) => this.areRivals(clip, lead));
  }

  wouldKeep(lead: Lead): boolean {
    return this.placeFor(lead) !== null;
  }

  /** A draft that is not kept is never made into a clip. */
  offer({ pieces, episode, peakTick, peakDb }: Draft): void {
    const place = this.placeFor({ episode, peakTick, peakDb });
    if (!place) return;
    const { replaces } = place;
    const others = this.kept.filter((clip) => clip !== replaces);
    // Where two sleepers take turns, their clips must not overlap.
    const clear = pieces.filter((piece) => {
      const [from, to] = [Math.min(piece.start, peakTick), Math.max(piece.end, peakTick)];
      return others.every(({ start, end }) => end <= from || to <= start);
    });
    if (!clear.some(({ start, end }) => start <= peakTick && peakTick < end)) return;

    const clip = { episode, peakTick, peakDb, start: clear[0]!.start, end: clear.at(-1)!.end };
    this.kept = [...others, clip].sort((a, b) => a.peakDb - b.peakDb || b.start - a.start);
    const samples = clipSamples(clear, peakTick);
    void attempt(() =>
      this.onClip({ ...toSpan(clip), peakDb, samples }, replaces ? toSpan(replaces) : null),
    );
  }

  private placeFor(lead: Lead): { replaces?: Kept } | null {
    const { kept, voiceAt } = this;
    const ifLouderThan = (clip: Kept) => (lead.peakDb > clip.peakDb ? { replaces: clip } : null);
    const rival = kept.find((clip) => this.areRivals(clip, lead));
    if (rival) return ifLouderThan(rival);
    if (kept.length < MAX_CLIPS) return {};

    const voice = voiceAt(lead.peakTick);
    const own = kept.filter(({ peakTick }) => voiceAt(peakTick) === voice);
    if (own.length >= MAX_CLIPS / 2) return ifLouderThan(own[0]!);
    return { replaces: kept.find((clip) => !own.includes(clip)) };
  }
}
