import { LIMITS } from './limits';
import type { Tariff } from './rent';
import { toLatinDigits } from './typed-text';

export type AmountFault = 'blank' | 'not_a_number' | 'negative' | 'paise' | 'zero' | 'too_high';

const RUPEE_WORD = '₹|₨|rs\\.?|inr|rupees?|रु\\.?|रू\\.?|रुपये|ரூ\\.?';
/** Plain, 1,23,456 or 123,456. Any other comma could be a decimal mark, so it is not read. */
const WHOLE = '\\d+|[1-9]\\d?(?:,\\d\\d)*,\\d{3}|[1-9]\\d{0,2}(?:,\\d{3})+';
/** Three decimals do not match: "1.000" is one rupee to some people and a thousand to others. */
const AMOUNT = new RegExp(
  `^(?<minus>[-−–] ?)?(?:(?:${RUPEE_WORD}) ?)?(?<innerMinus>[-−–] ?)?(?<whole>${WHOLE})` +
    `(?:\\.(?<fraction>\\d{1,2}))?(?: ?/ ?[-–=])?(?: ?(?:${RUPEE_WORD}))?$`,
  'i',
);

/** One of a tariff's amounts as people write it, such as "₹1,250", "Rs. 1250/-" or "१२५०.००". */
export function parseAmount(text: string, part: keyof Tariff): number | AmountFault {
  const tidy = toLatinDigits(text).replace(/\s+/g, ' ').trim();
  if (tidy === '') return 'blank';
  const { minus, innerMinus, whole, fraction } = AMOUNT.exec(tidy)?.groups ?? {};
  if (whole === undefined) return 'not_a_number';
  if (minus ?? innerMinus) return 'negative';
  if (Number(fraction) > 0) return 'paise';
  const rupees = Number(whole.replaceAll(',', ''));
  if (rupees === 0 && part === 'pricePerUnit') return 'zero';
  return rupees > LIMITS.maxRupees ? 'too_high' : rupees;
}

export function sameTariff(a: Tariff, b: Tariff): boolean {
  return a.pricePerUnit === b.pricePerUnit && a.minCharge === b.minCharge;
}

export const BIG_CHANGE_PERCENT = 30;

/** Whether a verifier is asked to confirm: a slipped digit usually looks like this. */
export function isBigChange(before: Tariff, after: Tariff): boolean {
  return (['pricePerUnit', 'minCharge'] as const).some(
    (part) => Math.abs(after[part] - before[part]) * 100 > before[part] * BIG_CHANGE_PERCENT,
  );
}
