import { loadTensorflowModel } from 'react-native-fast-tflite';

import { NETWORK_ASSETS } from '@/assets/models';
import type { LoadNetwork } from '@/types/classifier';
import { remembered } from '@/utils/remembered';

import { unpack } from './unpack';

export const loadNetwork: LoadNetwork = remembered(async (name) => {
  const url = await unpack(NETWORK_ASSETS[name]);
  // No delegate: a locked iPhone may not use its GPU, and the network is small.
  const model = await loadTensorflowModel({ url }, []);
  const size = model.inputs[0]!.shape.reduce((product, side) => product * side);

  return ({ buffer, byteLength, length }) => {
    // The library takes a whole buffer, and silently ignores one of the wrong size.
    if (length !== size || byteLength !== buffer.byteLength) {
      throw new Error(`The ${name} network takes a whole buffer of ${size} numbers.`);
    }
    return new Float32Array(model.runSync([buffer as ArrayBuffer])[0]!);
  };
});
