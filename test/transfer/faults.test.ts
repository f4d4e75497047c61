import { freshApp, QUIET, sessionOf, startedNight } from '../support/app';
import { expectConsistentStorage, killAtEveryOperation, silenceWarnings } from '../support/faults';
import { addNights } from '@/tools/simulation/records';
import {
  backUp,
  briefNight,
  everythingOn,
  january,
  restore,
  usedPhone,
  type Installed,
} from './phones';

silenceWarnings();

const ownNight = briefNight({ start: january(4), clips: 1 });
const sharedNight = briefNight({ start: january(5), clips: 3 });
let file: Uint8Array;

beforeAll(async () => {
  const old = await usedPhone();
  await addNights(old.app, [sharedNight]);
  file = await backUp(old);
});

/** It has a night of its own, and one of the backup's with only its first clip. */
async function phoneInUse() {
  const own = await freshApp();
  await addNights(own.app, [ownNight, { ...sharedNight, clips: sharedNight.clips.slice(0, 1) }]);
  return own;
}

async function beforeAndAfter(arrange: () => Promise<Installed>) {
  const own = await arrange();
  const before = await everythingOn(own);
  await restore(own, file);
  return { before, after: await everythingOn(own) };
}

/** Repeats some work with an event at its first storage or file operation, its second, and so on. */
async function* atEveryOperation(
  work: (own: Installed) => Promise<unknown>,
  event: (own: Installed) => unknown,
) {
  for (let nth = 1; ; nth++) {
    const own = await phoneInUse();
    let seen = 0;
    let happening: unknown;
    own.phone.storage.beforeOperation = () => {
      if (++seen === nth) happening = event(own);
    };
    const error = await work(own).then(
      () => null,
      (reason) => reason,
    );
    if (seen < nth) return expect(nth).toBeGreaterThan(5);
    await happening;
    yield { ...own, error };
  }
}

test.each([
  ['an empty app', () => freshApp()],
  ['a phone in use', phoneInUse],
])('a restore into %s, killed at any operation, leaves all or nothing', async (_, arrange) => {
  const { before, after } = await beforeAndAfter(arrange);
  await killAtEveryOperation({
    arrange,
    act: (own) => restore(own, file),
    async check(app, { phone }) {
      expect([before, after]).toContainEqual(await everythingOn({ phone, app }));
      await restore({ phone, app }, file);
      expect(await everythingOn({ phone, app })).toEqual(after);
    },
  });
});

test('storage that fails at any operation leaves all or nothing, and the result says which', async () => {
  const { before, after } = await beforeAndAfter(phoneInUse);
  const fail = () => {
    throw new Error('No space left on device');
  };
  for await (const own of atEveryOperation((own) => restore(own, file), fail)) {
    expect(await everythingOn(own)).toEqual(own.error ? before : after);
  }
});

test('a restore that cannot fit is refused before it writes', async () => {
  const own = await phoneInUse();
  const operations: string[] = [];
  own.phone.storage.freeBytes = 1000;
  own.phone.storage.beforeOperation = (operation) => operations.push(operation);
  await expect(restore(own, file)).rejects.toMatchObject({ problem: 'noSpace' });
  expect(operations.filter((operation) => !operation.startsWith('select'))).toEqual([]);
});

test('Delete all data at any moment of a restore leaves nothing', async () => {
  const runs = atEveryOperation(
    (own) => restore(own, file),
    ({ app }) => app.deleteAllData(),
  );
  for await (const own of runs) {
    const { reports, files, factors } = await everythingOn(own);
    expect([reports.length, files.size, factors.length]).toEqual([0, 0, 6]);
  }
});

test('Delete all data at any moment of a backup leaves a whole file or none', async () => {
  const runs = atEveryOperation(backUp, ({ app }) => app.deleteAllData());
  const whole = await backUp(await phoneInUse());
  for await (const { phone, error } of runs) {
    expect([...phone.documents.saved.values()]).toEqual(error ? [] : [whole]);
  }
});

test('deleting a night at any moment of a restore keeps rows and files in step', async () => {
  const runs = atEveryOperation(
    (own) => restore(own, file),
    ({ app }) => app.nights.remove(sharedNight.facts.id),
  );
  for await (const { phone, app } of runs) await expectConsistentStorage(phone, app);
});

test('a restore gives way to a night that starts at any moment', async () => {
  const runs = atEveryOperation(
    (own) => restore(own, file),
    ({ app }) => app.session.start(),
  );
  for await (const { phone, app, error } of runs) {
    expect(sessionOf(app).phase).toBe('running');
    expect(await app.nights.list(10)).toHaveLength(error?.problem === 'nightRunning' ? 2 : 5);
    await app.session.stop();
    await expectConsistentStorage(phone, app);
  }
});

test('during a night a restore is refused, and a backup leaves that night out', async () => {
  const own = await startedNight();
  await addNights(own.app, [ownNight]);
  await own.phone.hear(QUIET, 20);
  await expect(restore(own, file)).rejects.toMatchObject({ problem: 'nightRunning' });
  expect(await restore(await freshApp(), await backUp(own))).toMatchObject({ nights: 1, clips: 1 });
});

test('progress rises to the end, and cancelling at any step of it changes nothing', async () => {
  const steps: number[] = [];
  await restore(await phoneInUse(), file, { onProgress: (fraction) => steps.push(fraction) });
  expect(steps).toEqual(steps.toSorted());
  expect([steps[0], steps.pop()]).toEqual([0, 1]);

  const own = await phoneInUse();
  const before = await everythingOn(own);
  for (const step of steps) {
    const cancel = new AbortController();
    const onProgress = (fraction: number) => fraction === step && cancel.abort();
    const restoring = restore(own, file, { onProgress, signal: cancel.signal });
    await expect(restoring).rejects.toMatchObject({ problem: 'cancelled' });
    expect(await everythingOn(own)).toEqual(before);
  }
});

test('a backup that fills its folder is removed', async () => {
  const { phone, app } = await phoneInUse();
  const write = jest.fn().mockResolvedValueOnce(undefined).mockRejectedValue(new Error('Full'));
  const discard = jest.fn();
  phone.documents.create = async () => ({ write, discard, close: async () => {} });
  await expect(app.transfer.saveBackup({ withClips: true })).rejects.toThrow('Full');
  expect(discard).toHaveBeenCalledTimes(1);
});
