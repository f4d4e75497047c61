import { loadAndCompile, Tensor } from '@litertjs/core';

import type { Network } from '@/types/classifier';

/** LiteRT must be loaded first, which a browser and Node each do in their own way. */
export async function compileNetwork(bytes: Uint8Array): Promise<Network> {
  const model = await loadAndCompile(bytes, { accelerator: 'wasm' });
  const shape = Array.from(model.getInputDetails()[0]!.shape);
  const data = new Float32Array(shape.reduce((size, side) => size * side));

  return async (input) => {
    data.set(input.subarray(0, data.length));
    const tensors = [new Tensor(data, shape)];
    try {
      const outputs = await model.run(tensors);
      tensors.push(...outputs);
      return outputs[0]!.toTypedArray() as Float32Array;
    } finally {
      // Tensors live in WebAssembly memory, which no garbage collector frees.
      for (const tensor of tensors) tensor.delete();
    }
  };
}
