import { isOthersSnoring, recognise, remember } from '@/services/voices/recognition';
import { DEFAULT_VOICE_SETTINGS, MAX_REMEMBERED_VOICES } from '@/types/voices';

import { MINE, moved, nightOf, THEIRS } from './couple';

const NOBODY = DEFAULT_VOICE_SETTINGS.rememberedVoices;
const COUPLE = { own: [MINE], others: [THEIRS] };
const STRANGER = MINE.map((_, index) => Math.round(30 * Math.sin(2.7 * index)));
const BETWEEN = MINE.map((value, index) => value + THEIRS[index]!);

test.each([
  ['both, in the other order', [moved(THEIRS), moved(MINE)], [2]],
  ['the user alone', [moved(MINE)], [1]],
  ['the partner alone', [moved(THEIRS)], []],
  ['the user split in two', [moved(MINE), moved(MINE, 1)], [1, 2]],
  ['the user and a stranger', [STRANGER, moved(MINE)], null],
  ['a stranger alone', [STRANGER], null],
  ['a voice like both', [BETWEEN], null],
  ['a print of another length', [MINE.slice(1)], null],
  ['no voice', [], null],
])('a remembered couple, and a night with %s', (_, prints, own) => {
  expect(recognise(prints, COUPLE)).toEqual(own);
});

test('the user is asked until both of two voices have been met', () => {
  expect(recognise([MINE], NOBODY)).toBeNull();
  expect(recognise([MINE, THEIRS], { own: [MINE], others: [] })).toBeNull();
});

test('a changed answer replaces the first', () => {
  const slip = remember(NOBODY, [MINE, THEIRS], [1, 2]);
  expect(remember(slip, [MINE, THEIRS], [1])).toEqual(COUPLE);
});

test('a correction on a later night overrules a mistaken answer', () => {
  const mistaken = remember(NOBODY, [moved(MINE), moved(THEIRS)], [2]);
  expect(remember(mistaken, [MINE, THEIRS], [1])).toEqual(COUPLE);
});

test('sleepers who sound alike are asked about, once the user has told them apart', () => {
  const alike = remember({ own: [MINE], others: [] }, [moved(MINE)], []);
  expect(recognise([moved(MINE, 1)], alike)).toBeNull();
});

test('only the latest answers are remembered', () => {
  const prints = Array.from({ length: 20 }, (_, seed) => moved(MINE, seed));
  const { own } = prints.reduce((known, print) => remember(known, [print], [1]), NOBODY);
  expect(own).toEqual(prints.slice(-MAX_REMEMBERED_VOICES));
});

test('a running night knows when the latest snoring is the partner’s', () => {
  const shared = { ...DEFAULT_VOICE_SETTINGS, sharesRoom: true, rememberedVoices: COUPLE };
  const endsWithTheirs = nightOf([MINE, THEIRS]).measurements;
  expect(isOthersSnoring(endsWithTheirs, shared)).toBe(true);
  expect(isOthersSnoring(endsWithTheirs, { ...shared, sharesRoom: false })).toBe(false);
  expect(isOthersSnoring(nightOf([THEIRS, MINE]).measurements, shared)).toBe(false);
});
