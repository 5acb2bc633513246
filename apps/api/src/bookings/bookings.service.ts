import type { Party } from '@farm/shared';
import type { Booking, BookingsQuery } from '@farm/shared/contracts';
import { Injectable } from '@nestjs/common';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Account } from '../auth/access';
import { Clock } from '../clock';
import { Database } from '../db/database';
import { newestFirst } from '../db/fragments';
import { Refusal } from '../http/refusal';
import { partyOf, selectRecords, type BookingRecord } from './booking-record';
import { bookingView } from './booking-view';
import { bookings, IS_ASSIGNED, IS_LIVE } from './bookings.table';
import { ExpiryService, isOverdue } from './expiry.service';

/** A booking, and who the caller is to it. */
export interface Found extends BookingRecord {
  party: Party;
}

const ORDERING = { id: bookings.id, time: bookings.createdAt, tieBreak: bookings.serial };

function listedFor({ id, role }: Account, liveOnly: boolean): (SQL | undefined)[] {
  if (role === 'driver') return [eq(bookings.driverId, id), liveOnly ? IS_ASSIGNED : undefined];
  return [
    role === 'verifier' ? undefined : eq(bookings.farmerId, id),
    liveOnly ? IS_LIVE : undefined,
  ];
}

/** Reads bookings on behalf of a caller. */
@Injectable()
export class BookingsService {
  private readonly byId;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly expiry: ExpiryService,
  ) {
    this.byId = selectRecords(database.db, {
      viewerId: sql.placeholder('viewerId'),
      where: [eq(bookings.id, sql.placeholder('id'))],
      limit: 1,
    }).prepare('booking_record');
  }

  /** A stranger learns nothing, not even that the booking exists. */
  async find(caller: Account, id: string): Promise<Found> {
    const [found] = await this.current(caller, () =>
      this.byId.execute({ id, viewerId: caller.id }),
    );
    if (!found) throw new Refusal('not_found');
    return found;
  }

  async show(caller: Account, id: string): Promise<Booking> {
    return this.view(await this.find(caller, id));
  }

  view(found: Found): Booking {
    if (found.party === 'offered') throw new Refusal('not_found');
    return bookingView(found, found.party, this.clock.now());
  }

  async list(caller: Account, { limit, before, live = false }: BookingsQuery): Promise<Booking[]> {
    const { isOlder, order } = newestFirst(ORDERING, before);
    const where = [...listedFor(caller, live), isOlder];
    const page = await this.current(caller, () =>
      selectRecords(this.database.db, { viewerId: caller.id, where, order, limit }),
    );
    return page.map((found) => this.view(found));
  }

  /** Nobody sees or acts on a search past its deadline, even between two sweeps. */
  private async current(
    caller: Account,
    read: () => PromiseLike<BookingRecord[]>,
  ): Promise<Found[]> {
    const records = await read();
    if (records.some(({ booking }) => isOverdue(booking, this.clock.now()))) {
      await this.expiry.expireOverdue();
      return this.current(caller, read);
    }
    return records.flatMap((record) => {
      const party = partyOf(record, caller);
      return party ? [{ ...record, party }] : [];
    });
  }
}
