import { allReports, freshApp } from '../support/app';
import { expectConsistentStorage } from '../support/faults';
import {
  backUp,
  briefNight,
  everythingOn,
  NOTHING_RESTORED,
  phoneWith,
  restore,
  settingsOf,
  usedPhone,
} from './phones';

describe('clips', () => {
  test('come to nights that were restored without', async () => {
    const [old, fresh] = [await usedPhone(), await freshApp()];
    expect(await restore(fresh, await backUp(old, false))).toMatchObject({ nights: 3, clips: 0 });
    expect(fresh.phone.storage.files.size).toBe(0);

    expect(await restore(fresh, await backUp(old))).toEqual({ ...NOTHING_RESTORED, clips: 3 });
    expect(await everythingOn(fresh)).toEqual(await everythingOn(old));
  });

  test('stay away where part of their snoring was disowned here', async () => {
    const [old, fresh] = [await usedPhone(), await freshApp()];
    await restore(fresh, await backUp(old, false));
    const { night } = (await allReports(fresh.app)).at(-1)!;
    const stretch = { startSec: 5, durationSec: 5 };
    await fresh.app.nights.correct(night.id, { kind: 'claim', stretch, isOwn: false });

    expect(await restore(fresh, await backUp(old))).toMatchObject({ clips: 2 });
    await expectConsistentStorage(fresh.phone, fresh.app);
  });

  test("are not deleted by the backup's Keep clips, which is only offered", async () => {
    const old = await phoneWith([briefNight({ clips: 2 })], {
      clipRetentionDays: 7,
      delayMin: 30,
      sensitivity: 'high',
    });
    const own = await freshApp({ sensitivity: 'low' });
    own.phone.advance(30 * 86_400);
    expect(await restore(own, await backUp(old))).toMatchObject({ offeredRetentionDays: 7 });

    expect(settingsOf(await own.phone.launch())).toMatchObject({
      clipRetentionDays: null,
      sensitivity: 'low',
      delayMin: 30,
    });
    expect(own.phone.storage.files.size).toBe(2);
  });

  test("of another sleeper are not given up for the backup's sake", async () => {
    const own = await phoneWith([briefNight({ clips: 1 })]);
    await restore(own, await backUp(await freshApp({ keepsOthersClips: false })));
    expect(settingsOf(own.app).keepsOthersClips).toBe(true);
  });

  test('of another sleeper stay away from a phone that keeps none, unless they are starred', async () => {
    const night = briefNight({ clips: 3 });
    night.measurements.episodes.forEach((episode, at) => (episode.voice = at === 0 ? 1 : 2));
    night.clips[2]!.starred = true;
    night.corrections = { ...night.corrections, voiceChoice: { own: [1], byUser: true } };
    const [file, own] = [
      await backUp(await phoneWith([night])),
      await freshApp({ keepsOthersClips: false }),
    ];
    expect(await restore(own, file)).toMatchObject({ clips: 2 });
    expect(await restore(own, file)).toEqual(NOTHING_RESTORED);
    await expectConsistentStorage(own.phone, own.app);
  });
});
