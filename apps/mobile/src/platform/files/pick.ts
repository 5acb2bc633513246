import { getDocumentAsync } from 'expo-document-picker';
import type { LocalFile } from './local-file';
import { keepFile } from './storage';

export interface PickedFile extends LocalFile {
  name: string;
}

/** Opens the system's picker. Null when the person backs out. */
export async function pickFile(mimeTypes: string[] = ['*/*']): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
  const picked = assets?.[0];
  if (!picked) return null;
  return { ...(await keepFile(picked.uri, picked.mimeType ?? '')), name: picked.name };
}
