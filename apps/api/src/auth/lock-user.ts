import { eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { users, type UserRow } from './users.table';

/**
 * Makes everything that depends on one person's standing take turns, on every node: booking,
 * accepting, approval, a change of role and erasure. Take it before locking any booking.
 */
export async function lockUser(tx: Db, userId: string): Promise<UserRow | undefined> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
  return user;
}
