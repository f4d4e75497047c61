import type { Adapters, FileSource } from '@/types/adapters';
import type { Recording, StoredClip } from '@/types/recordings';

import { TransferError } from '../problems';
import { blockBytes, FIRST_BLOCK_OFFSET, openBlocks } from './blocks';
import { parseManifest, parseRecording } from './contents';

export interface BackupClip extends StoredClip {
  offset: number;
}

export interface BackupRecording extends Recording {
  clips: BackupClip[];
  offset: number;
  endOffset: number;
}

export type Backup = Awaited<ReturnType<typeof openBackup>>;

/** Gives a backup's parts one at a time, each checked against its digest and its version's rules. */
export async function openBackup(source: FileSource, hasher: Pick<Adapters, 'sha256'>) {
  const blocks = await openBlocks(source, hasher);
  const manifestBytes = await blocks.readAt(FIRST_BLOCK_OFFSET);
  const manifest = parseManifest(blocks.version, manifestBytes);

  async function readOn(record: Uint8Array, offset: number): Promise<BackupRecording> {
    const soundOffset = offset + blockBytes(record.length);
    const sound = await blocks.readAt(soundOffset);
    const recording = parseRecording(blocks.version, record, sound);
    let endOffset = soundOffset + blockBytes(sound.length);
    const clips = recording.clips.map((clip) => {
      const placed = { ...clip, offset: endOffset };
      endOffset += blockBytes(clip.sizeBytes);
      return placed;
    });
    return { ...recording, clips, offset, endOffset };
  }

  return {
    manifest,
    readRecording: async (offset: number) => readOn(await blocks.readAt(offset), offset),

    /** Steps over the clips, so it takes as long with them as without. */
    async forEachRecording(visit: (recording: BackupRecording, index: number) => Promise<void>) {
      const ids = new Set<string>();
      let offset = FIRST_BLOCK_OFFSET + blockBytes(manifestBytes.length);
      for (let index = 0; index < manifest.recordingCount; index++) {
        const record = await blocks.readAt(offset);
        // An empty block holds the place of a recording that was too damaged to be saved.
        if (record.length === 0) {
          offset += blockBytes(0);
          continue;
        }
        const recording = await readOn(record, offset);
        if (ids.has(recording.facts.id)) throw new TransferError('damaged');
        ids.add(recording.facts.id);
        await visit(recording, index);
        offset = recording.endOffset;
      }
      if (offset !== blocks.endOffset) throw new TransferError('damaged');
    },

    async readClip(clip: BackupClip): Promise<Uint8Array> {
      const bytes = await blocks.readAt(clip.offset);
      if (bytes.length !== clip.sizeBytes) throw new TransferError('damaged');
      return bytes;
    },
  };
}
