import type { Adapters, FileSource } from '@/types/adapters';
import { NO_CORRECTIONS, type Recording, type StoredClip } from '@/types/recordings';

import { parseFacts, parseManifest, parseDetail } from './backupContents';
import { blockBytes, FIRST_BLOCK_OFFSET, openBlocks } from './blocks';
import { TransferError } from './problems';

export interface BackupClip extends StoredClip {
  offset: number;
}

export interface BackupNight extends Recording {
  clips: BackupClip[];
  offset: number;
  endOffset: number;
}

export type Backup = Awaited<ReturnType<typeof openBackup>>;

/** Gives a backup's parts one at a time, each checked against its digest and the app's rules. */
export async function openBackup(source: FileSource, hasher: Pick<Adapters, 'sha256'>) {
  const blocks = await openBlocks(source, hasher);
  const manifestBytes = await blocks.readAt(FIRST_BLOCK_OFFSET);
  const manifest = parseManifest(manifestBytes);

  async function readNight(offset: number): Promise<BackupNight> {
    const factsBytes = await blocks.readAt(offset);
    const detailOffset = offset + blockBytes(factsBytes.length);
    const detailBytes = await blocks.readAt(detailOffset);
    const detail = parseDetail(detailBytes, blocks.version);
    let endOffset = detailOffset + blockBytes(detailBytes.length);
    const clips = detail.clips.map((clip) => {
      const placed = { ...clip, offset: endOffset };
      endOffset += blockBytes(clip.sizeBytes);
      return placed;
    });
    return {
      ...detail,
      facts: parseFacts(factsBytes),
      corrections: NO_CORRECTIONS,
      clips,
      offset,
      endOffset,
    };
  }

  return {
    manifest,
    readNight,

    /** Steps over the clips, so it takes as long with them as without. */
    async forEachNight(visit: (night: BackupNight, index: number) => Promise<void>) {
      const ids = new Set<string>();
      let offset = FIRST_BLOCK_OFFSET + blockBytes(manifestBytes.length);
      for (let index = 0; index < manifest.nightCount; index++) {
        const night = await readNight(offset);
        if (ids.has(night.facts.id)) throw new TransferError('damaged');
        ids.add(night.facts.id);
        await visit(night, index);
        offset = night.endOffset;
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
