import { packDetail } from '@/data/packing';
import { DEFAULT_SETTINGS } from '@/types/settings';
import type { OpenApp } from '@/services';
import { beginBlocks } from '@/services/transfer/blocks';
import type { JobOptions } from '@/services/transfer/job';
import type { Recording } from '@/types/recordings';

import { FakeDocuments } from '../fakes/FakeDocuments';
import type { FakePhone } from '../fakes/FakePhone';
import { allReports, freshApp } from '../support/app';
import { addNights, nightRecord } from '@/tools/simulation/records';

export interface Installed {
  phone: FakePhone;
  app: OpenApp;
}

export const january = (day: number) => new Date(2027, 0, day, 23);
/** Long enough for a score, and quick to compare. */
export const briefNight: typeof nightRecord = (shape) =>
  nightRecord({ minutes: 30, episodes: 4, ...shape });
export const factorsOf = (app: OpenApp) => app.context.stores.factors.getState().factors;
export const settingsOf = (app: OpenApp) => app.context.stores.settings.getState();

export async function addFactor(app: OpenApp, name: string) {
  await app.factors.add({ name, icon: 'cafe' });
  return factorsOf(app).at(-1)!.id;
}

/** Three nights, three clips, and every kind of change that a user can make. */
export async function usedPhone() {
  const { phone, app } = await freshApp();
  const coffee = await addFactor(app, '늦은 커피 ☕');
  await app.factors.edit('alcohol', { name: 'Wine', icon: 'beer' });
  await app.factors.setHidden('mouthTape', true);
  await app.factors.move(coffee, -5);
  await app.settings.update({
    delayMin: 30,
    sensitivity: 'high',
    wakeChime: '06:45',
    clipRetentionDays: 30,
    language: 'ko',
  });
  await addNights(app, [
    briefNight({
      start: january(1),
      clips: 2,
      factorIds: ['alcohol', coffee],
      note: '코골이\n"?"',
    }),
    briefNight({ start: january(2), clips: 1, state: 'interrupted', utcOffsetMin: 540 }),
    nightRecord({ start: january(3), minutes: 10, episodes: 0 }),
  ]);
  return { phone, app };
}

export async function everythingOn({ phone, app }: Installed) {
  return {
    reports: await allReports(app),
    files: new Map(phone.storage.files),
    factors: factorsOf(app),
    settings: settingsOf(app),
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

/** A file with right digests around any content, as another program might write it. */
export async function handMadeBackup(records: Recording[], manifestChange: object = {}) {
  const documents = new FakeDocuments();
  const sink = (await documents.create('file'))!;
  const blocks = await beginBlocks(sink, {
    sha256: (bytes) => crypto.subtle.digest('SHA-256', bytes),
  });
  const writeJson = (value: unknown) => blocks.write(Buffer.from(JSON.stringify(value)));
  const manifest = { nightCount: records.length, settings: DEFAULT_SETTINGS, factors: [] };
  await writeJson({ ...manifest, ...manifestChange });
  for (const record of records) {
    await writeJson(record.facts);
    await blocks.write(packDetail(record));
    for (const clip of record.clips) await blocks.write(new Uint8Array(clip.sizeBytes));
  }
  await blocks.end();
  await sink.close();
  return documents.saved.get('file')!;
}
