import { sessionOf } from '../support/app';
import { BOTH, settle } from './libraries';
import { launchedPhone, newPhone } from './support';

import { i18n } from '@/i18n';
import { scoreColor } from '@/theme/palette';
import { registerScoreWidgets } from '@/widgets/homeScreen';

const HOUR_MS = 3_600_000;
const STATUS = { startedAtMs: 0, snoreCount: 3, paused: false };

function textsOf(element: any): string[] {
  if (!element.type.__name__) return textsOf(element.type(element.props));
  const { text = [], children = [] } = element.props;
  return [text, ...[children].flat().filter(Boolean).map(textsOf)].flat();
}

test.each(BOTH)('on %s, a Start that overtakes the app waits until it is in front', async (os) => {
  const { system, app } = await launchedPhone(os);
  await system.moveApp('background');
  system.nightWatch.issue('start');
  await system.pass(1);
  expect(sessionOf(app)).toMatchObject({ phase: 'idle', startProblem: null });
  await system.moveApp('active');
  expect(sessionOf(app).phase).toBe('running');
});

test('a Start whose app never came to the front goes stale', async () => {
  const { system } = await launchedPhone('android');
  await system.moveApp('background');
  system.nightWatch.issue('start');
  await system.pass(600);
  await system.moveApp('active');
  expect(system.audio.stream).toBeUndefined();
});

describe('the Live Activity', () => {
  test('gives way to one silent notice after 8 hours, and returns with the app', async () => {
    const { system, surfaces } = newPhone('ios');
    await surfaces.showLiveStatus(STATUS);
    await system.moveApp('background');
    for (let hour = 1; hour <= 10; hour++) {
      system.steadyMs += HOUR_MS;
      await surfaces.showLiveStatus(STATUS);
      expect(system.notifications.everShown).toHaveLength(hour < 8 ? 0 : 1);
    }
    expect(system.notifications.shown.get('stopNight').content.sound).toBe(false);

    await system.moveApp('active');
    await surfaces.showLiveStatus(STATUS);
    expect(system.nightWatch.status.detail).toBe('Snore count: 3');
    expect(system.notifications.shown.size).toBe(0);
  });

  test('gets 8 more hours when the app is opened in the night', async () => {
    const { system, surfaces } = newPhone('ios');
    await surfaces.showLiveStatus(STATUS);
    system.steadyMs += 4 * HOUR_MS;
    await surfaces.showLiveStatus(STATUS);
    system.steadyMs += 7 * HOUR_MS;
    expect(system.nightWatch.status).not.toBeNull();
  });

  test('stays if the phone is locked just as it is being renewed', async () => {
    const { system, surfaces } = newPhone('ios');
    await surfaces.showLiveStatus(STATUS);
    system.steadyMs += 4 * HOUR_MS;
    jest.spyOn(system.nightWatch, 'renewStatus').mockResolvedValue(false);
    await surfaces.showLiveStatus({ ...STATUS, snoreCount: 4 });
    expect(system.nightWatch.status.detail).toBe('Snore count: 4');
    expect(system.notifications.everShown).toEqual([]);
  });

  test('may be turned off: the night runs, and the notice stops it', async () => {
    const { system, app } = await launchedPhone('ios');
    system.nightWatch.liveActivitiesOn = false;
    await app.session.start();
    await system.moveApp('background');
    expect(sessionOf(app).phase).toBe('running');
    system.notifications.tapAction('stopNight');
    await settle();
    expect(sessionOf(app).phase).toBe('idle');
    expect(system.notifications.shown.size).toBe(0);
  });
});

describe('the widgets', () => {
  test('show the score and its date, in the language of the app', async () => {
    const { system, surfaces } = newPhone('android');
    await surfaces.publishSnapshot({ score: 80, nightDate: '2027-01-07' });
    expect(system.nightWatch.score).toMatchObject({ score: 80, color: scoreColor(80) });
    expect(textsOf(system.widget)).toEqual(['SNORE SCORE', '80', expect.stringMatching(/Jan/)]);

    await i18n.changeLanguage('ko');
    await surfaces.publishSnapshot({ score: 0, nightDate: '2027-01-07' });
    expect(textsOf(system.widget)).toEqual(['코골이 점수', '0', expect.stringMatching(/1월 7일/)]);
  });

  test('draw a dash before any score, and the saved score when added later', async () => {
    const { system, surfaces } = newPhone('android');
    const renderWidget = jest.fn(textsOf);
    registerScoreWidgets();
    await system.widgetTask({ widgetAction: 'WIDGET_ADDED', renderWidget });
    expect(renderWidget).toHaveLastReturnedWith(['SNORE SCORE', '—', 'No score yet']);

    await surfaces.publishSnapshot({ score: 42, nightDate: '2027-01-07' });
    await system.widgetTask({ widgetAction: 'WIDGET_ADDED', renderWidget });
    expect(renderWidget).toHaveLastReturnedWith(expect.arrayContaining(['42']));
  });
});
