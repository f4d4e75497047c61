import { posix } from 'node:path';

type Part = string | { uri: string };

const join = (parts: Part[]) =>
  parts.map((part) => (typeof part === 'string' ? part : part.uri).replace(/\/$/, '')).join('/');
const parentOf = (uri: string) => uri.slice(0, uri.lastIndexOf('/') + 1);

/** expo-file-system over a map, refusing what the library refuses. */
export function fakeFileSystem(os: string) {
  const contents = new Map<string, Uint8Array>();
  const folders = new Set<string>();
  const disk = { full: false, openHandles: 0, picked: null as string | null };

  function save(uri: string, bytes: Uint8Array) {
    if (!folders.has(parentOf(uri))) throw new Error(`No such folder for ${uri}`);
    contents.set(uri, disk.full ? bytes.slice(0, 1) : bytes.slice());
    if (disk.full) throw new Error('No space left on device');
  }

  function plant(uri: string, bytes: Uint8Array) {
    folders.add(parentOf(uri));
    contents.set(uri, bytes);
  }

  class File {
    readonly uri: string;
    constructor(...parts: Part[]) {
      this.uri = join(parts);
    }
    static pickFileAsync = async () => ({ result: disk.picked && new File(disk.picked) });
    get name() {
      return posix.basename(this.uri);
    }
    get exists() {
      return contents.has(this.uri);
    }
    get size() {
      return contents.get(this.uri)?.length;
    }
    get parentDirectory() {
      return new Directory(parentOf(this.uri));
    }
    bytes = async () => contents.get(this.uri) ?? Promise.reject(new Error('No such file'));
    write = (bytes: Uint8Array) => save(this.uri, bytes);
    delete() {
      if (!contents.delete(this.uri)) throw new Error('path does not exist');
    }
    open(mode = 'rw') {
      if (mode === 'rw' && this.uri.startsWith('content:')) throw new Error('Unsupported mode');
      const opened = contents.get(this.uri)!;
      disk.openHandles++;
      const handle = {
        offset: 0,
        readBytes: (length: number) => opened.slice(handle.offset, handle.offset + length),
        writeBytes: (bytes: Uint8Array) =>
          save(this.uri, Uint8Array.of(...contents.get(this.uri)!, ...bytes)),
        close: () => void disk.openHandles--,
      };
      return handle;
    }
  }

  class Directory {
    readonly uri: string;
    constructor(...parts: Part[]) {
      this.uri = `${join(parts)}/`;
    }
    static async pickDirectoryAsync() {
      if (disk.picked) return new Directory(disk.picked);
      const code = os === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
      throw Object.assign(new Error('Cancelled'), { code });
    }
    get exists() {
      return folders.has(this.uri);
    }
    create({ idempotent = false }) {
      if (this.exists && !idempotent) throw new Error('it already exists');
      folders.add(this.uri);
    }
    createFile(name: string) {
      const taken = new File(this, name).exists;
      if (taken && os === 'ios') throw new Error('File already exists');
      const file = new File(this, taken ? name.replace('.', ' (1).') : name);
      plant(file.uri, new Uint8Array());
      return file;
    }
    list() {
      return [...contents.keys()]
        .filter((uri) => uri.startsWith(this.uri))
        .map((uri) => new File(uri));
    }
    delete() {
      if (!folders.delete(this.uri)) throw new Error('path does not exist');
      for (const file of this.list()) file.delete();
    }
  }

  const document = new Directory('file:///app/Documents');
  const Paths = { document, availableDiskSpace: 10e9, extname: posix.extname };
  const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };
  return { File, Directory, Paths, FileMode, contents, disk, save, plant };
}
