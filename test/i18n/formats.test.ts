import { i18n } from '@/i18n';
import { createFormats, currentFormats, setRegion } from '@/i18n/formats';

const american = createFormats('en', { code: 'US', uses24hourClock: null });
const british = createFormats('en', { code: 'GB', uses24hourClock: null });
const korean = createFormats('ko', { code: 'KR', uses24hourClock: false });

test('clock times follow the 24-hour switch, or the region where the phone has none', () => {
  const switched = createFormats('en', { code: 'US', uses24hourClock: true });
  const times = ['00:05', '12:00', '18:30'];
  expect(times.map(american.timeOfDay)).toEqual(['12:05 AM', '12:00 PM', '6:30 PM']);
  expect(times.map(korean.timeOfDay)).toEqual(['오전 12:05', '오후 12:00', '오후 6:30']);
  expect(times.map(british.timeOfDay)).toEqual(times);
  expect(times.map(switched.timeOfDay)).toEqual(times);
});

test('a night keeps the clock times of the place where it was recorded', () => {
  const inKathmandu = { startedAt: '2026-03-07T17:30:00.000Z', clockShifts: [], utcOffsetMin: 345 };
  expect(american.nightTime(inKathmandu)).toBe('11:15 PM');
  expect(british.nightTime(inKathmandu, 3600)).toBe('00:15');
  expect(american.nightHour(inKathmandu, 3 * 3600)).toBe('2 AM');
  expect(korean.nightHour(inKathmandu, 3 * 3600)).toBe('오전 2시');
});

test('dates and numbers follow the region', () => {
  expect(american.date('2026-03-07', 'short')).toBe('Mar 7');
  expect(british.date('2026-03-07', 'short')).toBe('7 Mar');
  expect(korean.date('2026-03-07', 'short')).toBe('3월 7일');
  expect(createFormats('en', { code: 'DE', uses24hourClock: true }).bytes(1_540_000)).toBe(
    '1,5 MB',
  );
});

test('durations carry into the next unit as they round', () => {
  expect([0, 12.4, 59.6, 3590, 25_920].map(american.duration)).toEqual([
    '0 min',
    '12 s',
    '1 min',
    '1 h',
    '7 h 12 min',
  ]);
  expect(korean.duration(25_920)).toBe('7시간 12분');
  expect([american.timer(245.9), american.timer(245, true), american.timer(25_925)]).toEqual([
    '4:05',
    '0:04:05',
    '7:12:05',
  ]);
});

test('a little is not shown as none, and none has no sign', () => {
  expect([0, 0.004, 0.42, 12.4].map(american.percent)).toEqual(['0%', '<0.1%', '0.4%', '12%']);
  expect([12, -3.46, -0.04].map((value) => american.signed(value, 1))).toEqual([
    '+12',
    '−3.5',
    '0',
  ]);
});

test('the current formats change with the language and the region, and only then', async () => {
  expect(currentFormats()).toBe(currentFormats());
  await i18n.changeLanguage('ko');
  expect(currentFormats().timeOfDay('18:30')).toBe('오후 6:30');
  setRegion({ code: 'KR', uses24hourClock: true });
  expect(currentFormats().timeOfDay('18:30')).toBe('18:30');
});
