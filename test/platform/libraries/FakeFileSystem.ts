import { Platform } from 'react-native';

const parentOf = (uri: string) => uri.slice(0, uri.lastIndexOf('/') + 1);

// The library extends the two classes once, and each test has a new disk.
let disk: FakeFileSystem;

class File {
  constructor(readonly uri: string) {}
  validatePath() {}
  get exists() {
    return disk.contents.has(this.uri);
  }
  get size() {
    return disk.contents.get(this.uri)?.length;
  }
  async bytes() {
    return disk.contents.get(this.uri) ?? Promise.reject(new Error('No such file'));
  }
  write(bytes: Uint8Array) {
    disk.save(this.uri, bytes);
  }
  delete() {
    if (!disk.contents.delete(this.uri)) throw new Error('path does not exist');
  }
  open(mode = 'rw') {
    if (mode === 'rw' && this.uri.startsWith('content:')) throw new Error('Unsupported mode');
    const opened = disk.contents.get(this.uri)!;
    disk.openHandles++;
    const handle = {
      offset: 0,
      readBytes: (length: number) => opened.slice(handle.offset, handle.offset + length),
      writeBytes: (bytes: Uint8Array) =>
        this.write(Uint8Array.of(...disk.contents.get(this.uri)!, ...bytes)),
      close: () => void disk.openHandles--,
    };
    return handle;
  }
}

class Directory {
  readonly uri: string;
  constructor(uri: string) {
    this.uri = uri.replace(/\/?$/, '/');
  }
  validatePath() {}
  get exists() {
    return disk.folders.has(this.uri);
  }
  create({ idempotent = false }) {
    if (this.exists && !idempotent) throw new Error('it already exists');
    disk.folders.add(this.uri);
  }
  createFile(name: string) {
    const taken = disk.contents.has(this.uri + name);
    if (taken && Platform.OS === 'ios') throw new Error('File already exists');
    const uri = this.uri + (taken ? name.replace('.', '%20(1).') : name);
    disk.plant(uri, new Uint8Array());
    return { uri };
  }
  listAsRecords() {
    const uris = [...disk.contents.keys()].filter((uri) => uri.startsWith(this.uri));
    return uris.map((uri) => ({ uri, isDirectory: false }));
  }
  delete() {
    if (!disk.folders.delete(this.uri)) throw new Error('path does not exist');
    for (const { uri } of this.listAsRecords()) disk.contents.delete(uri);
  }
}

/** expo-file-system's native module over a map, refusing what that refuses. */
export class FakeFileSystem {
  static readonly classes = { FileSystemFile: File, FileSystemDirectory: Directory };
  readonly contents = new Map<string, Uint8Array>();
  readonly folders = new Set<string>();
  documentDirectory = 'file:///app/Documents/';
  availableDiskSpace = 10e9;
  full = false;
  openHandles = 0;
  /** What the user picks. Null cancels. */
  picked: string | null = null;

  constructor() {
    disk = this;
  }

  save(uri: string, bytes: Uint8Array) {
    if (!this.folders.has(parentOf(uri))) throw new Error(`No such folder for ${uri}`);
    this.contents.set(uri, this.full ? bytes.slice(0, 1) : bytes.slice());
    if (this.full) throw new Error('No space left on device');
  }

  plant(uri: string, bytes: Uint8Array) {
    this.folders.add(parentOf(uri));
    this.contents.set(uri, bytes);
  }

  pickDirectoryAsync = async () => {
    if (this.picked) return { uri: this.picked };
    const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
    throw Object.assign(new Error('Cancelled'), { code });
  };

  pickFileAsync = this.pickDirectoryAsync;
}
