import { sql } from 'drizzle-orm';
import type { Db } from '../db/database';

interface Fix {
  driverId: string;
  lat: number;
  lng: number;
  at: string;
}

export interface StoredFix extends Fix {
  /** Whether some farmer may see it. */
  isFollowed: boolean;
  /** The job whose trail it joins. */
  bookingId: string | null;
}

/**
 * One statement for any number of pings: each driver's latest position, and the jobs' trails. Nothing
 * is kept of a driver who is neither online nor followed.
 */
export async function storeFixes(db: Db, fixes: StoredFix[]): Promise<void> {
  const latest = [...new Map(fixes.map((fix) => [fix.driverId, fix])).values()];
  const trail = fixes.filter(({ bookingId }) => bookingId !== null);
  // Rows are locked in one order, so two nodes cannot deadlock. A booking being erased is skipped.
  await db.execute(sql`
    with movers as (
      select fix.*
      from json_to_recordset(${JSON.stringify(latest)}::json)
        as fix ("driverId" uuid, lat float8, lng float8, at timestamptz, "isFollowed" boolean)
      join presence on presence.user_id = fix."driverId"
      where (presence.online or fix."isFollowed") and (presence.seen_at is null or presence.seen_at <= fix.at)
      order by presence.user_id
      for no key update of presence
    ), moved as (
      update presence set lat = movers.lat, lng = movers.lng, seen_at = movers.at
      from movers where presence.user_id = movers."driverId"
    )
    insert into pings (booking_id, driver_id, lat, lng, at)
    select fix."bookingId", fix."driverId", fix.lat, fix.lng, fix.at
    from json_to_recordset(${JSON.stringify(trail)}::json)
      as fix ("bookingId" uuid, "driverId" uuid, lat float8, lng float8, at timestamptz)
    join bookings on bookings.id = fix."bookingId" and bookings.driver_id = fix."driverId"
    where bookings.farmer_id is not null
    for key share of bookings skip locked
  `);
}
