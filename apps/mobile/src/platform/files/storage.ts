import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { JPEG, PDF, PNG, type LocalFile } from './local-file';

const OWN_FOLDER = 'documents';

/** Where the picker, the camera and the resizer leave their copies. */
const LIBRARY_FOLDERS = ['DocumentPicker', 'Camera', 'ImageManipulator'];

/** Viewers go by a file's ending. */
const ENDINGS: Record<string, string> = { [PDF]: '.pdf', [JPEG]: '.jpg', [PNG]: '.png' };

const GRANT_READ_URI_PERMISSION = 1;

function write(name: string, content: string | Uint8Array): File {
  const file = new File(Paths.cache, OWN_FOLDER, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

/** Takes charge of a file that a library has just made. */
export function keepFile(uri: string, mimeType: string): Promise<LocalFile> {
  return Promise.resolve({ uri, mimeType, size: new File(uri).size });
}

/** Keeps a reply's body as a file. */
export async function keepReply(response: Response): Promise<LocalFile> {
  const mimeType = response.headers.get('content-type') ?? '';
  const bytes = new Uint8Array(await response.arrayBuffer());
  return keepFile(write(randomUUID() + (ENDINGS[mimeType] ?? ''), bytes).uri, mimeType);
}

/** The system may empty the cache while the app is closed. */
export function isStillKept({ uri }: LocalFile): boolean {
  return new File(uri).exists;
}

export function readText({ uri }: LocalFile): Promise<string> {
  return new File(uri).text();
}

/** Expo's fetch refuses React Native's `{ uri }` parts, and reads this one through `bytes()`. */
export function toFormPart({ uri }: LocalFile): Blob {
  return new File(uri);
}

/** Shows a file in the phone's own viewer. On an iPhone that is the share sheet's preview. */
export async function openFile({ uri, mimeType }: LocalFile): Promise<void> {
  if (Platform.OS !== 'android') return shareAsync(uri, { mimeType });
  await startActivityAsync('android.intent.action.VIEW', {
    data: new File(uri).contentUri,
    type: mimeType,
    flags: GRANT_READ_URI_PERMISSION,
  });
}

export async function shareTextFile(name: string, text: string, mimeType: string): Promise<void> {
  await shareAsync(write(name, text).uri, { mimeType });
}

export function discardFile({ uri }: Pick<LocalFile, 'uri'>): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export function discardAllFiles(): void {
  for (const name of [OWN_FOLDER, ...LIBRARY_FOLDERS]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
