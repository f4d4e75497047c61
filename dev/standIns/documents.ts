import type { Documents } from '@/types/adapters';

function download(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  URL.revokeObjectURL(href);
}

export function chooseFile(accept = ''): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

/** Saving is a download, opening is the file chooser, and a PDF comes from the print dialog. */
export const documents: Documents = {
  async create(name, type) {
    const parts: BlobPart[] = [];
    return {
      write: async (bytes) => void parts.push(bytes.slice()),
      close: async () => download(new File(parts, name, { type })),
      discard: async () => void parts.splice(0),
    };
  },

  async open() {
    const file = await chooseFile();
    if (!file) return null;
    return {
      sizeBytes: file.size,
      read: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      close: async () => {},
    };
  },

  async savePdf(name, html) {
    document.getElementById('printout')?.remove();
    const frame = document.createElement('iframe');
    Object.assign(frame, { id: 'printout', title: name, srcdoc: html, hidden: true });
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    frame.contentWindow?.print();
    return true;
  },
};
