import { answerOf, isConcluded } from '@/services/soundCheck/answer';

import { scriptedClassifier } from '../fakes/scriptedClassifier';
import { freshApp, QUIET, sessionOf, tone } from '../support/app';

/** A check that has learned the room. Its classifier would wait 9 s at night. */
async function startedCheck(roomDb = 30, script = () => 'snore') {
  const { phone, app } = await freshApp();
  phone.createClassifier = async () => scriptedClassifier(script, { lateSec: 9 });
  const readings = [];
  expect(await app.soundCheck.start((reading) => readings.push(reading))).toBeNull();
  await phone.hear(tone(roomDb), 4);
  const answer = (sensitivity = 'medium', hasEnded = false) =>
    answerOf(readings.at(-1), sensitivity, hasEnded);
  return { phone, app, readings, answer };
}

test('one snore gives an answer at once, which lasts, and nothing is saved', async () => {
  const script = ({ startSec }) => (startSec < 4.5 ? 'snore' : 'other');
  const { phone, app, readings, answer } = await startedCheck(30, script);
  const operations = (phone.storage.beforeOperation = jest.fn());
  const heard = { outcome: 'heard', overRoomDb: 25, advice: null, betterSensitivity: null };
  expect(answer()).toBeNull();
  await phone.hear(tone(55.5));
  await phone.hear(QUIET, 2);
  expect(answer()).toMatchObject(heard);
  expect(isConcluded(readings.at(-1), 'medium')).toBe(false);
  await phone.hear(QUIET, 3);
  expect(isConcluded(readings.at(-1), 'medium')).toBe(true);
  expect([...new Set(readings.map((each) => each.heard))]).toEqual(['learning', 'quiet', 'snore']);
  await phone.hear(tone(70), 4);
  expect(answer()).toMatchObject(heard);

  await app.soundCheck.stop();
  expect(operations).not.toHaveBeenCalled();
  expect(phone.microphone.listener).toBeNull();
});

test('a lone snore is heard, though a night would wait for more', async () => {
  const { phone, app } = await freshApp();
  const classify = async ({ startSec }) => [
    { startSec, snore: 0.2, snoreAlone: 0.9, breathing: 0, other: 0.8 },
  ];
  phone.createClassifier = async () => ({ ...scriptedClassifier(() => 'other'), classify });
  const onReading = jest.fn();
  await app.soundCheck.start(onReading);
  await phone.hear(QUIET, 4);
  await phone.hear(tone(55));
  expect(answerOf(onReading.mock.lastCall[0], 'medium', false).outcome).toBe('heard');
});

test.each([
  [30, 38.5, 'medium', 'barelyHeard', 'closer', 'high'],
  [30, 37.5, 'medium', 'tooFaint', 'closer', 'high'],
  [30, 37.5, 'high', 'barelyHeard', 'closer', null],
  [30, 43, 'low', 'barelyHeard', 'closer', 'medium'],
  [35, 38, 'medium', 'nothing', 'closer', 'high'],
  [48, 50, 'medium', 'nothing', 'awayFromNoise', 'high'],
  [48, 70, 'medium', 'heard', 'awayFromNoise', 'high'],
])('in a %d dB room, a %d dB snore at %s is "%s"', async (roomDb, db, sensitivity, ...expected) => {
  const { phone, answer } = await startedCheck(roomDb);
  await phone.hear(tone(db));
  await phone.hear(tone(roomDb), 10);
  const { outcome, advice, betterSensitivity } = answer(sensitivity);
  expect([outcome, advice, betterSensitivity]).toEqual(expected);
});

test('a check that is stopped early answers too, unless a call had the microphone', async () => {
  const { phone, answer } = await startedCheck(30, () => 'other');
  await phone.hear(tone(60));
  expect(answer()).toBeNull();
  expect(answer('medium', true)).toMatchObject({ outcome: 'notASnore', betterSensitivity: null });
  phone.microphone.listener.onBusy();
  expect(answer('medium', true)).toBeNull();
});

test('a try from a new spot replaces the answer', async () => {
  const { phone, answer } = await startedCheck();
  await phone.hear(tone(40));
  await phone.hear(QUIET, 10);
  await phone.hear(tone(36.5));
  await phone.hear(QUIET, 2);
  expect(answer()).toMatchObject({ outcome: 'tooFaint', overRoomDb: 6 });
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
