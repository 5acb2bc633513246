import { DURATIONS } from '@farm/shared';
import { Asset } from 'expo-asset';

export async function readAssetText(moduleId: number): Promise<string> {
  const response = await fetch(Asset.fromModule(moduleId).uri, {
    signal: AbortSignal.timeout(DURATIONS.call),
  });
  if (!response.ok) throw new Error(`An asset failed to load with status ${response.status}`);
  return response.text();
}
