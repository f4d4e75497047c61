import type { Episode } from '@/types/detection';

import type { Clips } from './Clips';
import type { SnoreFrame } from './edges';
import { OpenEpisode } from './OpenEpisode';
import type { Levels } from './RecentSound';
import { toTicks } from './ticks';

/** From the end of one snore frame to the start of the next. */
const JOIN_TICKS = toTicks(3);

/** Joins snore frames into episodes. */
export class Episodes {
  private readonly closed: Episode[] = [];
  private closedUntil = 0;
  private open: OpenEpisode | null = null;

  constructor(
    private readonly levels: Levels,
    private readonly clips: Clips | null,
  ) {}

  get count(): number {
    return this.closed.length + (this.open?.isLongEnough ? 1 : 0);
  }

  /** Where the last episode ends. */
  get until(): number {
    return this.open?.isLongEnough ? this.open.end : this.closedUntil;
  }

  get openSince(): number | undefined {
    return this.open?.start;
  }

  list(): Episode[] {
    return this.closed.concat(this.open?.isLongEnough ? this.open.toEpisode() : []);
  }

  addSnoreFrame(frame: SnoreFrame, confidence: number): void {
    this.advance(frame.start);
    this.open ??= new OpenEpisode(this.levels, frame);
    this.open.add(frame, confidence);
    this.clips?.follow(this.open);
  }

  /** Says that no further snore frame starts before `tick`. */
  advance(tick: number): void {
    if (this.open && tick - this.open.lastFrameEnd > JOIN_TICKS) this.close();
  }

  close(): void {
    const episode = this.open;
    this.open = null;
    if (!episode?.isLongEnough) return;
    episode.measureRun();
    this.closed.push(episode.toEpisode());
    this.closedUntil = episode.end;
    this.clips?.close(episode);
  }
}
