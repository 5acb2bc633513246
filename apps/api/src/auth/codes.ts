import { randomInt } from 'node:crypto';
import { DURATIONS, HOUR, LIMITS, MINUTE, type Language } from '@farm/shared';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, gt, lte, sql } from 'drizzle-orm';
import { Sms } from '../adapters/sms';
import { Clock } from '../clock';
import { Database, type Db } from '../db/database';
import { Sweeps } from '../db/sweeps';
import { Refusal } from '../http/refusal';
import { Log } from '../log';
import { signInCodes } from './codes.table';
import { Secret } from './secret';

async function takeTurn(tx: Db, key: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}

/** One-time sign-in codes. Their limits are counted in the database, so they hold across nodes. */
@Injectable()
export class Codes {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly secret: Secret,
    private readonly sms: Sms,
    private readonly log: Log,
    sweeps: Sweeps,
  ) {
    sweeps.every('codes', 10 * MINUTE, async () => {
      await database.db.delete(signInCodes).where(lte(signInCodes.sentAt, this.hourAgo()));
    });
  }

  async send(phone: string, address: string, language: Language): Promise<void> {
    const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');
    const row = {
      phoneHash: this.secret.hash('phone', phone),
      addressHash: this.secret.hash('address', address),
      codeHash: this.secret.hash('code', phone + code),
      sentAt: new Date(this.clock.now()),
    };
    const limits = [
      [signInCodes.addressHash, row.addressHash, LIMITS.codesPerAddressPerHour],
      [signInCodes.phoneHash, row.phoneHash, LIMITS.codesPerPhonePerHour],
    ] as const;

    await this.database.db.transaction(async (tx) => {
      for (const [column, hash, max] of limits) {
        await takeTurn(tx, hash);
        const isRecent = and(eq(column, hash), gt(signInCodes.sentAt, this.hourAgo()));
        const sent = await tx.$count(signInCodes, isRecent);
        if (sent >= max) throw new Refusal('too_many_codes', { max });
      }
      await tx.insert(signInCodes).values(row);
    });

    try {
      await this.sms.sendCode(phone, code, language);
    } catch (error) {
      this.log.error('could not send a sign-in code', error);
      // The send is given back, unless the code has been guessed at: those tries must count.
      const { phoneHash, codeHash, tries } = signInCodes;
      await this.database.db
        .delete(signInCodes)
        .where(and(eq(phoneHash, row.phoneHash), eq(codeHash, row.codeHash), eq(tries, 0)));
      throw new Refusal('sms_failed');
    }
  }

  /** Uses up the phone's newest code and runs `admit`, both or neither. A wrong try is counted. */
  async redeem<Result>(
    phone: string,
    code: string,
    admit: (tx: Db) => Promise<Result>,
  ): Promise<Result> {
    const phoneHash = this.secret.hash('phone', phone);
    const outcome = await this.database.db.transaction(async (tx) => {
      await takeTurn(tx, phoneHash);
      const [sent] = await tx
        .select()
        .from(signInCodes)
        .where(eq(signInCodes.phoneHash, phoneHash))
        .orderBy(desc(signInCodes.id))
        .limit(1);
      if (!sent?.codeHash || sent.sentAt.getTime() + DURATIONS.code <= this.clock.now()) {
        return new Refusal('code_expired');
      }
      if (sent.tries >= LIMITS.codeTries) {
        return new Refusal('too_many_tries', { max: LIMITS.codeTries });
      }
      const isRight = sent.codeHash === this.secret.hash('code', phone + code);
      await tx
        .update(signInCodes)
        .set(isRight ? { codeHash: null } : { tries: sent.tries + 1 })
        .where(eq(signInCodes.id, sent.id));
      return isRight ? admit(tx) : new Refusal('wrong_code');
    });
    if (outcome instanceof Refusal) throw outcome;
    return outcome;
  }

  private hourAgo(): Date {
    return new Date(this.clock.now() - HOUR);
  }
}
