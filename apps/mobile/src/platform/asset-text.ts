import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** The text of an asset that ships with the app. */
export async function readAssetText(moduleId: number): Promise<string> {
  const asset = await Asset.fromModule(moduleId).downloadAsync();
  return new File(asset.localUri ?? asset.uri).text();
}
