import { snoringIn, type SnoringSlot } from '@/data/night/slots';
import type { Intensity } from '@/detection/score';
import type { Span } from '@/types/detection';
import type { Clip, NightGap, NightReport } from '@/types/records';
import { clamp } from '@/utils/numbers';
import { endOf, overlaps, without } from '@/utils/spans';

import { clockMarks, roundStepSec } from './clockMarks';

/** Every night is drawn from this many slots, so a long one costs no more than a short one. */
export const TIMELINE_SLOTS = 120;

const COUNTS_SECONDS_UNDER_SEC = 5 * 60;

export interface SnoreBand extends Span {
  intensity: Intensity;
}

/** Time that was not analysed. */
interface Pause extends Span {
  reason: NightGap['reason'] | 'delay';
}

export interface NightTimeline {
  lengthSec: number;
  /** The loudest minute of each slot, so that no peak is lost. Null where none was analysed. */
  levelsDb: (number | null)[];
  intensities: (Intensity | null)[];
  /** Runs of slots with the same intensity. */
  bands: SnoreBand[];
  /** Empty without a delay. */
  delay: Span[];
  gaps: Span[];
  /** The night is too short for a clock's minutes, so its stops count seconds from Start. */
  countsSeconds: boolean;
  /** Where a cursor or a stretch may rest: round times, and the night's own two ends. */
  stops: number[];
}

export type Reading =
  | { pause: Pause['reason'] }
  | { pause: null; maxDb: number; snoreSec: number; intensity: Intensity | null };

function pausesOf({ delays, gaps }: NightReport): Pause[] {
  return [
    ...delays.map((delay) => ({ ...delay, reason: 'delay' as const })),
    ...delays.reduce((rest, delay) => rest.flatMap((gap) => without(gap, delay)), gaps),
  ];
}

function bandsOf(slots: SnoringSlot[]): SnoreBand[] {
  const bands: SnoreBand[] = [];
  let open: SnoreBand | null = null;
  for (const { startSec, durationSec, intensity } of slots) {
    if (!intensity) open = null;
    else if (open && open.intensity === intensity) open.durationSec += durationSec;
    else bands.push((open = { startSec, durationSec, intensity }));
  }
  return bands;
}

/** Evenly spaced round times that cut the night into at most about this many parts. */
export function roundTimes(report: NightReport, parts: number) {
  const finest = roundStepSec(report.elapsedSec, parts);
  if (report.elapsedSec < COUNTS_SECONDS_UNDER_SEC) {
    const length = Math.ceil(report.elapsedSec / finest);
    return { stepSec: finest, times: Array.from({ length }, (_, index) => index * finest) };
  }
  const stepSec = Math.max(60, finest);
  return { stepSec, times: clockMarks(report, stepSec).filter((sec) => sec >= 0) };
}

export function timelineOf(report: NightReport): NightTimeline {
  const lengthSec = Math.max(1, report.elapsedSec);
  const durationSec = lengthSec / TIMELINE_SLOTS;
  const slots = Array.from({ length: TIMELINE_SLOTS }, (_, index) => ({
    startSec: index * durationSec,
    durationSec,
  }));
  const snoring = snoringIn(report.episodes, slots);
  const pauses = pausesOf(report);
  const slotAt = (sec: number) => Math.min(TIMELINE_SLOTS, (sec * TIMELINE_SLOTS) / lengthSec);

  const levelsDb: (number | null)[] = slots.map(() => null);
  for (const { startSec, durationSec: length, maxDb } of report.minutes) {
    const end = slotAt(startSec + length);
    for (let slot = Math.floor(slotAt(startSec)); slot < end; slot++) {
      levelsDb[slot] = Math.max(levelsDb[slot] ?? 0, maxDb);
    }
  }
  for (const pause of pauses) {
    levelsDb.fill(null, Math.ceil(slotAt(pause.startSec)), Math.floor(slotAt(endOf(pause))));
  }
  return {
    lengthSec,
    levelsDb,
    intensities: snoring.map(({ intensity }) => intensity),
    bands: bandsOf(snoring),
    delay: pauses.filter(({ reason }) => reason === 'delay'),
    gaps: pauses.filter(({ reason }) => reason !== 'delay'),
    countsSeconds: lengthSec < COUNTS_SECONDS_UNDER_SEC,
    stops: [0, ...roundTimes(report, TIMELINE_SLOTS).times.filter((sec) => sec > 0), lengthSec],
  };
}

/** What was measured in the minute around a moment, from the full data rather than the slots. */
export function readingAt(report: NightReport, sec: number): Reading {
  const moment = { startSec: clamp(sec, 0, report.elapsedSec - 0.1), durationSec: 0.1 };
  const pause = pausesOf(report).find((span) => overlaps(span, moment));
  const sample = report.minutes.find((minute) => overlaps(minute, moment));
  if (pause || !sample) return { pause: pause?.reason ?? 'noAudio' };
  const [slot] = snoringIn(report.episodes, [sample]);
  return { ...sample, pause: null, intensity: slot?.intensity ?? null };
}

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
