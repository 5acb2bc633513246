import { Injectable } from '@nestjs/common';
import { Realtime, userRoom } from '../realtime/realtime';
import type { BookingRow } from './bookings.table';
import type { Revision } from './revisions';

export function bookingRoom(bookingId: string): string {
  return `booking:${bookingId}`;
}

/** Both sides hear without joining, so that their lists stay fresh. */
function audienceOf({ id, farmerId, driverId }: BookingRow): string[] {
  const parties = [farmerId, driverId].filter((userId) => userId !== null);
  return [bookingRoom(id), ...parties.map(userRoom)];
}

/** Call these only after the commit. */
@Injectable()
export class BookingEvents {
  constructor(private readonly realtime: Realtime) {}

  changed(revisions: Revision[]): void {
    const { io } = this.realtime;
    for (const revision of revisions) {
      const { id: bookingId, status, version, offeredTo } = revision;
      io.to(audienceOf(revision)).emit('booking:status', { bookingId, status, version });
      // Socket.IO takes an empty list of rooms to mean everyone.
      if (offeredTo.length > 0) io.to(offeredTo.map(userRoom)).emit('request:gone', { bookingId });
    }
  }

  progressed(booking: BookingRow): void {
    const { id: bookingId, progressPct, version } = booking;
    this.realtime.io
      .to(audienceOf(booking))
      .emit('booking:progress', { bookingId, progressPct, version });
  }
}
