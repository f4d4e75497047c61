import { freshApp } from '../support/app';
import { expectConsistentStorage, silenceWarnings } from '../support/faults';
import { backUp, briefNight, everythingOn, january, phoneWith, restore, twoHalves } from './phones';

silenceWarnings();

const threeNights = () =>
  phoneWith(
    ['a', 'b', 'c'].map((id, day) => briefNight({ id, start: january(day + 1), clips: 2 })),
  );

const SPOILT_SOUND = `UPDATE recording_details SET packed = x'02ffff' WHERE recording_id = 'b'`;
const LOST_SOUND = `DELETE FROM recording_details WHERE recording_id = 'b'`;

test.each([SPOILT_SOUND, LOST_SOUND])(
  'a damaged night is named and marked, and the rest is saved: %s',
  async (damage) => {
    const old = await threeNights();
    old.phone.storage.rows(damage);
    expect(await old.app.transfer.saveBackup({ withClips: true })).toMatchObject({
      nights: 2,
      clips: 4,
      omissions: [{ night: { id: 'b', nightDate: '2027-01-02' }, lacks: 'recording' }],
    });
    expect(await old.app.nights.damaged()).toMatchObject([{ id: 'b' }]);
    expect(await restore(await freshApp(), await backUp(old))).toMatchObject({
      nights: 2,
      clips: 4,
    });
  },
);

test.each([SPOILT_SOUND, LOST_SOUND])(
  'an earlier backup mends a damaged night: %s',
  async (damage) => {
    const own = await threeNights();
    const [original, file] = [await everythingOn(own), await backUp(own)];
    own.phone.storage.rows(damage);
    await own.app.nights.report('b');
    expect(await restore(own, file)).toMatchObject({ nights: 0, updatedNights: 1 });
    expect(await everythingOn(own)).toEqual(original);
  },
);

test('the sound half of a joined night is saved', async () => {
  const [old, fresh] = [await phoneWith(twoHalves({ id: 'a' }, { id: 'b' })), await freshApp()];
  old.phone.storage.rows(SPOILT_SOUND);
  await restore(fresh, await backUp(old));
  expect(await fresh.app.nights.list(9)).toMatchObject([{ id: 'a', snoreMin: 30 }]);
});

test('values that a restore would refuse are never written', async () => {
  const { phone } = await threeNights();
  phone.storage.rows(`UPDATE recordings SET sensitivity = 'hugh' WHERE id = 'b'`);
  phone.storage.rows(`INSERT OR REPLACE INTO settings VALUES ('wakeChime', '"99:99"')`);
  phone.storage.rows(`INSERT INTO trials VALUES ('trial', '{"id":"trial"}')`);
  const file = await backUp({ phone, app: await phone.launch() });
  expect(await restore(await freshApp(), file)).toMatchObject({ nights: 2, trials: 0 });
});

test('a clip that cannot be read is named with its night, and one passing failure costs none', async () => {
  const [old, fresh] = [await threeNights(), await freshApp()];
  old.phone.storage.files.delete('a/0.m4a');
  old.phone.storage.files.set('a/4500.m4a', new Uint8Array(3e6));
  const failsOnce = new Set(['read c/0.m4a']);
  old.phone.storage.beforeOperation = (operation) => {
    if (operation === 'read b/0.m4a' || failsOnce.delete(operation)) throw new Error('I/O error');
  };
  const { omissions } = await old.app.transfer.saveBackup({ withClips: true });
  expect(omissions).toMatchObject(['b', 'a'].map((id) => ({ night: { id }, lacks: 'clip' })));

  expect(await restore(fresh, await backUp(old))).toMatchObject({ nights: 3, clips: 3 });
  await expectConsistentStorage(fresh.phone, fresh.app);
});
