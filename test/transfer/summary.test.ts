import { i18n } from '@/i18n';
import { createFormats } from '@/i18n/formats';
import { wordSummary } from '@/services/transfer/summary/wording';
import { addNights, nightRecord } from '@/tools/simulation/records';

import { freshApp } from '../support/app';
import { addFactor, briefNight, january, phoneWith, twoHalves, type Installed } from './phones';

afterEach(() => i18n.changeLanguage('en'));

const scoring80 = { minutes: 120, episodes: 36, episodeSec: 60 };
const scoring0 = { minutes: 120, episodes: 0 };

/** Newest first, back from January 6. */
const nightsOf = (shapes: object[]) =>
  shapes.map((shape, ago) => briefNight({ start: january(6 - ago), ...shape }));

async function pageOf({ app }: Installed, period?) {
  const formats = createFormats('en', { code: 'US', uses24hourClock: false });
  return wordSummary((await app.transfer.summary(period))!, formats);
}

async function savedHtml({ phone, app }: Installed, withNotes?: boolean) {
  await app.transfer.saveSummary((await app.transfer.summary())!, withNotes);
  return phone.documents.pdfHtml.get('Hushmoon-summary-2027-01-07.pdf')!;
}

test('it needs a night with a score', async () => {
  const { app } = await phoneWith([nightRecord({ minutes: 20 })]);
  expect(await app.transfer.summary()).toBeNull();
});

test('it covers the last 30 nights unless asked, with their trend and factors', async () => {
  const { app } = await phoneWith(
    nightsOf([
      { ...scoring0, factorIds: ['mouthTape'] },
      ...Array(14).fill(scoring0),
      ...Array(25).fill({ ...scoring80, factorIds: ['alcohol'] }),
    ]),
  );
  expect(await app.transfer.summary()).toMatchObject({
    from: '2026-12-08',
    to: '2027-01-06',
    average: { score: 40, snoreMin: 18, listenedMin: 120, snorePct: 15, meanDb: 55 },
    trend: { nights: 15, earlier: 80, later: 0 },
    factors: [
      { factor: { id: 'alcohol' }, nights: 15, insight: { difference: 80 } },
      { factor: { id: 'mouthTape' }, nights: 1, insight: undefined },
    ],
  });
});

test('periods follow one another without a gap, and a long one is told by month', async () => {
  const own = await phoneWith(nightsOf(Array(100).fill({})));
  const periods = [0, 1, 7].map((periodsBack) =>
    own.app.transfer.summary({ length: 14, periodsBack }),
  );
  expect(await Promise.all(periods)).toMatchObject([
    { from: '2026-12-24', to: '2027-01-06', hasEarlier: true },
    { from: '2026-12-10', to: '2026-12-23', hasEarlier: true },
    { from: '2026-09-29', to: '2026-09-30', hasEarlier: false },
  ]);
  const { rows } = (await pageOf(own, { length: null, periodsBack: 0 })).nights;
  expect(rows.map(({ name, remark }) => `${name}: ${remark}`)).toEqual([
    'September 2026: 2 nights',
    'October 2026: 31 nights',
    'November 2026: 30 nights',
    'December 2026: 31 nights',
    'January 2027: 6 nights',
  ]);
});

test('a joined night counts once, and what counts nowhere is said to be left out', async () => {
  const own = await phoneWith([
    nightRecord({ id: 'hotel', start: january(3), ...scoring80 }),
    ...twoHalves(),
    nightRecord({ start: january(5, 14), minutes: 35, episodes: 0 }),
    nightRecord({ start: january(6), minutes: 20 }),
    nightRecord({ start: january(366), ...scoring80 }),
  ]);
  await own.app.nights.correct('hotel', { kind: 'leaveOut', leftOut: true });
  const { figures, nights, method } = await pageOf(own);
  expect(figures[0]).toMatchObject({ label: 'Snoring per night', value: '1 h' });
  expect(nights.rows).toMatchObject([{ name: 'Mon, Jan 4 · 10:00 PM–6:30 AM' }]);
  expect(method.paragraphs).toContain(
    'Not included: 1 nap, 1 night that the sleeper left out, 1 recording under 30 minutes, 1 night dated in the future.',
  );
});

test('the typical night is the whole one nearest the median, and neither example is damaged', async () => {
  const snoring = (id: string, episodes: number, more = {}) => ({
    ...scoring80,
    id,
    episodes,
    ...more,
  });
  const own = await phoneWith(
    nightsOf([
      snoring('quiet', 1),
      snoring('usual', 9),
      snoring('partial', 10, { state: 'interrupted' }),
      snoring('bad', 20),
      snoring('worst', 36),
    ]),
  );
  const examples = async () =>
    (await pageOf(own)).examples.map(({ title, report }) => [title, report.night.id]);
  expect(await examples()).toEqual([
    ['A typical night', 'usual'],
    ['The worst night', 'worst'],
  ]);

  own.phone.storage.rows(`DELETE FROM recording_details WHERE recording_id = 'worst'`);
  expect(await examples()).toEqual([['A typical night', 'usual']]);
});

test('two voices are put down to someone else, unless the sleeper has said that they sleep alone', async () => {
  const night = briefNight();
  night.measurements.voiceprints = [[1], [2]];
  const own = await phoneWith([night]);
  const said = async () => (await pageOf(own)).method.paragraphs.join();
  expect(await said()).toContain('1 night may include someone else’s snoring');
  await own.app.settings.update({ sharesRoom: false });
  expect(await said()).not.toContain('someone else');
});

test('20 s of snoring reads as that, under headings that explain themselves', async () => {
  const { headings, rows } = (await pageOf(await phoneWith([nightRecord({ episodes: 1 })]))).nights;
  expect(headings.figures).toEqual([
    'Snore Score',
    'Time snoring',
    '% of time recorded',
    'Loudest snore',
  ]);
  expect(rows[0]!.figures).toEqual(['20', '20 s', '<0.1%', '62 dB']);
});

test("a factor's count includes partial nights and outlives its hiding", async () => {
  const tagged = { ...scoring80, factorIds: ['alcohol'] };
  const partial = { ...tagged, episodes: 0, state: 'interrupted' };
  const own = await phoneWith(
    nightsOf([tagged, scoring0, tagged, scoring0, tagged, scoring0, partial]),
  );
  await own.app.factors.setHidden('alcohol', true);
  const { rows, note } = (await pageOf(own)).factors;
  expect(rows).toMatchObject([{ name: 'Alcohol', figures: ['4', '80', '0', '+80'] }]);
  expect(note).toContain('Partial nights count as tagged, but are left out of these averages.');
});

test('a trial is shown once it has finished, and overrules the plain comparison', async () => {
  const own = await freshApp();
  await own.app.trials.start('nasalStrip', 14);
  for (let day = 8; day < 22; day++) {
    if (day === 21) expect((await pageOf(own)).trials).toBeNull();
    const { next } = (await own.app.trials.running())!;
    const shape = next
      ? { episodes: 9 + (day % 3), factorIds: ['nasalStrip'] }
      : { episodes: 33 + (day % 3) };
    await addNights(own.app, [
      nightRecord({ id: `${day}`, start: january(day), ...scoring80, ...shape }),
    ]);
    own.phone.nowMs = +january(day + 1, 7);
    await own.app.trials.answer(`${day}`, true);
  }
  const { trials, factors } = await pageOf(own);
  expect(trials!.rows).toEqual([
    {
      name: expect.stringMatching(/^Nasal strip\sJan\s8,\s2027 – Jan\s21,\s2027$/),
      figures: ['7', '7', expect.stringMatching(/^−(3[89]|4[012])$/)],
      remark: expect.stringMatching(/^It helps\. Likely \d+ to \d+ points lower\.$/),
    },
  ]);
  expect(factors.rows[0]!.remark).toBe('Its trial is the better guide');
});

test.each(['en', 'ko'])(
  'the PDF in %s keeps text as text, and has notes only when asked',
  async (language) => {
    const own = await freshApp();
    const factorIds = [await addFactor(own.app, '<img src=x> & $t(appName)')];
    await addNights(own.app, [nightRecord({ factorIds, note: '<script>Private', ...scoring0 })]);
    await i18n.changeLanguage(language);
    const html = await savedHtml(own);
    expect(html).toContain(i18n.t('disclaimer'));
    expect(html).toContain('&#60;img src=x&#62; &#38; $t(appName)');
    expect(html).not.toMatch(/<img|Private|NaN|undefined|{{/);
    expect(await savedHtml(own, true)).toContain('&#60;script&#62;Private');
  },
);
