import { mayReport, type Party, type ReportKind } from '@farm/shared';
import type { BookingRow } from '../bookings/bookings.table';
import type { Db } from '../db/database';
import { reports } from './reports.table';

interface Complaint {
  by: Party;
  kind: ReportKind;
  note?: string | null;
}

/** False when this party may not make this report now. A second one changes nothing. */
export async function fileReport(
  db: Db,
  booking: BookingRow,
  { by, kind, note }: Complaint,
  now: number,
): Promise<boolean> {
  if (by !== 'farmer' && by !== 'driver') return false;
  if (!booking.acceptedAt || !mayReport(booking.status, by, kind)) return false;
  await db
    .insert(reports)
    .values({ bookingId: booking.id, side: by, kind, note: note || null, createdAt: new Date(now) })
    .onConflictDoNothing();
  return true;
}
