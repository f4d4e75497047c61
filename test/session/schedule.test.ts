import { idle } from '../fakes/FakePhone';
import { lastReport, QUIET, sessionOf, startedNight } from '../support/app';
import { setTimeZone } from '../support/timeZone';

const startAt = (time, settings) =>
  startedNight(settings, (phone) => (phone.nowMs = Date.parse(time)));

beforeEach(() => setTimeZone('America/New_York'));

// The fake phone's clock starts at 23:00.
test.each([
  ['while listening', (phone) => phone.hear(QUIET, 130)],
  ['in a gap', (phone) => phone.wait(130)],
  ['though the app was suspended', (phone) => phone.wait(3600, 3600).then(() => phone.wait(2))],
])('a night ends at the set time %s', async (_, passTime) => {
  const { phone, app } = await startedNight({ stopAt: '23:02' });
  expect(sessionOf(app).night.endsAt).toBe('23:02');
  await passTime(phone);
  expect(await lastReport(app)).toMatchObject({ elapsedSec: 120, night: { state: 'finished' } });
  expect(phone.microphone.listener).toBeNull();
});

test('the end follows its setting during the night', async () => {
  const { phone, app } = await startedNight({ stopAt: '23:01' });
  await app.settings.update({ stopAt: null });
  await phone.hear(QUIET, 90);
  expect(sessionOf(app).night.endsAt).toBe('13:00');
  await app.settings.update({ stopAt: '23:02' });
  await phone.hear(QUIET, 40);
  expect((await lastReport(app)).elapsedSec).toBe(120);
});

test('a wake chime at the very end rings out first', async () => {
  const { phone, app } = await startedNight({
    chimesOn: true,
    wakeChime: '23:01',
    stopAt: '23:01',
  });
  await phone.hear(QUIET, 80);
  expect(phone.chimesPlayed.map(({ chime }) => chime)).toEqual(['bedtime', 'wake']);
  expect((await lastReport(app)).elapsedSec).toBe(68);
});

test.each([
  ['the 14 h stop', '09:00', null, '23:00'],
  ['the set end', '23:00', '06:00', '06:00'],
])('a chime past %s is neither promised nor scheduled', async (_, start, stopAt, endsAt) => {
  const settings = { chimesOn: true, wakeChime: '06:30', stopAt };
  const { phone, app } = await startAt(`2027-01-08T${start}:00-05:00`, settings);
  expect(sessionOf(app).night).toMatchObject({ wakeChime: null, endsAt });
  expect(phone.notifier.scheduled.has('wake')).toBe(false);
});

test('the end is what the clock shows, also when summer time begins', async () => {
  const { phone, app } = await startAt('2027-03-14T01:59:00-05:00', { stopAt: '03:00' });
  await phone.hear(QUIET, 70);
  expect((await lastReport(app)).elapsedSec).toBe(60);
});

test.each([-365, 365])('a clock put right by %i days keeps the chime and the end', async (days) => {
  const { phone, app } = await startedNight({
    chimesOn: true,
    wakeChime: '23:01',
    stopAt: '23:02',
  });
  await phone.hear(QUIET, 10);
  phone.nowMs += days * 86_400_000;
  await phone.hear(QUIET, 120);
  await idle();
  expect(phone.chimesPlayed).toHaveLength(2);
  expect((await lastReport(app)).elapsedSec).toBe(120);
});
