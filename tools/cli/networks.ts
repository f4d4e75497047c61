import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { compileFunction } from 'node:vm';

import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';

import type { LoadNetwork, Network, NetworkName } from '@/types/classifier';
import { remembered } from '@/utils/remembered';

import { compileNetwork } from './liteRt';

export const networkPath = (name: NetworkName) =>
  join(__dirname, `../../assets/models/${name}.tflite`);

const ignore = () => {};

/** LiteRT expects a web worker, so Node lends it this much of one. */
function importScripts(path: string): void {
  const source = `${readFileSync(path, 'utf8')}\nreturn ModuleFactory;`;
  const script = compileFunction(source, ['require', '__dirname'], { filename: path });
  Object.assign(globalThis, { ModuleFactory: script(require, dirname(path)) });
}

async function loadLiteRtInNode(): Promise<void> {
  const loading = getGlobalLiteRtPromise();
  if (loading) return loading.then(ignore);

  // Its start-up log, and its warning that Node has no WebGPU, would bury our own output.
  Object.assign(globalThis, { self: globalThis, importScripts, Module: { printErr: ignore } });
  const { warn } = console;
  console.warn = ignore;
  try {
    await loadLiteRt(join(dirname(require.resolve('@litertjs/core/package.json')), 'wasm'));
  } finally {
    console.warn = warn;
  }
}

export async function loadNetworkFile(path: string): Promise<Network> {
  await loadLiteRtInNode();
  return compileNetwork(new Uint8Array(readFileSync(path)));
}

export const loadNetwork: LoadNetwork = remembered((name) => loadNetworkFile(networkPath(name)));
