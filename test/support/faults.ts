import { totalsOf } from '@/detection/score';
import type { OpenApp } from '@/services';

import type { FakePhone } from '../fakes/FakePhone';
import { allReports } from './app';

/** Totals agree with the episodes, no row lacks its whole file, and no file lacks its row. */
export async function expectConsistentStorage(phone: FakePhone, app: OpenApp) {
  const reports = await allReports(app);
  for (const report of reports) expect(report.night).toMatchObject(totalsOf(report));
  expect(await app.nights.list(10_000)).toEqual(reports.map(({ night }) => night));
  const referenced = reports
    .flatMap(({ clips, uncountedClips }) => [...clips, ...uncountedClips])
    .map((c) => [c.filePath, c.sizeBytes]);
  const onDisk = [...phone.storage.files].map(([path, bytes]) => [path, bytes.length]);
  expect(onDisk.sort()).toEqual(referenced.sort());
  for (const table of ['recordings', 'recording_details']) {
    expect(phone.storage.rows(`SELECT count(*) FROM ${table}`)).toEqual([
      [reports.flatMap(({ recordings }) => recordings).length],
    ]);
  }
}

/** Runs `act`, killing the app at its nth storage operation. Says whether it got that far. */
export async function killAtOperation(phone: FakePhone, nth: number, act: () => Promise<unknown>) {
  const killed = new Promise<boolean>((resolve) => {
    let seen = 0;
    phone.storage.beforeOperation = () => {
      if (++seen < nth) return;
      phone.kill();
      resolve(true);
    };
  });
  const wasKilled = await Promise.race([killed, act().then(() => false)]);
  phone.storage.beforeOperation = () => {};
  return wasKilled;
}

/**
 * Repeats a scenario with a kill at its first storage or file operation, then its second, and so
 * on until it completes. Each relaunch must find storage consistent and pass `check`.
 */
export async function killAtEveryOperation<Setup extends { phone: FakePhone }>(scenario: {
  arrange(): Promise<Setup>;
  act(setup: Setup): Promise<unknown>;
  check(relaunched: OpenApp, setup: Setup, wasKilled: boolean): unknown;
}) {
  for (let nth = 1; ; nth++) {
    const setup = await scenario.arrange();
    const wasKilled = await killAtOperation(setup.phone, nth, () => scenario.act(setup));
    const relaunched = await setup.phone.launch();
    await expectConsistentStorage(setup.phone, relaunched);
    await scenario.check(relaunched, setup, wasKilled);
    if (!wasKilled) return expect(nth).toBeGreaterThan(1);
  }
}

/** For suites that cause failures on purpose, which the app logs. */
export function silenceWarnings() {
  beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation(() => {}));
  afterEach(() => void jest.restoreAllMocks());
}
