import { colour } from '@farm/shared/tokens';

/** The colours that words and line icons may take. */
export const TONES = {
  default: colour.text,
  muted: colour.textMuted,
  green: colour.greenText,
  danger: colour.dangerText,
  inverse: colour.page,
} as const;

export type Tone = keyof typeof TONES;
