import { partsOf } from '@/data/night/slots';
import { createClassifier } from '@/detection/classifier';
import { loadNetwork } from '@/tools/cli/networks';
import { listen } from '@/tools/simulation/listen';
import { type Cue, endOfCue, type Random, ROOM_DB, setLevel } from '@/tools/simulation/sounds';
import { VOICES, type Voiceprint } from '@/types/voices';
import { sumOf } from '@/utils/numbers';
import { sharedSec, spanBetween } from '@/utils/spans';

import { LEAD_SEC } from '../bedrooms';
import { convolve } from '../convolve';
import { goOn } from '../takes';

const TURN_SEC = 50;
const OVER_ROOM_DB = [18, 36] as const;

export interface Turn {
  sleeper: string;
  samples: Float32Array;
}

export interface HeardNight {
  voiceprints: Voiceprint[];
  /** How much of each sleeper's snoring went to voice 1 and to voice 2. */
  seconds: Record<string, number[]>;
}

export function turnOf(
  sleeper: string,
  dry: Float32Array,
  place: Float32Array,
  random: Random,
): Turn {
  const samples = setLevel(convolve(dry, place), ROOM_DB + random.between(...OVER_ROOM_DB));
  return { sleeper, samples: goOn({ samples, snoresAt: [] }, TURN_SEC, random).samples };
}

/** The turns of one bout run straight on from each other, and the room is quiet between bouts. */
export async function hearNight(bouts: Turn[][]): Promise<HeardNight> {
  const cues: (Cue & Turn)[] = [];
  let atSec = 0;
  for (const bout of bouts) {
    atSec += LEAD_SEC;
    for (const turn of bout) {
      cues.push({ ...turn, atSec });
      atSec = endOfCue(cues.at(-1)!);
    }
  }
  const options = { classifier: await createClassifier(loadNetwork), onClip: undefined };
  const { episodes, voiceprints } = await listen({ seconds: atSec + LEAD_SEC, cues }, options);

  const parts = episodes.flatMap(partsOf);
  const seconds: HeardNight['seconds'] = {};
  for (const cue of cues) {
    const played = spanBetween(cue.atSec, endOfCue(cue));
    seconds[cue.sleeper] = VOICES.map(
      (voice, index) =>
        (seconds[cue.sleeper]?.[index] ?? 0) +
        sumOf(parts, (part) => (part.voice === voice ? sharedSec(part, played) : 0)),
    );
  }
  return { voiceprints, seconds };
}
