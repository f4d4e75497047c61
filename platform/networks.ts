import { loadTensorflowModel } from 'react-native-fast-tflite';

import { NETWORK_ASSETS } from '@/assets/models';
import type { LoadNetwork } from '@/types/classifier';
import { remembered } from '@/utils/remembered';

import { unpack } from './unpack';

export const loadNetwork: LoadNetwork = remembered(async (name) => {
  const url = await unpack(NETWORK_ASSETS[name]);
  // No delegate: a locked iPhone may not use its GPU, and the network is small.
  const model = await loadTensorflowModel({ url }, []);
  // The library takes a whole buffer, and silently ignores one of the wrong size.
  const whole = new Float32Array(model.inputs[0]!.shape.reduce((size, side) => size * side));

  return (input) => {
    whole.set(input);
    return new Float32Array(model.runSync([whole.buffer])[0]!);
  };
});
