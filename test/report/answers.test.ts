import { countStoppingNudges } from '@/services/statistics/nudgeOutcomes';
import { comparedWith, likelyWaking, usualFor, usualOf } from '@/services/statistics/usual';
import { loudRoomOf, silenceOf, verdictOf } from '@/services/statistics/verdict';

import { episode, FALL_BACK, report } from './reports';

const scored = (...scores) => scores.map((score) => ({ score }));

describe('the usual score', () => {
  test('needs three nights', () => {
    expect(usualOf(scored(40, 50))).toBeNull();
    expect(usualOf(scored(40, 0, 50)).score).toBe(40);
  });

  test('calls a score lower or higher only outside the user’s own spread', () => {
    const [steady, varied] = [scored(55, 57, 59, 61, 63), scored(35, 48, 59, 70, 80)].map(usualOf);
    expect(comparedWith(steady, 47)).toEqual({ side: 'lower', points: 12 });
    expect(comparedWith(steady, 64)).toEqual({ side: 'higher', points: 5 });
    expect(comparedWith(steady, 62).side).toBe('about');
    expect(comparedWith(varied, 47).side).toBe('about');
  });

  test('is not moved by one odd night, nor stretched by a few', () => {
    expect(usualOf(scored(58, 59, 0, 60, 59))).toEqual({ score: 59, spread: 4 });
    expect(comparedWith(usualOf(scored(0, 0, 60, 60)), 0).side).toBe('lower');
  });
});

describe('a recording that was left running', () => {
  const at = (time, hours, facts = {}) =>
    report(hours * 60, {}, { startedAt: `2027-01-05T${time}:00.000Z`, utcOffsetMin: 0, ...facts });
  const until7 = [7.5, 8, 8.5].map((hours) => at('23:00', hours).night);

  test('is offered the usual end, on its own clock', () => {
    expect(likelyWaking(at('23:00', 13), until7)).toEqual({ sec: 8 * 3600, isUsual: true });
    expect(likelyWaking(at('01:00', 10), until7).sec).toBe(6 * 3600);
    expect(likelyWaking(report(780, {}, FALL_BACK), until7).sec).toBe(9 * 3600);
  });

  test('is told from a lie-in, a late night and a day’s sleep', () => {
    const others = [at('23:00', 9.5), at('02:00', 8), at('09:00', 9.5)];
    expect(others.map((night) => likelyWaking(night, until7))).toEqual([null, null, null]);
  });

  test('has a usual end that may lie around midnight', () => {
    const shifts = [7.5, 8, 8.5].map((hours) => at('16:00', hours).night);
    expect(likelyWaking(at('16:00', 11), shifts)).toEqual({ sec: 8 * 3600, isUsual: true });
  });

  test('is known by its length alone at first, and is asked about only until answered', () => {
    expect(likelyWaking(at('23:00', 13), [])).toEqual({ sec: 8 * 3600, isUsual: false });
    expect(likelyWaking(at('23:00', 13, { corrections: { wokeSec: 40_000 } }), until7)).toBeNull();
  });
});

test('one 3 s snore in 2 h keeps its score, and is not called a moderate night', () => {
  const { night } = report(120, { episodes: [episode(600, 3, 68)] });
  expect([night.score, verdictOf(night)]).toEqual([37, 'brief']);
  expect(verdictOf(report(120, { episodes: [episode(600, 600)] }).night)).toBe('moderate');
});

test('a 0 says whether the room could have hidden snoring', () => {
  const fanFor = (minutes, facts?) =>
    report(
      480,
      {
        minuteRoomDb: Array(480)
          .fill(30)
          .fill(62, 480 - minutes),
      },
      facts,
    );
  expect(loudRoomOf(fanFor(120))).toEqual({ db: 62, durationSec: 7200 });
  expect([fanFor(120), fanFor(5), report(480, { minuteRoomDb: [] })].map(silenceOf)).toEqual([
    'loudRoom',
    'quiet',
    'quiet',
  ]);
  expect(loudRoomOf(fanFor(120, { corrections: { wokeSec: 6 * 3600 } }))).toBeNull();
});

test.each([
  ['otherVoice', { voiceChoice: { own: [], byUser: true } }],
  ['disowned', { claims: [{ startSec: 0, durationSec: 7200, isOwn: false }] }],
  ['awake', { asleepSec: 1800 }],
  ['uncounted', { asleepSec: 900, voiceChoice: { own: [], byUser: true } }],
])('snoring that does not count (%s) is not called a quiet night', (reason, corrections) => {
  const episodes = [600, 1200].map((sec) => ({ ...episode(sec, 30), voice: 1 }));
  expect(silenceOf(report(120, { episodes }, { corrections }))).toBe(reason);
});

describe('snoring stopped after a nudge', () => {
  const nudge = { startSec: 600, durationSec: 3, reason: 'nudge' };
  const count = (later, { minutes = 60, gaps = [], ...facts } = {}) =>
    countStoppingNudges(
      report(minutes, { gaps: [nudge, ...gaps], episodes: [episode(500, 100), ...later] }, facts),
    );

  test('if two quiet minutes follow within 30 s', () => {
    expect(
      [[], [episode(604, 25)], [episode(760, 60)], [episode(700, 5)]].map((later) => count(later)),
    ).toEqual([1, 1, 1, 0]);
  });

  test('also while the other sleeper goes on', () => {
    const corrections = { voiceChoice: { own: [1], byUser: true } };
    expect(count([{ ...episode(700, 5), voice: 2 }], { corrections })).toBe(1);
  });

  test('never because listening stopped, or the snoring was removed afterwards', () => {
    expect(count([], { minutes: 11 })).toBe(0);
    expect(count([], { gaps: [{ startSec: 640, durationSec: 200, reason: 'noAudio' }] })).toBe(0);
    const claims = [{ startSec: 0, durationSec: 3600, isOwn: false }];
    expect(count([episode(700, 5)], { corrections: { claims } })).toBe(0);
  });
});

test('nights from an older detector are no part of the usual', () => {
  const earlier = [20, 20, 20].map((score) => ({ score, detectorVersion: 1 }));
  expect(usualFor({ detectorVersion: 1 }, earlier).score).toBe(20);
  expect(usualFor({ detectorVersion: 2 }, earlier)).toBeNull();
});
