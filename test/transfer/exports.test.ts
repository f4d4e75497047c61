import Papa from 'papaparse';

import { i18n } from '@/i18n';

import { freshApp } from '../support/app';
import { addNights, nightRecord } from '@/tools/simulation/records';
import { addFactor, january, type Installed } from './phones';

afterEach(() => i18n.changeLanguage('en'));

async function savedCsv({ phone, app }: Installed) {
  await app.transfer.saveCsv();
  const bytes = phone.documents.saved.get('Hushmoon-nights-2027-01-07.csv')!;
  const text = new TextDecoder().decode(bytes);
  return { bytes, rows: Papa.parse(text, { header: true, skipEmptyLines: true }).data };
}

async function savedHtml({ phone, app }: Installed) {
  await app.transfer.saveSummary((await app.transfer.summary())!);
  return phone.documents.pdfHtml.get('Hushmoon-summary-2027-01-07.pdf')!;
}

describe('the CSV', () => {
  test("gives a night's figures, with the clock times of the place where it was recorded", async () => {
    const own = await freshApp();
    const inSeoul = { startedAt: '2027-01-05T14:30:00.000Z', utcOffsetMin: 540 };
    const shape = { minutes: 120, episodes: 36, episodeSec: 60 };
    await addNights(own.app, [
      nightRecord({ ...inSeoul, ...shape, factorIds: ['lateMeal', 'alcohol'], note: 'a, "b"\nc' }),
    ]);
    expect((await savedCsv(own)).rows).toEqual([
      {
        Night: '2027-01-05',
        Start: '2027-01-05 23:30',
        End: '2027-01-06 01:30',
        'UTC offset (h)': '9',
        State: 'Finished',
        'Snore Score': '80',
        'Listened (min)': '120',
        'Snoring (min)': '36',
        'Snoring (%)': '30',
        'Mean (dB)': '55',
        'Peak (dB)': '61.5',
        'Delay (min)': '0',
        Sensitivity: 'Medium',
        Factors: 'Alcohol | Late meal',
        Note: 'a, "b"\nc',
      },
    ]);
  });

  test('is marked as UTF-8, so that Excel shows Korean', async () => {
    const own = await freshApp();
    await addNights(own.app, [nightRecord({ minutes: 10, episodes: 0, note: '코가 막힘' })]);
    await i18n.changeLanguage('ko');
    const { bytes, rows } = await savedCsv(own);
    expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(rows).toMatchObject([{ 메모: '코가 막힘', '코골이 점수': '' }]);
  });

  test('keeps notes and names from becoming formulas, and numbers as numbers', async () => {
    const own = await freshApp();
    const notes = ['=1+1', '+1', '-1', '@SUM(A1)', ' =1', '\t1', '=1\n+1', '＝1'];
    const factorIds = [await addFactor(own.app, '=A1')];
    await addNights(
      own.app,
      notes.map((note, n) =>
        nightRecord({ start: january(-n), utcOffsetMin: -300, note, factorIds }),
      ),
    );
    expect((await savedCsv(own)).rows).toMatchObject(
      notes.map((note) => ({ Note: `'${note}`, Factors: "'=A1", 'UTC offset (h)': '-5' })),
    );
  });

  test('holds each night once, however many there are', async () => {
    const own = await freshApp();
    const night = (_: unknown, n: number) => nightRecord({ start: january(-n), minutes: 5 });
    await addNights(own.app, Array.from({ length: 501 }, night));
    const dates = (await savedCsv(own)).rows.map((row) => row.Night);
    expect([dates.length, new Set(dates).size]).toEqual([501, 501]);
  });
});

describe('the summary for a doctor', () => {
  const scoring80 = { minutes: 120, episodes: 36, episodeSec: 60 };
  const scoring0 = { minutes: 120, episodes: 0 };

  test('needs a night with a score', async () => {
    const { app } = await freshApp();
    await addNights(app, [nightRecord({ minutes: 20 })]);
    expect(await app.transfer.summary()).toBeNull();
  });

  test('covers the last 30 scored nights, with their trend and factors', async () => {
    const { app } = await freshApp();
    const night = (_: unknown, ago: number) =>
      nightRecord({
        start: january(6 - ago),
        ...(ago < 15 ? scoring0 : { ...scoring80, factorIds: ['alcohol'] }),
        ...(ago === 0 && { factorIds: ['mouthTape'] }),
      });
    await addNights(app, Array.from({ length: 40 }, night));
    await addNights(app, [nightRecord({ start: january(7), minutes: 20 })]);

    expect(await app.transfer.summary()).toMatchObject({
      from: '2026-12-08',
      to: '2027-01-06',
      meanScore: 40,
      meanSnoreMin: 18,
      meanListenedMin: 120,
      meanDb: 55,
      trend: { nights: 15, earlier: 80, later: 0 },
      compared: [{ factor: { id: 'alcohol' }, tagged: { nights: 15 }, difference: 80 }],
      uncompared: [{ factor: { id: 'mouthTape' }, nights: 1 }],
    });
  });

  test('carries the disclaimer, keeps names as text and leaves notes out', async () => {
    const own = await freshApp();
    const factorIds = [await addFactor(own.app, '<img src=x> & $t(appName)')];
    await addNights(own.app, [nightRecord({ factorIds, note: 'Private', ...scoring0 })]);
    const html = await savedHtml(own);
    expect(html).toContain('not a medical device');
    expect(html).toContain('&#60;img src=x&#62; &#38; $t(appName)');
    expect(html).not.toMatch(/<img|Private|NaN|undefined/);
  });
});

test('closing a picker is told apart from a failure', async () => {
  const { phone, app } = await freshApp();
  await addNights(app, [nightRecord()]);
  phone.documents.cancels = true;
  const { transfer } = app;
  const outcomes = await Promise.allSettled([
    savedHtml({ phone, app }),
    transfer.saveCsv(),
    transfer.saveBackup({ withClips: true }),
    transfer.restore(),
  ]);
  expect(outcomes).toMatchObject(Array(4).fill({ reason: { problem: 'cancelled' } }));
});
