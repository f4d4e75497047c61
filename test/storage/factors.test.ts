import { i18n } from '@/i18n';
import { factorLabel } from '@/i18n/factorNames';

import { freshApp } from '../support/app';

const factorsOf = (app) => app.context.stores.factors.getState().factors;
const named = (name) => ({ name, icon: 'moon' });

afterEach(() => i18n.changeLanguage('en'));

test.each([
  ['alcohol', 'duplicate'],
  ['  LATE\u00a0 meal ', 'duplicate'],
  ['Ａｌｃｏｈｏｌ\u200b', 'duplicate'],
  ['음주'.normalize('NFD'), 'duplicate'],
  ['cafe\u0301', 'duplicate'],
  ['mouth tape', 'duplicateOfHidden'],
  [' \u200b ', 'empty'],
  ['a'.repeat(31), 'tooLong'],
  ['😴'.repeat(30), null],
])('adding %j answers %s', async (name, problem) => {
  const { app } = await freshApp();
  await app.factors.add(named('Café'));
  await app.factors.setHidden('mouthTape', true);
  expect(await app.factors.add(named(name))).toBe(problem);
  expect(factorsOf(app)).toHaveLength(problem ? 7 : 8);
});

test('renames and order survive a relaunch', async () => {
  const { phone, app } = await freshApp();
  expect(await app.factors.edit('alcohol', named('Congestion'))).toBe('duplicate');
  await app.factors.edit('alcohol', named('ALCOHOL'));
  await app.factors.move('alcohol', 1);
  await app.factors.move('mouthTape', -99);
  expect(factorsOf(await phone.launch()).map(({ name }) => name)).toEqual([
    'Mouth tape',
    'Late meal',
    'ALCOHOL',
    'Congestion',
    'Back sleeping',
    'Nasal strip',
  ]);
});

test('a built-in factor is translated until it is renamed', async () => {
  const { app } = await freshApp();
  await i18n.changeLanguage('ko');
  await app.factors.edit('alcohol', named('음주'));
  await app.factors.edit('lateMeal', named('치킨'));
  await i18n.changeLanguage('en');
  expect(
    factorsOf(app)
      .slice(0, 2)
      .map((factor) => factorLabel(factor)),
  ).toEqual(['Alcohol', '치킨']);
});
