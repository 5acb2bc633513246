import { createHash } from 'node:crypto';
import type { DriverApplication, DriverProfile } from '@farm/shared/contracts';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { Account } from '../auth/access';
import { lockUser } from '../auth/lock-user';
import { users } from '../auth/users.table';
import { BookingEvents } from '../bookings/booking-events';
import type { Revision } from '../bookings/revisions';
import { Clock } from '../clock';
import { Database, type Db } from '../db/database';
import { Refusal } from '../http/refusal';
import { documentKey, licenceTypeOf } from './documents';
import { drivers, licenceFiles, presence, type DriverRow } from './drivers.table';
import { requireProfile } from './profile';
import { standDown } from './stand-down';

type FileFacts = Pick<DriverRow, 'licenceType' | 'licenceDigest'>;
type Checked = Pick<DriverRow, 'licenceKey' | 'vehicleKey' | 'licenceDigest' | 'machineTypes'>;

function factsOf(content: Buffer): FileFacts {
  const licenceType = licenceTypeOf(content);
  if (!licenceType) throw new Refusal('licence_file_type');
  return { licenceType, licenceDigest: createHash('sha256').update(content).digest('base64url') };
}

/** What a verifier's approval covers. */
function checkedPart({ licenceKey, vehicleKey, licenceDigest, machineTypes }: Checked): string {
  return [licenceKey, vehicleKey, licenceDigest, ...machineTypes.toSorted()].join(' ');
}

@Injectable()
export class ApplicationsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly events: BookingEvents,
  ) {}

  async submit(
    driver: Account,
    application: DriverApplication,
    licence: Buffer | null,
  ): Promise<DriverProfile> {
    const { db } = this.database;
    this.events.changed(
      await db.transaction((tx) => this.save(tx, driver.id, application, licence)),
    );
    return requireProfile(db, driver.id);
  }

  async licenceOf(caller: Account, userId: string): Promise<{ type: string; content: Buffer }> {
    if (caller.id !== userId && caller.role !== 'verifier') throw new Refusal('not_allowed');
    const [file] = await this.database.db
      .select({ type: drivers.licenceType, content: licenceFiles.content })
      .from(licenceFiles)
      .innerJoin(drivers, eq(drivers.userId, licenceFiles.userId))
      .where(eq(licenceFiles.userId, userId));
    if (!file) throw new Refusal('not_found');
    return file;
  }

  private async save(
    tx: Db,
    userId: string,
    { name, ...typed }: DriverApplication,
    content: Buffer | null,
  ): Promise<Revision[]> {
    if (!(await lockUser(tx, userId))) throw new Refusal('signed_out');
    const [earlier] = await tx.select().from(drivers).where(eq(drivers.userId, userId));
    const file = content ? factsOf(content) : earlier;
    if (!file) throw new Refusal('licence_needed');
    const details = {
      ...typed,
      licenceKey: documentKey(typed.licenceNo),
      vehicleKey: documentKey(typed.vehicleReg),
      licenceType: file.licenceType,
      licenceDigest: file.licenceDigest,
    };
    await tx.update(users).set({ name }).where(eq(users.id, userId));

    if (earlier?.verifyStatus === 'approved' && checkedPart(earlier) === checkedPart(details)) {
      await tx.update(drivers).set(details).where(eq(drivers.userId, userId));
      return [];
    }

    const now = this.clock.now();
    // An approval names the application by this time, so no two may share it.
    const submittedAt = new Date(Math.max(now, (earlier?.submittedAt.getTime() ?? 0) + 1));
    const pending = {
      ...details,
      verifyStatus: 'pending',
      rejectReason: null,
      submittedAt,
    } as const;
    await tx
      .insert(drivers)
      .values({ userId, ...pending })
      .onConflictDoUpdate({ target: drivers.userId, set: pending });
    await tx.insert(presence).values({ userId }).onConflictDoNothing();
    if (content) {
      await tx.delete(licenceFiles).where(eq(licenceFiles.userId, userId));
      await tx.insert(licenceFiles).values({ userId, content });
    }
    return earlier ? standDown(tx, userId, now) : [];
  }
}
