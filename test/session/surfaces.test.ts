import { idle } from '../fakes/FakePhone';
import { freshApp, lastReport, QUIET, sessionOf, snoreOnce, startedNight } from '../support/app';
import { silenceWarnings } from '../support/faults';
import { addNights, nightRecord } from '@/tools/simulation/records';

silenceWarnings();

const NO_SCORE = { score: null, nightDate: null };

async function scorableNight() {
  const { phone, app } = await startedNight();
  await snoreOnce(phone, 55);
  await phone.hear(QUIET, 1800);
  return { phone, app };
}

test('acceptance check 7: Stop on the Lock Screen finishes the night and the widget shows its score', async () => {
  const { phone, app } = await scorableNight();
  expect(phone.surfaces.liveStatus).toEqual({
    startedAtMs: +new Date(2027, 0, 7, 23),
    snoreCount: 1,
    paused: false,
  });
  expect(phone.surfaces.liveUpdates).toBeLessThan(10);
  expect(phone.surfaces.widget).toEqual(NO_SCORE);

  await phone.tap('stop');
  const { night } = await lastReport(app);
  expect(night).toMatchObject({ state: 'finished', score: 20 });
  expect(phone.surfaces).toMatchObject({
    liveStatus: null,
    widget: { score: 20, nightDate: '2027-01-07' },
  });

  const nextOpen = await phone.launch();
  expect(sessionOf(nextOpen).unreadNightId).toBe(night.id);
  await nextOpen.nights.markRead(night.id);
  expect(sessionOf(await phone.launch()).unreadNightId).toBeNull();
});

test('a relaunch after a kill ends the live status and publishes the partial night', async () => {
  const { phone } = await scorableNight();
  await phone.launch();
  expect(phone.surfaces).toMatchObject({ liveStatus: null, widget: { score: 20 } });
});

test('the widget shows the latest night that has a score, through deletions', async () => {
  const { phone, app } = await freshApp();
  const night = (day, shape) => nightRecord({ start: new Date(2027, 0, day, 23), ...shape });
  const records = [night(1, { episodes: 0 }), night(2, {}), night(3, { minutes: 29 })];
  await addNights(app, records);
  await idle();
  expect(phone.surfaces.widget).toEqual({ score: 21, nightDate: '2027-01-02' });
  await app.nights.remove(records[1].facts.id);
  await idle();
  expect(phone.surfaces.widget).toEqual({ score: 0, nightDate: '2027-01-01' });
  await app.deleteAllData();
  expect(phone.surfaces.widget).toEqual(NO_SCORE);
});

test.each([
  [5, 'running'],
  [600, 'idle'],
])('a Start from %i s before a cold launch leaves the app %s', async (secondsAgo, phase) => {
  const { phone } = await freshApp();
  phone.kill();
  await phone.tap('start', secondsAgo);
  expect(sessionOf(await phone.launch()).phase).toBe(phase);
});

test('a repeated Start shows the same night, and a Stop from before it does nothing', async () => {
  const { phone, app } = await startedNight();
  const { id } = sessionOf(app).night;
  await phone.hear(QUIET, 10);
  await phone.tap('start');
  await phone.tap('stop', 20);
  expect(sessionOf(app)).toMatchObject({ phase: 'running', night: { id }, startsAnswered: 2 });
});

test('a night runs where the system refuses a live status', async () => {
  const { phone, app } = await startedNight({}, ({ surfaces }) => {
    surfaces.showLiveStatus = () => Promise.reject(new Error('Live Activities are off'));
  });
  await snoreOnce(phone);
  expect(sessionOf(app)).toMatchObject({ phase: 'running', night: { snoreCount: 1 } });
});

test('the Lock Screen counts down through the delay', async () => {
  const { phone } = await startedNight({ delayMin: 15 });
  const listensAtMs = phone.nowMs + 900_000;
  expect(phone.surfaces.liveStatus).toMatchObject({ listensAtMs });
  await phone.hear(QUIET, 899);
  expect(phone.surfaces.liveStatus).toMatchObject({ listensAtMs });
  await phone.hear(QUIET);
  expect(phone.surfaces.liveStatus).not.toHaveProperty('listensAtMs');
});
