import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import { version } from 'hermes-engine-cli/package.json';

import type { Job } from './onHermes';
import { runTimed } from './runTimed';

export const HERMES_VERSION = version;
const IS_MAC = process.platform === 'darwin';
/** The package has no build for Linux on Arm, and timing it takes a POSIX shell. */
export const CAN_RUN_HERMES = IS_MAC || (process.platform === 'linux' && process.arch === 'x64');

const HERMES = join(
  dirname(require.resolve('hermes-engine-cli/package.json')),
  IS_MAC ? 'osx-bin/hermes' : 'linux64-bin/hermes',
);

/** The app's services in one script, through Expo's own transform for this Hermes. */
export function bundle(): string {
  const { outputFiles } = buildSync({
    entryPoints: [join(__dirname, 'onHermes.ts')],
    bundle: true,
    write: false,
  });
  return transformSync(outputFiles[0]!.text, {
    filename: 'night.js',
    configFile: false,
    compact: true,
    presets: [
      [
        'babel-preset-expo',
        {
          unstable_transformProfile: 'hermes-v0',
          enableBabelRuntime: false,
          worklets: false,
          reanimated: false,
        },
      ],
    ],
  })!.code!;
}

/** Compiles as a release build does. Gives what was printed, and the least CPU time of the runs. */
export function runOnHermes(
  script: string,
  job: Job,
  runs = 1,
): { printed: string; cpuMs: number } {
  const folder = mkdtempSync(join(tmpdir(), 'hushmoon-hermes-'));
  const [source, bytecode] = [join(folder, 'night.js'), join(folder, 'night.hbc')];
  try {
    writeFileSync(source, `var JOB = ${JSON.stringify(job)};\n${script}`);
    execFileSync(HERMES, ['-O', '-w', '-emit-binary', '-out', bytecode, source]);
    const results = Array.from({ length: runs }, () =>
      runTimed(HERMES, ['-Xmicrotask-queue', bytecode]),
    );
    return results.sort((a, b) => a.cpuMs - b.cpuMs)[0]!;
  } finally {
    rmSync(folder, { recursive: true });
  }
}
