import type { LocalFile } from './local-file';

/** By object URL. Nothing here outlives the page. */
const kept = new Map<string, Blob>();

function keep(blob: Blob, uri: string = URL.createObjectURL(blob)): LocalFile {
  kept.set(uri, blob);
  return { uri, mimeType: blob.type, size: blob.size };
}

export async function keepFile(uri: string, mimeType: string): Promise<LocalFile> {
  const response = await fetch(uri);
  return { ...keep(await response.blob(), uri), mimeType };
}

export async function keepReply(response: Response): Promise<LocalFile> {
  return keep(await response.blob());
}

export function isStillKept({ uri }: LocalFile): boolean {
  return kept.has(uri);
}

export function toFormPart({ uri }: LocalFile): Blob {
  const blob = kept.get(uri);
  if (!blob) throw new Error('The file was discarded.');
  return blob;
}

export function readText(file: LocalFile): Promise<string> {
  return toFormPart(file).text();
}

export function openFile({ uri }: LocalFile): Promise<void> {
  window.open(uri, '_blank', 'noopener');
  return Promise.resolve();
}

export function shareTextFile(name: string, text: string, mimeType: string): Promise<void> {
  const link = document.createElement('a');
  link.href = keep(new Blob([text], { type: mimeType })).uri;
  link.download = name;
  link.click();
  return Promise.resolve();
}

export function discardFile({ uri }: Pick<LocalFile, 'uri'>): void {
  kept.delete(uri);
  URL.revokeObjectURL(uri);
}

export function discardAllFiles(): void {
  for (const uri of kept.keys()) discardFile({ uri });
}
