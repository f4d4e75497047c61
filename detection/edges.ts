import { clamp } from '@/utils/numbers';

import type { Levels } from './RecentSound';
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
const MAX_SKIRT_TICKS = 2;

export interface SnoreFrame extends Stretch {
  /** Above this level a tick is more than the room. */
  edgeDb: number;
  /** From where sound rises out of the room to where it sinks back, within the frame. */
  sound: Stretch;
  isDoubtful?: boolean;
}

interface Room {
  db: number;
  deviationDb: number;
}

export function snoreFrame(levels: Levels, start: number, room: Room, gateDb: number): SnoreFrame {
  const end = start + FRAME_TICKS;
  const edgeDb = room.db + clamp(EDGE_DEVIATIONS * room.deviationDb, MIN_EDGE_DB, MAX_EDGE_DB);
  // The threshold may have risen since the gate opened.
  const loudDb = Math.min(gateDb, peakOf(levels, { start, end }).db);
  const sound = { start, end };
  while (levels.levelAt(sound.start) < loudDb) sound.start++;
  while (levels.levelAt(sound.end - 1) < loudDb) sound.end--;
  return { start, end, edgeDb, sound: widen(levels, sound, { start, end }, edgeDb) };
}

/**
 * The snores in a run of overlapping snore frames, without other sounds that share those frames.
 *
 * A frame vouches only for the sound across its middle, and a doubtful one for none. All of a frame
 * is within half a second of its middle, so speech that far from the snore can never be that sound.
 */
export function snoresIn(levels: Levels, run: SnoreFrame[], needsOne: boolean): Stretch[] {
  const [first, last] = [run[0], run.at(-1)];
  if (!first || !last) return [];
  const whole = { start: first.sound.start, end: Math.max(...run.map(({ sound }) => sound.end)) };
  const floorDb = first.edgeDb + BODY_OVER_EDGE_DB;
  const bodyAround = (tick: number, db: number) =>
    widen(levels, { start: tick, end: tick + 1 }, whole, Math.max(floorDb, db - BODY_DEPTH_DB));

  const bodies = run.flatMap(({ start, isDoubtful }) => {
    const middle = start + HOP_TICKS;
    if (isDoubtful || middle <= whole.start || middle >= whole.end) return [];
    // One tick more after the middle, where an earlier sound would linger.
    const db = Math.min(...[middle - 1, middle, middle + 1].map((tick) => levels.levelAt(tick)));
    const body = bodyAround(middle, db);
    return db > Math.max(floorDb, peakOf(levels, body).db - ECHO_DB) ? [body] : [];
  });
  if (bodies.length === 0 && needsOne) {
    // A very short snore can fall between two middles.
    const inner = peakOf(levels, {
      start: Math.max(whole.start, first.start + HOP_TICKS),
      end: Math.min(whole.end, last.end - HOP_TICKS),
    });
    const { tick, db } = inner.db > floorDb ? inner : peakOf(levels, whole);
    bodies.push(bodyAround(tick, db));
  }
  return bodies
    .map((body) => {
      const start = Math.max(whole.start, body.start - MAX_SKIRT_TICKS);
      const end = Math.min(whole.end, body.end + MAX_SKIRT_TICKS);
      return widen(levels, body, { start, end }, first.edgeDb);
    })
    .sort((a, b) => a.start - b.start);
}

function peakOf(levels: Levels, { start, end }: Stretch): { tick: number; db: number } {
  let peak = { tick: start, db: -Infinity };
  for (let tick = start; tick < end; tick++) {
    if (levels.levelAt(tick) > peak.db) peak = { tick, db: levels.levelAt(tick) };
  }
  return peak;
}

/** Follows a sound both ways, up to `limits`, for as long as it stays above `db`. */
function widen(levels: Levels, { start, end }: Stretch, limits: Stretch, db: number): Stretch {
  while (start > limits.start && levels.levelAt(start - 1) > db) start--;
  while (end < limits.end && levels.levelAt(end) > db) end++;
  return { start, end };
}
