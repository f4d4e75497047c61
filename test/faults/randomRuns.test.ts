import fc from 'fast-check';

import { sumOf } from '@/utils/numbers';

import { idle } from '../fakes/FakePhone';
import { allReports, freshApp, QUIET, sessionOf, snoreOnce, tone } from '../support/app';
import { disown } from '../support/disown';
import { expectConsistentStorage, silenceWarnings } from '../support/faults';

silenceWarnings();

const refusedWhenFull = (phone) => (error) =>
  expect([phone.sawFull, error.message]).toEqual([true, 'database or disk is full']);

/** Storage and the microphone answer a turn later, as on a phone, so steps land inside each other. */
function slowDown(run) {
  const { storage, microphone } = run.phone;
  storage.beforeOperation = () => idle(run.answers++);
  for (const method of ['open', 'close']) {
    const answer = microphone[method].bind(microphone);
    microphone[method] = (listener) => idle(run.answers++).then(() => answer(listener));
  }
}

async function comeToRest(run) {
  for (let seen; seen !== run.answers; await idle().then(idle)) seen = run.answers;
}

const editLastNight =
  (edit) =>
  ({ phone, app }) =>
    void app.nights
      .list(1)
      .then(([night]) => night && edit(app, night.id))
      .catch(refusedWhenFull(phone));

// Those that do not return their promise overlap with whatever comes next.
const ACTIONS = {
  start: ({ app }) => app.session.start(),
  tapStart: ({ app }) => void app.session.start(),
  tapStop: ({ app }) => void app.session.stop(),
  surfaceStart: ({ phone }) => void phone.tap('start'),
  surfaceStop: ({ phone }) => void phone.tap('stop'),
  staleStart: ({ phone }) => phone.tap('start', 900),
  soundCheck: ({ app }) => void app.soundCheck.start(() => {}).then(app.soundCheck.stop),
  snore: ({ phone }) => snoreOnce(phone),
  quiet: ({ phone }) => phone.hear(QUIET, 8),
  blocked: ({ phone }) => phone.hearLate(QUIET, ...Array(4).fill(tone(60))),
  suspended: ({ phone }) => phone.advance(20),
  call: ({ phone }) => phone.microphone.listener?.onBusy(),
  gap: ({ phone }) => phone.wait(6),
  longGap: ({ phone }) => phone.wait(30_000, 30_000),
  revoke: ({ phone }) => void (phone.microphonePermission = 'denied'),
  fillFiles: ({ phone }) => void (phone.storage.filesFull = true),
  fillDatabase: ({ phone }) => void (phone.sawFull = phone.storage.databaseFull = true),
  mend({ phone }) {
    phone.microphonePermission = 'granted';
    phone.storage.filesFull = phone.storage.databaseFull = false;
    phone.foreground.call();
  },
  deleteAll: ({ phone, app }) => void app.deleteAllData().catch(refusedWhenFull(phone)),
  deleteNight: editLastNight((app, id) => app.nights.remove(id)),
  notMySnore: editLastNight((app, id) => disown(app, id, { startSec: 3, durationSec: 9 })),
  async relaunch(run) {
    await comeToRest(run);
    run.app = await run.phone.launch();
  },
  async inspect(run) {
    await comeToRest(run);
    const { phone, app } = run;
    const { phase, night, savePending } = sessionOf(app);
    const running = phase === 'running';
    expect(['idle', 'running']).toContain(phase);
    expect([night, phone.microphone.listener, phone.surfaces.liveStatus].map(Boolean)).toEqual([
      running,
      running,
      running,
    ]);
    expect(phone.microphone.openedWhileOpen).toBe(false);
    const active = phone.storage.rows('SELECT id FROM recordings WHERE ended_at IS NULL');
    expect(active).toHaveLength(running || savePending ? 1 : 0);
  },
};

test('whatever happens, no night is doubled or stuck and the microphone is released', async () => {
  const steps = fc.array(
    fc.constantFrom(...Object.keys(ACTIONS), 'start', 'snore', 'mend', 'inspect'),
    { minLength: 1, maxLength: 30, size: 'max' },
  );
  const property = fc.asyncProperty(steps, fc.boolean(), async (names, isSlow) => {
    const run = { ...(await freshApp({ chimesOn: true, wakeChime: '07:00' })), answers: 0 };
    if (isSlow) slowDown(run);
    for (const name of [...names, 'inspect', 'mend', 'tapStop', 'inspect'])
      await ACTIONS[name](run);
    expect(sessionOf(run.app)).toMatchObject({ phase: 'idle', savePending: false });
    expect(run.phone.notifier.scheduled.size + run.phone.heartbeats.size).toBe(0);
    await expectConsistentStorage(run.phone, run.app);
    for (const { listenedSec, gaps, elapsedSec, night } of await allReports(run.app)) {
      expect(night.snoreMin * 60).toBeLessThanOrEqual(listenedSec + 1e-6);
      expect(listenedSec + sumOf(gaps, (gap) => gap.durationSec)).toBeLessThan(elapsedSec + 0.01);
    }
    run.phone.storage.database.close();
  });
  await fc.assert(property, { seed: 8, numRuns: 300 });
});
