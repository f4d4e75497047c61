import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

import sirv from 'sirv';

const DEV_PROJECT = join(__dirname, '../../dev');

/**
 * Resolves with the address of the app: `APP_URL` if that is set, or else a fresh production build
 * that is served until this process ends. Minifying it triples the time of a first build.
 */
export async function serveApp({ minify = false } = {}): Promise<string> {
  if (process.env.APP_URL) return process.env.APP_URL;
  const options = ['--platform=web', `--max-workers=${availableParallelism()}`];
  if (!minify) options.push('--no-minify');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    cwd: DEV_PROJECT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const files = sirv(join(DEV_PROJECT, 'dist'), { single: true, etag: true });
  const server = createServer(files).listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Playwright's global setup. Its workers start afterwards, and inherit the address. */
export default async function setUp(): Promise<void> {
  process.env.APP_URL = await serveApp();
}
