import { coveredByMinimum, minimumApplies, subtotalOf, type Price } from '@farm/shared';
import { i18n } from './i18n';
import { words } from './words';

export interface PriceWords {
  /** "2.04 acres × ₹1,300" */
  sum: string;
  subtotal: number;
  /** How much work the minimum charge covers, when it is what the farmer pays. */
  minimum: string | null;
  included: string;
  /** What the price does not stretch to, in the same words for both sides. */
  terms: string;
}

/** A price in the current language: on a screen, spoken aloud, or shared as text. */
export function priceWords(price: Price): PriceWords {
  const { quantity, unit, rateSnapshot: rate } = price;
  const covered = words.quantity(coveredByMinimum(price), unit);
  return {
    sum: i18n.t('price.sum', { quantity: words.quantity(quantity, unit), rate }),
    subtotal: subtotalOf(quantity, rate),
    minimum: minimumApplies(price) ? i18n.t('price.minimumCovers', { covered }) : null,
    included: i18n.t(`price.included.${unit}`),
    terms: i18n.t(`price.terms.${unit}`),
  };
}
