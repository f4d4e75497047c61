import { findRecording } from '@/data/recordingQueries';
import { listEndedRecordings } from '@/data/transfer';
import { loadTrials, saveTrial } from '@/data/trials';
import type { OpenApp } from '@/services';
import { beginBlocks } from '@/services/transfer/backup/blocks';
import { VERSION_2 } from '@/services/transfer/backup/formats/version2';
import type { JobOptions } from '@/services/transfer/job';
import { addNights, nightRecord } from '@/tools/simulation/records';
import type { Recording } from '@/types/recordings';
import type { Trial } from '@/types/trials';

import { FakeDocuments } from '../fakes/FakeDocuments';
import type { FakePhone } from '../fakes/FakePhone';
import { allReports, freshApp } from '../support/app';

export interface Installed {
  phone: FakePhone;
  app: OpenApp;
}

export const NOTHING_RESTORED = {
  nights: 0,
  updatedNights: 0,
  clips: 0,
  trials: 0,
  changedFactors: false,
  changedSettings: false,
  offeredRetentionDays: null,
};

export const january = (day: number, hour = 23) => new Date(2027, 0, day, 0, hour * 60);
/** Long enough for a score, and quick to compare. */
export const briefNight: typeof nightRecord = (shape) =>
  nightRecord({ minutes: 30, episodes: 4, ...shape });
/** One night of two recordings, each of 4 h with 30 min of snoring. */
export const twoHalves = (first = {}, second = {}) =>
  [first, second].map((shape, half) =>
    nightRecord({
      start: january(4, 22 + 4.5 * half),
      minutes: 240,
      episodes: 30,
      episodeSec: 60,
      ...shape,
    }),
  );
export const factorsOf = (app: OpenApp) => app.context.stores.factors.getState().factors;
export const settingsOf = (app: OpenApp) => app.context.stores.settings.getState();
export const trialsOf = (app: OpenApp) => app.context.database.read(loadTrials);

export async function addFactor(app: OpenApp, name: string) {
  await app.factors.add({ name, icon: 'cafe' });
  return factorsOf(app).at(-1)!.id;
}

export function storeTrial(app: OpenApp, change: Partial<Trial> = {}) {
  const startedAt = january(1, 20).toISOString();
  const trial = {
    id: 'trial',
    factorId: 'nasalStrip',
    startedAt,
    runningSince: startedAt,
    endedAt: null,
    stoppedEarly: false,
    extensions: 0,
    plan: [true, false, false, true],
    nights: [],
  };
  return app.context.database.write((db) => saveTrial(db, { ...trial, ...change }));
}

export async function phoneWith(records: Recording[], settings = {}) {
  const installed = await freshApp(settings);
  await addNights(installed.app, records);
  return installed;
}

/** Three nights, three clips, and every kind of change that a user can make. */
export async function usedPhone() {
  const { phone, app } = await freshApp();
  const coffee = await addFactor(app, '늦은 커피 ☕');
  await app.factors.edit('alcohol', { name: 'Wine', icon: 'beer' });
  await app.factors.edit('congestion', { name: 'Congestion', icon: 'cafe', everyNight: true });
  await app.factors.setHidden('mouthTape', true);
  await app.factors.move(coffee, -5);
  await app.settings.update({
    delayMin: 30,
    sensitivity: 'high',
    wakeChime: '06:45',
    stopAt: '07:30',
    language: 'ko',
    sharesRoom: true,
    rememberedVoices: { own: [[127, -127, 0]], others: [[1, 2, 3]] },
  });
  const note = '코골이\n"?"';
  const first = briefNight({
    start: january(1),
    minutes: 40,
    clips: 2,
    factorIds: ['alcohol', coffee],
    note,
  });
  await addNights(app, [
    first,
    briefNight({ start: january(2), clips: 1, state: 'interrupted', utcOffsetMin: 540 }),
    nightRecord({ start: january(3), minutes: 10, episodes: 0 }),
  ]);
  const { id } = first.facts;
  await app.nights.correct(id, { kind: 'trim', asleepSec: null, wokeSec: 35 * 60 });
  await app.nights.setStarred((await app.nights.report(id))!.clips[1]!, true);
  const answeredAt = january(2, 7).toISOString();
  await storeTrial(app, { nights: [{ recordingId: id, withFactor: false, answeredAt }] });
  return { phone, app };
}

export async function everythingOn({ phone, app }: Installed) {
  return {
    reports: await allReports(app),
    recordings: await app.context.database.read(async (db) =>
      Promise.all((await listEndedRecordings(db)).map(({ id }) => findRecording(db, id))),
    ),
    files: new Map(phone.storage.files),
    factors: factorsOf(app),
    settings: settingsOf(app),
    trials: await trialsOf(app),
  };
}

export async function backUp({ phone, app }: Installed, withClips = true) {
  await app.transfer.saveBackup({ withClips });
  return [...phone.documents.saved.values()].at(-1)!;
}

export function restore({ phone, app }: Installed, file: Uint8Array, options: JobOptions = {}) {
  phone.documents.picked = file;
  return app.transfer.restore(options);
}

/** A file with right digests around any blocks, as another program might write it. */
export async function fileOfBlocks(version: number, contents: unknown[]) {
  const documents = new FakeDocuments();
  const sink = (await documents.create('file'))!;
  const blocks = await beginBlocks(sink, {
    sha256: (bytes) => crypto.subtle.digest('SHA-256', bytes),
  });
  for (const content of contents) {
    await blocks.write(
      content instanceof Uint8Array ? content : Buffer.from(JSON.stringify(content)),
    );
  }
  await blocks.end();
  await sink.close();
  return documents.saved.get('file')!.with(11, version);
}

export function handMadeBackup(records: Recording[], manifestChange: object = {}) {
  return fileOfBlocks(2, [
    { recordingCount: records.length, settings: {}, factors: [], trials: [], ...manifestChange },
    ...records.flatMap((record) => [
      { facts: record.facts, corrections: record.corrections },
      new Uint8Array(VERSION_2.pack(record)),
      ...record.clips.map(({ sizeBytes }) => new Uint8Array(sizeBytes)),
    ]),
  ]);
}
