import { StyleSheet } from 'react-native';

import { FakePhone } from '../fakes/FakePhone';
import { freshApp, sessionOf, snoreOnce, startedNight } from '../support/app';
import { addNights, nightRecord } from '@/tools/simulation/records';
import { mount, perform } from './nativeScreens';

let screen: Awaited<ReturnType<typeof mount>>;
const show = async (services) => (screen = await mount({ status: 'ready', services }));

beforeAll(() => void jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => screen.unmount());

test('a first launch leads to Tonight, in Manrope faces that Android can find', async () => {
  await show(await (await FakePhone.create()).launch());
  for (const label of ['Next', 'Next', 'Next', 'Continue', 'Continue']) await screen.press(label);

  const { style, maxFontSizeMultiplier } = screen.textProps('No nights yet');
  const { fontFamily, fontWeight, lineHeight } = StyleSheet.flatten(style);
  expect([fontFamily, fontWeight]).toEqual(['Manrope_700Bold', undefined]);
  expect(lineHeight).toBeCloseTo(30, 0);
  expect(maxFontSizeMultiplier).toBe(1.6);
});

test('every route renders with native components', async () => {
  const { app } = await freshApp();
  const night = nightRecord({ clips: 2, factorIds: ['alcohol'] });
  await addNights(app, [night]);
  await show(app);

  for (const [path, text] of [
    ['/', 'Snore Score'],
    ['/settings', 'Manage factors'],
    ['/insights', 'Tag at least 3 nights'],
    ['/history', 'Year'],
    ['/sound-check', 'Where to put your phone'],
    [`/night/${night.facts.id}`, 'Delete Night'],
    ['/factors', 'Add factor'],
    ['/trials', 'How a trial works'],
    ['/new-trial', 'Start trial'],
    ['/nudge', 'Rest between nudges'],
    ['/shortcuts', 'widget'],
    ['/transfer', 'CSV'],
    ['/summary', 'PDF'],
    ['/privacy', 'microphone'],
    ['/about', 'Manrope'],
    ['/nowhere', 'Nothing here but stars'],
  ]) {
    await screen.open(path);
    expect(screen.text()).toContain(text);
    expect(screen.strayText()).toEqual([]);
  }
});

test('launching during a night shows Sleep, which a screen reader stops without holding', async () => {
  const { app } = await startedNight();
  await show(app);

  await perform(() => screen.control('Hold to stop').onAccessibilityAction());
  expect(sessionOf(app).phase).toBe('running');
  await screen.press('End night');
  expect(screen.text()).toContain('Delete Night');
  expect(screen.text()).not.toContain('Hold to stop');
});

test('a night that storage refuses is explained on Tonight, and is not lost', async () => {
  const { phone, app } = await startedNight();
  await snoreOnce(phone);
  await show(app);

  phone.storage.databaseFull = true;
  await perform(app.session.stop);
  expect(screen.text()).toContain('Your night isn’t saved yet');

  phone.storage.databaseFull = false;
  await screen.press('Start Sleep');
  expect(screen.text()).toContain('Hold to stop');
  expect(await app.nights.list(9)).toMatchObject([{ state: 'finished' }]);
});

test('Tonight says why a night did not start, or a tag was not saved', async () => {
  const { phone, app } = await freshApp();
  await addNights(app, [nightRecord({ factorIds: ['alcohol'] })]);
  await show(app);

  phone.storage.databaseFull = true;
  await screen.press('Repeat last night’s factors');
  expect(screen.text()).toContain('That change could not be saved');
  await screen.press('Start Sleep');
  expect(screen.text()).toContain('Tonight can’t be saved');

  phone.createClassifier = () => Promise.reject(new Error('No model'));
  await screen.press('Start Sleep');
  expect(screen.text()).toContain('The detector didn’t start');
});

test('of two taps on a setting while storage is slow, the second stands', async () => {
  const { app } = await freshApp();
  await show(app);
  async function tapAtOnce(path, labels) {
    await screen.open(path);
    let resume;
    void app.context.database.read(() => new Promise((resolve) => (resume = resolve)));
    for (const label of labels) await screen.press(label);
    await perform(resume);
  }

  await tapAtOnce('/settings', ['30 days', 'Forever']);
  await tapAtOnce('/nudge', ['Nudge me', 'Vibration', 'Nudge me']);
  expect(app.stores.settings.getState()).toMatchObject({
    clipRetentionDays: null,
    nudgesOn: false,
    nudgeKind: 'vibration',
  });
});

test('a double tap on a choice does not answer the question that it opens', async () => {
  const { app } = await freshApp();
  await addNights(app, [nightRecord({ start: new Date(2026, 11, 1, 23), clips: 2 })]);
  await show(app);
  await screen.open('/settings');
  // However slow this machine is, the second tap comes in time.
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  for (const label of ['7 days', 'Delete clips']) {
    await perform(() => screen.control(label).onClick({ nativeEvent: { pageX: 90, pageY: 400 } }));
  }
  await perform(() => jest.advanceTimersByTime(500));
  jest.useRealTimers();
  expect(app.stores.settings.getState().clipRetentionDays).toBeNull();
});

test('Tonight shows a night worker’s joined sleep, and not one from a wrong clock', async () => {
  const { app } = await freshApp();
  await addNights(app, [
    nightRecord({ start: new Date(2027, 0, 7, 8, 30), minutes: 240 }),
    nightRecord({ start: new Date(2027, 0, 7, 13), minutes: 180 }),
    nightRecord({ start: new Date(2028, 0, 5, 23) }),
  ]);
  await show(app);
  expect(screen.text()).toMatch(
    /Latest sleep Thu, Jan 7.*8:30\sAM – 4:00\sPM.*2 recordings joined/s,
  );
});

test('a screen that throws is replaced by a message, and can be tried again', async () => {
  const { app } = await freshApp();
  await addNights(app, [nightRecord()]);
  const broken = jest.spyOn(app.nights, 'report').mockResolvedValue({});
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await show(app);
  expect(screen.text()).toContain('Something went wrong');

  broken.mockRestore();
  logged.mockRestore();
  await screen.press('Try again');
  expect(screen.text()).toContain('Snore Score');
});

test.each([
  ['newerDatabase', 'Update Hushmoon to continue'],
  ['unreadableDatabase', 'Hushmoon can’t open your nights'],
] as const)('%s is explained, with a way to try again', async (problem, title) => {
  const retry = jest.fn();
  screen = await mount({ status: 'failed', problem, retry });
  expect(screen.text()).toContain(title);
  await screen.press('Try again');
  expect(retry).toHaveBeenCalledTimes(1);
});
