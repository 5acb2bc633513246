import type { Side } from '@farm/shared';
import type { Booking, DriverRequest } from '@farm/shared/contracts';
import { i18n, words } from '@/i18n';
import type { PushMessage } from './push-channel';

function summaryOf({ machineType, quantity, unit, total }: Booking | DriverRequest): string {
  return i18n.t('driver.push.summary', {
    machine: words.machine(machineType),
    quantity: words.quantity(quantity, unit),
    total,
  });
}

export function requestMessage(request: DriverRequest): PushMessage {
  const title = i18n.t('driver.push.request', { village: request.village });
  return { id: request.id, title, body: summaryOf(request), path: '/driver' };
}

/** What to tell one side about a booking's new status. Nobody is told of their own act. */
export function statusMessage(booking: Booking, side: Side): PushMessage | null {
  const { id, status, cancelledBy } = booking;
  if (status === 'searching' || cancelledBy === side) return null;
  if (side === 'driver' && status !== 'cancelled') return null;
  return {
    id,
    title: i18n.t(`driver.push.${status}`),
    body: summaryOf(booking),
    path: side === 'driver' ? `/job/${id}` : `/booking/${id}`,
  };
}
