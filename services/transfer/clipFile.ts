import type { Clip, Night } from '@/types/records';
import { clockFaceAt } from '@/utils/bedroomClock';

import type { ServiceContext } from '../context';
import { TransferError } from './problems';
import { saveFile } from './savedFiles';

/** Copies a clip to a folder that the user picks, named by the clock time of its snore. */
export async function saveClipFile(context: ServiceContext, night: Night, clip: Clip) {
  const bytes = await context.clipStore.read(clip.filePath).catch((cause: unknown) => {
    throw new TransferError('clipUnreadable', cause);
  });
  const time = clockFaceAt(night, clip.startSec).toISOString().slice(0, 19);
  const name = `Hushmoon-snore-${time.replace('T', '-').replaceAll(':', '')}.m4a`;
  await saveFile(context, name, 'audio/mp4', (sink) => sink.write(bytes));
}
