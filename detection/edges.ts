import type { Levels } from './RecentSound';
import { FRAME_TICKS, HOP_TICKS, type Stretch } from './ticks';

/** A steady room lets a faint snore be followed much further than a restless one. */
const EDGE_DEVIATIONS = 2;
const MIN_EDGE_DB = 1;
const MAX_EDGE_DB = 3;
/** A sound's body stands this far over its edges, where the room never reaches by chance. */
const BODY_OVER_EDGE_DB = 2;
/** Anything this far under the peak is echo, which must not tie two sounds together. */
const BODY_UNDER_PEAK_DB = 25;
const MAX_DIP_TICKS = 1;
const MAX_SKIRT_TICKS = 2;

/** A frame that passed the gate, with the room as it was then. */
export interface GatedFrame extends Stretch {
  /** Above this level a tick is more than the room. */
  edgeDb: number;
  /** From where sound rises out of the room to where it sinks back, within the frame. */
  sound: Stretch;
}

interface Room {
  db: number;
  deviationDb: number;
}

export function gatedFrame(levels: Levels, start: number, room: Room, gateDb: number): GatedFrame {
  const end = start + FRAME_TICKS;
  const edgeDb =
    room.db + Math.min(MAX_EDGE_DB, Math.max(MIN_EDGE_DB, EDGE_DEVIATIONS * room.deviationDb));
  // The threshold may have risen since the gate opened.
  const loudDb = Math.min(gateDb, peakOf(levels, { start, end }));
  const sound = { start, end };
  while (levels.levelAt(sound.start) < loudDb) sound.start++;
  while (levels.levelAt(sound.end - 1) < loudDb) sound.end--;
  while (sound.start > start && levels.levelAt(sound.start - 1) > edgeDb) sound.start--;
  while (sound.end < end && levels.levelAt(sound.end) > edgeDb) sound.end++;
  return { start, end, edgeDb, sound };
}

/**
 * The snores in a run of overlapping snore frames, without other sounds that share those frames.
 *
 * A frame vouches only for the sound across its middle. All of a frame is within half a second of
 * its middle, so speech that far from the snore can never be that sound.
 */
export function snoresIn(levels: Levels, run: GatedFrame[], needsOne: boolean): Stretch[] {
  const [first, last] = [run[0], run.at(-1)];
  if (!first || !last) return [];
  const whole = { start: first.sound.start, end: Math.max(...run.map(({ sound }) => sound.end)) };
  const peakDb = peakOf(levels, whole);
  const bodyDb = Math.max(first.edgeDb + BODY_OVER_EDGE_DB, peakDb - BODY_UNDER_PEAK_DB);
  const bodies = stretchesFrom(levels, whole, Math.min(peakDb, bodyDb));

  const snores = bodies.filter((body) =>
    run.some(({ start }) => body.start < start + HOP_TICKS && start + HOP_TICKS < body.end),
  );
  if (snores.length === 0 && needsOne) {
    // A very short snore can fall between two middles.
    const offCentre = ({ start, end }: Stretch) => Math.abs(start + end - first.start - last.end);
    snores.push(bodies.reduce((best, body) => (offCentre(body) < offCentre(best) ? body : best)));
  }
  return snores.map(({ start, end }) => ({
    start: start - skirtTicks(levels, start, -1, start - whole.start, first.edgeDb),
    end: end + skirtTicks(levels, end - 1, 1, whole.end - end, first.edgeDb),
  }));
}

function peakOf(levels: Levels, { start, end }: Stretch): number {
  let peakDb = 0;
  for (let tick = start; tick < end; tick++) peakDb = Math.max(peakDb, levels.levelAt(tick));
  return peakDb;
}

function stretchesFrom(levels: Levels, within: Stretch, minDb: number): Stretch[] {
  const found: Stretch[] = [];
  for (let tick = within.start; tick < within.end; tick++) {
    if (levels.levelAt(tick) < minDb) continue;
    const last = found.at(-1);
    if (last && tick - last.end <= MAX_DIP_TICKS) last.end = tick + 1;
    else found.push({ start: tick, end: tick + 1 });
  }
  return found;
}

/** How many ticks a sound takes to fade into the room, going outwards from its body's `edge`. */
function skirtTicks(levels: Levels, edge: number, step: number, space: number, edgeDb: number) {
  let ticks = 0;
  while (ticks < Math.min(space, MAX_SKIRT_TICKS)) {
    if (levels.levelAt(edge + step * (ticks + 1)) <= edgeDb) break;
    ticks++;
  }
  return ticks;
}
