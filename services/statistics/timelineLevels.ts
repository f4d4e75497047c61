import { partsOf } from '@/data/night/slots';
import type { Episode, Span } from '@/types/detection';
import type { MinuteSample, NightReport } from '@/types/records';
import { sharedSec } from '@/utils/spans';
import { spansIn } from '@/utils/spansIn';

/** A minute's level holds the room as well as the snore, so it may lie a little above either. */
const SAME_SOUND_DB = 4;
const ROUNDING_SEC = 1e-6;

export interface SlotLevels {
  /** The loudest sound of each slot, so that no peak is lost. Null where none was analysed. */
  levelsDb: (number | null)[];
  roomDb: (number | null)[];
  /** Of the whole night, so that a zoom keeps the scale. */
  lowestDb: number;
  highestDb: number;
}

const loudest = (levels: number[]) => (levels.length > 0 ? Math.max(...levels) : null);

export function partsIn(episodes: Episode[], stretch: Span) {
  return spansIn(spansIn(episodes, stretch).flatMap(partsOf), stretch);
}

/** Whoever's it was, and 0 without snoring. */
function snorePeakDb({ episodes, uncountedEpisodes }: NightReport, stretch: Span): number {
  const parts = [...partsIn(episodes, stretch), ...partsIn(uncountedEpisodes, stretch)];
  return Math.max(0, ...parts.map(({ peakDb }) => peakDb));
}

export function isLoudestWhenSnoring(report: NightReport, minute: MinuteSample): boolean {
  const peakDb = snorePeakDb(report, minute);
  return peakDb > 0 && minute.maxDb <= Math.max(peakDb, minute.roomDb ?? 0) + SAME_SOUND_DB;
}

/** Snores are timed exactly. Any other sound is known only by its minute, and so fills it. */
export function otherSoundDb(report: NightReport, minute: MinuteSample, lowestDb: number): number {
  return isLoudestWhenSnoring(report, minute) ? (minute.roomDb ?? lowestDb) : minute.maxDb;
}

export function levelsIn(report: NightReport, slots: Span[], pauses: Span[]): SlotLevels {
  const lowestDb = Math.min(...report.minutes.map(({ roomDb, maxDb }) => roomDb ?? maxDb));
  const highestDb = Math.max(...report.minutes.map(({ maxDb }) => maxDb));

  function levelOf(minutes: MinuteSample[], slot: Span): number | null {
    const snoreDb = snorePeakDb(report, slot);
    if (snoreDb > 0 && slot.durationSec >= 60) return loudest(minutes.map(({ maxDb }) => maxDb));
    return loudest(
      minutes.flatMap((minute) => [
        Math.min(minute.maxDb, snoreDb),
        otherSoundDb(report, minute, lowestDb),
      ]),
    );
  }

  const isPaused = (slot: Span) =>
    spansIn(pauses, slot).some((pause) => sharedSec(pause, slot) > slot.durationSec - ROUNDING_SEC);
  const heard = slots.map((slot) => (isPaused(slot) ? [] : spansIn(report.minutes, slot)));
  return {
    levelsDb: heard.map((minutes, at) => levelOf(minutes, slots[at]!)),
    roomDb: heard.map((minutes) => loudest(minutes.flatMap(({ roomDb }) => roomDb ?? []))),
    lowestDb,
    highestDb,
  };
}
