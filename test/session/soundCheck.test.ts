import { scriptedClassifier } from '../fakes/scriptedClassifier';
import { freshApp, QUIET, sessionOf, tone } from '../support/app';

test('sound check tells at once what it hears, and saves nothing', async () => {
  const { phone, app } = await freshApp();
  phone.createClassifier = async () => scriptedClassifier(() => 'snore', { lateSec: 9 });
  const operations = jest.fn();
  const onReading = jest.fn();
  phone.storage.beforeOperation = operations;

  expect(await app.soundCheck.start(onReading)).toBeNull();
  await phone.hear(QUIET, 5);
  expect(onReading).toHaveBeenLastCalledWith({
    levelDb: expect.closeTo(30),
    thresholdDb: expect.closeTo(38),
    heard: 'quiet',
  });
  await phone.hear(tone(55), 2);
  expect(onReading.mock.lastCall[0]).toMatchObject({ levelDb: expect.closeTo(55), heard: 'snore' });
  await phone.hear(QUIET, 20);
  await app.soundCheck.stop();
  expect(operations).not.toHaveBeenCalled();
  expect(phone.microphone.listener).toBeNull();
});

test('a night takes the microphone from sound check and keeps it', async () => {
  const { phone, app } = await freshApp();
  await Promise.all([app.soundCheck.start(() => {}), app.session.start()]);
  expect(await app.soundCheck.start(() => {})).toBe('microphoneUnavailable');
  await app.soundCheck.stop();
  await phone.hear(QUIET, 3);
  expect(sessionOf(app).night.elapsedSec).toBe(3);
  expect(phone.microphone.openedWhileOpen).toBe(false);
});
