import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'papaparse';

import { decode } from '@/tools/cli/decode';
import type { SoundLabel } from '@/types/classifier';
import { joinSamples } from '@/utils/pcm';

export interface CorpusFile {
  /** Relative to the folder of its set. */
  file: string;
  path: string;
  label: SoundLabel;
  kind: string;
  seconds: number;
}

/** The real recordings in the folder that `SNORE_CORPUS` names, or null if it is unset. */
export function readCorpus(set: 'train' | 'test'): CorpusFile[] | null {
  if (!process.env.SNORE_CORPUS) return null;
  const folder = join(process.env.SNORE_CORPUS, set);
  const index = readFileSync(join(folder, 'index.tsv'), 'utf8');
  const options = { delimiter: '\t', header: true, dynamicTyping: true, skipEmptyLines: true };
  return parse<Omit<CorpusFile, 'path'>>(index, options).data.map((row) => ({
    ...row,
    path: join(folder, row.file),
  }));
}

export async function readAudio(path: string): Promise<Float32Array> {
  const chunks = [];
  for await (const chunk of decode(path)) chunks.push(chunk);
  return joinSamples(chunks);
}
