import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

import { formatReport } from '@/tools/cli/report';
import { totalsOf } from '@/detection/score';
import { render, snoring } from '@/tools/simulation/sounds';

import { recordingFolder } from './recordings';

const ROOT = join(__dirname, '../..');
const { folder, record } = recordingFolder();

beforeAll(() => {
  record('my night.wav', render({ seconds: 90, cues: snoring(65, 10, { db: 60 }) }));
});

/** Runs the command from the recordings' folder, as a user would. */
function analyze(...args: string[]) {
  const command = ['--prefix', ROOT, 'run', '-s', 'analyze', '--', ...args];
  return spawnSync('npm', command, { cwd: folder, encoding: 'utf8' });
}

function expectOneLine({ status, stdout, stderr }, message: string) {
  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringContaining(message)]);
}

it('prints JSON and nothing else', () => {
  const { status, stdout, stderr } = analyze('my night.wav', '--json', '--sensitivity', 'High');
  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
  const number = expect.any(Number);
  const heard = {
    startSec: expect.closeTo(65, 0),
    durationSec: expect.closeTo(10, -0.5),
    peakDb: expect.closeTo(60, -0.5),
  };
  expect(JSON.parse(stdout)).toMatchObject({
    sensitivity: 'high',
    listenedMin: 1,
    snoreMin: expect.closeTo(10 / 60, 1),
    snorePct: expect.closeTo(11, -0.5),
    meanDb: number,
    peakDb: heard.peakDb,
    score: null,
    framesClassified: number,
    episodes: [{ ...heard, meanDb: number, confidence: number }],
    clips: [heard],
  });
  expect(stdout).not.toContain('voice');
});

it('gives each episode a voice in a shared room', () => {
  const { stdout } = analyze('my night.wav', '--shared-room', '--json');
  expect(JSON.parse(stdout).episodes).toMatchObject([{ voice: 1 }]);
});

it('prints a readable report', () => {
  const { stdout } = analyze('my night.wav');
  expect(stdout).toMatch(/Snore Score +Too short/);
  expect(stdout).toMatch(/Listened +0:01:30/);
  expect(stdout).toMatch(/0:01:0[45] .* yes/);
});

it('shows the score and the totals of a whole night', () => {
  const episodes = [{ startSec: 3725, durationSec: 2160, meanDb: 55, peakDb: 61, confidence: 0.9 }];
  const night = { elapsedSec: 7200, listenedSec: 7200, episodes, gaps: [], clips: [] };
  const report = formatReport({ ...night, ...totalsOf(night) });
  expect(report).toMatch(/Snore Score +80 of 100/);
  expect(report).toMatch(/Snoring +0:36:00 \(30.0%\)/);
  expect(report).toMatch(/1:02:05 +2160.0 +55.0 +61.0 +0.90 +no/);
});

it.each([
  [['missing.wav'], 'missing.wav" does not exist'],
  [['my', 'night.wav'], 'Name one recording, in quotes'],
  [['-night.wav'], 'starts with a dash'],
  [['my night.wav', '--sensitivity', 'loud'], 'low, medium or high'],
])('refuses %j in one line', (args, message) => {
  expectOneLine(analyze(...args), message);
});

it('says in one line that ffmpeg is missing', () => {
  const args = ['--import', 'tsx', 'tools/cli/analyze.ts', join(folder, 'my night.wav')];
  const options = { cwd: ROOT, env: { ...process.env, PATH: folder }, encoding: 'utf8' };
  expectOneLine(spawnSync(process.execPath, args, options), 'ffmpeg could not be started');
});
