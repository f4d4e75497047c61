import { addNights } from '@/tools/simulation/records';

import { appWith, recordingAt, snoring } from './support';

const trim = (asleepHours, wokeHours) => ({
  kind: 'trim',
  asleepSec: asleepHours && asleepHours * 3600,
  wokeSec: wokeHours && wokeHours * 3600,
});

/** Eight hours of sleep from 11 PM, and five more of an empty room. */
function forgottenUntilNoon() {
  const recording = recordingAt(23, 780);
  recording.measurements.episodes = recordingAt(23, 480, snoring(144, 46.5)).measurements.episodes;
  return recording;
}

test('"I woke at" shows the new score first, saves it, and can be undone', async () => {
  const { phone, nights, ids } = await appWith(forgottenUntilNoon());
  const whole = await nights.report(ids[0]);
  const preview = await nights.preview(whole.night, trim(null, 8));
  expect([(await nights.last()).score, preview.night.score]).toEqual([46, 69]);

  await nights.correct(ids[0], trim(null, 8));
  expect(await nights.report(ids[0])).toEqual(preview);
  expect(preview).toMatchObject({
    night: { listenedMin: 480, wokeSec: 28_800 },
    awake: [{ durationSec: 18_000 }],
  });
  expect(phone.surfaces.widget.score).toBe(69);

  await nights.correct(ids[0], trim(null, null));
  expect(await nights.report(ids[0])).toEqual(whole);
});

test('"I fell asleep at" takes off only time that was listened to, and keeps the clips', async () => {
  const recording = recordingAt(23, 240, { delayMin: 15, episodes: 4, episodeSec: 600, clips: 4 });
  recording.measurements.episodes.shift();
  recording.clips.shift();
  Object.assign(recording.measurements, {
    listenedSec: 220 * 60,
    gaps: [{ startSec: 600, durationSec: 600, reason: 'microphoneBusy' }],
  });
  const { phone, nights, ids } = await appWith(recording);
  await nights.correct(ids[0], trim(65 / 60, null));
  expect(await nights.report(ids[0])).toMatchObject({
    night: { listenedMin: 175, snoreMin: 25 },
    clips: [{}, {}],
  });
  await phone.launch();
  expect(phone.storage.files.size).toBe(3);
});

test('a part that is trimmed away whole stays in its night', async () => {
  const { nights, ids } = await appWith(recordingAt(22, 480), recordingAt(31, 60, snoring(30)));
  await nights.correct(ids[0], trim(null, 5));
  expect(await nights.list(10)).toMatchObject([
    { recordingCount: 2, listenedMin: 300, score: 0, wokeSec: 18_000 },
  ]);
  await expect(nights.correct(ids[0], trim(8.2, 8.8))).rejects.toThrow(RangeError);
  await expect(nights.correct(ids[0], trim(3, 2))).rejects.toThrow(RangeError);
});

test('a nap does not join a night that the user woke from hours before', async () => {
  const { app, nights, ids } = await appWith(forgottenUntilNoon());
  await nights.correct(ids[0], trim(null, 8));
  await addNights(app, [recordingAt(36.25, 35)]);
  expect(await nights.list(10)).toMatchObject([{ isNap: true }, { score: 69 }]);
});

test('a waking time outlives a doze that joins, and a change to the other end', async () => {
  const { app, nights, ids } = await appWith(recordingAt(23, 480));
  await nights.correct(ids[0], trim(null, 7));
  await addNights(app, [recordingAt(31.5, 60)]);
  await nights.correct(ids[0], trim(1, null));
  expect(await nights.list(10)).toMatchObject([{ listenedMin: 420 }]);
});

test('a part that was trimmed away is whole again when it is split off', async () => {
  const { nights, ids } = await appWith(recordingAt(22, 480), recordingAt(31, 60));
  await nights.correct(ids[0], trim(null, 5));
  await nights.correct(ids[0], { kind: 'split', recordingId: ids[1] });
  expect(await nights.list(10)).toMatchObject([{ listenedMin: 60 }, { listenedMin: 300 }]);
});
