import { GATE_MARGIN_DB } from '@/detection/Gate';
import { couldHideSnoring } from '@/detection/room';
import { SENSITIVITIES, type Sensitivity } from '@/types/detection';
import type { SoundCheckReading } from '@/types/state';

/** Time to lie down and snore before any advice is given. */
const PATIENCE_SEC = 10;
const LONGEST_SEC = 60;
/** A snore that only just passes means that softer ones will not. */
const HEADROOM_DB = 4;

export interface SoundCheckAnswer {
  outcome: 'heard' | 'barelyHeard' | 'tooFaint' | 'notASnore' | 'nothing';
  overRoomDb: number;
  roomDb: number;
  /** What to do about the phone's place. */
  advice: 'closer' | 'awayFromNoise' | null;
  /** A higher one that would help. */
  betterSensitivity: Sensitivity | null;
}

function outcomeOf(reading: SoundCheckReading, marginDb: number): SoundCheckAnswer['outcome'] {
  const { snoreOverRoomDb, loudestOverRoomDb } = reading;
  const clearDb = marginDb + HEADROOM_DB;
  if (snoreOverRoomDb === null) return loudestOverRoomDb >= clearDb ? 'notASnore' : 'nothing';
  if (snoreOverRoomDb >= clearDb) return 'heard';
  return snoreOverRoomDb > marginDb ? 'barelyHeard' : 'tooFaint';
}

/** What a night at this sensitivity would make of what was heard. Null while it is too soon to say. */
export function answerOf(
  reading: SoundCheckReading,
  sensitivity: Sensitivity,
  hasEnded: boolean,
): SoundCheckAnswer | null {
  const { snoreOverRoomDb, roomDb, triedSec, heard } = reading;
  const couldHear = heard !== 'noSignal' && heard !== 'failed';
  const hasTried = couldHear && triedSec > (hasEnded ? 0 : PATIENCE_SEC);
  if (snoreOverRoomDb === null && !hasTried) return null;

  const outcome = outcomeOf(reading, GATE_MARGIN_DB[sensitivity]);
  // Rounded down, so that a snore just short of the margin does not read as reaching it.
  const overRoomDb = Math.floor(snoreOverRoomDb ?? 0);
  const higher = SENSITIVITIES.slice(SENSITIVITIES.indexOf(sensitivity) + 1);
  const enough = higher.find(
    (each) =>
      outcomeOf(reading, GATE_MARGIN_DB[each]) === 'heard' && !couldHideSnoring(roomDb, each),
  );
  const isGood = outcome === 'heard';
  const isNoisy = couldHideSnoring(roomDb, isGood ? sensitivity : 'low');
  const isLoudEnough = outcome === 'notASnore' || (isGood && !isNoisy);
  const quietAdvice = isGood ? null : 'closer';
  return {
    outcome,
    overRoomDb,
    roomDb,
    advice: isNoisy ? 'awayFromNoise' : quietAdvice,
    betterSensitivity: isLoudEnough ? null : (enough ?? higher.at(-1) ?? null),
  };
}

/** A good answer ends the check, or it would vouch for wherever the phone was moved next. */
export function isConcluded(reading: SoundCheckReading, sensitivity: Sensitivity): boolean {
  const isGood = outcomeOf(reading, GATE_MARGIN_DB[sensitivity]) === 'heard';
  return (isGood && reading.heard !== 'snore') || reading.triedSec >= LONGEST_SEC;
}
