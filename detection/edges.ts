import { type Backdrop, MAX_EDGE_DB } from './Backdrop';
import { FRAME_TICKS, HOP_TICKS, joinStretches, type Stretch } from './ticks';

/** A sound's body stands this far over its edges, where the room never reaches by chance. */
const BODY_DB = 2;
/** Anything this far under a sound is its echo, which must not tie it to the next sound. */
const BODY_DEPTH_DB = 20;
/** A sound that crosses a frame's middle this far under what it just was does so only as an echo. */
const ECHO_DB = 10;
const ECHO_TICKS = 4;
const MAX_SKIRT_TICKS = 2;

export interface SnoreFrame extends Stretch {
  room: Backdrop;
  /** From where sound rises out of the room to where it sinks back, within the frame. */
  sound: Stretch;
  confidence: number;
  isDoubtful: boolean;
  awaitsProof: boolean;
}

export function soundInFrame(start: number, room: Backdrop, marginDb: number): Stretch {
  const frame = { start, end: start + FRAME_TICKS };
  // The baselines may have risen since the gate opened.
  const loudDb = Math.min(marginDb - MAX_EDGE_DB, peakOf(room, frame).db);
  const sound = { start, end: frame.end };
  while (room.heightAt(sound.start) < loudDb) sound.start++;
  while (room.heightAt(sound.end - 1) < loudDb) sound.end--;
  return widen(room, sound, frame, 0);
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
  const { room } = first;
  const whole = { start: first.sound.start, end: Math.max(...run.map(({ sound }) => sound.end)) };
  const bodyAround = (tick: number, db: number) =>
    widen(room, { start: tick, end: tick + 1 }, whole, Math.max(BODY_DB, db - BODY_DEPTH_DB));

  const bodies = run.flatMap(({ start, isDoubtful }) => {
    const middle = start + HOP_TICKS;
    if (isDoubtful || middle <= whole.start || middle >= whole.end) return [];
    // One tick more after the middle, where an earlier sound would linger.
    const db = Math.min(
      room.heightAt(middle - 1),
      room.heightAt(middle),
      room.heightAt(middle + 1),
    );
    const body = bodyAround(middle, db);
    const before = { start: Math.max(body.start, middle - ECHO_TICKS), end: middle + 2 };
    return db > Math.max(BODY_DB, peakOf(room, before).db - ECHO_DB) ? [body] : [];
  });
  if (bodies.length === 0 && needsOne) {
    // A very short snore can fall between two middles.
    const inner = peakOf(room, {
      start: Math.max(whole.start, first.start + HOP_TICKS),
      end: Math.min(whole.end, last.end - HOP_TICKS),
    });
    const { tick, db } = inner.db > BODY_DB ? inner : peakOf(room, whole);
    bodies.push(bodyAround(tick, db));
  }
  return joinStretches(
    bodies.map((body) => {
      const start = Math.max(whole.start, body.start - MAX_SKIRT_TICKS);
      const end = Math.min(whole.end, body.end + MAX_SKIRT_TICKS);
      return widen(room, body, { start, end }, 0);
    }),
  );
}

function peakOf(room: Backdrop, { start, end }: Stretch): { tick: number; db: number } {
  let peak = { tick: start, db: -Infinity };
  for (let tick = start; tick < end; tick++) {
    const db = room.heightAt(tick);
    if (db > peak.db) peak = { tick, db };
  }
  return peak;
}

/** Follows a sound both ways, up to `limits`, for as long as its height stays above `db`. */
function widen(room: Backdrop, { start, end }: Stretch, limits: Stretch, db: number): Stretch {
  while (start > limits.start && room.heightAt(start - 1) > db) start--;
  while (end < limits.end && room.heightAt(end) > db) end++;
  return { start, end };
}
