import type { ClipStore } from '@/types/adapters';

import { phone } from './phone';
import { wavOf } from './wav';

async function folderAt(names: string[], create = false): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of names) folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

async function locate(path: string, create = false) {
  const names = ['clips', ...path.split('/').filter(Boolean)];
  return { parent: await folderAt(names.slice(0, -1), create), name: names.at(-1)! };
}

function ifMissing<T>(fallback: T) {
  return (error: unknown): T => {
    if (error instanceof DOMException && error.name === 'NotFoundError') return fallback;
    throw error;
  };
}

export async function clipFile(path: string): Promise<File> {
  const { parent, name } = await locate(path);
  return (await parent.getFileHandle(name)).getFile();
}

async function save(path: string, content: Blob): Promise<number> {
  if (content.size > phone.getState().freeBytes) throw new Error('Storage is full.');
  const { parent, name } = await locate(path, true);
  const file = await parent.getFileHandle(name, { create: true });
  await content.stream().pipeTo(await file.createWritable());
  return content.size;
}

async function list(folder: string): Promise<string[]> {
  const { parent, name } = await locate(folder);
  return Array.fromAsync((await parent.getDirectoryHandle(name)).keys());
}

/** Clips in the browser's private file system. They are WAV, where a phone writes AAC. */
export const clipStore: ClipStore = {
  encode: (path, samples) => save(path, wavOf(samples)),
  read: async (path) => new Uint8Array(await (await clipFile(path)).arrayBuffer()),
  write: async (path, bytes) => void (await save(path, new Blob([bytes.slice()]))),
  list: (folder) => list(folder).catch(ifMissing([])),
  remove: (path) =>
    locate(path)
      .then(({ parent, name }) => parent.removeEntry(name, { recursive: true }))
      .catch(ifMissing(undefined)),
};
