import { idle } from '../fakes/FakePhone';
import { QUIET, sessionOf, startedNight, stopAndReport, tone } from '../support/app';
import { silenceWarnings } from '../support/faults';

silenceWarnings();

// The fake phone's clock starts at 23:00.
const WAKE_IN_A_MINUTE = { chimesOn: true, wakeChime: '23:01' };
const played = (phone) => phone.chimesPlayed.map(({ chime }) => chime);

test('each chime is heard once, is never analysed, and leaves the night running', async () => {
  const { phone, app } = await startedNight(WAKE_IN_A_MINUTE);
  const startMs = phone.nowMs;
  await phone.hear(tone(70), 2);
  await phone.hear(QUIET, 58);
  await phone.hear(tone(70), 6);
  await phone.hear(QUIET, 120);

  expect(phone.chimesPlayed).toEqual([
    { chime: 'bedtime', atMs: startMs },
    { chime: 'wake', atMs: startMs + 60_000 },
  ]);
  expect(phone.notifier.fired).toEqual([
    { id: 'bedtime', sound: null },
    { id: 'wake', sound: null },
  ]);
  expect(sessionOf(app).phase).toBe('running');
  const { episodes, gaps, minutes } = await stopAndReport(app);
  expect([...episodes, ...gaps]).toEqual([]);
  expect(Math.max(...minutes.map(({ maxDb }) => maxDb))).toBe(30);
});

test.each([
  ['in a gap', (phone) => phone.microphone.listener.onBusy()],
  ['after a kill', (phone) => phone.kill()],
])('the wake notice carries the sound %s', async (_, disturb) => {
  const { phone } = await startedNight(WAKE_IN_A_MINUTE);
  disturb(phone);
  await phone.wait(70);
  expect(phone.notifier.fired).toContainEqual({ id: 'wake', sound: 'wake' });
  expect(played(phone)).toEqual(['bedtime']);
});

test('a launch that nobody sees leaves a killed night’s wake notice, until the app is opened', async () => {
  const { phone } = await startedNight(WAKE_IN_A_MINUTE);
  phone.isActive = false;
  await phone.launch();
  expect(phone.notifier.scheduled.has('wake')).toBe(true);
  phone.foreground.call();
  await phone.wait(1);
  expect(phone.notifier.scheduled.size).toBe(0);
});

test('the wake chime moves with its setting and is cancelled at Stop', async () => {
  const { phone, app } = await startedNight({ chimesOn: true, wakeChime: '07:00' });
  const wakeAfter = async (change) => {
    await app.settings.update(change);
    await idle();
    return phone.notifier.scheduled.get('wake')?.time;
  };
  expect(await wakeAfter({})).toEqual(new Date(2027, 0, 8, 7));
  expect(await wakeAfter({ chimesOn: false })).toBeUndefined();
  expect(await wakeAfter({ chimesOn: true, wakeChime: '06:15' })).toEqual(
    new Date(2027, 0, 8, 6, 15),
  );
  await app.session.stop();
  expect(phone.notifier.scheduled.size).toBe(0);
});

test.each([
  ['notifications are denied', (notifier) => (notifier.state = 'denied')],
  ['scheduling throws', (notifier) => (notifier.schedule = () => Promise.reject(new Error()))],
])('when %s the chimes are skipped and the night runs', async (_, spoil) => {
  const { phone, app } = await startedNight(WAKE_IN_A_MINUTE, ({ notifier }) => spoil(notifier));
  expect(phone.notifier.scheduled.size).toBe(0);
  await phone.hear(QUIET, 70);
  expect(played(phone)).toEqual([]);
  expect(sessionOf(app).phase).toBe('running');
});

test.each([
  ['scheduling throws', (notifier) => (notifier.schedule = () => Promise.reject(new Error()))],
  ['notifications are off', (notifier) => (notifier.state = 'denied')],
])('a wake chime that is moved while %s does not ring at its old time', async (_, spoil) => {
  const { phone, app } = await startedNight(WAKE_IN_A_MINUTE);
  spoil(phone.notifier);
  await app.settings.update({ wakeChime: '07:00' });
  await phone.hear(QUIET, 400);
  expect(phone.notifier.fired).toEqual([{ id: 'bedtime', sound: null }]);
  expect(played(phone)).toEqual(['bedtime']);
});

test('a wake notice that cannot be silenced still rings', async () => {
  const { phone } = await startedNight(WAKE_IN_A_MINUTE);
  phone.notifier.schedule = () => Promise.reject(new Error());
  await phone.hear(QUIET, 70);
  expect(phone.notifier.fired).toContainEqual({ id: 'wake', sound: 'wake' });
});

test('a wake chime that the app cannot play comes as a notice with its sound', async () => {
  const { phone, app } = await startedNight(WAKE_IN_A_MINUTE);
  jest.spyOn(app.context.chimePlayer, 'play').mockRejectedValue(new Error('The volume is off'));
  await phone.hear(QUIET, 70);
  expect(phone.notifier.fired.filter(({ sound }) => sound)).toEqual([
    { id: 'wake', sound: 'wake' },
  ]);
});
