import { spawn } from 'node:child_process';
import { access, constants, stat } from 'node:fs/promises';
import { resolve } from 'node:path';

import { SAMPLE_RATE } from '@/types/detection';

const SAMPLE_BYTES = Float32Array.BYTES_PER_ELEMENT;
const MAX_LOG_LENGTH = 4096;

/** Something that the user can put right. Its message is all that they are shown. */
export class InputError extends Error {}

/**
 * Streams a recording as 16 kHz mono. ffmpeg waits while a chunk is being used.
 * `onDamage` is told if only part of the file could be decoded.
 */
export async function* decode(path: string, onDamage?: () => void): AsyncGenerator<Float32Array> {
  await checkReadable(path);
  const ffmpeg = spawn('ffmpeg', ffmpegArguments(path), { stdio: ['ignore', 'pipe', 'pipe'] });
  const outcome = new Promise<Error | number | null>((settle) => {
    ffmpeg.on('error', settle).on('close', settle);
  });
  let log = '';
  ffmpeg.stderr.on('data', (text) => (log = (log + text).slice(-MAX_LOG_LENGTH)));

  let sampleCount = 0;
  try {
    let rest = Buffer.alloc(0);
    for await (const chunk of ffmpeg.stdout) {
      const bytes = Buffer.concat([rest, chunk]);
      const samples = new Float32Array(Math.floor(bytes.length / SAMPLE_BYTES));
      rest = bytes.subarray(bytes.copy(new Uint8Array(samples.buffer)));
      sampleCount += samples.length;
      yield samples;
    }
    const exit = await outcome;
    if (exit instanceof Error) {
      throw new InputError('ffmpeg could not be started. Install it and put it on your PATH.');
    }
    if (exit === null) throw new InputError('ffmpeg was stopped before the recording ended.');
    if (sampleCount === 0) {
      const hasNoAudio = (exit === 0 && !log) || log.includes('does not contain any stream');
      throw problem(path, hasNoAudio ? 'holds no audio' : 'is damaged or is not a recording');
    }
    if (exit !== 0 || log) onDamage?.();
  } finally {
    ffmpeg.kill();
  }
}

function ffmpegArguments(path: string): string[] {
  return [
    ...['-nostdin', '-loglevel', 'error'],
    // Neither a file's name nor a playlist inside it may lead ffmpeg to the network.
    ...['-protocol_whitelist', 'file', '-i', `file:${resolve(path)}`],
    ...['-vn', '-sn', '-dn', '-ac', '1', '-ar', String(SAMPLE_RATE)],
    // Left to itself, ffmpeg mixes stereo down 3 dB louder when it writes floats.
    ...['-rematrix_maxval', '1', '-f', 'f32le', 'pipe:1'],
  ];
}

async function checkReadable(path: string): Promise<void> {
  await access(path, constants.R_OK).catch((error: NodeJS.ErrnoException) => {
    throw problem(path, error.code === 'ENOENT' ? 'does not exist' : 'cannot be read');
  });
  const file = await stat(path);
  if (file.isDirectory()) throw problem(path, 'is a folder, not a recording');
  if (file.isFile() && file.size === 0) throw problem(path, 'is empty');
}

function problem(path: string, what: string): InputError {
  return new InputError(`"${path}" ${what}.`);
}
