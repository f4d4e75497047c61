import { Directory, File, Paths } from 'expo-file-system';

import { NightWatch } from '@/modules/night-watch';
import type { ClipStore } from '@/types/adapters';
import { SAMPLE_RATE } from '@/types/detection';

// Twenty clips of 30 s come to 1.8 MB.
const CLIP_BIT_RATE = 24_000;

// Looked up each time, because iOS moves the app's folder when it updates the app.
export function clipsFolder(): Directory {
  return new Directory(Paths.document, 'clips');
}

export function clipFile(path: string): File {
  return new File(clipsFolder(), path);
}

/** A write that fails leaves no file. */
async function writeAnew(path: string, write: (file: File) => void | Promise<void>) {
  const file = clipFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  if (file.exists) file.delete();
  try {
    await write(file);
    return file.size;
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  }
}

export const clipStore: ClipStore = {
  encode(path, samples) {
    // A copy, because native code reads it later and on another thread.
    const pcm = new Uint8Array(samples.slice().buffer);
    return writeAnew(path, ({ uri }) =>
      NightWatch.encodeClip(pcm, SAMPLE_RATE, CLIP_BIT_RATE, uri),
    );
  },

  read: (path) => clipFile(path).bytes(),

  async write(path, bytes) {
    await writeAnew(path, (file) => file.write(bytes));
  },

  async list(folder) {
    const directory = new Directory(clipsFolder(), folder);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  async remove(path) {
    const directory = new Directory(clipsFolder(), path);
    const entry = directory.exists ? directory : clipFile(path);
    if (entry.exists) entry.delete();
  },
};
