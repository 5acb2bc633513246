const DEFAULT_FONT_SIZE = 16;

/** React Native's sizes are pixels, which ignore the text size that is set in a browser. */
export const OWN_TEXT_SCALE: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;

export function useTextScale(): number {
  return OWN_TEXT_SCALE;
}
