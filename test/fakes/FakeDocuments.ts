import type { Documents } from '@/types/adapters';

export class FakeDocuments implements Documents {
  /** The folder that the user picks, by file name. */
  readonly saved = new Map<string, Uint8Array>();
  readonly pdfHtml = new Map<string, string>();
  /** The file that the user picks next. */
  picked: Uint8Array | null = null;
  cancels = false;

  async create(name: string) {
    if (this.cancels) return null;
    const parts: Uint8Array[] = [];
    return {
      write: async (bytes: Uint8Array) => void parts.push(bytes.slice()),
      close: async () => void this.saved.set(name, new Uint8Array(Buffer.concat(parts))),
      discard: async () => void this.saved.delete(name),
    };
  }

  async open() {
    const file = this.picked;
    if (this.cancels || !file) return null;
    return {
      sizeBytes: file.length,
      read: async (offset: number, length: number) => file.slice(offset, offset + length),
      close: async () => {},
    };
  }

  async savePdf(name: string, html: string) {
    if (!this.cancels) this.pdfHtml.set(name, html);
    return !this.cancels;
  }
}
