import { reportOf } from '@/data/night/report';
import {
  anchorOf,
  draggedTo,
  nearest,
  nextBout,
  samplesOf,
  stepped,
  stretchesOf,
  stretchOfClip,
} from '@/services/voices/stretches';
import { nightRecord } from '@/tools/simulation/records';
import { spanBetween } from '@/utils/spans';

const at = (db: number) => ({ meanDb: db, peakDb: db + 5, confidence: 0.9 });
const minuteAt = (db: number) => ({ durationSec: 60, ...at(db) });
const record = nightRecord();
const report = reportOf([
  {
    ...record,
    measurements: {
      ...record.measurements,
      episodes: [
        { ...spanBetween(1007, 1247), ...at(67), parts: [48, 49, 70, 71].map(minuteAt) },
        { ...spanBetween(9000, 9002), ...at(45) },
        { ...spanBetween(9010, 9012), ...at(60) },
        { ...spanBetween(9200, 9230), ...at(55) },
      ],
    },
    clips: [{ ...spanBetween(1190, 1220), sizeBytes: 1, starred: false }],
  },
]);
const stretches = stretchesOf(report);
const [soft, loud, late] = [
  spanBetween(1007, 1127),
  spanBetween(1127, 1247),
  spanBetween(9000, 9230),
];

test('a bout ends at a long pause or a step in level, and a tap takes the nearest', () => {
  expect(stretches.bouts).toEqual([soft, loud, late]);
  expect([0, 1130, 4000, 6000].map((sec) => nearest(stretches.bouts, sec))).toEqual([
    soft,
    loud,
    loud,
    late,
  ]);
});

test('the buttons go from bout to bout, and round at the ends', () => {
  expect([soft, late].map((from) => nextBout(stretches, from, 1))).toEqual([loud, soft]);
  expect([soft, late].map((from) => nextBout(stretches, from, -1))).toEqual([late, loud]);
});

test('the left end can be dragged past the right', () => {
  const anchor = anchorOf(stretches, loud, 1130);
  expect(draggedTo(stretches, anchor, 0)).toEqual(spanBetween(1007, 1247));
  expect(draggedTo(stretches, anchor, 20_000)).toEqual(spanBetween(1187, 9230));
});

test('an end that steps onto the other pushes it along, and stops with the snoring', () => {
  const last = stepped(stretches, loud, 'start', 1);
  expect(last).toEqual(spanBetween(1187, 1247));
  expect(stepped(stretches, last, 'start', 1)).toEqual(spanBetween(9000, 9012));
  expect(stepped(stretches, late, 'end', 1)).toEqual(late);
});

test('a clip can be heard with its bout, and disowning it spares the rest of its episode', () => {
  expect([soft, loud].map((bout) => samplesOf(report, bout).length)).toEqual([0, 1]);
  expect(stretchOfClip(report, report.clips[0]!)).toEqual(loud);
});
