import { createHmac, randomBytes } from 'node:crypto';
import type { Database } from '../db/database';
import { secrets } from './secrets.table';

/** The service's key, made on the first start. */
export class Secret {
  private constructor(readonly key: string) {}

  static async load({ db }: Database): Promise<Secret> {
    const made = { name: 'sign-in', value: randomBytes(32).toString('base64url') };
    const [kept = made] = await db
      .insert(secrets)
      .values(made)
      .onConflictDoUpdate({ target: secrets.name, set: { name: made.name } })
      .returning();
    return new Secret(kept.value);
  }

  hash(purpose: string, text: string): string {
    return createHmac('sha256', this.key).update(`${purpose}:${text}`).digest('base64url');
  }
}
