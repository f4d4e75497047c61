import Papa from 'papaparse';

import { i18n } from '@/i18n';

import { freshApp } from '../support/app';
import { addNights, nightRecord } from '@/tools/simulation/records';
import { addFactor, january, phoneWith, twoHalves, type Installed } from './phones';

afterEach(() => i18n.changeLanguage('en'));

async function savedCsv({ phone, app }: Installed) {
  await app.transfer.saveCsv();
  const bytes = phone.documents.saved.get('Hushmoon-nights-2027-01-07.csv')!;
  const text = new TextDecoder().decode(bytes);
  return { bytes, rows: Papa.parse(text, { header: true, skipEmptyLines: true }).data };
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
        'Not counted': '',
        Recordings: '1',
        'Fell asleep': '',
        Woke: '',
        'Room (dB)': '30',
        Nudges: 'Off',
        'Detector version': '4',
      },
    ]);
  });

  test('keeps the columns of its first release in their places', async () => {
    const { bytes } = await savedCsv(await freshApp());
    expect(new TextDecoder().decode(bytes).split(',').slice(0, 15).join()).toBe(
      'Night,Start,End,UTC offset (h),State,Snore Score,Listened (min),Snoring (min),Snoring (%),Mean (dB),Peak (dB),Delay (min),Sensitivity,Factors,Note',
    );
  });

  test('has one row for a joined night, and marks the rows that count in no average', async () => {
    const own = await phoneWith([
      ...twoHalves(),
      nightRecord({ start: january(5, 14), minutes: 35 }),
      nightRecord({ id: 'hotel', start: january(5) }),
      nightRecord({ start: january(6), minutes: 20 }),
      nightRecord({ start: january(366) }),
    ]);
    await own.app.nights.correct('hotel', { kind: 'leaveOut', leftOut: true });
    const { rows } = await savedCsv(own);
    expect(rows.map((row) => row['Not counted'])).toEqual([
      'In the future',
      'Too short',
      'Left out',
      'Nap',
      '',
    ]);
    expect(rows[4]).toMatchObject({
      End: '2027-01-05 06:30',
      'Snoring (min)': '60',
      Recordings: '2',
    });
  });

  test('gives the times that the phone showed when summer time ended', async () => {
    const inNewYork = {
      startedAt: '2027-11-07T03:00:00.000Z',
      utcOffsetMin: -240,
      nightDate: '2027-11-06',
    };
    const own = await phoneWith([
      nightRecord({ id: 'night', ...inNewYork, clockShifts: [{ atSec: 3 * 3600, byMin: -60 }] }),
    ]);
    await own.app.nights.correct('night', { kind: 'trim', asleepSec: 1800, wokeSec: 7.5 * 3600 });
    expect((await savedCsv(own)).rows).toMatchObject([
      {
        Start: '2027-11-06 23:00',
        'Fell asleep': '2027-11-06 23:30',
        Woke: '2027-11-07 05:30',
        End: '2027-11-07 06:00',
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
