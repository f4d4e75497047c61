import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';

import { NETWORK_ASSETS } from '@/assets/models';
import type { LoadNetwork } from '@/types/classifier';
import { remembered } from '@/utils/remembered';

export const loadNetwork: LoadNetwork = remembered(async (name) => {
  // The library needs a file, and an Android release build has only a resource until it is unpacked.
  const { localUri: url } = await Asset.fromModule(NETWORK_ASSETS[name]).downloadAsync();
  if (!url) throw new Error(`The ${name} network could not be unpacked.`);
  // No delegate: a locked iPhone may not use its GPU, and the network is small.
  const model = await loadTensorflowModel({ url }, []);
  // The library takes a whole buffer, and silently ignores one of the wrong size.
  const whole = new Float32Array(model.inputs[0]!.shape.reduce((size, side) => size * side));

  return (input) => {
    whole.set(input);
    return new Float32Array(model.runSync([whole.buffer])[0]!);
  };
});
