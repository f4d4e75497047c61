import { Mutex } from 'async-mutex';

import type { Clip, Night } from '@/types/records';
import { attempt } from '@/utils/attempt';

import type { ServiceContext } from '../context';
import type { Nights } from '../nights';
import { writeBackup, type BackupOptions, type Tally } from './backupWriter';
import { saveClipFile } from './clipFile';
import type { JobOptions } from './job';
import { writeNightsCsv } from './nightsCsv';
import { TransferError } from './problems';
import { refuseDuringNight, restoreBackup } from './restore';
import { fileName, saveFile } from './savedFiles';
import { loadSummary, type Summary } from './summary';
import { summaryHtml } from './summaryHtml';

/**
 * Files that the user saves or opens. Where the cause of a failure is known, a closed picker
 * included, the promise rejects with a `TransferError`.
 */
export function createTransfer(context: ServiceContext, nights?: Nights) {
  const { documents, clock } = context;
  // One restore's tidying would remove the files that another has yet to save rows for.
  const restoring = new Mutex();

  async function restore(options: JobOptions = {}): Promise<Tally> {
    refuseDuringNight(context);
    const source = await documents.open();
    if (!source) throw new TransferError('cancelled');
    try {
      return await restoring.runExclusive(() => restoreBackup(context, source, options));
    } finally {
      await attempt(() => source.close());
    }
  }

  return {
    summary: () => loadSummary(context),
    restore,
    saveClip: (night: Night, clip: Clip) => saveClipFile(context, night, clip),

    saveBackup: (options: BackupOptions) =>
      saveFile(context, fileName(clock, 'backup', 'hushmoon'), 'application/octet-stream', (sink) =>
        writeBackup(context, sink, options),
      ),

    saveCsv: (options: JobOptions = {}) =>
      saveFile(context, fileName(clock, 'nights', 'csv'), 'text/csv', (sink) =>
        writeNightsCsv(context, sink, options),
      ),

    async saveSummary(summary: Summary): Promise<void> {
      const saved = await documents.savePdf(
        fileName(clock, 'summary', 'pdf'),
        summaryHtml(summary),
      );
      if (!saved) throw new TransferError('cancelled');
    },
  };
}
