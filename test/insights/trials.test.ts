import { secondsInDay, secondsInHour } from 'date-fns/constants';

import { canGoOn, describeResult } from '@/services/trials';
import { addNights } from '@/tools/simulation/records';
import { seededRandom } from '@/tools/simulation/sounds/random';
import { batchesOf } from '@/utils/batchesOf';

import { scoredNight } from '../statistics/scoredNight';
import { appWith, tabOf } from './nights';

afterEach(() => jest.restoreAllMocks());

/** A sleeper in a 14-night trial of the nasal strip. */
async function inTrial({ effect = 0, noise = 5 } = {}) {
  const { phone, app } = await appWith();
  // Only now, since sql.js names each database by a random number.
  const random = seededRandom(4);
  jest.spyOn(Math, 'random').mockImplementation(() => random.between(0, 1));
  const id = await app.trials.start('nasalStrip', 14);
  const status = async () => (await app.trials.list())[0];

  /** Records a night as Start would tag it, and resolves with its id on the next evening. */
  async function sleep(shape = {}) {
    phone.advance(secondsInHour / 2);
    const factorIds = await app.tonightTags.get();
    const score = 45 + (factorIds.includes('nasalStrip') ? effect : 0) + noise * random.noise();
    const start = new Date(phone.nowMs);
    const night = scoredNight(Math.round(score), { start, factorIds, ...shape });
    await addNights(app, [night]);
    phone.advance(secondsInDay - secondsInHour / 2);
    return night.facts.id;
  }

  async function follow(nights) {
    const ids = [];
    while (ids.length < nights) {
      ids.push(await sleep());
      await app.trials.answer(ids.at(-1), true);
    }
    return ids;
  }

  const standingOf = async (nightId) => (await app.trials.checkOf(nightId))?.standing;
  return { phone, app, id, status, sleep, follow, standingOf };
}

test('a plan is shuffled in blocks of one night with and one without', async () => {
  const blocks = batchesOf((await (await inTrial()).status()).trial.plan, 2).map(String);
  expect(blocks).toHaveLength(7);
  expect(new Set(blocks)).toEqual(new Set(['true,false', 'false,true']));
});

test.each([
  [{ effect: -15 }, 'helps'],
  [{ effect: 15 }, 'worse'],
  [{ effect: 0 }, 'noLargeEffect'],
  [{ effect: -2, noise: 0 }, 'noLargeEffect'],
  [{ effect: 0, noise: 30 }, 'needsMoreNights'],
])('a trial with %j ends as %s, and says nothing before', async (sleeper, verdict) => {
  const { app, follow, status } = await inTrial(sleeper);
  await follow(13);
  expect((await status()).result).toBeNull();
  expect(await tabOf(app)).toMatchObject({ rows: [{ sure: false }], headline: null });

  await follow(1);
  const { result, done, trial } = await status();
  expect([result.verdict, done]).toEqual([verdict, { withFactor: 7, without: 7 }]);
  expect(result.effect.low).toBeLessThan(sleeper.effect);
  expect(result.effect.high).toBeGreaterThan(sleeper.effect);
  expect(trial.endedAt).not.toBeNull();
  expect(canGoOn(await status())).toBe(verdict === 'needsMoreNights');
});

test('a verdict is put in words, leads Insights, and outlives a relaunch', async () => {
  const { phone, follow } = await inTrial({ effect: -15, noise: 0 });
  await follow(14);
  const app = await phone.launch();
  expect((await tabOf(app)).headline).toMatchObject({
    fromTrial: true,
    effect: { points: expect.closeTo(-15) },
  });
  const effect = { points: -12.2, low: -20.4, high: -4 };
  expect(describeResult({ verdict: 'helps', effect }, 'en')).toEqual({
    verdict: 'It helps',
    detail:
      'Your score was about 12 points lower with it. The true effect is likely 4 to 20 points lower.',
  });
});

test('a night that is skipped, partial, unanswered or not as planned comes round again', async () => {
  const { phone, app, sleep, status, standingOf } = await inTrial();
  const { next } = await status();
  phone.advance(3 * secondsInDay);
  const ids = [await sleep({ state: 'interrupted' }), await sleep(), await sleep()];
  await app.trials.answer(ids[0], true);
  await app.trials.answer(ids[2], false);

  expect(await Promise.all(ids.map(standingOf))).toEqual(['partial', 'unanswered', 'offPlan']);
  expect(await status()).toMatchObject({ next, done: { withFactor: 0, without: 0 } });
  expect(await app.trials.unanswered()).toMatchObject([{ id: ids[1] }]);
  expect((await app.nights.list(1))[0].factorIds).toEqual(next ? [] : ['nasalStrip']);
});

test('a late answer is about what Tonight said then, and a second tap changes nothing', async () => {
  const { app, sleep, status } = await inTrial();
  const side = (await status()).next ? 'withFactor' : 'without';
  const ids = [await sleep(), await sleep()];
  for (const id of [...ids, ids[1]]) await app.trials.answer(id, true);
  expect((await status()).done).toEqual({ withFactor: 0, without: 0, [side]: 2 });
});

test('a night that is later left out, deleted or retagged is made up for', async () => {
  const { app, follow, status } = await inTrial();
  const ids = await follow(13);
  const { plan } = (await status()).trial;
  await app.nights.correct(ids[0], { kind: 'leaveOut', leftOut: true });
  await app.nights.remove(ids[1]);
  await app.nights.setFactors(ids[2], plan[2] ? [] : ['nasalStrip']);
  await follow(3);
  expect((await status()).result).toBeNull();
  await follow(1);
  expect(await status()).toMatchObject({ next: null, done: { withFactor: 7, without: 7 } });
});

test('a trial that a correction completes makes way for the next', async () => {
  const { app, follow, sleep, status } = await inTrial();
  await follow(13);
  const [{ next }, last] = [await status(), await sleep()];
  await app.trials.answer(last, false);
  await expect(app.trials.start('mouthTape', 14)).rejects.toThrow('one trial');

  await app.nights.setFactors(last, next ? ['nasalStrip'] : []);
  await app.trials.start('mouthTape', 14);
  await app.nights.remove(last);
  expect((await app.trials.list()).map(({ result }) => result !== null)).toEqual([false, true]);
});

test('a trial that ended early can be taken up again, without the nights between', async () => {
  const { app, id, follow, sleep, status, standingOf } = await inTrial();
  await follow(4);
  await app.trials.stop();
  expect((await status()).result).toEqual({ verdict: 'needsMoreNights', effect: null });
  const between = await sleep();
  await app.trials.goOn(id);
  expect(await standingOf(between)).toBeUndefined();
  await follow(10);
  expect((await status()).result.verdict).toBe('noLargeEffect');
});

test('an undecided trial can be extended twice', async () => {
  const { app, id, follow, status } = await inTrial({ noise: 44 });
  await follow(14);
  for (const nights of [24, 34]) {
    await app.trials.goOn(id);
    expect((await status()).trial.plan).toHaveLength(nights);
    await follow(10);
  }
  await expect(app.trials.goOn(id)).rejects.toThrow('cannot go on');
});

test('a trial’s plan overrules "every night" and Repeat, until it ends', async () => {
  const { app, follow, status } = await inTrial();
  await app.factors.setEveryNight('nasalStrip', true);
  if ((await status()).next) await follow(1);
  expect(await app.tonightTags.get()).toEqual([]);
  await app.tonightTags.repeat(['alcohol', 'nasalStrip']);
  expect(await app.tonightTags.get()).toEqual(['alcohol']);

  await app.trials.stop();
  expect(await app.tonightTags.get()).toEqual(['alcohol', 'nasalStrip']);
});

test('going back to sleep after answering does not bring the next night’s tag into this one', async () => {
  const { phone, app, follow, sleep, status } = await inTrial();
  const { plan } = (await status()).trial;
  await follow(plan.findIndex((withFactor, at) => !withFactor && plan[at + 1]));
  const id = await sleep({ minutes: 240 });
  phone.advance(5 * secondsInHour - secondsInDay);
  await app.trials.answer(id, true);
  await sleep();
  expect(await app.trials.checkOf(id)).toMatchObject({
    standing: 'counted',
    night: { recordingCount: 2, factorIds: [] },
  });
});

test('an answer that cannot be saved changes neither the trial nor the night', async () => {
  const { phone, app, sleep, standingOf } = await inTrial();
  const id = await sleep();
  const before = await app.nights.list(1);
  phone.storage.databaseFull = true;
  await expect(app.trials.answer(id, false)).rejects.toThrow();
  phone.storage.databaseFull = false;
  expect([await standingOf(id), await app.nights.list(1)]).toEqual(['unanswered', before]);
});
