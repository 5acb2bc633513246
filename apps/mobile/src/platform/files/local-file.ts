/** A file that the app holds for the signed-in person. An image's `uri` can be given to `<Image>`. */
export interface LocalFile {
  uri: string;
  mimeType: string;
  /** In bytes. */
  size: number;
}

export const PDF = 'application/pdf';
export const JPEG = 'image/jpeg';
export const PNG = 'image/png';
