import type { ReactNode } from 'react';
import { openBooking } from '@/features/booking/open-booking';
import { useLiveBookings } from '@/features/booking/use-bookings';
import { findSameWork, type Draft } from '@/features/draft';
import { useTranslation } from '@/i18n';
import { Note } from '@/ui';

/** It warns and does not block, since a second pass on one day is real work. */
export function SameWorkNote({ draft, now }: { draft: Draft; now: number }): ReactNode {
  const { t } = useTranslation();
  const same = findSameWork(draft, useLiveBookings(), now);
  if (!same) return null;
  return (
    <Note
      tone="danger"
      action={{ label: t('quote.seeBooking'), onPress: () => openBooking(same.id) }}
    >
      {t('quote.duplicate')}
    </Note>
  );
}
