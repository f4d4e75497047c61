import { nightRecord } from '@/tools/simulation/records';

import { lastReport } from '../support/app';
import { phoneWith } from './phones';

async function nightWithClips() {
  const own = await phoneWith([nightRecord({ episodes: 2, clips: 2 })]);
  return { ...own, ...(await lastReport(own.app)) };
}

test('a clip is saved as it is, named by the time of its snore', async () => {
  const { phone, app, night, clips } = await nightWithClips();
  await app.transfer.saveClip(night, clips[1]!);
  expect([...phone.documents.saved]).toEqual([
    ['Hushmoon-snore-2027-01-06-030000.m4a', phone.storage.files.get(clips[1]!.filePath)],
  ]);
});

test('a clip whose file is gone leaves no empty copy', async () => {
  const { phone, app, night, clips } = await nightWithClips();
  phone.storage.files.clear();
  await expect(app.transfer.saveClip(night, clips[0]!)).rejects.toMatchObject({
    problem: 'clipUnreadable',
  });
  expect(phone.documents.saved.size).toBe(0);
});

test('closing a picker is told apart from a failure', async () => {
  const { phone, app, night, clips } = await nightWithClips();
  phone.documents.cancels = true;
  const { transfer } = app;
  const outcomes = await Promise.allSettled([
    transfer.saveSummary((await transfer.summary())!),
    transfer.saveCsv(),
    transfer.saveClip(night, clips[0]!),
    transfer.saveBackup({ withClips: true }),
    transfer.restore(),
  ]);
  expect(outcomes).toMatchObject(Array(5).fill({ reason: { problem: 'cancelled' } }));
});
