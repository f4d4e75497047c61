import type { Episode } from '@/types/detection';

import type { Clips } from './Clips';
import type { SnoreFrame } from './edges';
import type { BandMeter } from './BandMeter';
import { OpenEpisode } from './OpenEpisode';
import { toTicks } from './ticks';

/** From the end of one snore frame to the start of the next. */
const JOIN_TICKS = toTicks(3);
/** Snores this near confirm each other. It allows for every other breath of a slow breather. */
const CONFIRM_TICKS = toTicks(15);

/** Joins snore frames into episodes. */
export class Episodes {
  private readonly closed: Episode[] = [];
  private closedUntil = 0;
  private open: OpenEpisode | null = null;
  /** A short sound that counts only if another snore follows. */
  private unconfirmed: OpenEpisode | null = null;
  private lastFrameEnd = -Infinity;

  constructor(
    private readonly meter: BandMeter,
    private readonly clips: Clips | null,
  ) {}

  get count(): number {
    return this.closed.length + (this.open?.counted ? 1 : 0);
  }

  /** Where the last episode ends. */
  get until(): number {
    return this.open?.counted?.end ?? this.closedUntil;
  }

  get openSince(): number | undefined {
    return (this.open ?? this.unconfirmed)?.start;
  }

  list(): Episode[] {
    return this.closed.concat(this.open?.counted ? this.open.toEpisode() : []);
  }

  addSnoreFrame(frame: SnoreFrame, confidence: number): void {
    this.advance(frame.start);
    this.open ??= this.begin(frame);
    this.open.add(frame, confidence);
    this.lastFrameEnd = frame.end;
    this.clips?.follow(this.open);
  }

  /** Says that no further snore frame starts before `tick`. */
  advance(tick: number): void {
    const pause = tick - this.lastFrameEnd;
    if (this.open && pause > JOIN_TICKS) this.end(this.open);
    if (pause > CONFIRM_TICKS) this.unconfirmed = null;
  }

  close(): void {
    this.advance(Infinity);
  }

  private begin(frame: SnoreFrame): OpenEpisode {
    if (this.unconfirmed) {
      this.unconfirmed.isConfirmed = true;
      this.end(this.unconfirmed);
    }
    const episode = new OpenEpisode(this.meter, frame);
    episode.isConfirmed = frame.start - this.lastFrameEnd <= CONFIRM_TICKS;
    return episode;
  }

  private end(episode: OpenEpisode): void {
    const { counted } = episode;
    this.open = null;
    this.unconfirmed = counted ? null : episode;
    if (!counted) return;
    episode.measureRun();
    this.closed.push(episode.toEpisode());
    this.closedUntil = counted.end;
    this.clips?.close(episode);
  }
}
