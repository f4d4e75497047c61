import { MIN_EPISODE_SEC } from '@/detection/OpenEpisode';
import type { Episode, Span } from '@/types/detection';
import type { NightRecord } from '@/types/records';
import { endOf, overlaps, spanBetween } from '@/utils/spans';

/** What is left of an episode cannot be louder than the minutes that it lies in. */
function remainderOf(episode: Episode, span: Span, minuteMaxDb: (number | null)[]): Episode {
  const minutes = minuteMaxDb.slice(Math.floor(span.startSec / 60), Math.ceil(endOf(span) / 60));
  const peakDb = Math.min(episode.peakDb, Math.max(...minutes.map((db) => db ?? 0)));
  return { ...episode, ...span, peakDb, meanDb: Math.min(episode.meanDb, peakDb) };
}

/** The night without the snoring in a stretch. The stretch still counts as listened to. */
export function withoutSnoring(record: NightRecord, stretch: Span): NightRecord {
  const { measurements } = record;
  const episodes = measurements.episodes.flatMap((episode) => {
    if (!overlaps(episode, stretch)) return episode;
    const before = spanBetween(episode.startSec, stretch.startSec);
    const after = spanBetween(endOf(stretch), endOf(episode));
    return [before, after]
      .filter((span) => span.durationSec >= MIN_EPISODE_SEC)
      .map((span) => remainderOf(episode, span, measurements.minuteMaxDb));
  });
  const clips = record.clips.filter(
    (clip) => !overlaps(clip, stretch) && episodes.some((episode) => overlaps(clip, episode)),
  );
  return { ...record, measurements: { ...measurements, episodes }, clips };
}
