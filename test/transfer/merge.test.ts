import { addNights, nightRecord } from '@/tools/simulation/records';

import { allReports, freshApp, lastReport } from '../support/app';
import {
  backUp,
  everythingOn,
  january,
  NOTHING_RESTORED,
  phoneWith,
  restore,
  storeTrial,
  trialsOf,
  twoHalves,
  usedPhone,
} from './phones';

/** A new phone that has restored an old one's nights, and a way to restore from it again. */
async function oldAndNew(records = [nightRecord({ id: 'night', clips: 2 })]) {
  const [old, own] = [await phoneWith(records), await freshApp()];
  async function restoreAgain() {
    const file = await backUp(old);
    const restored = await restore(own, file);
    const once = await everythingOn(own);
    expect(await restore(own, file)).toEqual(NOTHING_RESTORED);
    expect(await everythingOn(own)).toEqual(once);
    return restored;
  }
  await restoreAgain();
  return { old, own, restoreAgain };
}

test('a backup restored into an empty app equals the original, clips included', async () => {
  const [old, fresh] = [await usedPhone(), await freshApp({ chimesOn: true })];
  expect(await restore(fresh, await backUp(old))).toEqual({
    ...NOTHING_RESTORED,
    nights: 3,
    clips: 3,
    trials: 1,
    changedFactors: true,
    changedSettings: true,
  });

  const original = await everythingOn(old);
  expect(await everythingOn(fresh)).toEqual(original);
  expect(await everythingOn({ ...fresh, app: await fresh.phone.launch() })).toEqual(original);
});

test('a backup brings everything back after Delete all data, but for planned tags', async () => {
  const own = await usedPhone();
  const original = await everythingOn(own);
  await own.app.tonightTags.set(['lateMeal']);
  const file = await backUp(own);
  await own.app.deleteAllData();
  await restore(own, file);
  expect(await everythingOn(own)).toEqual(original);
});

test('restoring again adds nothing and undoes no edit', async () => {
  const [file, fresh] = [await backUp(await usedPhone()), await freshApp()];
  await restore(fresh, file);
  const { nights, factors, settings } = fresh.app;
  const { night, clips } = (await allReports(fresh.app)).at(-1)!;
  await nights.setNote(night.id, '');
  await nights.setFactors(night.id, ['congestion']);
  await nights.correct(night.id, { kind: 'trim', asleepSec: null, wokeSec: null });
  await nights.correct(night.id, {
    kind: 'claim',
    stretch: { startSec: 0, durationSec: 20 },
    isOwn: false,
  });
  await nights.dropClips([clips[0]!]);
  await nights.setStarred(clips[1]!, false);
  await factors.edit('alcohol', { name: 'Alcohol', icon: 'wine' });
  await factors.setHidden('mouthTape', false);
  await settings.update({ delayMin: 0, rememberedVoices: { own: [], others: [] } });
  const edited = await everythingOn(fresh);

  expect(await restore(fresh, file)).toEqual(NOTHING_RESTORED);
  expect(await everythingOn(fresh)).toEqual(edited);
});

describe('a night that is on both phones', () => {
  test('gains the note, tag and star that the old phone added since', async () => {
    const { old, own, restoreAgain } = await oldAndNew();
    await old.app.nights.setNote('night', 'A cold\n\nand a late train');
    await old.app.nights.setFactors('night', ['congestion']);
    await old.app.nights.setStarred((await lastReport(old.app)).clips[0]!, true);

    expect(await restoreAgain()).toEqual({ ...NOTHING_RESTORED, updatedNights: 1 });
    expect(await lastReport(own.app)).toEqual(await lastReport(old.app));
  });

  test.each([
    ['New pillow', 'ill', 'New pillow\nill'],
    ['not tired', 'tired', 'not tired\ntired'],
    ['No', 'Nose blocked', 'No\nNose blocked'],
    ['A cold', 'A cold, and wine', 'A cold, and wine'],
    ['A cold, and wine', 'A cold', 'A cold, and wine'],
    ['Hotel\nNoisy', 'Hotel\nWarm', 'Hotel\nNoisy\nWarm'],
    ['a'.repeat(500), '😴'.repeat(500), `${'a'.repeat(500)}\n${'😴'.repeat(500)}`],
  ])(
    'keeps both notes (%#), which a further backup carries whole',
    async (ours, theirs, merged) => {
      const { old, own, restoreAgain } = await oldAndNew();
      await own.app.nights.setNote('night', ours);
      await old.app.nights.setNote('night', theirs);
      await restoreAgain();

      const third = await freshApp();
      await restore(third, await backUp(own));
      expect((await lastReport(third.app)).night.note).toBe(merged);
    },
  );

  test('takes newer corrections on top of its own, and none that it has taken back', async () => {
    const { old, own, restoreAgain } = await oldAndNew();
    await own.app.nights.correct('night', { kind: 'trim', asleepSec: 600, wokeSec: 20_000 });
    old.phone.advance(60);
    await old.app.nights.correct('night', { kind: 'trim', asleepSec: null, wokeSec: 25_000 });
    await old.app.nights.correct('night', { kind: 'leaveOut', leftOut: true });
    await restoreAgain();
    const { night } = await lastReport(own.app);
    expect(night).toMatchObject({ asleepSec: 600, wokeSec: 25_000, leftOut: true });

    own.phone.advance(120);
    await own.app.nights.correct('night', { kind: 'leaveOut', leftOut: false });
    expect(await restoreAgain()).toEqual(NOTHING_RESTORED);
  });

  test('gains an older trim beside its newer "Not my snore", and follows its later undoing', async () => {
    const { old, own, restoreAgain } = await oldAndNew();
    await old.app.nights.correct('night', { kind: 'trim', asleepSec: null, wokeSec: 28_000 });
    own.phone.advance(60);
    await own.app.nights.correct('night', {
      kind: 'claim',
      stretch: { startSec: 0, durationSec: 20 },
      isOwn: false,
    });
    expect(await restoreAgain()).toMatchObject({ updatedNights: 1 });
    expect((await lastReport(own.app)).night).toMatchObject({ wokeSec: 28_000, snoreMin: 3 });

    old.phone.advance(120);
    await old.app.nights.correct('night', { kind: 'trim', asleepSec: null, wokeSec: null });
    await restoreAgain();
    expect((await lastReport(own.app)).night).toMatchObject({ wokeSec: null, snoreMin: 3 });
  });
});

describe('a joined night', () => {
  test('counts once in what a backup and a restore say', async () => {
    const [old, own] = [await phoneWith(twoHalves()), await freshApp()];
    expect(await old.app.transfer.saveBackup({ withClips: true })).toMatchObject({ nights: 1 });
    expect(await restore(own, await backUp(old))).toMatchObject({ nights: 1, updatedNights: 0 });
  });

  test('is no new night when its second half arrives', async () => {
    const [first, second] = twoHalves();
    const { old, own, restoreAgain } = await oldAndNew([first!]);
    await addNights(old.app, [second!]);
    expect(await restoreAgain()).toMatchObject({ nights: 0, updatedNights: 1 });
    expect(await own.app.nights.list(9)).toMatchObject([{ snoreMin: 60, recordingCount: 2 }]);
  });

  test('repeats no line of a note that was edited as one', async () => {
    const { old, own, restoreAgain } = await oldAndNew(
      twoHalves({ id: 'night', note: 'Up at 2' }, { note: 'Cold' }),
    );
    await old.app.nights.setNote('night', 'Up at 2\nCold\nTired');
    await restoreAgain();
    expect((await lastReport(own.app)).night.note).toBe('Up at 2\nTired\nCold');
  });
});

describe('a trial', () => {
  const answer = {
    recordingId: 'night',
    withFactor: true,
    answeredAt: january(6, 7).toISOString(),
  };

  test('that went on at the old phone goes on here, unless it was stopped here', async () => {
    const { old, own, restoreAgain } = await oldAndNew();
    await storeTrial(old.app);
    await restoreAgain();
    await storeTrial(old.app, { nights: [answer] });
    expect(await restoreAgain()).toMatchObject({ trials: 1 });
    expect(await trialsOf(own.app)).toEqual(await trialsOf(old.app));

    await storeTrial(own.app, { endedAt: answer.answeredAt, stoppedEarly: true });
    expect(await restoreAgain()).toEqual(NOTHING_RESTORED);
  });

  test('arrives stopped where another is running', async () => {
    const { old, own, restoreAgain } = await oldAndNew();
    await storeTrial(own.app, { id: 'own', factorId: 'mouthTape' });
    await storeTrial(old.app, { nights: [answer] });
    await restoreAgain();
    const trials = await trialsOf(own.app);
    expect(trials.filter(({ endedAt }) => !endedAt)).toMatchObject([{ id: 'own' }]);
    expect(trials.filter(({ stoppedEarly }) => stoppedEarly)).toMatchObject([{ nights: [answer] }]);
  });
});
