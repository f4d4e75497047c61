import { QUIET, stopAndReport } from '../support/app';
import { appWith, recordingAt } from './support';

const january = (day, hour) => +new Date(2027, 0, day, hour);

async function tagsOfRecording({ phone, app }, seconds = 3) {
  await app.session.start();
  await phone.hear(QUIET, seconds);
  return (await stopAndReport(app)).night.factorIds;
}

async function plannedAt(nowMs, ...recordings) {
  const setup = await appWith(...recordings);
  setup.phone.nowMs = nowMs;
  await setup.app.tonightTags.set(['alcohol']);
  setup.phone.advance(1);
  return setup;
}

test.each([
  ['that evening', [7, 21], [7, 23], ['alcohol']],
  ['after midnight', [7, 21], [8, 3], ['alcohol']],
  ['five days later', [7, 21], [12, 23], []],
  ['the next evening', [8, 1], [8, 22], []],
  ['the evening after a morning’s plan', [7, 9], [7, 23], ['alcohol']],
  ['the morning after a morning’s plan', [7, 8], [8, 8], []],
])('planned tags, and a start %s', async (_, planned, started, tags) => {
  const setup = await plannedAt(january(...planned));
  setup.phone.nowMs = january(...started);
  expect(await setup.app.tonightTags.get()).toEqual(tags);
  expect(await tagsOfRecording(setup)).toEqual(tags);
});

test('a nap and a false start leave the tags for the real night, which uses them up', async () => {
  const setup = await plannedAt(january(6, 14), recordingAt(23, 480));
  await tagsOfRecording(setup, 1801);
  setup.phone.nowMs = january(6, 23);
  await tagsOfRecording(setup);
  expect(await tagsOfRecording(setup, 1801)).toEqual(['alcohol']);
  expect(await (await setup.phone.launch()).tonightTags.get()).toEqual([]);
});

test('a running night can be tagged, and keeps that through its saves and a kill', async () => {
  const { phone, app } = await plannedAt(january(7, 22));
  await app.session.start();
  await app.tonightTags.set(['lateMeal']);
  await phone.hear(QUIET, 40);
  expect(await app.tonightTags.get()).toEqual(['lateMeal']);
  expect(await (await phone.launch()).nights.last()).toMatchObject({ factorIds: ['lateMeal'] });
});

test('a factor that is planned and then hidden is not put on the night', async () => {
  const setup = await plannedAt(january(7, 22));
  await setup.app.factors.setHidden('alcohol', true);
  expect(await tagsOfRecording(setup)).toEqual([]);
});

test('an every-night factor that was taken off stays off after a restart, for that night only', async () => {
  const setup = await appWith();
  await setup.app.factors.setEveryNight('mouthTape', true);
  await setup.app.session.start();
  await setup.phone.wait(7.5 * 3600, 1800);
  await setup.app.tonightTags.set([]);
  await tagsOfRecording(setup, 1801);
  expect(await tagsOfRecording(setup)).toEqual([]);
  setup.phone.nowMs = january(8, 23);
  expect(await tagsOfRecording(setup)).toEqual(['mouthTape']);
});

test('tags put on a running nap do not reach that evening’s night', async () => {
  const { phone, app } = await appWith(recordingAt(23, 480));
  phone.nowMs = january(6, 14);
  await app.session.start();
  await phone.hear(QUIET, 5);
  await app.tonightTags.set(['backSleeping']);
  expect((await stopAndReport(app)).night).toMatchObject({
    isNap: true,
    factorIds: ['backSleeping'],
  });
  expect(await app.tonightTags.get()).toEqual([]);
});
