import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

export const ROOT = resolve(__dirname, '../..');

export const read = (path: string) => readFileSync(resolve(ROOT, path), 'utf8');

export function filesIn(folder: string, extension: string): string[] {
  return readdirSync(join(ROOT, folder), { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith(extension))
    .map((name) => `${folder}/${name}`);
}

/** The different values of a pattern's first group, sorted. */
export function namesIn(text: string, pattern: RegExp): string[] {
  return [...new Set([...text.matchAll(pattern)].map((match) => match[1]!))].sort();
}

export const patchedFiles = () =>
  namesIn(filesIn('patches', '.patch').map(read).join('\n'), /^\+\+\+ b\/(.+)$/gm);
