import { snoringIn } from '@/data/night/slots';
import type { Intensity } from '@/detection/score';
import type { Span } from '@/types/detection';
import type { NightGap, NightReport, Standing } from '@/types/records';
import { spanBetween, without } from '@/utils/spans';
import { spansIn } from '@/utils/spansIn';

import { clockMarks, roundStepSec } from './clockMarks';
import { levelsIn, type SlotLevels } from './timelineLevels';

/** Every view is drawn from this many slots, so a long night costs no more than a short one. */
export const TIMELINE_SLOTS = 120;

const COUNTS_SECONDS_UNDER_SEC = 5 * 60;

export interface SnoreBand extends Span {
  intensity: Intensity;
}

/** Time that was not analysed. */
export interface Pause extends Span {
  reason: NightGap['reason'] | 'delay';
}

/** A night, or a stretch of it, ready to draw. Pauses and awake time may reach beyond it. */
export interface NightTimeline extends SlotLevels {
  startSec: number;
  lengthSec: number;
  slots: Span[];
  intensities: (Intensity | null)[];
  /** Why a slot's other snoring does not count. Null where it has none. */
  standings: (Standing | null)[];
  /** Runs of slots with the same intensity. */
  bands: SnoreBand[];
  /** Runs of slots with snoring that does not count. */
  uncounted: (Span & { standing: Standing })[];
  delay: Pause[];
  gaps: Pause[];
  awake: Span[];
  nudges: Span[];
  /** The night is too short for a clock's minutes, so its times count seconds from Start. */
  countsSeconds: boolean;
}

export function wholeNight({ elapsedSec }: NightReport): Span {
  return spanBetween(0, Math.max(1, elapsedSec));
}

export function viewOf({ startSec, lengthSec }: NightTimeline): Span {
  return { startSec, durationSec: lengthSec };
}

export function pausesOf({ delays, gaps }: NightReport): Pause[] {
  return [
    ...delays.map((delay) => ({ ...delay, reason: 'delay' as const })),
    ...delays.reduce((rest, delay) => rest.flatMap((gap) => without(gap, delay)), gaps),
  ].sort((a, b) => a.startSec - b.startSec);
}

function runsOf<T>(slots: Span[], values: (T | null)[]): [Span, T][] {
  const runs: [Span, T][] = [];
  for (const [index, slot] of slots.entries()) {
    const value = values[index];
    if (!value) continue;
    if (value === values[index - 1]) runs.at(-1)![0].durationSec += slot.durationSec;
    else runs.push([{ ...slot }, value]);
  }
  return runs;
}

/** Round times that cut a view into at most about this many parts. */
export function roundTimes(report: NightReport, parts: number, view = wholeNight(report)) {
  const finest = roundStepSec(view.durationSec, parts);
  if (report.elapsedSec < COUNTS_SECONDS_UNDER_SEC) {
    const length = Math.ceil(report.elapsedSec / finest);
    return { stepSec: finest, times: Array.from({ length }, (_, index) => index * finest) };
  }
  const stepSec = Math.max(60, finest);
  // A clock that is moved can bring two round times too close together for their labels.
  const roomSec = Math.min(stepSec, view.durationSec / parts);
  const times = clockMarks(report.night, view, stepSec).filter(
    (sec, index, all) => (all[index + 1] ?? Infinity) - sec >= roomSec,
  );
  return { stepSec, times };
}

export function timelineOf(report: NightReport, view = wholeNight(report)): NightTimeline {
  const durationSec = view.durationSec / TIMELINE_SLOTS;
  const slots = Array.from({ length: TIMELINE_SLOTS }, (_, index) => ({
    startSec: view.startSec + index * durationSec,
    durationSec,
  }));
  const pauses = spansIn(pausesOf(report), view);
  const snoring = snoringIn(spansIn(report.episodes, view), slots);
  const intensities = snoring.map(({ intensity }) => intensity);
  const standings = slots.map(
    (slot) => spansIn(report.uncountedEpisodes, slot)[0]?.standing ?? null,
  );
  return {
    ...levelsIn(report, slots, pauses),
    startSec: view.startSec,
    lengthSec: view.durationSec,
    slots,
    intensities,
    standings,
    bands: runsOf(slots, intensities).map(([span, intensity]) => ({ ...span, intensity })),
    uncounted: runsOf(slots, standings).map(([span, standing]) => ({ ...span, standing })),
    delay: pauses.filter(({ reason }) => reason === 'delay'),
    gaps: pauses.filter(({ reason }) => reason !== 'delay'),
    awake: spansIn(report.awake, view),
    nudges: spansIn(report.nudges, view),
    countsSeconds: report.elapsedSec < COUNTS_SECONDS_UNDER_SEC,
  };
}
