import { clamp } from '@/utils/numbers';

import type { Ambience } from './Ambience';
import { BAND_COUNT, type BandMeter } from './BandMeter';
import { FRAME_TICKS, HOP_TICKS, type Stretch } from './ticks';

/** A steady room lets a faint snore be followed much further than a restless one. */
const EDGE_DEVIATIONS = 2;
const MIN_EDGE_DB = 1;
const MAX_EDGE_DB = 3;
/** A sound's body stands this far over its edges, where the room never reaches by chance. */
const BODY_OVER_EDGE_DB = 2;
/** Anything this far under a sound is its echo, which must not tie it to the next sound. */
const BODY_DEPTH_DB = 20;
/** A sound that crosses a frame's middle this far under its own peak does so only as an echo. */
const ECHO_DB = 10;
const ECHO_TICKS = 4;
const MAX_SKIRT_TICKS = 2;

/** How far a tick lies beyond the room's wavering, in the band where that is furthest. */
type Heights = (tick: number) => number;

export interface SnoreFrame extends Stretch {
  heightAt: Heights;
  /** From where sound rises out of the room to where it sinks back, within the frame. */
  sound: Stretch;
  isDoubtful?: boolean;
}

function heightsOver({ baselines }: Ambience, meter: BandMeter): Heights {
  const edgesDb = baselines.map(
    ({ db, deviationDb }) => db + clamp(EDGE_DEVIATIONS * deviationDb, MIN_EDGE_DB, MAX_EDGE_DB),
  );
  return (tick) => {
    let highest = -Infinity;
    for (let band = 0; band < BAND_COUNT; band++) {
      const height = meter.levelAt(tick, band) - edgesDb[band]!;
      if (height > highest) highest = height;
    }
    return highest;
  };
}

export function snoreFrame(
  meter: BandMeter,
  start: number,
  room: Ambience,
  marginDb: number,
): SnoreFrame {
  const end = start + FRAME_TICKS;
  const heightAt = heightsOver(room, meter);
  // The baselines may have risen since the gate opened.
  const loudDb = Math.min(marginDb - MAX_EDGE_DB, peakOf(heightAt, { start, end }).db);
  const sound = { start, end };
  while (heightAt(sound.start) < loudDb) sound.start++;
  while (heightAt(sound.end - 1) < loudDb) sound.end--;
  return { start, end, heightAt, sound: widen(heightAt, sound, { start, end }, 0) };
}

/**
 * The snores in a run of overlapping snore frames, without other sounds that share those frames.
 *
 * A frame vouches only for the sound across its middle, and a doubtful one for none. All of a frame
 * is within half a second of its middle, so speech that far from the snore can never be that sound.
 */
export function snoresIn(run: SnoreFrame[], needsOne: boolean): Stretch[] {
  const [first, last] = [run[0], run.at(-1)];
  if (!first || !last) return [];
  const whole = { start: first.sound.start, end: Math.max(...run.map(({ sound }) => sound.end)) };
  const { heightAt } = first;
  const bodyAround = (tick: number, db: number) =>
    widen(
      heightAt,
      { start: tick, end: tick + 1 },
      whole,
      Math.max(BODY_OVER_EDGE_DB, db - BODY_DEPTH_DB),
    );

  const bodies = run.flatMap(({ start, isDoubtful }) => {
    const middle = start + HOP_TICKS;
    if (isDoubtful || middle <= whole.start || middle >= whole.end) return [];
    // One tick more after the middle, where an earlier sound would linger.
    const db = Math.min(...[middle - 1, middle, middle + 1].map(heightAt));
    const body = bodyAround(middle, db);
    const before = { start: Math.max(body.start, middle - ECHO_TICKS), end: middle + 2 };
    return db > Math.max(BODY_OVER_EDGE_DB, peakOf(heightAt, before).db - ECHO_DB) ? [body] : [];
  });
  if (bodies.length === 0 && needsOne) {
    // A very short snore can fall between two middles.
    const inner = peakOf(heightAt, {
      start: Math.max(whole.start, first.start + HOP_TICKS),
      end: Math.min(whole.end, last.end - HOP_TICKS),
    });
    const { tick, db } = inner.db > BODY_OVER_EDGE_DB ? inner : peakOf(heightAt, whole);
    bodies.push(bodyAround(tick, db));
  }
  return bodies
    .map((body) => {
      const start = Math.max(whole.start, body.start - MAX_SKIRT_TICKS);
      const end = Math.min(whole.end, body.end + MAX_SKIRT_TICKS);
      return widen(heightAt, body, { start, end }, 0);
    })
    .sort((a, b) => a.start - b.start);
}

function peakOf(heightAt: Heights, { start, end }: Stretch): { tick: number; db: number } {
  let peak = { tick: start, db: -Infinity };
  for (let tick = start; tick < end; tick++) {
    if (heightAt(tick) > peak.db) peak = { tick, db: heightAt(tick) };
  }
  return peak;
}

/** Follows a sound both ways, up to `limits`, for as long as it stays above `db`. */
function widen(heightAt: Heights, { start, end }: Stretch, limits: Stretch, db: number): Stretch {
  while (start > limits.start && heightAt(start - 1) > db) start--;
  while (end < limits.end && heightAt(end) > db) end++;
  return { start, end };
}
