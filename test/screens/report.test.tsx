import { AppState } from 'react-native';

import { recordingDetails } from '@/data/schema';
import { addNights, nightRecord } from '@/tools/simulation/records';

import { episode, recording } from '../report/reports';
import { freshApp, lastReport, sessionOf, snoreOnce, startedNight } from '../support/app';
import { MINE, nightOf } from '../voices/couple';
import { mount, perform } from './nativeScreens';

let screen: Awaited<ReturnType<typeof mount>>;
beforeAll(() => void jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => screen.unmount());

async function showReport(...records) {
  const { app } = await freshApp();
  await addNights(app, records);
  screen = await mount({ status: 'ready', services: app });
  await screen.open(`/night/${records[0].facts.id}`);
  return app;
}

test('a Report is not marked read until the phone is unlocked', async () => {
  const { phone } = await startedNight();
  await snoreOnce(phone);
  Object.assign(AppState, { currentState: 'background' });
  const app = await phone.launch();
  screen = await mount({ status: 'ready', services: app });
  expect(sessionOf(app).unreadNightId).not.toBeNull();

  Object.assign(AppState, { currentState: 'active' });
  await perform(() =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, tell]) => tell('active')),
  );
  expect(screen.text()).toContain('It stopped early');
  expect(sessionOf(app).unreadNightId).toBeNull();
});

test('a joined night keeps its long note and hidden factor, splits and joins again', async () => {
  const part = (hour, note, factorIds) =>
    nightRecord({ start: new Date(2027, 0, 3, hour), minutes: 240, note, factorIds });
  const app = await showReport(
    part(22, 'a'.repeat(400), []),
    part(27, 'b'.repeat(300), ['alcohol']),
  );
  await perform(() => app.factors.setHidden('alcohol', true));
  expect(screen.control('Alcohol').accessibilityState.checked).toBe(true);
  expect(screen.text()).toContain('Between recordings 1 h');

  for (const label of ['Split at 3:00 AM', 'Split']) await screen.press(label);
  expect(screen.control('Notes').value).toHaveLength(400);
  for (const label of ['Join again', 'Join']) await screen.press(label);
  const edited = `${screen.control('Notes').value}!`;
  await perform(() => screen.control('Notes').onChangeText(edited));
  await perform(() => screen.control('Notes').onBlur());
  expect(screen.text()).toContain('702 / 1000');
  expect(await app.nights.list(9)).toMatchObject([{ recordingCount: 2, note: edited }]);
  expect(screen.strayText()).toEqual([]);
});

test('a day’s sleep with one loud snore, a fan and a nudge is told in true words', async () => {
  const measured = {
    episodes: [episode(600, 3, 68)],
    gaps: [{ startSec: 604, durationSec: 2, reason: 'nudge' }],
    minuteRoomDb: Array(120).fill(55),
  };
  const morning = {
    startedAt: '2027-01-04T08:30:00.000Z',
    utcOffsetMin: 0,
    nightDate: '2027-01-03',
  };
  await showReport(recording(120, measured, morning));
  const text = screen.text().slice(screen.text().lastIndexOf('Mon, Jan 4'));
  expect(text).toContain('Mon, Jan 4 8:30 AM – 10:30 AM\nListed under Jan 3');
  expect(text).toMatch(/You hardly snored: 3\ss in all.*The room was loud.*55 dB/);
  expect(text).toContain('The snoring stopped after the night’s one nudge');
  expect(text.match(/\S*0\.1%/g)).toEqual(['<0.1%']);
});

test('a damaged night says so, and can be deleted', async () => {
  const app = await showReport(nightRecord());
  await perform(async () => {
    await app.context.database.write((db) =>
      db.update(recordingDetails).set({ packed: Uint8Array.of(9) }),
    );
    app.context.nightsChanged.call();
  });
  expect(screen.text()).toContain('This night is damaged');
  for (const label of ['Delete Night', 'Delete']) await screen.press(label);
  expect(await app.nights.list(9)).toEqual([]);
});

test('removing quiet snoring says first that the score will rise, and why', async () => {
  const app = await showReport(
    recording(480, { episodes: [episode(600, 600, 44), episode(9000, 60, 66)] }),
  );
  await screen.press('Not my snore');
  await screen.press('Previous bout');
  await screen.press('Remove this stretch');
  expect(screen.text()).toMatch(/The score becomes\s35.*The score rises.*from 46 to 66 dB/s);
  expect((await lastReport(app)).night.score).toBe(13);
  expect(screen.strayText()).toEqual([]);
});

test('in a shared room, a lone voice that is not the user’s scores 0', async () => {
  await showReport(nightOf([MINE]));
  await screen.press('Yes');
  await screen.press('Not me');
  expect(screen.text()).toMatch(/Only someone else snored.*Your own snoring scores 0/s);
  expect(screen.text()).not.toMatch(/no snoring was heard/i);
  expect(screen.strayText()).toEqual([]);
});
