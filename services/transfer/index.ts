import { Mutex } from 'async-mutex';

import type { Clip, Night } from '@/types/records';
import { attempt } from '@/utils/attempt';

import type { ServiceContext } from '../context';
import type { Nights } from '../nights';
import { writeBackup, type BackedUp, type BackupOptions } from './backup/writer';
import { saveClipFile } from './clipFile';
import type { JobOptions } from './job';
import { writeNightsCsv } from './nightsCsv';
import { TransferError } from './problems';
import { refuseDuringNight, restoreBackup, type Restored } from './restore';
import { fileName, saveFile } from './savedFiles';
import { summaryHtml } from './summary/html';
import { loadSummary, USUAL_PERIOD, type Summary } from './summary/load';

/**
 * Files that the user saves or opens. Where the cause of a failure is known, a closed picker
 * included, the promise rejects with a `TransferError`.
 */
export function createTransfer(context: ServiceContext, nights: Nights) {
  const { documents, clock } = context;
  // One restore's tidying would remove the files that another has yet to save rows for.
  const restoring = new Mutex();

  return {
    async saveBackup(options: BackupOptions): Promise<BackedUp> {
      const name = fileName(clock, 'backup', 'hushmoon');
      const backedUp = await saveFile(context, name, 'application/octet-stream', (sink) =>
        writeBackup(context, sink, options),
      );
      await nights.noteDamage(backedUp.omissions.map(({ night }) => night.id));
      return backedUp;
    },

    async restore(options: JobOptions = {}): Promise<Restored> {
      refuseDuringNight(context);
      const source = await documents.open();
      if (!source) throw new TransferError('cancelled');
      try {
        return await restoring.runExclusive(() => restoreBackup(context, source, options));
      } finally {
        await attempt(() => source.close());
      }
    },

    saveCsv: (options: JobOptions = {}) =>
      saveFile(context, fileName(clock, 'nights', 'csv'), 'text/csv', (sink) =>
        writeNightsCsv(context, sink, options),
      ),

    saveClip: (night: Night, clip: Clip) => saveClipFile(context, night, clip),

    summary: (period = USUAL_PERIOD) => loadSummary(context, nights.report, period),

    async saveSummary(summary: Summary, withNotes = false): Promise<void> {
      const name = fileName(clock, 'summary', 'pdf');
      const saved = await documents.savePdf(name, summaryHtml(summary, withNotes));
      if (!saved) throw new TransferError('cancelled');
    },
  };
}
