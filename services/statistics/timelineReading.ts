import type { Intensity } from '@/detection/score';
import type { Episode, Span } from '@/types/detection';
import type { NightReport, Standing } from '@/types/records';
import { clamp, maxBy } from '@/utils/numbers';
import { spansIn } from '@/utils/spansIn';

import { TIMELINE_SLOTS, viewOf, type NightTimeline, type Pause } from './timeline';
import { otherSoundDb, partsIn } from './timelineLevels';

/** Even a still room's loudest moment lies a little above its steady level. */
const STANDS_OUT_DB = 8;
const INSTANT_SEC = 0.001;

export type Reading = { atSec: number } & (
  | { heard: 'pause'; reason: Pause['reason'] }
  | {
      heard: 'snoring';
      db: number;
      intensity: Intensity;
      episodeSec: number;
      louderDb: number | null;
    }
  | { heard: Exclude<Standing, 'own'> | 'otherSound' | 'room'; db: number }
);

/** The nearest moment that lies in every one of the spans. */
function movedInto(sec: number, ...spans: Span[]): number {
  return spans.reduce(
    (at, { startSec, durationSec }) => clamp(at, startSec, startSec + durationSec - INSTANT_SEC),
    sec,
  );
}

/** A long part has one peak, which lies in the minute whose own level is nearest to it. */
function loudestSnore(report: NightReport, episodes: Episode[], stretch: Span, nearSec: number) {
  const part = maxBy(partsIn(episodes, stretch), ({ peakDb }) => peakDb);
  if (!part) return null;
  const minutes = spansIn(spansIn(report.minutes, stretch), part);
  const minute = maxBy(minutes, ({ maxDb }) => -Math.abs(maxDb - part.peakDb));
  return {
    atSec: movedInto(nearSec, minute ?? part, part, stretch),
    db: Math.min(part.peakDb, minute?.maxDb ?? Infinity),
    episodeSec: spansIn(episodes, part)[0]!.durationSec,
  };
}

/** When the loudest snore of a view came. Its clip, if it has one, tells most closely. */
export function loudestSecIn(report: NightReport, view: Span): number | null {
  const peakDb = maxBy(spansIn(report.episodes, view), (episode) => episode.peakDb)?.peakDb;
  const clip = spansIn(report.clips, view).find((each) => each.peakDb === peakDb);
  const [inClip, inView] = [clip, view].map(
    (stretch) => stretch && loudestSnore(report, report.episodes, stretch, view.startSec),
  );
  if (!inView) return null;
  return inClip && inClip.db >= inView.db ? inClip.atSec : inView.atSec;
}

function snoringReading(report: NightReport, timeline: NightTimeline, sec: number): Reading | null {
  const index = slotAt(timeline, sec);
  const [intensity, standing] = [timeline.intensities[index], timeline.standings[index]];
  const episodes = intensity ? report.episodes : report.uncountedEpisodes;
  const snore = loudestSnore(report, episodes, timeline.slots[index]!, sec);
  if (!snore) return null;
  if (!intensity) return standing && standing !== 'own' ? { heard: standing, ...snore } : null;
  const other = loudestOtherSound(report, timeline, sec);
  const louderDb = other?.heard === 'otherSound' && other.db > snore.db ? other.db : null;
  return { heard: 'snoring', ...snore, intensity, louderDb };
}

function loudestOtherSound(report: NightReport, timeline: NightTimeline, sec: number) {
  const slot = timeline.slots[slotAt(timeline, sec)]!;
  const sounds = spansIn(report.minutes, slot).map((minute) => {
    const db = otherSoundDb(report, minute, timeline.lowestDb);
    const standsOut = db >= (minute.roomDb ?? timeline.lowestDb) + STANDS_OUT_DB;
    return {
      heard: standsOut ? 'otherSound' : 'room',
      atSec: movedInto(sec, minute, slot),
      db,
    } as const;
  });
  const away = ({ atSec }: { atSec: number }) => Math.abs(atSec - sec);
  return sounds.sort((a, b) => b.db - a.db || away(a) - away(b))[0];
}

/** What the timeline shows at a moment, and when in that slot it was heard. */
export function readingAt(report: NightReport, timeline: NightTimeline, sec: number): Reading {
  const snoring = snoringReading(report, timeline, sec);
  if (snoring) return snoring;
  const moment = { startSec: movedInto(sec, viewOf(timeline)), durationSec: INSTANT_SEC };
  const [pause] = [...spansIn(timeline.delay, moment), ...spansIn(timeline.gaps, moment)];
  const sound = loudestOtherSound(report, timeline, sec);
  if (pause || !sound) {
    return { heard: 'pause', atSec: moment.startSec, reason: pause?.reason ?? 'noAudio' };
  }
  return spansIn(timeline.awake, moment).length > 0 ? { ...sound, heard: 'awake' } : sound;
}

function slotAt({ startSec, lengthSec }: NightTimeline, sec: number): number {
  return clamp(Math.floor(((sec - startSec) * TIMELINE_SLOTS) / lengthSec), 0, TIMELINE_SLOTS - 1);
}

/** A band can be far thinner than a finger, so a tap within reach of one goes to its nearest slot. */
export function snappedToSnoring(timeline: NightTimeline, sec: number, reachSec: number): number {
  const hasSnoring = (at: number) => timeline.intensities[at] ?? timeline.standings[at];
  if (hasSnoring(slotAt(timeline, sec))) return sec;
  const near = timeline.slots
    .map(({ startSec, durationSec }) => startSec + durationSec / 2)
    .filter((middle, at) => hasSnoring(at) && Math.abs(middle - sec) <= reachSec);
  return maxBy(near, (middle) => -Math.abs(middle - sec)) ?? sec;
}
