import { millisecondsInDay } from 'date-fns/constants';

import { clipCreatedAt, clipPath } from '@/data/night/clips';
import { withErasures } from '@/data/night/erasures';
import { findRecording, listWithClipsBefore, totalClipBytes } from '@/data/recordingQueries';
import { forgetClipsOfDamaged, updateRecording } from '@/data/recordingWrites';
import type { Sql } from '@/data/schema';
import { markUntidy } from '@/data/untidyFolders';
import type { StoredClip } from '@/types/recordings';
import type { Clip } from '@/types/records';

import type { ServiceContext } from '../context';
import type { Playback } from '../playback';

type ClipFile = Pick<Clip, 'recordingId' | 'filePath'>;

async function changeClips(
  db: Sql,
  id: string,
  change: (clip: StoredClip, path: string) => StoredClip | [],
) {
  const recording = await findRecording(db, id);
  if (!recording) return;
  const clips = recording.clips.flatMap((clip) => change(clip, clipPath(id, clip)));
  await updateRecording(db, withErasures(recording, { ...recording, clips }));
}

/** Which clips stay: stars, Keep clips, and deleting some by hand. The numbers always stay. */
export function createClipKeeping(context: ServiceContext, playback: Playback) {
  const { database, stores, clipFolders, clock, nightsChanged } = context;
  const daysAgo = (days: number) => new Date(clock.now() - days * millisecondsInDay).toISOString();

  async function dropClips(clips: ClipFile[]): Promise<void> {
    if (clips.length === 0) return;
    playback.stop();
    const paths = new Set(clips.map(({ filePath }) => filePath));
    const ids = [...new Set(clips.map(({ recordingId }) => recordingId))];
    await clipFolders.erase(paths, async (db) => {
      for (const id of ids)
        await changeClips(db, id, (clip, path) => (paths.has(path) ? [] : clip));
      await markUntidy(db, ids);
    });
    nightsChanged.call();
    await clipFolders.tidy();
  }

  /** Its list of clips is lost, and with it any stars, so none of them could be played again. */
  async function dropClipsOfDamaged(id: string): Promise<void> {
    await clipFolders.erase([id], (db) => forgetClipsOfDamaged(db, id));
    nightsChanged.call();
    await clipFolders.tidy();
  }

  return {
    clipBytes: () => database.read(totalClipBytes),
    dropClips,

    async setStarred({ recordingId, filePath }: ClipFile, starred: boolean): Promise<void> {
      await database.write((db) =>
        changeClips(db, recordingId, (clip, path) =>
          path === filePath ? { ...clip, starred } : clip,
        ),
      );
      nightsChanged.call();
    },

    /** How many nights would lose clips if they were kept for this many days. */
    async countLosingClips(days: number): Promise<number> {
      const losing = await database.read((db) => listWithClipsBefore(db, daysAgo(days)));
      return new Set(losing.map(({ nightId }) => nightId)).size;
    },

    /** Deletes the clips that are older than the setting allows, unless they are starred. */
    async applyRetention(): Promise<void> {
      const days = stores.settings.getState().clipRetentionDays;
      if (days === null) return;
      const cutoff = daysAgo(days);
      const expired: ClipFile[] = [];
      const damagedIds: string[] = [];
      for (const { id } of await database.read((db) => listWithClipsBefore(db, cutoff))) {
        const recording = await database.read((db) => findRecording(db, id));
        if (recording?.isDamaged) damagedIds.push(id);
        for (const clip of recording?.clips ?? []) {
          if (clip.starred || clipCreatedAt(recording!.facts, clip) >= cutoff) continue;
          expired.push({ recordingId: id, filePath: clipPath(id, clip) });
        }
      }
      await dropClips(expired);
      for (const id of damagedIds) await dropClipsOfDamaged(id);
    },
  };
}
