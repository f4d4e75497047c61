import { mkdirSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';

import { decode } from '@/tools/cli/decode';
import { levelOf } from '@/tools/simulation/sounds/signal';
import { tone } from '@/test/detection/listen';
import { joinSamples } from '@/utils/pcm';

import { recordingFolder } from './recordings';

const { folder, record } = recordingFolder();
const { samples } = tone(0, 4, 70, 440);
const PICTURE = ['-f', 'lavfi', '-i', 'color=size=32x32:duration=4'];

async function read(path: string) {
  const onDamage = jest.fn();
  const chunks = [];
  for await (const chunk of decode(path, onDamage)) chunks.push(chunk);
  return { audio: joinSamples(chunks), onDamage };
}

it.each([
  ['stereo at 44 kHz.wav', ['-af', 'pan=stereo|c0=c0|c1=c0', '-ar', '44100']],
  ['phone 8 kHz.flac', ['-ar', '8000']],
  ['night 23:10.m4a', []],
  ['-dash.mp3', []],
  ['concat:코골이 100%d.ogg', []],
  ['video.mp4', [...PICTURE, '-c:v', 'mpeg4']],
])('decodes "%s" at its true length and level', async (name, options) => {
  const { audio, onDamage } = await read(record(name, samples, options));
  expect(audio.length / 16_000).toBeCloseTo(4, 0);
  expect(levelOf(audio.subarray(16_000, 48_000))).toBeCloseTo(70, 0);
  expect(onDamage).not.toHaveBeenCalled();
});

function cutShort(path: string) {
  truncateSync(path, Math.floor(statSync(path).size * 0.8));
  return path;
}

function write(name: string, text: string) {
  writeFileSync(join(folder, name), text);
  return join(folder, name);
}

it('decodes what is left of a truncated recording, and says so', async () => {
  const { audio, onDamage } = await read(cutShort(record('cut.flac', samples)));
  expect(audio.length).toBeGreaterThan(16_000);
  expect(onDamage).toHaveBeenCalled();
});

it.each([
  ['does not exist', () => join(folder, 'missing.wav')],
  ['is a folder', () => mkdirSync(join(folder, 'nights'), { recursive: true })],
  ['is empty', () => write('empty.wav', '')],
  ['is not a recording', () => write('notes.mp3', 'Slept badly.')],
  ['is damaged', () => cutShort(record('cut.m4a', samples))],
  ['holds no audio', () => record('header.wav', new Float32Array(0))],
  ['holds no audio', () => record('mute.mp4', samples, [...PICTURE, '-c:v', 'mpeg4', '-an'])],
])('says that a file %s', async (message, makeFile) => {
  await expect(read(makeFile())).rejects.toThrow(message);
});

it('does not follow a playlist onto the network', async () => {
  const onRequest = jest.fn((_, response) => response.end());
  const server = createServer(onRequest);
  await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
  const url = `http://127.0.0.1:${server.address().port}/night.ts`;
  const lines = ['#EXTM3U', '#EXT-X-TARGETDURATION:4', '#EXTINF:4,', url, '#EXT-X-ENDLIST'];
  try {
    await expect(read(url)).rejects.toThrow('does not exist');
    await expect(read(write('list.m3u8', lines.join('\n')))).rejects.toThrow('not a recording');
    expect(onRequest).not.toHaveBeenCalled();
  } finally {
    server.close();
  }
});
