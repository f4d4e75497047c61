import { beginRecording } from '@/data/recordingWrites';
import type { OpenApp } from '@/services';
import {
  mayIncludeOthers,
  reclaimedSec,
  uncountedSec,
  voicesIn,
} from '@/services/voices/heardVoices';
import { addNights } from '@/tools/simulation/records';
import type { Recording } from '@/types/recordings';
import { DEFAULT_VOICE_SETTINGS } from '@/types/voices';
import { spanBetween } from '@/utils/spans';

import { idle } from '../fakes/FakePhone';
import { freshApp, lastReport } from '../support/app';
import { MINE, moved, nightOf, THEIRS } from './couple';

const [BOTH, HALF] = [45, 33];
const COUPLE = { own: [MINE], others: [THEIRS] };
const on = (day: number, hour = 23) => new Date(2026, 11, day, hour);

async function sharedRoom(...records: Recording[]) {
  const { phone, app } = await freshApp({ sharesRoom: true });
  await addNights(app, records);
  return { phone, app, id: records[0]!.facts.id };
}

const scores = async (app: OpenApp) =>
  (await app.nights.list(10)).map(({ score }) => score).reverse();
const fileCount = async (app: OpenApp, id: string) => (await app.context.clipStore.list(id)).length;

test('both voices count, with a caveat and a sample of each, until the user answers', async () => {
  const { app } = await sharedRoom(nightOf([MINE, THEIRS]));
  const report = await lastReport(app);
  expect(report.night.score).toBe(BOTH);
  expect(
    [true, null, false].map((sharesRoom) =>
      mayIncludeOthers(report.night, { sharesRoom, sharedSince: null }),
    ),
  ).toEqual([true, true, false]);
  expect(voicesIn(report, report.recordings[0]!)).toMatchObject([
    { voice: 1, snoreSec: 1800, sample: { voice: 1 } },
    { voice: 2, snoreSec: 1800, sample: { voice: 2 } },
  ]);
});

test('the score and the widget follow each answer', async () => {
  const { phone, app, id } = await sharedRoom(nightOf([MINE, THEIRS]));
  for (const [own, score] of [
    [[1], HALF],
    [[], 0],
    [[1, 2], BOTH],
  ] as const) {
    await app.voices.answer(id, [...own]);
    await idle();
    const report = await lastReport(app);
    expect([report.night.score, phone.surfaces.widget?.score]).toEqual([score, score]);
    expect(uncountedSec(report, 'otherVoice')).toBe(3600 - 1800 * own.length);
    expect(mayIncludeOthers(report.night, app.stores.settings.getState())).toBe(false);
  }
});

test('an answer settles the rest of its night and later ones, but no earlier or answered one', async () => {
  const asked = nightOf([MINE, THEIRS], { start: on(2), minutes: 240, episodes: 30 });
  const answered = nightOf([MINE, THEIRS], { start: on(5) });
  answered.corrections = { ...answered.corrections, voiceChoice: { own: [1, 2], byUser: true } };
  const { app, id } = await sharedRoom(
    asked,
    nightOf([moved(THEIRS), moved(MINE)], { start: on(3, 4), minutes: 240, episodes: 30 }),
    nightOf([MINE, THEIRS], { start: on(1) }),
    nightOf([moved(THEIRS)], { start: on(3) }),
    nightOf([], { start: on(4) }),
    answered,
  );
  await app.voices.answer(id, [1]);
  expect(await scores(app)).toEqual([BOTH, HALF, 0, BOTH, BOTH]);
  expect((await app.nights.report(id))!.recordings.map(({ voiceChoice }) => voiceChoice)).toEqual([
    { own: [1], byUser: true },
    { own: [2], byUser: false },
  ]);
});

test.each([
  [true, 0],
  [false, BOTH],
])(
  'with sharesRoom %s, a killed night on which only the partner snored scores %i',
  async (sharesRoom, score) => {
    const { phone, app } = await freshApp({ sharesRoom, rememberedVoices: COUPLE });
    const running = nightOf([moved(THEIRS)], { state: 'listening', clips: 0 });
    await app.context.database.write((db) => beginRecording(db, running));
    const relaunched = await phone.launch();
    await idle();
    expect([...(await scores(relaunched)), phone.surfaces.widget?.score]).toEqual([score, score]);
  },
);

test('once the partner has moved out, correcting an old night leaves later ones alone', async () => {
  const { app, id } = await sharedRoom(
    nightOf([THEIRS], { start: on(1) }),
    nightOf([THEIRS], { start: on(2) }),
  );
  await app.settings.update(app.voices.sharingChange(false));
  await app.voices.answer(id, []);
  expect(await scores(app)).toEqual([0, BOTH]);
});

test('a lone sleeper who begins to share is in doubt about last night, but none before', async () => {
  const { app } = await freshApp({ sharesRoom: false });
  const hoursAgo = (hours: number) =>
    nightOf([MINE], { start: new Date(app.clock.now() - hours * 3_600_000) });
  await addNights(app, [hoursAgo(10), hoursAgo(34)]);
  await app.settings.update(app.voices.sharingChange(true));
  const nights = await app.nights.list(2);
  expect(nights.map((night) => mayIncludeOthers(night, app.stores.settings.getState()))).toEqual([
    true,
    false,
  ]);
});

test('disowned clips go at the next launch if the app was killed on their Report', async () => {
  const { phone, app, id } = await sharedRoom(
    nightOf([], { start: on(1) }),
    nightOf([], { start: on(2) }),
  );
  await app.nights.correct(id, { kind: 'claim', stretch: spanBetween(0, 600), isOwn: false });
  const relaunched = await phone.launch();
  await idle();
  expect(await fileCount(relaunched, id)).toBe(2);
});

test('an episode can be taken from the other voice', async () => {
  const { app, id } = await sharedRoom(nightOf([MINE, THEIRS]));
  await app.voices.answer(id, [1]);
  await app.nights.correct(id, { kind: 'claim', stretch: spanBetween(480, 540), isOwn: true });
  const report = await lastReport(app);
  expect([report.night.snoreMin, reclaimedSec(report)]).toEqual([31, 60]);
});

test('removing a stretch with both voices touches only the user’s snoring and clips', async () => {
  const { app, id } = await sharedRoom(nightOf([MINE, THEIRS]));
  await app.voices.answer(id, [1]);
  await app.nights.correct(id, { kind: 'claim', stretch: spanBetween(0, 600), isOwn: false });
  await app.voices.dropUnwantedClips(id);
  expect([uncountedSec(await lastReport(app), 'disowned'), await fileCount(app, id)]).toEqual([
    60, 3,
  ]);
});

test('disowned clips go only on leaving the Report, and the figures come back even then', async () => {
  const { app, id } = await sharedRoom(nightOf([]));
  const claim = (isOwn: boolean | null) =>
    app.nights.correct(id, { kind: 'claim', stretch: spanBetween(0, 600), isOwn });
  const before = await lastReport(app);
  await claim(false);
  await claim(null);
  await app.voices.dropUnwantedClips(id);
  expect(await lastReport(app)).toEqual(before);

  await claim(false);
  expect(await fileCount(app, id)).toBe(4);
  await app.voices.dropUnwantedClips(id);
  expect(await fileCount(app, id)).toBe(2);
  await claim(null);
  expect((await lastReport(app)).night).toEqual(before.night);
});

test('the other sleeper’s clips stay until the user says not to keep them, and starred ones always', async () => {
  const { app, id } = await sharedRoom(nightOf([MINE, THEIRS]));
  await app.voices.answer(id, [1]);
  await app.voices.dropUnwantedClips(id);
  const theirs = await app.voices.listOthersClips();
  expect(theirs.map(({ voice }) => voice)).toEqual([2, 2]);

  await app.nights.setStarred(theirs[0]!, true);
  await app.settings.update({ keepsOthersClips: false });
  await app.session.start();
  await idle();
  expect(await fileCount(app, id)).toBe(3);
});

test('Delete all data forgets the voices and the answer about the room', async () => {
  const { phone, app, id } = await sharedRoom(nightOf([MINE, THEIRS]));
  await app.voices.answer(id, [1]);
  expect(app.stores.settings.getState().rememberedVoices).toEqual(COUPLE);
  await app.deleteAllData();
  expect((await phone.launch()).stores.settings.getState()).toMatchObject(DEFAULT_VOICE_SETTINGS);
});
