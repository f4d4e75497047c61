import { nightRecord } from '@/tools/simulation/records';

import { snoreOnce, startedNight, stopAndReport } from '../support/app';
import { setTimeZone } from '../support/timeZone';
import { appWith, clockAt } from './support';

beforeEach(() => setTimeZone('America/New_York'));

test.each([
  ['summer time ends', '2027-11-06T23:00', () => {}, 7],
  ['summer time begins', '2027-03-13T23:00', () => {}, 5],
  ['the phone finds a new time zone', '2027-01-07T23:00', () => setTimeZone('America/Denver'), 8],
  ['the clock is put right', '2027-01-07T23:00', (phone) => (phone.nowMs += 1800e3), 5.5],
])('times are those that the phone showed when %s', async (_, start, change, hoursToFive) => {
  const { phone, app } = await startedNight({}, (fake) => (fake.nowMs = +new Date(start)));
  await snoreOnce(phone);
  change(phone);
  await phone.wait(hoursToFive * 3600, 900);
  await snoreOnce(phone);
  await phone.wait(3600, 900);
  const { night, clips, elapsedSec } = await stopAndReport(app);
  const moments = [...clips.map(({ startSec }) => startSec), elapsedSec];
  expect(moments.map((sec) => clockAt(night, sec))).toEqual(['11:00 PM', '5:00 AM', '6:00 AM']);
});

test('summer time may end between two recordings of a night', async () => {
  const { nights, ids } = await appWith(
    nightRecord({ start: new Date('2027-11-06T22:00-04:00'), minutes: 210 }),
    nightRecord({ start: new Date('2027-11-07T02:00-05:00'), minutes: 240 }),
  );
  const { night, elapsedSec } = await nights.report(ids[0]);
  expect([clockAt(night, 3.5 * 3600), clockAt(night, elapsedSec)]).toEqual(['1:30 AM', '6:00 AM']);
});
