import type { Episode } from '@/types/detection';

import type { SnoreFrame } from './edges';
import { Loudness } from './Loudness';
import { type Candidate, OpenEpisode, type Snore } from './OpenEpisode';
import { toTicks } from './ticks';

/** From the end of one snore frame to the start of the next. */
const JOIN_TICKS = toTicks(3);
/** Snores this near confirm each other. It allows for every other breath of a slow breather. */
const CONFIRM_TICKS = toTicks(15);
/** Proof of snoring holds for the unclear snores this long before and after it. */
export const PROOF_REACH_TICKS = toTicks(300);

/** Joins snore frames into episodes. */
export class Episodes {
  private readonly loudness = new Loudness();
  private readonly closed: Episode[] = [];
  /** Ended episodes that count only if proof follows. */
  private readonly unproven: OpenEpisode[] = [];
  private endedUntil = 0;
  private open: OpenEpisode | null = null;
  /** A short sound that counts only if another snore follows. */
  private unconfirmed: OpenEpisode | null = null;
  private lastFrameEnd = -Infinity;

  /** `onSnore` gets each snore while its audio is still in memory, even if it awaits proof. */
  constructor(private readonly onSnore: (snore: Snore, episode: Candidate) => void) {}

  get count(): number {
    return this.closed.length + (this.underWay ? 1 : 0);
  }

  /** Where the last episode ends. */
  get until(): number {
    return this.open?.counted?.end ?? this.endedUntil;
  }

  get openSince(): number {
    return (this.open ?? this.unconfirmed)?.start ?? Infinity;
  }

  list(): Episode[] {
    return this.closed.concat(this.underWay?.toEpisode() ?? []);
  }

  add(frame: SnoreFrame): void {
    this.advance(frame.start);
    if (this.open) this.open.add(frame);
    else this.open = this.begin(frame);
    this.lastFrameEnd = frame.end;
    if (!frame.awaitsProof) while (this.unproven.length > 0) this.close(this.unproven.shift()!);
    if (this.open.counted) this.passOnSnores(this.open);
  }

  /** Says that no further snore frame starts before `tick`. */
  advance(tick: number): void {
    const pause = tick - this.lastFrameEnd;
    if (this.open && pause > JOIN_TICKS) this.end(this.open);
    if (pause > CONFIRM_TICKS) this.unconfirmed = null;
    // Proof may still come after a gap.
    if (tick < Infinity) this.dropUnprovenBefore(tick - PROOF_REACH_TICKS);
  }

  private get underWay(): OpenEpisode | null {
    return this.open?.counted && this.open.proof === 'given' ? this.open : null;
  }

  private begin(frame: SnoreFrame): OpenEpisode {
    if (this.unconfirmed) {
      this.unconfirmed.isConfirmed = true;
      this.end(this.unconfirmed);
    }
    const episode = new OpenEpisode(this.loudness, frame);
    episode.isConfirmed = frame.start - this.lastFrameEnd <= CONFIRM_TICKS;
    return episode;
  }

  private end(episode: OpenEpisode): void {
    const { counted } = episode;
    this.open = null;
    this.unconfirmed = counted ? null : episode;
    if (!counted) return;
    episode.finish();
    this.endedUntil = counted.end;
    if (episode.proof === 'given') this.close(episode);
    else this.unproven.push(episode);
    this.passOnSnores(episode);
  }

  private close(episode: OpenEpisode): void {
    episode.proof = 'given';
    this.closed.push(episode.toEpisode());
  }

  private dropUnprovenBefore(tick: number): void {
    for (;;) {
      const oldest = this.unproven[0] ?? this.open;
      if (oldest?.proof !== 'awaited' || oldest.start >= tick) return;
      oldest.proof = 'missed';
      this.loudness.forget(oldest);
      if (!this.unproven.shift()) this.open = null;
    }
  }

  private passOnSnores(episode: OpenEpisode): void {
    for (const snore of episode.newSnores.splice(0)) this.onSnore(snore, episode);
  }
}
