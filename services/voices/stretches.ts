import { LEVEL_STEP_DB } from '@/detection/voices/parts';
import type { Span } from '@/types/detection';
import type { Clip, NightReport } from '@/types/records';
import { clamp, maxBy } from '@/utils/numbers';
import { endOf, overlaps, sharedSec, spanBetween } from '@/utils/spans';

import { allPartsOf, type JudgedPart } from './heardVoices';

// A chosen stretch begins and ends where a part does, so what is left has its measured loudness.

/** A pause of this share of the night, within these limits, ends a bout. */
const BOUT_PAUSE = { share: 1 / 60, minSec: 3, maxSec: 300 };
const MAX_STEP_SEC = 60;
/** Single snores differ in level by more than sleepers do. */
const STEADY_SEC = 10;

export type Edge = 'start' | 'end';

export interface Stretches {
  parts: JudgedPart[];
  /** Snoring in one voice and at about one level, without a long pause. */
  bouts: Span[];
  /** The bouts in pieces of about a minute, by which a stretch's ends move. */
  steps: Span[];
}

const spanAround = (spans: Span[]) => spanBetween(spans[0]!.startSec, endOf(spans.at(-1)!));

function runsOf<T>(items: T[], continues: (run: T[], item: T) => boolean): T[][] {
  const runs: T[][] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && continues(run, item)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}

const isSteady = ({ durationSec }: Span) => durationSec >= STEADY_SEC;

function continuesBout(bout: JudgedPart[], part: JudgedPart, pauseSec: number): boolean {
  const before = bout.at(-1)!;
  const { meanDb } = (isSteady(part) && bout.findLast(isSteady)) || part;
  return (
    before.voice === part.voice &&
    before.standing === part.standing &&
    part.startSec - endOf(before) < pauseSec &&
    Math.abs(meanDb - part.meanDb) < LEVEL_STEP_DB
  );
}

export function stretchesOf(report: NightReport): Stretches {
  const { share, minSec, maxSec } = BOUT_PAUSE;
  const pauseSec = clamp(report.elapsedSec * share, minSec, maxSec);
  const stepSec = Math.min(MAX_STEP_SEC, pauseSec);
  const parts = allPartsOf(report).filter(({ standing }) => standing !== 'awake');
  const bouts = runsOf(parts, (run, part) => continuesBout(run, part, pauseSec));
  const steps = bouts.flatMap((bout) =>
    runsOf(bout, (run, part) => endOf(part) - run[0]!.startSec <= stepSec),
  );
  return { parts, bouts: bouts.map(spanAround), steps: steps.map(spanAround) };
}

export function nearest(spans: Span[], sec: number): Span {
  return maxBy(spans, (span) => -Math.abs(sec - clamp(sec, span.startSec, endOf(span))))!;
}

/** The next bout that way, going round at the night's ends. */
export function nextBout({ bouts }: Stretches, stretch: Span, direction: 1 | -1): Span {
  const beyond = bouts.filter(
    ({ startSec }) => Math.sign(startSec - stretch.startSec) === direction,
  );
  return (beyond.length > 0 ? beyond : bouts).at(direction > 0 ? 0 : -1)!;
}

/** The step that stays put in a drag that begins at this moment: the one at the far end. */
export function anchorOf({ steps }: Stretches, stretch: Span, sec: number): Span {
  const inside = steps.filter((step) => overlaps(step, stretch));
  return (
    inside.at(sec < stretch.startSec + stretch.durationSec / 2 ? -1 : 0) ?? nearest(steps, sec)
  );
}

/** From the anchor to the step nearest a moment, on whichever side that lies. */
export function draggedTo({ steps }: Stretches, anchor: Span, sec: number): Span {
  return spanAround([anchor, nearest(steps, sec)].sort((a, b) => a.startSec - b.startSec));
}

/** Moves one end by a step. It pushes the other end along when it meets it. */
export function stepped({ steps }: Stretches, stretch: Span, edge: Edge, direction: 1 | -1): Span {
  const isInside = (step: Span) => overlaps(step, stretch);
  const [first, last] = [steps.findIndex(isInside), steps.findLastIndex(isInside)];
  const moved = clamp((edge === 'start' ? first : last) + direction, 0, steps.length - 1);
  const ends = edge === 'start' ? [moved, Math.max(moved, last)] : [Math.min(moved, first), moved];
  return spanAround(ends.map((index) => steps[index]!));
}

/** A stretch's first, middle and last clips, which show best whether it is all one sleeper's. */
export function samplesOf({ clips, uncountedClips }: NightReport, stretch: Span): Clip[] {
  const inside = [...clips, ...uncountedClips]
    .filter(
      (clip) => sharedSec(clip, stretch) > Math.min(clip.durationSec, stretch.durationSec) / 2,
    )
    .sort((a, b) => a.startSec - b.startSec);
  const places = [0, inside.length >> 1, inside.length - 1];
  return inside.filter((_, place) => places.includes(place));
}

/** A clip's episode, but only as far as its bout goes: the rest may be another sleeper's. */
export function stretchOfClip(report: NightReport, clip: Clip): Span {
  const episode = report.episodes.find(({ id }) => id === clip.episodeId) ?? clip;
  const { parts, bouts } = stretchesOf(report);
  const heard = parts.filter((part) => sharedSec(part, clip) > 0 && overlaps(part, episode));
  const peak = maxBy(heard, ({ peakDb }) => peakDb) ?? clip;
  const bout = bouts.find((each) => overlaps(each, peak)) ?? episode;
  return spanBetween(
    Math.max(episode.startSec, bout.startSec),
    Math.min(endOf(episode), endOf(bout)),
  );
}
