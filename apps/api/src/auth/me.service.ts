import type { User, UserChanges } from '@farm/shared/contracts';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Database } from '../db/database';
import { Refusal } from '../http/refusal';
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
      driver: null,
    };
  }

  async change(userId: string, changes: UserChanges): Promise<User> {
    await this.database.db.transaction(async (tx) => {
      // Book and Accept lock the same row, so a role cannot change as a booking begins.
      const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
      if (!user) throw new Refusal('signed_out');
      const { role = user.role, name = user.name, language = user.language } = changes;
      if (changes.role && this.sessions.roleOf(user) === 'verifier') {
        throw new Refusal('not_allowed');
      }
      await tx.update(users).set({ role, name, language }).where(eq(users.id, userId));
    });
    await this.sessions.refresh(userId);
    return this.read(userId);
  }
}
