import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** A folder that lasts for one test file, and a way to encode recordings into it. */
export function recordingFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'hushmoon-'));
  afterAll(() => rmSync(folder, { recursive: true }));

  function record(name: string, samples: Float32Array, ffmpegOptions: string[] = []): string {
    const [raw, path] = [join(folder, 'samples.raw'), join(folder, name)];
    writeFileSync(raw, samples);
    const input = ['-f', 'f32le', '-ar', '16000', '-i', raw];
    execFileSync('ffmpeg', ['-loglevel', 'error', ...input, ...ffmpegOptions, path]);
    return path;
  }
  return { folder, record };
}
