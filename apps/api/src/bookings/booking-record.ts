import type { Party, ReportKind } from '@farm/shared';
import { and, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Account } from '../auth/access';
import { users } from '../auth/users.table';
import type { Db } from '../db/database';
import { drivers, presence, type DriverRow, type PresenceRow } from '../drivers/drivers.table';
import { ratings } from '../ratings/ratings.table';
import { DRIVER_IS_ELSEWHERE } from '../tracking/following';
import { bookings, type BookingRow } from './bookings.table';

export interface Person {
  phone: string;
  name: string | null;
}

/** A booking with everything that its view needs, as read for one viewer. */
export interface BookingRecord {
  booking: BookingRow;
  farmer: Person | null;
  driver: Person | null;
  profile: Pick<DriverRow, 'vehicleReg' | 'verifyStatus' | 'starsTotal' | 'ratingCount'> | null;
  lastSeen: Pick<PresenceRow, 'seenAt' | 'lat' | 'lng'> | null;
  rating: { stars: number; comment: string | null } | null;
  driverIsElsewhere: boolean;
  viewerWasOffered: boolean;
  viewerReports: ReportKind[];
}

export const farmers = alias(users, 'farmers');
export const driverUsers = alias(users, 'driver_users');

interface Selection {
  viewerId: string | Placeholder;
  where: (SQL | undefined)[];
  order?: SQL[];
  limit: number;
}

interface RecordQuery extends PromiseLike<BookingRecord[]> {
  prepare(name: string): { execute(values: Record<string, unknown>): Promise<BookingRecord[]> };
}

export function selectRecords(
  db: Db,
  { viewerId, where, order = [], limit }: Selection,
): RecordQuery {
  return db
    .select({
      booking: bookings,
      // Drizzle takes a group for missing when its first column is null.
      farmer: { phone: farmers.phone, name: farmers.name },
      driver: { phone: driverUsers.phone, name: driverUsers.name },
      profile: {
        vehicleReg: drivers.vehicleReg,
        verifyStatus: drivers.verifyStatus,
        starsTotal: drivers.starsTotal,
        ratingCount: drivers.ratingCount,
      },
      lastSeen: { seenAt: presence.seenAt, lat: presence.lat, lng: presence.lng },
      rating: { stars: ratings.stars, comment: ratings.comment },
      driverIsElsewhere: DRIVER_IS_ELSEWHERE,
      viewerWasOffered: sql<boolean>`exists (
        select from offers where offers.booking_id = bookings.id and offers.driver_id = ${viewerId}
      )`,
      viewerReports: sql<ReportKind[]>`array (
        select kind from reports
        where reports.booking_id = bookings.id
          and ${viewerId} = case side when 'farmer' then bookings.farmer_id else bookings.driver_id end
        order by kind
      )`,
    })
    .from(bookings)
    .leftJoin(farmers, eq(farmers.id, bookings.farmerId))
    .leftJoin(driverUsers, eq(driverUsers.id, bookings.driverId))
    .leftJoin(drivers, eq(drivers.userId, bookings.driverId))
    .leftJoin(presence, eq(presence.userId, bookings.driverId))
    .leftJoin(ratings, eq(ratings.bookingId, bookings.id))
    .where(and(...where))
    .orderBy(...order)
    .limit(limit);
}

/** The record of a booking just made. */
export function freshRecord(booking: BookingRow, farmer: Person): BookingRecord {
  return {
    booking,
    farmer,
    driver: null,
    profile: null,
    lastSeen: null,
    rating: null,
    driverIsElsewhere: false,
    viewerWasOffered: false,
    viewerReports: [],
  };
}

/** Null for a stranger. */
export function partyOf(
  { booking, viewerWasOffered }: BookingRecord,
  viewer: Account,
): Party | null {
  if (booking.farmerId === viewer.id) return 'farmer';
  if (booking.driverId === viewer.id) return 'driver';
  if (viewer.role === 'verifier') return 'verifier';
  return viewerWasOffered ? 'offered' : null;
}
