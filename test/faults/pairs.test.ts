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

const deleteAll = ({ app }) => app.deleteAllData();
const trim = { kind: 'trim', asleepSec: 60, wokeSec: null };

// One and two further on are the statements that undo a failed write.
test.each([
  ['Delete Night', [2], withNight, ({ app }) => app.nights.remove('a')],
  ['Delete all data', [1], withNight, deleteAll],
  ['Delete all data', [2, 4], withNight, deleteAll],
  [
    'retention',
    [2],
    () => withNight({ clipRetentionDays: 7 }),
    ({ app }) => app.nights.applyRetention(),
  ],
  ['a trim', [1], withNight, ({ app }) => app.nights.correct('a', trim)],
  ['Start', [2], freshApp, ({ app }) => app.session.start()],
  ['Stop', [2], whileSnoring, ({ app }) => app.session.stop()],
])(
  'failures anywhere in %s, and %j further on, leave storage whole and Start working',
  (_, further, arrange, act) =>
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
