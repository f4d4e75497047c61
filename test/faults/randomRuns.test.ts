import fc from 'fast-check';

import { idle } from '../fakes/FakePhone';
import { freshApp, QUIET, sessionOf, snoreOnce } from '../support/app';
import { expectConsistentStorage, silenceWarnings } from '../support/faults';

silenceWarnings();

const refusedWhenFull = (phone) => (error) =>
  expect([phone.sawFull, error.message]).toEqual([true, 'database or disk is full']);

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
  async relaunch(run) {
    await idle();
    run.app = await run.phone.launch();
  },
  async inspect({ phone, app }) {
    await idle();
    const { phase, night, savePending } = sessionOf(app);
    const running = phase === 'running';
    expect(['idle', 'running']).toContain(phase);
    expect([night, phone.microphone.listener, phone.surfaces.liveStatus].map(Boolean)).toEqual([
      running,
      running,
      running,
    ]);
    expect(phone.microphone.openedWhileOpen).toBe(false);
    const active = phone.storage.rows('SELECT id FROM nights WHERE ended_at IS NULL');
    expect(active).toHaveLength(running || savePending ? 1 : 0);
  },
};

test('whatever happens, no night is doubled or stuck and the microphone is released', async () => {
  const steps = fc.array(
    fc.constantFrom(...Object.keys(ACTIONS), 'start', 'snore', 'mend', 'inspect'),
    { minLength: 1, maxLength: 30, size: 'max' },
  );
  const property = fc.asyncProperty(steps, async (names) => {
    const run = await freshApp({ chimesOn: true, wakeChime: '07:00' });
    for (const name of [...names, 'inspect', 'mend', 'tapStop', 'inspect'])
      await ACTIONS[name](run);
    expect(sessionOf(run.app)).toMatchObject({ phase: 'idle', savePending: false });
    expect(run.phone.notifier.scheduled.size + run.phone.ticks.size).toBe(0);
    await expectConsistentStorage(run.phone, run.app);
    run.phone.storage.database.close();
  });
  await fc.assert(property, { seed: 8, numRuns: 300 });
});
