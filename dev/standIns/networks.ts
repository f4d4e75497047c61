import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';
import { Asset } from 'expo-asset';

import { NETWORK_ASSETS } from '@/assets/models';
import { compileNetwork } from '@/tools/cli/liteRt';
import type { LoadNetwork } from '@/types/classifier';
import { remembered } from '@/utils/remembered';

/** The phones' files, run by LiteRT's WebAssembly build. */
export const loadNetwork: LoadNetwork = remembered(async (name) => {
  // LiteRT would print its harmless start-up log as errors.
  Object.assign(globalThis, { Module: { printErr: () => {} } });
  await (getGlobalLiteRtPromise() ?? loadLiteRt('/litert/'));
  const response = await fetch(Asset.fromModule(NETWORK_ASSETS[name]).uri);
  return compileNetwork(new Uint8Array(await response.arrayBuffer()));
});
