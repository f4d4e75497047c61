import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'papaparse';

import { decode, InputError } from '@/tools/cli/decode';
import type { SoundLabel } from '@/types/classifier';
import { joinSamples } from '@/utils/pcm';

export interface CorpusFile {
  /** Relative to the folder of its set. */
  file: string;
  path: string;
  label: SoundLabel;
  kind: string;
  /** One person or recording. */
  group: string;
  seconds: number;
  /** In seconds. Empty if the index does not say. */
  snoresAt: number[];
  /** How much louder than usual to play it, since a knock on top of the sound makes its peak. */
  gainDb: number;
}

type Row = Pick<CorpusFile, 'file' | 'label' | 'kind' | 'group'> & {
  seconds: string;
  snores_at?: string;
  gain_db?: string;
};

const LABELS: SoundLabel[] = ['snore', 'breathing', 'other'];

/** The recordings that a folder's `index.tsv` lists. */
export function readIndex(folder: string): CorpusFile[] {
  const path = join(folder, 'index.tsv');
  if (!existsSync(path)) throw new InputError(`"${folder}" has no index.tsv.`);
  const options = { delimiter: '\t', header: true, skipEmptyLines: true };
  return parse<Row>(readFileSync(path, 'utf8'), options).data.map((row, index) => {
    const { file, label, kind, group } = row;
    const seconds = Number(row.seconds);
    const gainDb = Number(row.gain_db) || 0;
    const snoresAt = row.snores_at?.match(/\S+/g)?.map(Number) ?? [];
    if (!(file && group && LABELS.includes(label) && [seconds, ...snoresAt].every((n) => n >= 0))) {
      throw new InputError(
        `Row ${index + 1} of "${path}" needs a file, a label (${LABELS.join(', ')}), a group and its times in seconds.`,
      );
    }
    return { file, path: join(folder, file), label, kind, group, seconds, snoresAt, gainDb };
  });
}

/** The real recordings in the folder that `SNORE_CORPUS` names, or null if it is unset. */
export function readCorpus(set: 'train' | 'test'): CorpusFile[] | null {
  return process.env.SNORE_CORPUS ? readIndex(join(process.env.SNORE_CORPUS, set)) : null;
}

export async function readAudio(path: string): Promise<Float32Array> {
  const chunks = [];
  for await (const chunk of decode(path)) chunks.push(chunk);
  return joinSamples(chunks);
}
