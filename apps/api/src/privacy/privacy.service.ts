import { DURATIONS, MINUTE } from '@farm/shared';
import type { DeletionRequest, PageQuery } from '@farm/shared/contracts';
import { Injectable } from '@nestjs/common';
import { and, eq, isNotNull, lte } from 'drizzle-orm';
import { lockUser } from '../auth/lock-user';
import { Sessions } from '../auth/sessions';
import { users } from '../auth/users.table';
import { BookingEvents } from '../bookings/booking-events';
import { Clock } from '../clock';
import { Database } from '../db/database';
import { oldestFirst } from '../db/fragments';
import { Sweeps } from '../db/sweeps';
import { takeOffline } from '../drivers/profile';
import { Refusal } from '../http/refusal';
import { Log } from '../log';
import { erase } from './erase';

const ORDERING = { id: users.id, time: users.deletionRequestedAt, tieBreak: users.id };

@Injectable()
export class PrivacyService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly sessions: Sessions,
    private readonly events: BookingEvents,
    private readonly log: Log,
    sweeps: Sweeps,
  ) {
    sweeps.every('erase overdue requests', 10 * MINUTE, () => this.eraseOverdue());
  }

  /** Asking again does not move the due date. */
  async requestDeletion(userId: string): Promise<void> {
    await this.database.db.transaction(async (tx) => {
      const user = await lockUser(tx, userId);
      if (!user) throw new Refusal('signed_out');
      const deletionRequestedAt = user.deletionRequestedAt ?? new Date(this.clock.now());
      await tx.update(users).set({ deletionRequestedAt }).where(eq(users.id, userId));
      await takeOffline(tx, userId);
    });
  }

  async requests({ limit, before }: PageQuery): Promise<DeletionRequest[]> {
    const { isNext, order } = oldestFirst(ORDERING, before);
    const rows = await this.database.db
      .select()
      .from(users)
      .where(and(isNotNull(users.deletionRequestedAt), isNext))
      .orderBy(...order)
      .limit(limit);
    return rows.flatMap(({ id, name, phone, deletionRequestedAt: askedAt }) => {
      if (!askedAt) return [];
      const dueAt = new Date(askedAt.getTime() + DURATIONS.erasureDue).toISOString();
      return [{ userId: id, name, phone, deletionRequestedAt: askedAt.toISOString(), dueAt }];
    });
  }

  /** False unless the person is there and has asked for it. */
  async eraseIfRequested(userId: string): Promise<boolean> {
    const affected = await this.database.db.transaction(async (tx) => {
      const user = await lockUser(tx, userId);
      return user?.deletionRequestedAt ? erase(tx, userId, this.clock.now()) : null;
    });
    if (!affected) return false;
    this.events.changed(affected);
    await this.sessions.refresh(userId);
    return true;
  }

  private async eraseOverdue(): Promise<void> {
    const overdue = await this.database.db
      .select({ id: users.id })
      .from(users)
      .where(lte(users.deletionRequestedAt, new Date(this.clock.now() - DURATIONS.erasureSweep)));
    for (const { id } of overdue) {
      await this.eraseIfRequested(id).catch((error: unknown) =>
        this.log.error('erasure failed', error),
      );
    }
  }
}
