import { recognise, remember } from '@/services/voices/recognition';
import { DEFAULT_VOICE_SETTINGS, VOICES, type Voice } from '@/types/voices';
import { sumOf } from '@/utils/numbers';

import { percent } from '../figures';
import type { HeardNight } from './nights';

type Picked = 'right' | 'asked' | 'wrong';

export interface VoiceOutcomes {
  couples: HeardNight[];
  alone: HeardNight[];
  picks: Picked[];
}

export const secOf = ({ seconds }: HeardNight, sleeper: string) =>
  sumOf(seconds[sleeper] ?? [], Number);

export const totalSec = ({ seconds }: HeardNight) => sumOf(Object.values(seconds).flat(), Number);

/** Of a couple's night, with each sleeper given one voice. Two taken for one get about half. */
function rightSec({ seconds }: HeardNight): number {
  const [[a1 = 0, a2 = 0] = [], [b1 = 0, b2 = 0] = []] = Object.values(seconds);
  return Math.max(a1 + b2, a2 + b1);
}

/** The voices that are mostly the user's. */
function trueAnswer(night: HeardNight, user: string): Voice[] {
  const all = Object.values(night.seconds);
  return VOICES.filter(
    (_, index) => (night.seconds[user]?.[index] ?? 0) > sumOf(all, (each) => each[index]!) / 2,
  );
}

/** What becomes of a later night once the user has answered for the first. */
export function pickOn(first: HeardNight, later: HeardNight, user: string): Picked {
  const { rememberedVoices: nobody } = DEFAULT_VOICE_SETTINGS;
  const own = recognise(
    later.voiceprints,
    remember(nobody, first.voiceprints, trueAnswer(first, user)),
  );
  if (!own) return 'asked';
  const heard = Object.keys(later.seconds).filter((sleeper) => secOf(later, sleeper) > 0);
  const areApart = later.voiceprints.length >= heard.length;
  return areApart && own.join() === trueAnswer(later, user).join() ? 'right' : 'wrong';
}

export function voiceFigures({ couples, alone, picks }: VoiceOutcomes): [string, string][] {
  const count = <T>(items: T[], counts: (item: T) => boolean) =>
    `${items.filter(counts).length}/${items.length}`;
  const picked = (how: Picked) => count(picks, (pick) => pick === how);
  return [
    [
      'Snoring time to the right voice',
      percent(sumOf(couples, rightSec) / sumOf(couples, totalSec)),
    ],
    ['Couples’ nights heard as one voice', count(couples, (night) => night.voiceprints.length < 2)],
    ['Lone sleepers split', count(alone, (night) => night.voiceprints.length > 1)],
    ['Later nights picked rightly', picked('right')],
    ['Later nights asked about', picked('asked')],
    ['Later nights picked wrongly', picked('wrong')],
  ];
}
