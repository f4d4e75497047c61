import type { Clip } from '@/types/records';

export function loudestFirst(clips: Clip[]): Clip[] {
  return [...clips].sort((a, b) => b.peakDb - a.peakDb);
}

/** The loudest clips that lie at least this far apart, in time order. */
export function spacedClips(clips: Clip[], apartSec: number): Clip[] {
  const chosen: Clip[] = [];
  for (const clip of loudestFirst(clips)) {
    const crowded = chosen.some((other) => Math.abs(other.startSec - clip.startSec) < apartSec);
    if (!crowded) chosen.push(clip);
  }
  return clips.filter((clip) => chosen.includes(clip));
}
