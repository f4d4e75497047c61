import { reportOf } from '@/data/night/report';
import { createFormats } from '@/i18n/formats';
import { trimAtTime } from '@/services/statistics/sleepTimes';
import { snoringByHour } from '@/services/statistics/snoring';
import { roundTimes } from '@/services/statistics/timeline';

import { episode, FALL_BACK, recording, report, SPRING_FORWARD } from './reports';

const formats = createFormats('en', { code: 'US', uses24hourClock: false });
const axisOf = (night, parts) =>
  roundTimes(night, parts).times.map(
    (sec) => `${sec / 3600}: ${formats.nightHour(night.night, sec)}`,
  );

test('the night chart splits an episode at the hours of the night’s own clock', () => {
  const hours = snoringByHour(report(150, { episodes: [episode(15 * 60, 75 * 60)] }));
  expect(hours.map(({ startSec, snoreSec }) => [startSec / 60, snoreSec / 60])).toEqual([
    [0, 5],
    [20, 60],
    [80, 10],
    [140, 0],
  ]);
});

test('when summer time ends, the times and the axis are those that the phone showed', () => {
  const night = report(480, {}, FALL_BACK);
  expect(formats.nightTimes(night.night, 0, night.elapsedSec)).toBe('11:00 PM – 6:00 AM');
  expect(axisOf(night, 4)).toEqual(['1: 12 AM', '4: 2 AM', '6: 4 AM']);
  expect(axisOf(night, 8).slice(2, 5)).toEqual(['2: 1 AM', '3: 1 AM', '4: 2 AM']);
});

test('a shift that was noticed a few seconds late still names each hour rightly', () => {
  const night = report(300, {}, { ...FALL_BACK, clockShifts: [{ atSec: 10_804, byMin: -60 }] });
  const hours = snoringByHour(night).map((hour) => formats.nightHour(night.night, hour.startSec));
  expect(hours).toEqual(['11 PM', '12 AM', '1 AM', '1 AM', '2 AM']);
});

test('when summer time begins, the axis skips the lost hour and no labels crowd', () => {
  expect(axisOf(report(420, {}, SPRING_FORWARD), 4)).toEqual(['1: 12 AM', '4: 4 AM', '6: 6 AM']);
  expect(axisOf(report(660, {}, SPRING_FORWARD), 4)).toEqual(['3: 3 AM', '6: 6 AM', '9: 9 AM']);
});

describe('a time of falling asleep or waking', () => {
  const night = report(480, {}, { startedAt: '2027-01-05T16:55:25.000Z' });

  test('is found on either side of midnight, and only within the recording', () => {
    expect(trimAtTime(night, 'asleepSec', '23:00')).toMatchObject({
      asleepSec: 1175,
      wokeSec: null,
    });
    expect(trimAtTime(night, 'wokeSec', '00:40')).toMatchObject({ asleepSec: null, wokeSec: 7175 });
    expect(['22:39', '06:41'].map((time) => trimAtTime(night, 'wokeSec', time))).toEqual([
      'outside',
      'outside',
    ]);
  });

  test('trims nothing at the recording’s own first and last minute', () => {
    expect(trimAtTime(night, 'asleepSec', '22:40').asleepSec).toBeNull();
    expect(trimAtTime(night, 'wokeSec', '06:40').wokeSec).toBeNull();
  });

  test('keeps more of the night where the clock showed it twice', () => {
    const autumn = report(480, {}, FALL_BACK);
    expect(trimAtTime(autumn, 'asleepSec', '01:30').asleepSec).toBe(2.5 * 3600);
    expect(trimAtTime(autumn, 'wokeSec', '01:30').wokeSec).toBe(3.5 * 3600);
  });

  test('must leave some of a recording', () => {
    expect(trimAtTime(night, 'wokeSec', '22:40')).toBe('noSleep');
    const joined = reportOf([
      recording(180, {}, { corrections: { asleepSec: 10_800 } }),
      recording(180, {}, { startedAt: '2027-01-05T20:55:00.000Z' }),
    ]);
    expect(['23:00', '02:30'].map((time) => trimAtTime(joined, 'wokeSec', time))).toEqual([
      'noSleep',
      'noSleep',
    ]);
  });
});
