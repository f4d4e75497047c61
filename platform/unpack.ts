import { Asset } from 'expo-asset';

/** A bundled asset as a file. An Android release build has only a resource until it is unpacked. */
export async function unpack(asset: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(asset).downloadAsync();
  if (!localUri) throw new Error(`${name} could not be unpacked.`);
  return localUri;
}
