import { totalsOf } from '@/detection/score';
import type { Span } from '@/types/detection';
import type {
  Clip,
  MinuteSample,
  Night,
  NightFacts,
  NightRecord,
  NightReport,
} from '@/types/records';
import { endOf, overlaps, sharedSec, toTenths } from '@/utils/spans';

// Ids, paths and clock times are derived from a span's place in its night, never stored.

export function clipPath(nightId: string, clip: Span): string {
  return `${nightId}/${toTenths(clip.startSec)}.m4a`;
}

export function momentIn({ startedAt }: Pick<NightFacts, 'startedAt'>, sec: number): Date {
  return new Date(Date.parse(startedAt) + Math.round(sec * 1000));
}

export function nightOf({ facts, measurements }: NightRecord): Night {
  const ended = facts.state === 'finished' || facts.state === 'interrupted';
  const endedAt = ended ? momentIn(facts, measurements.elapsedSec).toISOString() : null;
  return { ...facts, ...totalsOf(measurements), endedAt };
}

function minutesOf({ facts, measurements }: NightRecord): MinuteSample[] {
  const snoreSec: number[] = [];
  for (const episode of measurements.episodes) {
    for (let minute = Math.floor(episode.startSec / 60); minute * 60 < endOf(episode); minute++) {
      const within = sharedSec(episode, { startSec: minute * 60, durationSec: 60 });
      snoreSec[minute] = (snoreSec[minute] ?? 0) + within;
    }
  }
  return measurements.minuteMaxDb.flatMap((maxDb, minuteIndex) =>
    maxDb === null
      ? []
      : { nightId: facts.id, minuteIndex, maxDb, snoreSec: Math.round(snoreSec[minuteIndex] ?? 0) },
  );
}

export function reportOf(record: NightRecord): NightReport {
  const { facts, measurements } = record;
  const clips: Clip[] = [];
  const episodes = measurements.episodes.map((episode) => {
    const id = `${facts.id}:${toTenths(episode.startSec)}`;
    // Both lists are in time order, and an episode has at most one clip.
    const clip = record.clips[clips.length];
    const clipId = clip && overlaps(clip, episode) ? `${id}:clip` : null;
    if (clip && clipId) {
      clips.push({
        ...clip,
        id: clipId,
        episodeId: id,
        filePath: clipPath(facts.id, clip),
        peakDb: episode.peakDb,
        createdAt: momentIn(facts, endOf(clip)).toISOString(),
      });
    }
    const startAt = momentIn(facts, episode.startSec).toISOString();
    return { ...episode, id, nightId: facts.id, startAt, clipId };
  });
  return {
    night: nightOf(record),
    elapsedSec: measurements.elapsedSec,
    listenedSec: measurements.listenedSec,
    minutes: minutesOf(record),
    episodes,
    clips,
    gaps: measurements.gaps.filter((gap) => gap.reason !== 'chime'),
  };
}
