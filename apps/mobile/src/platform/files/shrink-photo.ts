import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG, type LocalFile } from './local-file';
import { discardFile, keepFile } from './storage';

/** Small print stays readable, and the file is small enough for a weak signal. */
const LONGEST_SIDE = 1600;
const QUALITY = 0.7;

/** Replaces a photo with a small JPEG, which also drops the place where it was taken. */
export async function shrinkPhoto(uri: string): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > LONGEST_SIDE) {
    context.resize(width >= height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const small = await context.renderAsync();
  const saved = await small.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY });
  for (const held of [context, original, small]) held.release();
  discardFile({ uri });
  return keepFile(saved.uri, JPEG);
}
