import { allReports, freshApp, QUIET, startedNight, stopAndReport } from '../support/app';
import { setTimeZone } from '../support/timeZone';

const startAt = (time, settings = {}) =>
  startedNight(settings, (phone) => (phone.nowMs = Date.parse(time)));
const WAKE_AT_SEVEN = { chimesOn: true, wakeChime: '07:00' };

beforeEach(() => setTimeZone('America/New_York'));

test.each([
  ['forward', '2027-03-14T01:59:00-05:00', '2027-03-13', -300, '2027-03-14T07:00:00-04:00'],
  ['back', '2027-11-07T01:59:00-04:00', '2027-11-06', -240, '2027-11-07T07:00:00-05:00'],
])('clocks going %s change no duration', async (_, start, nightDate, utcOffsetMin, wake) => {
  const { phone, app } = await startAt(start, WAKE_AT_SEVEN);
  await phone.hear(QUIET, 120);
  expect(phone.notifier.scheduled.get('wake').time).toEqual(new Date(wake));
  expect(await stopAndReport(app)).toMatchObject({
    elapsedSec: 120,
    night: { nightDate, utcOffsetMin },
  });
});

test('a wake time in the repeated hour rings once', async () => {
  const { phone } = await startAt('2027-11-07T01:29:00-04:00', {
    chimesOn: true,
    wakeChime: '01:30',
  });
  await phone.hear(QUIET, 70);
  await phone.wait(3540, 60);
  await phone.hear(QUIET, 70);
  expect(phone.notifier.fired.filter(({ id }) => id === 'wake')).toHaveLength(1);
});

test('a new time zone moves the wake chime, but not the date or the offset', async () => {
  const { phone, app } = await startAt('2027-01-07T23:00:00-05:00', WAKE_AT_SEVEN);
  setTimeZone('Europe/Paris');
  await phone.hear(QUIET, 5);
  expect(phone.notifier.scheduled.get('wake').time).toEqual(new Date('2027-01-08T07:00:00+01:00'));
  expect((await stopAndReport(app)).night).toMatchObject({
    nightDate: '2027-01-07',
    utcOffsetMin: -300,
  });
});

test.each([-20, 20])(
  'setting the clock by %i h changes neither delay nor length',
  async (hours) => {
    const { phone, app } = await startedNight({ delayMin: 15 });
    await phone.hear(QUIET, 10);
    phone.nowMs += hours * 3_600_000;
    await phone.hear(QUIET, 10);
    await phone.tap('stop');
    const [{ night, listenedSec }] = await allReports(app);
    expect([Date.parse(night.endedAt) - Date.parse(night.startedAt), listenedSec]).toEqual([
      20_000, 0,
    ]);
  },
);

test('sessions before noon belong to the evening before, and each is kept', async () => {
  const { phone, app } = await freshApp();
  for (const time of ['07T23:00', '08T11:59', '08T12:00']) {
    phone.nowMs = Date.parse(`2027-01-${time}:00-05:00`);
    await app.session.start();
    await app.session.stop();
  }
  const dates = (await app.nights.list(10)).map(({ nightDate }) => nightDate);
  expect(dates).toEqual(['2027-01-08', '2027-01-07', '2027-01-07']);
});
