import type { RecordingDetail } from '@/types/recordings';

import { unpackVersion1 } from './version1';
import { packVersion2, unpackVersion2 } from './version2';

const READERS = [unpackVersion1, unpackVersion2];

/** The first byte names the layout of the rest. */
export function packDetail(detail: RecordingDetail): Uint8Array {
  return new Uint8Array([READERS.length].concat(packVersion2(detail)));
}

/** Throws if the bytes are damaged. */
export function unpackDetail(bytes: Uint8Array): RecordingDetail {
  const read = READERS[bytes[0]! - 1];
  if (!read) throw new Error(`There is no packed layout ${bytes[0]}.`);
  return read(bytes.subarray(1));
}
