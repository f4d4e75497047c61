import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';

import { SAMPLE_RATE, type SoundModel } from '@/types/detection';

export async function loadSoundModel(): Promise<SoundModel> {
  // The library needs a file, and an Android release build has only a resource until it is unpacked.
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro's way to name an asset
  const asset = Asset.fromModule(require('../assets/models/snore.tflite'));
  const { localUri: url } = await asset.downloadAsync();
  if (!url) throw new Error('The sound model could not be unpacked.');
  // No delegate: a locked iPhone may not use its GPU, and the network is small.
  const model = await loadTensorflowModel({ url }, []);
  // The library takes a whole buffer, and silently ignores one of the wrong size.
  const input = new Float32Array(SAMPLE_RATE);

  return (samples) => {
    input.set(samples);
    const [snore, breathing, other] = new Float32Array(model.runSync([input.buffer])[0]!);
    return { snore: snore!, breathing: breathing!, other: other! };
  };
}
