// Exports both phone bundles, and reads from their source maps what went into them.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const ROOT = resolve(__dirname, '../..');
const PLATFORMS = ['ios', 'android'];
const FORBIDDEN =
  /^\/(dev|test|tools|training|plugins)\/|\/node_modules\/(@litertjs|sql\.js|react-native-web)\//;
// If these are missing, the maps name their files in a way that the pattern would not match either.
const EXPECTED = ['/index.tsx', '/app/_layout.tsx', '/platform/microphone.ts'];

function sourcesOf(output: string, platform: string): string[] {
  const folder = join(output, '_expo/static/js', platform);
  return readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .flatMap<string>((name) => JSON.parse(readFileSync(join(folder, name), 'utf8')).sources);
}

const output = mkdtempSync(join(tmpdir(), 'hushmoon-bundles-'));
try {
  const options = ['--source-maps', '--no-bytecode', '--no-minify', '--output-dir', output];
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', ...platforms, ...options],
    {
      cwd: ROOT,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );

  for (const platform of PLATFORMS) {
    const sources = sourcesOf(output, platform);
    const problems = [
      ...sources.filter((path) => FORBIDDEN.test(path)).map((path) => `contains ${path}`),
      ...EXPECTED.filter((path) => !sources.includes(path)).map((path) => `lacks ${path}`),
    ];
    for (const problem of problems) console.error(`The ${platform} bundle ${problem}.`);
    if (problems.length > 0) process.exitCode = 1;
    else
      console.log(`The ${platform} bundle has ${sources.length} files, and no development code.`);
  }
} finally {
  rmSync(output, { recursive: true });
}
