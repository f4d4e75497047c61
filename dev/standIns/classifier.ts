import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';
import { Asset } from 'expo-asset';

import { createLiteRtModel } from '@/cli/liteRtModel';
import { createRhythmClassifier } from '@/detection/rhythmClassifier';
import type { Classifier, SoundModel } from '@/types/detection';

let model: SoundModel | undefined;

async function loadModel(): Promise<SoundModel> {
  // LiteRT would print its harmless start-up log as errors.
  Object.assign(globalThis, { Module: { printErr: () => {} } });
  await (getGlobalLiteRtPromise() ?? loadLiteRt('/litert/'));
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro's way to name an asset
  const response = await fetch(Asset.fromModule(require('../../assets/models/snore.tflite')).uri);
  return createLiteRtModel(new Uint8Array(await response.arrayBuffer()));
}

/** The phones' model file and classifier, run by LiteRT's WebAssembly build. */
export async function createClassifier(): Promise<Classifier> {
  model ??= await loadModel();
  return createRhythmClassifier(model);
}
