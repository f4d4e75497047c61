import type { Episode } from '@/types/detection';
import { endOf } from '@/utils/spans';

import { toSec, toTicks } from '../ticks';
import { withParts } from './parts';
import { type HeardSnore, indexAfter, voiceAt } from './turns';

/** Where a part ends depends on no snore that comes this much later. */
const REACH_SEC = 120;

/** Adds voices and parts to a night's episodes. The night is saved often, so only news costs work. */
export class VoicedEpisodes {
  private readonly voiced: Episode[] = [];
  private last: Episode | undefined;
  private changedSec = Infinity;

  constructor(private readonly snores: HeardSnore[]) {}

  voicesChangedSince(tick: number): void {
    this.changedSec = Math.min(this.changedSec, toSec(tick));
  }

  /** Takes all the episodes so far, of which only the last may have changed since the last call. */
  of(episodes: Episode[]): Episode[] {
    const { voiced, last } = this;
    const grownSec = last && last !== episodes.at(-1) ? endOf(last) : Infinity;
    const settledSec = Math.min(this.changedSec, grownSec) - REACH_SEC;
    let outdated: Episode | undefined;
    while (voiced.length > 0 && endOf(voiced.at(-1)!) > settledSec) outdated = voiced.pop();
    let endSec = outdated?.startSec ?? 0;
    let settled =
      outdated?.parts?.filter((part) => (endSec += part.durationSec) < settledSec) ?? [];

    for (const episode of episodes.slice(voiced.length)) {
      const [start, end] = [toTicks(episode.startSec), toTicks(endOf(episode))];
      const own = this.snores.slice(indexAfter(this.snores, start), indexAfter(this.snores, end));
      const voice = voiceAt(this.snores, start);
      voiced.push(
        own.length > 0 ? withParts(episode, own, settled) : { ...episode, ...(voice && { voice }) },
      );
      settled = [];
    }
    this.last = episodes.at(-1);
    this.changedSec = Infinity;
    return voiced.slice();
  }
}
