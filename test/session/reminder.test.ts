import { idle } from '../fakes/FakePhone';
import { freshApp, startedNight } from '../support/app';
import { silenceWarnings } from '../support/faults';

silenceWarnings();

// The fake phone's clock starts on the 7th at 23:00.
const HALF_PAST = { bedtimeReminder: '23:30' };

async function daysRemindedWithin(phone, days) {
  await idle();
  phone.advance(days * 24 * 3600);
  return phone.notifier.reminded.splice(0).map((time) => time.getDate());
}

test('the reminder is off by default, and comes daily while it is on', async () => {
  const { phone, app } = await freshApp();
  expect(await daysRemindedWithin(phone, 1)).toEqual([]);
  await app.settings.update(HALF_PAST);
  expect(await daysRemindedWithin(phone, 2)).toEqual([8, 9]);
  await app.deleteAllData();
  expect(await daysRemindedWithin(phone, 2)).toEqual([]);
});

test.each([
  ['Stop', (_, app) => app.session.stop()],
  ['a kill', (phone) => phone.kill()],
])('it is silent during a night, and returns after %s', async (_, end) => {
  const { phone, app } = await startedNight(HALF_PAST);
  await phone.wait(3600, 600);
  await end(phone, app);
  expect(await daysRemindedWithin(phone, 2)).toEqual([8, 9]);
});

test('a false start does not cost that evening its reminder', async () => {
  const { phone, app } = await startedNight(HALF_PAST);
  await app.session.stop();
  expect(await daysRemindedWithin(phone, 1)).toEqual([7]);
});

test.each([
  [
    'notifications were off',
    (notifier) => jest.spyOn(notifier, 'permission').mockResolvedValue('denied'),
  ],
  [
    'scheduling threw',
    (notifier) => jest.spyOn(notifier, 'setReminder').mockRejectedValue(new Error()),
  ],
])('it is set when the app is next opened if %s', async (_, spoil) => {
  const { phone, app } = await freshApp();
  const fault = spoil(phone.notifier);
  await app.settings.update(HALF_PAST);
  expect(await daysRemindedWithin(phone, 1)).toEqual([]);
  fault.mockRestore();
  phone.foreground.call();
  expect(await daysRemindedWithin(phone, 1)).toEqual([8]);
});
