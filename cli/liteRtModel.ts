import { loadAndCompile, Tensor } from '@litertjs/core';

import type { SoundModel } from '@/types/detection';

/** Runs a network on as many samples as it takes, and returns its first output. */
export type Network = (samples: Float32Array) => Promise<ArrayLike<number>>;

/** LiteRT must be loaded first, which a browser and Node each do in their own way. */
export async function compileNetwork(bytes: Uint8Array): Promise<Network> {
  const model = await loadAndCompile(bytes, { accelerator: 'wasm' });
  const shape = Array.from(model.getInputDetails()[0]!.shape);
  const data = new Float32Array(shape.reduce((size, side) => size * side));

  return async (samples) => {
    data.set(samples.subarray(0, data.length));
    const tensors = [new Tensor(data, shape)];
    try {
      const outputs = await model.run(tensors);
      tensors.push(...outputs);
      return outputs[0]!.toTypedArray();
    } finally {
      // Tensors live in WebAssembly memory, which no garbage collector frees.
      for (const tensor of tensors) tensor.delete();
    }
  };
}

/** The snore model, from the bytes of its `.tflite` file. LiteRT must be loaded first. */
export async function createLiteRtModel(bytes: Uint8Array): Promise<SoundModel> {
  const network = await compileNetwork(bytes);
  return async (samples) => {
    const output = await network(samples);
    return { snore: output[0]!, breathing: output[1]!, other: output[2]! };
  };
}
