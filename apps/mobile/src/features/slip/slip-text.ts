import { bookingReference, formatRupees } from '@farm/shared';
import type { Booking } from '@farm/shared/contracts';
import { placeName } from '@/features/booking/place-name';
import { i18n, words } from '@/i18n';
import { priceWords } from '@/i18n/price-words';

/** When the price was fixed, and how the booking ended if it has. */
export function slipFacts({ createdAt, paymentMethod, status }: Booking): string[] {
  const facts = [i18n.t('price.slip.fixedAt', { when: words.dateTime(Date.parse(createdAt)) })];
  if (paymentMethod) facts.push(i18n.t(`price.paidBy.${paymentMethod}`));
  if (status === 'cancelled' || status === 'expired') facts.push(words.status(status));
  return facts;
}

/** The slip as a message. It names no person, phone or position. */
export function slipText(booking: Booking): string {
  const { sum, subtotal, minimum, included, terms } = priceWords(booking);
  return [
    i18n.t('price.slip.reference', { reference: bookingReference(booking.id) }),
    words.machine(booking.machineType),
    placeName(booking),
    `${sum} = ${formatRupees(subtotal)}`,
    minimum && `${i18n.t('price.minimum')}: ${formatRupees(booking.minCharge)}`,
    `${i18n.t('price.fixed')}: ${formatRupees(booking.total)}`,
    included,
    terms,
    ...slipFacts(booking),
  ]
    .filter(Boolean)
    .join('\n');
}
