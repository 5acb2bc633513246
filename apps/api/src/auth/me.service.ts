import type { User, UserChanges } from '@farm/shared/contracts';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { hasLiveBooking } from '../bookings/live-bookings';
import { Database } from '../db/database';
import { findProfile, takeOffline } from '../drivers/profile';
import { Refusal } from '../http/refusal';
import type { Account } from './access';
import { lockUser } from './lock-user';
import { Sessions } from './sessions';
import { users } from './users.table';

@Injectable()
export class MeService {
  constructor(
    private readonly database: Database,
    private readonly sessions: Sessions,
  ) {}

  async read(userId: string): Promise<User> {
    const [user] = await this.database.db.select().from(users).where(eq(users.id, userId));
    if (!user) throw new Refusal('signed_out');
    return {
      id: user.id,
      phone: user.phone,
      name: user.name,
      role: this.sessions.roleOf(user),
      language: user.language,
      createdAt: user.createdAt.toISOString(),
      deletionRequestedAt: user.deletionRequestedAt?.toISOString() ?? null,
      driver: await findProfile(this.database.db, userId),
    };
  }

  /** A driver who has signed out would get requests that nobody sees. */
  async signOut(caller: Account): Promise<void> {
    await takeOffline(this.database.db, caller.id);
    await this.sessions.revoke(caller);
  }

  async change(userId: string, changes: UserChanges): Promise<User> {
    await this.database.db.transaction(async (tx) => {
      const user = await lockUser(tx, userId);
      if (!user) throw new Refusal('signed_out');
      const { role = user.role, name = user.name, language = user.language } = changes;
      if (changes.role && this.sessions.roleOf(user) === 'verifier') {
        throw new Refusal('not_allowed');
      }
      if (role !== user.role) {
        if (await hasLiveBooking(tx, userId)) throw new Refusal('role_in_use');
        await takeOffline(tx, userId);
      }
      await tx.update(users).set({ role, name, language }).where(eq(users.id, userId));
    });
    await this.sessions.refresh(userId);
    return this.read(userId);
  }
}
