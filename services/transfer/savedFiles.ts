import { formatISO } from 'date-fns/formatISO';

import type { Adapters, Clock, FileSink } from '@/types/adapters';
import { attempt } from '@/utils/attempt';

import { TransferError } from './problems';

export function fileName(clock: Clock, subject: string, extension: string): string {
  return `Hushmoon-${subject}-${formatISO(clock.now(), { representation: 'date' })}.${extension}`;
}

/** Asks the user for a folder, and leaves there either the whole file or none. */
export async function saveFile<T>(
  { documents }: Pick<Adapters, 'documents'>,
  name: string,
  mimeType: string,
  write: (sink: FileSink) => Promise<T>,
): Promise<T> {
  const sink = await documents.create(name, mimeType);
  if (!sink) throw new TransferError('cancelled');
  try {
    const result = await write(sink);
    await sink.close();
    return result;
  } catch (error) {
    await attempt(() => sink.discard());
    throw error;
  }
}
