import { createHash, randomBytes } from 'node:crypto';
import { DAY, DURATIONS, HOUR, type Role } from '@farm/shared';
import { Injectable } from '@nestjs/common';
import { eq, lte, sql } from 'drizzle-orm';
import { createSigner, createVerifier } from 'fast-jwt';
import { LRUCache } from 'lru-cache';
import { Clock } from '../clock';
import { Config } from '../config/config';
import { Caches, type Cache } from '../db/caches';
import { Database, type Db } from '../db/database';
import { Sweeps } from '../db/sweeps';
import type { Account } from './access';
import { Secret } from './secret';
import { sessions } from './sessions.table';
import { users, type UserRow } from './users.table';

interface Session {
  account: Account;
  expiresAt: number;
}

type ById = Map<string, Session>;

interface Claims {
  userId: string;
  sessionId: string;
}

const CACHED_USERS = 100_000;

function sessionIdOf(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Signed tokens, each backed by a row that can be revoked. */
@Injectable()
export class Sessions {
  private readonly sign: (claims: object) => string;
  private readonly verify: (token: string) => { sub: string };
  private readonly verified = new LRUCache<string, Claims>({ max: CACHED_USERS });
  private readonly ofUser;
  private readonly byUser: Cache<ById>;
  private readonly watchers: ((userId?: string) => Promise<void>)[] = [];

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly config: Config,
    { key }: Secret,
    caches: Caches,
    sweeps: Sweeps,
  ) {
    this.sign = createSigner({ key, algorithm: 'HS256', noTimestamp: true });
    this.verify = createVerifier({ key, algorithms: ['HS256'], requiredClaims: ['sub'] });
    this.ofUser = database.db
      .select({
        sessionId: sessions.id,
        expiresAt: sessions.expiresAt,
        phone: users.phone,
        role: users.role,
        language: users.language,
      })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(eq(sessions.userId, sql.placeholder('id')))
      .prepare('sessions_of_user');
    this.byUser = caches.create('sessions', {
      max: CACHED_USERS,
      onForget: async (userId) => {
        for (const watcher of this.watchers) await watcher(userId);
      },
    });
    sweeps.every('sessions', HOUR, async () => {
      await database.db.delete(sessions).where(lte(sessions.expiresAt, new Date(clock.now())));
    });
  }

  roleOf({ phone, role }: Pick<UserRow, 'phone' | 'role'>): Role | null {
    return this.config.verifierPhones.has(phone) ? 'verifier' : role;
  }

  /** Gives a new token. For a user who may already be signed in, `refresh` after the commit. */
  async open(userId: string, db: Db = this.database.db): Promise<string> {
    const token = this.sign({ sub: userId, jti: randomBytes(16).toString('base64url') });
    const expiresAt = new Date(this.clock.now() + DURATIONS.session);
    await db.insert(sessions).values({ id: sessionIdOf(token), userId, expiresAt });
    return token;
  }

  async revoke({ id, sessionId }: Account): Promise<void> {
    await this.database.db.delete(sessions).where(eq(sessions.id, sessionId));
    await this.refresh(id);
  }

  /** Call it after changing or deleting a user. Every node rereads them and closes dead sockets. */
  refresh(userId: string): Promise<void> {
    return this.byUser.forget(userId);
  }

  /** Runs on every node after a `refresh`. With no id, anyone may have changed. */
  watch(watcher: (userId?: string) => Promise<void>): void {
    this.watchers.push(watcher);
  }

  /** Null unless the token is live. It answers at once for someone who called in the last minute. */
  callerOf(token: string): Account | null | Promise<Account | null> {
    const claims = this.verified.get(token) ?? this.claimsOf(token);
    if (!claims) return null;
    const known = this.byUser.get(claims.userId, () => this.load(claims.userId));
    const session = known instanceof Promise ? undefined : known.get(claims.sessionId);
    return session ? this.use(session) : this.lookFurther(claims, known);
  }

  /** A session opened on another node a moment ago may not be in memory yet. */
  private async lookFurther(
    { userId, sessionId }: Claims,
    known: ById | Promise<ById>,
  ): Promise<Account | null> {
    return this.use((await known).get(sessionId) ?? (await this.load(userId)).get(sessionId));
  }

  private claimsOf(token: string): Claims | null {
    try {
      const claims = { userId: this.verify(token).sub, sessionId: sessionIdOf(token) };
      this.verified.set(token, claims);
      return claims;
    } catch {
      return null;
    }
  }

  /** Use renews a session, at the cost of one write a day. */
  private use(session: Session | undefined): Account | null | Promise<Account> {
    const now = this.clock.now();
    if (!session || session.expiresAt <= now) return null;
    const renewed = now + DURATIONS.session;
    if (renewed - session.expiresAt < DAY) return session.account;
    return this.renew(session, renewed);
  }

  private async renew(session: Session, expiresAt: number): Promise<Account> {
    await this.database.db
      .update(sessions)
      .set({ expiresAt: new Date(expiresAt) })
      .where(eq(sessions.id, session.account.sessionId));
    session.expiresAt = expiresAt;
    return session.account;
  }

  private async load(id: string): Promise<ById> {
    const rows = await this.ofUser.execute({ id });
    return new Map(
      rows.map(({ sessionId, expiresAt, language, ...user }) => [
        sessionId,
        {
          account: { id, role: this.roleOf(user), language, sessionId },
          expiresAt: expiresAt.getTime(),
        },
      ]),
    );
  }
}
