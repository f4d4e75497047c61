import { AppRegistry, Platform } from 'react-native';

import { i18n } from '@/i18n';
import { scoreColor } from '@/theme/palette';

import { lastReport, stopAndReport } from '../support/app';
import { lockedNight, newPhone, settle, testOn } from './support';

import { registerScoreWidgets } from '@/widgets/homeScreen';

const textsOf = ({ props, children = [] }) => [props.text ?? [], children.map(textsOf)].flat(2);

/** An iPhone's widget draws the saved card by itself. */
const shownScore = ({ widget, nightWatch }) =>
  Platform.OS === 'android' ? textsOf(widget)[1] : String(nightWatch.score.score ?? '—');

async function scoredNight() {
  const { system, app, room, snore } = await lockedNight({ chimesOn: false });
  for (const seconds of [30, 60]) {
    await system.pass(1000, room);
    for (let heard = 0; heard < seconds; heard += 2) {
      await system.pass(2, snore);
      await system.pass(2, room);
    }
  }
  const report = await stopAndReport(app);
  expect(shownScore(system)).toBe(String(report.night.score));
  return { system, app, ...report };
}

test('the widget follows a removed snore, and then the deleted night', async () => {
  const { system, app, night, episodes } = await scoredNight();
  await app.nights.correct(night.id, { kind: 'claim', stretch: episodes[1], isOwn: false });
  await settle();
  const { score } = (await lastReport(app)).night;
  expect(score).toBeLessThan(night.score);
  expect(shownScore(system)).toBe(String(score));
  await app.nights.remove(night.id);
  await settle();
  expect(shownScore(system)).toBe('—');
});

test('Delete all data takes the score off the widget', async () => {
  const { system, app } = await scoredNight();
  await app.deleteAllData();
  await settle();
  expect(shownScore(system)).toBe('—');
  expect(system.files.contents.size).toBe(0);
});

testOn('android')('it shows the score and its date, in the language of the app', async () => {
  const { system, surfaces } = newPhone();
  await surfaces.publishSnapshot({ score: 80, nightDate: '2027-01-07' });
  await settle();
  expect(system.nightWatch.score).toMatchObject({ score: 80, color: scoreColor(80) });
  expect(textsOf(system.widget)).toEqual(['SNORE SCORE', '80', expect.stringMatching(/Jan/)]);

  await i18n.changeLanguage('ko');
  await surfaces.publishSnapshot({ score: 0, nightDate: '2027-01-07' });
  await settle();
  expect(textsOf(system.widget)).toEqual(['코골이 점수', '0', expect.stringMatching(/1월 7일/)]);
});

testOn('android')(
  'it draws a dash before any score, and the saved score when added later',
  async () => {
    const { system, surfaces } = newPhone();
    const register = jest.spyOn(AppRegistry, 'registerHeadlessTask');
    registerScoreWidgets();
    const addWidget = () => register.mock.lastCall[1]()({ widgetAction: 'WIDGET_ADDED' });
    await addWidget();
    expect(textsOf(system.widget)).toEqual(['SNORE SCORE', '—', 'No score yet']);

    await surfaces.publishSnapshot({ score: 42, nightDate: '2027-01-07' });
    await settle();
    system.widget = null;
    await addWidget();
    expect(shownScore(system)).toBe('42');
  },
);
