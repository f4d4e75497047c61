import type { Adapters, FileSink, FileSource } from '@/types/adapters';

import { TransferError } from '../problems';

// The framing of a backup file, as docs/backup-format.md describes it.

export const BACKUP_VERSION = 2;
export const MAX_BACKUP_BYTES = 64e9;
export const MAX_BLOCK_BYTES = 2e6;

const START_MARK = new TextEncoder().encode('HUSHMOON');
const END_MARK = new TextEncoder().encode('GOODMORN');
const NUMBER_BYTES = 4;
const DIGEST_BYTES = 32;
const BLOCK_HEAD_BYTES = NUMBER_BYTES + DIGEST_BYTES;
export const FIRST_BLOCK_OFFSET = START_MARK.length + NUMBER_BYTES;

type Hasher = Pick<Adapters, 'sha256'>;

/** The room that a payload takes in the file. */
export function blockBytes(payloadBytes: number): number {
  return BLOCK_HEAD_BYTES + payloadBytes;
}

function bytesOf(value: number): Uint8Array {
  const bytes = new Uint8Array(NUMBER_BYTES);
  new DataView(bytes.buffer).setUint32(0, value);
  return bytes;
}

function numberAt(bytes: Uint8Array, offset: number): number {
  return new DataView(bytes.buffer, bytes.byteOffset).getUint32(offset);
}

function isPrefixOf(whole: Uint8Array, part: Uint8Array): boolean {
  return part.every((byte, index) => byte === whole[index]);
}

export async function beginBlocks(sink: FileSink, { sha256 }: Hasher) {
  await sink.write(Uint8Array.of(...START_MARK, ...bytesOf(BACKUP_VERSION)));
  return {
    async write(payload: Uint8Array): Promise<void> {
      const digest = new Uint8Array(await sha256(payload));
      await sink.write(Uint8Array.of(...bytesOf(payload.length), ...digest));
      await sink.write(payload);
    },
    end: () => sink.write(END_MARK),
  };
}

/** Looks only at the file's two ends, so that a wrong file of any size is refused at once. */
export async function openBlocks(source: FileSource, { sha256 }: Hasher) {
  async function read(offset: number, length: number): Promise<Uint8Array> {
    const bytes = await source.read(offset, length).catch((cause: unknown) => {
      throw new TransferError('unreadable', cause);
    });
    if (bytes.length < length) throw new TransferError('truncated');
    return bytes;
  }

  const head = await read(0, Math.min(source.sizeBytes, FIRST_BLOCK_OFFSET));
  const endOffset = source.sizeBytes - END_MARK.length;
  if (!isPrefixOf(START_MARK, head.subarray(0, START_MARK.length))) {
    throw new TransferError('foreign');
  }
  if (endOffset < FIRST_BLOCK_OFFSET) throw new TransferError('truncated');
  const version = numberAt(head, START_MARK.length);
  if (version > BACKUP_VERSION) throw new TransferError('newer');
  if (version < 1) throw new TransferError('damaged');
  if (source.sizeBytes > MAX_BACKUP_BYTES) throw new TransferError('oversized');
  if (!isPrefixOf(END_MARK, await read(endOffset, END_MARK.length))) {
    throw new TransferError('truncated');
  }

  return {
    version,
    /** Where the last block must end. */
    endOffset,

    async readAt(offset: number): Promise<Uint8Array> {
      const room = Math.min(MAX_BLOCK_BYTES, endOffset - offset - BLOCK_HEAD_BYTES);
      if (room < 0) throw new TransferError('damaged');
      const blockHead = await read(offset, BLOCK_HEAD_BYTES);
      const length = numberAt(blockHead, 0);
      if (length > room) throw new TransferError('damaged');
      const payload = await read(offset + BLOCK_HEAD_BYTES, length);
      const digest = new Uint8Array(await sha256(payload));
      if (!isPrefixOf(digest, blockHead.subarray(NUMBER_BYTES))) throw new TransferError('damaged');
      return payload;
    },
  };
}
