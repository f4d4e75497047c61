import { version } from 'react-native-nitro-modules/package.json';

const INPUT_SIZE = 4;

export const loadedModels: string[] = [];

/** It doubles its input. Like the real one, it reuses its output and ignores a wrong input. */
function createModel() {
  const output = new Float32Array(INPUT_SIZE);
  return {
    inputs: [{ shape: [1, INPUT_SIZE] }],
    runSync([buffer]: ArrayBuffer[]) {
      const input = new Float32Array(buffer!);
      if (input.length === INPUT_SIZE) output.set(input.map((value) => 2 * value));
      return [output.buffer];
    },
  };
}

/** The native objects under react-native-fast-tflite. */
export const fakeNitro = {
  version,
  createHybridObject: () => ({
    loadAsset: async (url: string) => loadedModels.push(url),
    createModel,
  }),
};
