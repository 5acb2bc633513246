/** Each Indian script's block is 0x80 long, with its ten digits at offset 0x66. */
const INDIAN_DIGIT = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;

export function toLatinDigits(text: string): string {
  return text.replace(INDIAN_DIGIT, (digit) => String((digit.charCodeAt(0) % 0x80) - 0x66));
}

/** Spaces, dashes, dots, brackets, and the direction marks that a contacts app adds when copying. */
const PHONE_FILLER = /[\s().\-\u200B-\u200F\u2010-\u2015\u202A-\u202E\u2066-\u2069]/g;

/** The ten digits of an Indian mobile number as typed or pasted, or null when it is not one. */
export function parsePhone(text: string): string | null {
  const compact = toLatinDigits(text).replace(PHONE_FILLER, '');
  return /^(?:(?:\+|00)?91)?0?([6-9]\d{9})$/.exec(compact)?.[1] ?? null;
}

/** Length as the limits count it, in the app and on the server: code points, after trimming. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}
