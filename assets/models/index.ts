/** Metro's way to name an asset. Node reads `<name>.tflite` from this folder instead. */
export const NETWORK_ASSETS = {
  meter: require('./meter.tflite') as number,
  snore: require('./snore.tflite') as number,
  voice: require('./voice.tflite') as number,
};
