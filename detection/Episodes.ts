import type { Episode } from '@/types/detection';

import type { SnoreFrame } from './edges';
import { Loudness } from './Loudness';
import { OpenEpisode, type Snore } from './OpenEpisode';
import { type Stretch, toTicks } from './ticks';

/** From the end of one snore frame to the start of the next. */
const JOIN_TICKS = toTicks(3);
/** Snores this near confirm each other. It allows for every other breath of a slow breather. */
const CONFIRM_TICKS = toTicks(15);

/** Joins snore frames into episodes. */
export class Episodes {
  private readonly loudness = new Loudness();
  private readonly closed: Episode[] = [];
  private closedUntil = 0;
  private open: OpenEpisode | null = null;
  /** A short sound that counts only if another snore follows. */
  private unconfirmed: OpenEpisode | null = null;
  private lastFrameEnd = -Infinity;

  /** `onSnore` gets each snore that counts, with its episode, whose end moves while it lasts. */
  constructor(private readonly onSnore: (snore: Snore, episode: Stretch) => void) {}

  get count(): number {
    return this.closed.length + (this.open?.counted ? 1 : 0);
  }

  /** Where the last episode ends. */
  get until(): number {
    return this.open?.counted?.end ?? this.closedUntil;
  }

  get openSince(): number {
    return (this.open ?? this.unconfirmed)?.start ?? Infinity;
  }

  list(): Episode[] {
    return this.closed.concat(this.open?.counted ? this.open.toEpisode() : []);
  }

  add(frame: SnoreFrame): void {
    this.advance(frame.start);
    if (this.open) this.open.add(frame);
    else this.open = this.begin(frame);
    this.lastFrameEnd = frame.end;
    if (this.open.counted) this.passOnSnores(this.open);
  }

  /** Says that no further snore frame starts before `tick`. */
  advance(tick: number): void {
    const pause = tick - this.lastFrameEnd;
    if (this.open && pause > JOIN_TICKS) this.end(this.open);
    if (pause > CONFIRM_TICKS) this.unconfirmed = null;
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
    this.closed.push(episode.toEpisode());
    this.closedUntil = counted.end;
    this.passOnSnores(episode);
  }

  private passOnSnores(episode: OpenEpisode): void {
    for (const snore of episode.newSnores.splice(0)) this.onSnore(snore, episode);
  }
}
