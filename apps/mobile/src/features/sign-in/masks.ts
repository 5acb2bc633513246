import { LIMITS, parsePhone, toLatinDigits } from '@farm/shared';
import { formatWithMask } from 'react-native-mask-input';

const digits = (count: number): RegExp[] => Array.from({ length: count }, () => /\d/);

const PHONE_MASK = [...digits(5), ' ', ...digits(5)];
const CODE_MASK = digits(LIMITS.codeDigits);
const WHOLE_CODE = new RegExp(`\\b\\d{${LIMITS.codeDigits}}\\b`);

/**
 * The mask alone would cut "+91 98765 43210" to another valid number. So a number is read first,
 * and whatever is not one yet, and does not fit the mask, stays as it was typed.
 */
export function maskPhone(typed: string): string {
  const text = parsePhone(typed) ?? toLatinDigits(typed);
  const fits = /^\d{0,10}$/.test(text.replaceAll(' ', ''));
  return fits ? formatWithMask({ text, mask: PHONE_MASK }).masked : text;
}

/** Takes the code from typing in any script, or from a whole pasted SMS. */
export function maskCode(typed: string): string {
  const text = toLatinDigits(typed);
  return formatWithMask({ text: WHOLE_CODE.exec(text)?.[0] ?? text, mask: CODE_MASK }).masked;
}
