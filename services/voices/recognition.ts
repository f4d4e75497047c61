import { likeness } from '@/detection/voices/voiceprint';
import type { Measurements } from '@/types/detection';
import {
  MAX_REMEMBERED_VOICES,
  VOICES,
  type RememberedVoices,
  type Voice,
  type Voiceprint,
  type VoiceSettings,
} from '@/types/voices';

/** Strangers can be this alike, so less says nothing. */
const CHANCE_LIKENESS = 0.35;
/** How much better one sleeper must match than the other, and than chance. */
const SURE_MARGIN = 0.15;

function closest(print: Voiceprint, known: Voiceprint[]): number {
  return Math.max(CHANCE_LIKENESS, ...known.map((each) => likeness(print, each)));
}

/** Above 0 where the print is more like the user's than anyone else's. */
function ownness(print: Voiceprint, { own, others }: RememberedVoices): number {
  return closest(print, own) - closest(print, others);
}

/** Which of a recording's voices are the user's, or null if the user must be asked. */
export function recognise(prints: Voiceprint[], remembered: RememberedVoices): Voice[] | null {
  const leans = prints.map((print) => ownness(print, remembered));
  const [first, second] = leans;
  if (first === undefined) return null;
  if (leans.every((lean) => Math.abs(lean) >= SURE_MARGIN)) {
    return VOICES.filter((voice) => leans[voice - 1]! > 0);
  }
  // Two voices that lean opposite ways bear each other out.
  if (second === undefined || first * second >= 0) return null;
  return Math.abs(first - second) >= SURE_MARGIN ? [first > second ? 1 : 2] : null;
}

/** What is remembered after the user has said which of these voices are theirs. */
export function remember(
  before: RememberedVoices,
  prints: Voiceprint[],
  own: Voice[],
): RememberedVoices {
  const said = {
    own: prints.filter((_, index) => own.includes(VOICES[index]!)),
    others: prints.filter((_, index) => !own.includes(VOICES[index]!)),
  };
  const heardBoth = said.own.length > 0 && said.others.length > 0;

  function listOf(side: keyof RememberedVoices, sign: 1 | -1): Voiceprint[] {
    const stillHolds = (old: Voiceprint) =>
      !prints.some((print) => String(print) === String(old)) &&
      // An answer that has both sleepers side by side shows up earlier ones that were mistaken.
      !(heardBoth && sign * ownness(old, said) <= -SURE_MARGIN);
    return [...before[side].filter(stillHolds), ...said[side]].slice(-MAX_REMEMBERED_VOICES);
  }
  return { own: listOf('own', 1), others: listOf('others', -1) };
}

/** Whether a running night's latest snoring is surely not the user's. */
export function isOthersSnoring(
  { episodes, voiceprints }: Pick<Measurements, 'episodes' | 'voiceprints'>,
  { sharesRoom, rememberedVoices }: VoiceSettings,
): boolean {
  const latest = episodes.at(-1);
  const voice = (latest?.parts?.at(-1) ?? latest)?.voice;
  const own = sharesRoom ? recognise(voiceprints, rememberedVoices) : null;
  return voice !== undefined && own !== null && !own.includes(voice);
}
