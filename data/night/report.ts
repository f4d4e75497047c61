import type { Span } from '@/types/detection';
import type { Recording } from '@/types/recordings';
import type { MinuteSample, NightGap, NightReport, SnoreEpisode, Standing } from '@/types/records';
import { endOf, shifted, spanBetween, toTenths } from '@/utils/spans';

import {
  awakeIn,
  delayOf,
  listenedSecOf,
  nightOf,
  placeRecordings,
  type PlacedRecording,
} from './assemble';
import { clipsOf, listedClips } from './clips';
import { snoringIn } from './slots';

const isOwn = ({ standing }: { standing: Standing }) => standing === 'own';

function minutesOf(recording: PlacedRecording, nightId: string): MinuteSample[] {
  const { minuteMaxDb, minuteRoomDb, elapsedSec } = recording.measurements;
  const spans = minuteMaxDb.map((_, index) =>
    spanBetween(index * 60, Math.min(index * 60 + 60, elapsedSec)),
  );
  return snoringIn(recording.episodes.filter(isOwn), spans).flatMap(({ snoreSec }, index) => {
    const maxDb = minuteMaxDb[index] ?? null;
    if (maxDb === null) return [];
    return {
      ...shifted(spans[index]!, recording.startSec),
      nightId,
      minuteIndex: Math.ceil(recording.startSec / 60) + index,
      maxDb,
      roomDb: minuteRoomDb[index] ?? null,
      snoreSec: Math.round(snoreSec),
    };
  });
}

function snoringOf(recording: PlacedRecording, nightId: string) {
  const startMs = Date.parse(recording.facts.startedAt);
  const episodes = recording.episodes.map((episode): SnoreEpisode => ({
    id: `${recording.facts.id}:${toTenths(episode.startSec)}`,
    nightId,
    startAt: new Date(startMs + Math.round(episode.startSec * 1000)).toISOString(),
    clipId: null,
    ...shifted(episode, recording.startSec),
  }));
  const clips = clipsOf(recording, episodes);
  const clipIds = new Map(clips.map(({ episodeId, id }) => [episodeId, id]));
  for (const episode of episodes) episode.clipId = clipIds.get(episode.id) ?? null;
  return { episodes, clips };
}

function gapsOf(recording: PlacedRecording, next: PlacedRecording | undefined): NightGap[] {
  const untilNext = next && spanBetween(recording.durationSec, next.startSec - recording.startSec);
  return [
    ...recording.measurements.gaps.flatMap(({ reason, ...span }) =>
      reason === 'chime' || reason === 'nudge' ? [] : { ...span, reason },
    ),
    ...(untilNext ? [{ ...untilNext, reason: 'betweenRecordings' as const }] : []),
  ];
}

/** Takes a night's recordings, oldest first. */
export function reportOf(recordings: Recording[], isNap = false): NightReport {
  const placed = placeRecordings(recordings);
  const night = nightOf(placed, isNap);
  const snoring = placed.map((recording) => snoringOf(recording, night.id));
  const episodes = snoring.flatMap((each) => each.episodes);
  const clips = snoring.flatMap((each) => each.clips);
  const inNight = <T extends Span>(spansOf: (recording: PlacedRecording, index: number) => T[]) =>
    placed
      .flatMap((each, index) => spansOf(each, index).map((span) => shifted(span, each.startSec)))
      .filter(({ durationSec }) => durationSec > 0);

  return {
    night,
    elapsedSec: endOf(placed.at(-1)!),
    listenedSec: listenedSecOf(placed),
    recordings: placed.map(({ facts, startSec, durationSec, measurements, corrections }) => ({
      id: facts.id,
      startSec,
      durationSec,
      voiceprints: measurements.voiceprints,
      voiceChoice: corrections.voiceChoice,
    })),
    minutes: placed.flatMap((recording) => minutesOf(recording, night.id)),
    episodes: episodes.filter(isOwn),
    clips: listedClips(clips.filter(isOwn)),
    uncountedEpisodes: episodes.filter((episode) => !isOwn(episode)),
    uncountedClips: clips.filter((clip) => !isOwn(clip)),
    gaps: inNight((recording, index) => gapsOf(recording, placed[index + 1])),
    delays: inNight((recording) => [delayOf(recording)]),
    awake: inNight(awakeIn),
    nudges: inNight(({ measurements }) =>
      measurements.gaps.filter(({ reason }) => reason === 'nudge'),
    ),
  };
}
