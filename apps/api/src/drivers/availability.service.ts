import type { DriverProfile, OnlineChange } from '@farm/shared/contracts';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { Account } from '../auth/access';
import { lockUser } from '../auth/lock-user';
import { Clock } from '../clock';
import { Database } from '../db/database';
import { OffersService } from '../dispatch/offers.service';
import { Refusal } from '../http/refusal';
import { presence } from './drivers.table';
import { findProfile, requireFitToWork, requireProfile, takeOffline } from './profile';

@Injectable()
export class AvailabilityService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly offers: OffersService,
  ) {}

  async goOnline({ id }: Account, { lat, lng }: OnlineChange): Promise<DriverProfile> {
    const { db } = this.database;
    await db.transaction(async (tx) => {
      requireFitToWork(await lockUser(tx, id), await findProfile(tx, id));
      const ping = lat === undefined ? {} : { lat, lng, seenAt: new Date(this.clock.now()) };
      await tx
        .update(presence)
        .set({ online: true, ...ping })
        .where(eq(presence.userId, id));
    });
    await this.offers.offerOpenBookings([id]);
    return requireProfile(db, id);
  }

  async goOffline({ id }: Account): Promise<DriverProfile> {
    await takeOffline(this.database.db, id);
    const profile = await findProfile(this.database.db, id);
    if (!profile) throw new Refusal('verification_pending');
    return profile;
  }
}
