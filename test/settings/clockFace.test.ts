import { digitsIn, faceOf, stepped, timeOn } from '@/components/ui/clockFace';

test.each([
  ['00:00', { hour: '12', minute: '00', period: 'am' }],
  ['06:05', { hour: '6', minute: '05', period: 'am' }],
  ['12:30', { hour: '12', minute: '30', period: 'pm' }],
  ['23:59', { hour: '11', minute: '59', period: 'pm' }],
])('%s reads the same on both kinds of clock', (time, twelveHourFace) => {
  expect(faceOf(time, false)).toEqual(twelveHourFace);
  expect([timeOn(faceOf(time, false)), timeOn(faceOf(time, true))]).toEqual([time, time]);
});

test.each([
  ['', '00', null],
  ['24', '00', null],
  ['7', '60', null],
  ['0', '00', 'am'],
  ['13', '00', 'pm'],
] as const)('"%s:%s" with the period %s is not a time', (hour, minute, period) => {
  expect(timeOn({ hour, minute, period })).toBeNull();
});

test.each([
  ['06:42', 'minute', 1, '06:45'],
  ['06:42', 'minute', -1, '06:40'],
  ['00:00', 'minute', -1, '23:55'],
  ['23:10', 'hour', 1, '00:10'],
] as const)('from %s, the %s stepped by %d gives %s', (from, field, direction, to) => {
  for (const uses24hourClock of [true, false]) {
    expect(timeOn(stepped(faceOf(from, uses24hourClock), field, direction))).toBe(to);
  }
});

test.each([
  ['7', '99', 'minute', 1, '7', '00'],
  ['7', '99', 'minute', -1, '7', '00'],
  ['7', '99', 'hour', 1, '8', '99'],
  ['45', '55', 'minute', 1, '45', '00'],
] as const)('%s:%s, with the %s stepped by %d, rolls nothing over', (h, m, field, way, ...to) => {
  const { hour, minute, period } = stepped({ hour: h, minute: m, period: 'am' }, field, way);
  expect([hour, minute, period]).toEqual([...to, 'am']);
});

test.each(['٠٩', '۰۹', '०९', '０９', '0a:9'])('typing "%s" gives 09', (typed) => {
  expect(digitsIn(typed)).toBe('09');
});
