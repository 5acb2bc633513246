import type {
  ApprovalBody,
  DriverProfile,
  DriverReview,
  DriversQuery,
  ReasonBody,
} from '@farm/shared/contracts';
import { Injectable } from '@nestjs/common';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Account } from '../auth/access';
import { lockUser } from '../auth/lock-user';
import { users } from '../auth/users.table';
import { BookingEvents } from '../bookings/booking-events';
import { Clock } from '../clock';
import { Database, type Db } from '../db/database';
import { newestFirst } from '../db/fragments';
import { Refusal } from '../http/refusal';
import { flagsOf } from './documents';
import { drivers, presence, type DriverRow } from './drivers.table';
import { profileView, requireProfile } from './profile';
import { standDown } from './stand-down';

const ORDERING = { id: drivers.userId, time: drivers.submittedAt, tieBreak: drivers.userId };

function isShared(key: 'licence_key' | 'vehicle_key'): SQL<boolean> {
  const column = sql.identifier(key);
  return sql<boolean>`exists (
    select from drivers other where other.${column} = drivers.${column} and other.user_id <> drivers.user_id
  )`;
}

async function decide(
  tx: Db,
  verifier: Account,
  userId: string,
  decision: Pick<DriverRow, 'verifyStatus' | 'rejectReason'>,
): Promise<DriverRow> {
  if (verifier.id === userId) throw new Refusal('not_allowed');
  await lockUser(tx, userId);
  const [driver] = await tx
    .update(drivers)
    .set(decision)
    .where(eq(drivers.userId, userId))
    .returning();
  if (!driver) throw new Refusal('not_found');
  return driver;
}

@Injectable()
export class VerificationService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly events: BookingEvents,
  ) {}

  async list({ status, limit, before }: DriversQuery): Promise<DriverReview[]> {
    const { isOlder, order } = newestFirst(ORDERING, before);
    const rows = await this.database.db
      .select({
        driver: drivers,
        seen: presence,
        contact: { phone: users.phone, name: users.name },
        sharesLicence: isShared('licence_key'),
        sharesVehicle: isShared('vehicle_key'),
      })
      .from(drivers)
      .innerJoin(presence, eq(presence.userId, drivers.userId))
      .innerJoin(users, eq(users.id, drivers.userId))
      .where(and(status && eq(drivers.verifyStatus, status), isOlder))
      .orderBy(...order)
      .limit(limit);
    return rows.map(({ driver, seen, contact, ...duplicates }) => ({
      ...profileView(driver, seen),
      ...contact,
      licenceType: driver.licenceType,
      submittedAt: driver.submittedAt.toISOString(),
      flags: flagsOf(driver, duplicates),
    }));
  }

  approve(
    verifier: Account,
    userId: string,
    { submittedAt }: ApprovalBody,
  ): Promise<DriverProfile> {
    return this.database.db.transaction(async (tx) => {
      const driver = await decide(tx, verifier, userId, {
        verifyStatus: 'approved',
        rejectReason: null,
      });
      if (submittedAt && Date.parse(submittedAt) !== driver.submittedAt.getTime()) {
        throw new Refusal('application_changed');
      }
      return requireProfile(tx, userId);
    });
  }

  /** Also withdraws an approval. */
  async reject(verifier: Account, userId: string, { reason }: ReasonBody): Promise<DriverProfile> {
    if (!reason) throw new Refusal('reason_needed');
    const { db } = this.database;
    const cancelled = await db.transaction(async (tx) => {
      await decide(tx, verifier, userId, { verifyStatus: 'rejected', rejectReason: reason });
      return standDown(tx, userId, this.clock.now());
    });
    this.events.changed(cancelled);
    return requireProfile(db, userId);
  }
}
