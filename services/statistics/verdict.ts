import { couldHideSnoring } from '@/detection/room';
import { scoreBand, type ScoreBand } from '@/theme/palette';
import type { NightReport, NightTotals } from '@/types/records';
import { medianOf, sumOf } from '@/utils/numbers';
import { spansIn } from '@/utils/spansIn';

const BRIEF = { underMin: 1, underPct: 1 };
/** Less noise than both of these, such as a passing lorry, moves no score. */
const LOUD_ROOM = { fromMin: 30, fromShare: 0.25 };

export type Verdict = 'none' | 'brief' | ScoreBand;

/** Loudness alone can earn 40 points, so a score's band does not name a night of very little. */
export function verdictOf({ score, snoreMin, snorePct }: NightTotals): Verdict {
  if (snoreMin === 0) return 'none';
  return snoreMin < BRIEF.underMin || snorePct < BRIEF.underPct ? 'brief' : scoreBand(score ?? 0);
}

/** How loud the room was, and for how long, while it could have hidden moderate snoring. */
export function loudRoomOf({ night, minutes, awake }: NightReport) {
  const loud = minutes.filter(
    (minute) =>
      minute.roomDb !== null &&
      couldHideSnoring(minute.roomDb, night.sensitivity) &&
      spansIn(awake, minute).length === 0,
  );
  const db = medianOf(loud.map(({ roomDb }) => roomDb!));
  const leastMin = Math.min(LOUD_ROOM.fromMin, LOUD_ROOM.fromShare * night.listenedMin);
  if (db === undefined || loud.length < leastMin) return null;
  return { db, durationSec: sumOf(loud, ({ durationSec }) => durationSec) };
}

/** Why a night has no snoring that counts. */
export function silenceOf(report: NightReport) {
  const [standing, another] = new Set(report.uncountedEpisodes.map((episode) => episode.standing));
  if (!standing) return loudRoomOf(report) ? 'loudRoom' : 'quiet';
  return another || standing === 'own' ? 'uncounted' : standing;
}
