import { totalsOf } from '@/detection/score';
import type { Span } from '@/types/detection';
import type { ClockShift, Recording } from '@/types/recordings';
import type { Night } from '@/types/records';
import { clockFaceAt, momentIn } from '@/utils/bedroomClock';
import { maxBy, medianOf, sumOf } from '@/utils/numbers';
import { endOf, sharedSec, spanBetween, toTenths } from '@/utils/spans';

import { judgeEpisodes, type JudgedEpisode } from './standing';

/** A recording at its place in a night. All times within it still count from its own Start. */
export interface PlacedRecording extends Recording, Span {
  episodes: JudgedEpisode[];
}

/** Takes a night's recordings, oldest first. */
export function placeRecordings(recordings: Recording[]): PlacedRecording[] {
  const startOf = ({ facts }: Recording) => Date.parse(facts.startedAt) / 1000;
  let freeFromSec = 0;
  return recordings.map((recording) => {
    const startSec = Math.max(
      freeFromSec,
      toTenths(startOf(recording) - startOf(recordings[0]!)) / 10,
    );
    const span = { startSec, durationSec: recording.measurements.elapsedSec };
    freeFromSec = endOf(span);
    return { ...recording, ...span, episodes: judgeEpisodes(recording) };
  });
}

export function delayOf({ facts, measurements }: Recording): Span {
  return spanBetween(0, Math.min(facts.delayMin * 60, measurements.elapsedSec));
}

export function awakeIn({ corrections, measurements: { elapsedSec } }: Recording): Span[] {
  return [
    spanBetween(0, corrections.asleepSec ?? 0),
    spanBetween(corrections.wokeSec ?? elapsedSec, elapsedSec),
  ].filter(({ durationSec }) => durationSec > 0);
}

function listenedAsleepSec(recording: Recording): number {
  const { listenedSec, gaps } = recording.measurements;
  const listenedAwakeSec = sumOf(awakeIn(recording), (awake) => {
    const heard = spanBetween(Math.max(awake.startSec, endOf(delayOf(recording))), endOf(awake));
    return Math.max(0, heard.durationSec - sumOf(gaps, (gap) => sharedSec(gap, heard)));
  });
  return Math.max(0, listenedSec - listenedAwakeSec);
}

export function listenedSecOf(recordings: Recording[]): number {
  return toTenths(sumOf(recordings, listenedAsleepSec)) / 10;
}

function roomLevelsAsleep({
  measurements,
  corrections: { asleepSec, wokeSec },
}: Recording): number[] {
  return measurements.minuteRoomDb
    .slice((asleepSec ?? 0) / 60, Math.ceil((wokeSec ?? Infinity) / 60))
    .filter((db) => db !== null);
}

/** The clock may also have moved between two recordings. */
function clockShiftsOf(placed: PlacedRecording[]): ClockShift[] {
  const clockShifts: ClockShift[] = [];
  for (const { facts, startSec } of placed) {
    const expected = clockFaceAt({ ...placed[0]!.facts, clockShifts }, startSec);
    const byMin = Math.round((+clockFaceAt({ ...facts, clockShifts: [] }, 0) - +expected) / 60_000);
    if (byMin !== 0) clockShifts.push({ atSec: startSec, byMin });
    for (const shift of facts.clockShifts)
      clockShifts.push({ ...shift, atSec: startSec + shift.atSec });
  }
  return clockShifts;
}

export function holdsSleep({ corrections, measurements }: Recording): boolean {
  return (corrections.asleepSec ?? 0) < (corrections.wokeSec ?? measurements.elapsedSec);
}

export function trimOf(placed: PlacedRecording[]): Pick<Night, 'asleepSec' | 'wokeSec'> {
  const slept = placed.filter(holdsSleep);
  const [first, last] = [slept[0], slept.at(-1)];
  if (!first || !last) return { asleepSec: null, wokeSec: null };
  const asleepSec = first.startSec + (first.corrections.asleepSec ?? 0);
  const wokeSec = endOf({ ...last, durationSec: last.corrections.wokeSec ?? last.durationSec });
  return {
    asleepSec: asleepSec > 0 ? asleepSec : null,
    wokeSec: wokeSec < endOf(placed.at(-1)!) ? wokeSec : null,
  };
}

export const sortedSet = (ids: string[]) => [...new Set(ids)].sort();

/** The one answer for a night, which every screen, widget and export reads. */
export function nightOf(placed: PlacedRecording[], isNap: boolean): Night {
  const [first, last] = [placed[0]!, placed.at(-1)!];
  const longest = maxBy(placed, ({ durationSec }) => durationSec)!;
  const { id, startedAt, utcOffsetMin, nightDate, delayMin } = first.facts;
  const episodes = placed.flatMap((each) =>
    each.episodes.filter(({ standing }) => standing === 'own'),
  );
  const undecided = placed.filter(({ corrections }) => !corrections.voiceChoice);
  return {
    ...longest.facts,
    ...{ id, startedAt, utcOffsetMin, nightDate, delayMin },
    ...totalsOf({ listenedSec: listenedSecOf(placed), episodes }),
    ...trimOf(placed),
    endedAt: momentIn(first.facts, endOf(last)).toISOString(),
    clockShifts: clockShiftsOf(placed),
    // After an interruption that the user mended by starting again, the night only has a gap.
    state: last.facts.state,
    nudgesOn: placed.some(({ facts }) => facts.nudgesOn),
    factorIds: sortedSet(placed.flatMap(({ facts }) => facts.factorIds)),
    note: [...new Set(placed.map(({ facts }) => facts.note))].filter(Boolean).join('\n'),
    recordingCount: placed.length,
    roomDb: medianOf(placed.flatMap(roomLevelsAsleep)) ?? null,
    undecidedVoices: Math.max(0, ...undecided.map((each) => each.measurements.voiceprints.length)),
    isNap,
    leftOut: longest.corrections.leftOut,
    isDamaged: placed.some(({ isDamaged }) => isDamaged),
  };
}
