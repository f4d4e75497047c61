import { addNights, nightRecord } from '@/tools/simulation/records';

import { idle } from '../fakes/FakePhone';
import { freshApp, sessionOf, snoreOnce, startedNight } from '../support/app';
import { expectConsistentStorage, silenceWarnings } from '../support/faults';

silenceWarnings();

const fail = () => Promise.reject(new Error('disk I/O error'));
const hang = () => new Promise(() => {});

async function withNight(settings = {}) {
  const { phone, app } = await freshApp(settings);
  await addNights(app, [
    nightRecord({ id: 'a', start: new Date(2026, 5, 1), minutes: 40, clips: 2 }),
  ]);
  return { phone, app };
}

async function whileSnoring() {
  const setup = await startedNight();
  await snoreOnce(setup.phone);
  return setup;
}

/** Repeats a scenario with faults at its nth storage operation and those `further` on, for each n. */
async function faultEverywhere({ arrange, act, check, fault = fail, further = [] }) {
  for (let nth = 1; ; nth++) {
    const setup = await arrange();
    const { storage } = setup.phone;
    let seen = 0;
    storage.beforeOperation = (operation) =>
      [0, ...further].includes(++seen - nth) && fault(operation);
    const outcome = await act(setup).catch((error) => error);
    await idle();
    storage.beforeOperation = () => {};
    await check(setup, outcome);
    if (seen < nth) return expect(nth).toBeGreaterThan(1);
  }
}

// One or two further on are the two statements that undo a failed write.
describe.each([[[1]], [[2]], [[2, 4]]])('a failure, and again %j operations later', (further) => {
  test.each([
    ['Delete Night', withNight, ({ app }) => app.nights.remove('a')],
    ['Delete all data', withNight, ({ app }) => app.deleteAllData()],
    [
      'retention',
      () => withNight({ clipRetentionDays: 7 }),
      ({ app }) => app.nights.applyRetention(),
    ],
    [
      'a trim',
      withNight,
      ({ app }) => app.nights.correct('a', { kind: 'trim', asleepSec: 60, wokeSec: null }),
    ],
    ['Start', freshApp, ({ app }) => app.session.start().then(app.session.stop)],
    ['Stop', whileSnoring, ({ app }) => app.session.stop()],
  ])('in %s leaves rows and files in step, and Start working', (_, arrange, act) =>
    faultEverywhere({
      arrange,
      act,
      further,
      async check({ phone, app }) {
        expect(await app.session.start()).toBeNull();
        await expectConsistentStorage(phone, await phone.launch());
      },
    }),
  );
});

describe('one passing failure', () => {
  test('does not fail a launch', () =>
    faultEverywhere({
      arrange: whileSnoring,
      act: ({ phone }) => phone.launch(),
      check: async (_, app) => expect(await app.nights.list(10)).toHaveLength(1),
    }));

  test('does not refuse a Start', () =>
    faultEverywhere({
      arrange: freshApp,
      act: ({ app }) => app.session.start(),
      check: (_, problem) => expect(problem).toBeNull(),
    }));
});

describe('a hang', () => {
  test('anywhere in Stop finds the microphone closed already, and Stop still ends', () =>
    faultEverywhere({
      arrange: whileSnoring,
      fault: hang,
      async act({ phone, app }) {
        void app.session.stop();
        await idle();
        const wasOpen = phone.microphone.listener !== null;
        await phone.wait(30);
        return wasOpen;
      },
      check: ({ app }, wasOpen) => expect([wasOpen, sessionOf(app).phase]).toEqual([false, 'idle']),
    }));

  test('of every file call costs neither the night nor the next Start', async () => {
    const { phone, app } = await whileSnoring();
    phone.storage.beforeOperation = (operation) =>
      /^(list|remove|create) /.test(operation) && hang();
    await Promise.all([app.session.stop(), phone.wait(30)]);
    expect(await app.nights.list(10)).toMatchObject([{ state: 'finished' }]);
    expect(await app.session.start()).toBeNull();
  });
});
