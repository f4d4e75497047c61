import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { Documents, FileSink, FileSource } from '@/types/adapters';
import { attempt } from '@/utils/attempt';

const CANCELLED_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];
// iOS ignores the margins of a page's own @page rule.
const IOS_MARGINS_PT = { top: 27, bottom: 27, left: 0, right: 0 };

async function pickFolder(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && CANCELLED_CODES.includes(error.code)) {
      return null;
    }
    throw error;
  }
}

/** Android numbers a name that is taken by itself, and its folders are not paths to look into. */
function freeName(folder: Directory, name: string): string {
  if (Platform.OS === 'android') return name;
  const extension = Paths.extname(name);
  const stem = name.slice(0, name.length - extension.length);
  let candidate = name;
  for (let copy = 2; new File(folder, candidate).exists; copy++) {
    candidate = `${stem}-${copy}${extension}`;
  }
  return candidate;
}

async function create(name: string, mimeType: string): Promise<FileSink | null> {
  const folder = await pickFolder();
  if (!folder) return null;
  const file = folder.createFile(freeName(folder, name), mimeType);
  try {
    const handle = file.open(FileMode.WriteOnly);
    return {
      write: async (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close(),
      async discard() {
        await attempt(() => handle.close());
        file.delete();
      },
    };
  } catch (error) {
    file.delete();
    throw error;
  }
}

async function open(): Promise<FileSource | null> {
  const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
  if (!file) return null;
  try {
    const sizeBytes = file.size;
    const handle = file.open(FileMode.ReadOnly);
    return {
      sizeBytes,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: async () => handle.close(),
    };
  } finally {
    // iOS hands over a temporary copy. The open handle outlives it, so not even a kill leaves it.
    if (Platform.OS === 'ios' && isPickerCopy(file)) file.delete();
  }
}

function isPickerCopy({ uri }: File): boolean {
  return /\/tmp\/[^/]+-Inbox\//.test(uri);
}

async function renderPdf(html: string): Promise<Uint8Array> {
  const cached = new File((await printToFileAsync({ html, margins: IOS_MARGINS_PT })).uri);
  try {
    return await cached.bytes();
  } finally {
    cached.delete();
  }
}

async function savePdf(name: string, html: string): Promise<boolean> {
  const bytes = await renderPdf(html);
  const sink = await create(name, 'application/pdf');
  if (!sink) return false;
  try {
    await sink.write(bytes);
    await sink.close();
    return true;
  } catch (error) {
    await attempt(sink.discard);
    throw error;
  }
}

export const documents: Documents = { create, open, savePdf };
