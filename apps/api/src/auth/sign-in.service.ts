import type { Language } from '@farm/shared';
import type { SignedIn } from '@farm/shared/contracts';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Clock } from '../clock';
import { Database, type Db } from '../db/database';
import { Codes } from './codes';
import { MeService } from './me.service';
import { Sessions } from './sessions';
import { users } from './users.table';

interface Admission {
  userId: string;
  token: string;
}

@Injectable()
export class SignInService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly codes: Codes,
    private readonly sessions: Sessions,
    private readonly me: MeService,
  ) {}

  async requestCode(phone: string, address: string, asked: Language | null): Promise<void> {
    await this.codes.send(phone, address, asked ?? (await this.savedLanguage(phone)));
  }

  async withCode(phone: string, code: string, language: Language): Promise<SignedIn> {
    return this.finish(
      await this.codes.redeem(phone, code, (tx) => this.admit(tx, phone, language)),
    );
  }

  /** For the process that started the server: the demo's accounts, tests and benchmarks. */
  async withoutCode(phone: string): Promise<SignedIn> {
    return this.finish(await this.database.db.transaction((tx) => this.admit(tx, phone, 'en')));
  }

  private async savedLanguage(phone: string): Promise<Language> {
    const [user] = await this.database.db.select().from(users).where(eq(users.phone, phone));
    return user?.language ?? 'en';
  }

  private async admit(tx: Db, phone: string, language: Language): Promise<Admission> {
    const [user] = await tx
      .insert(users)
      .values({ phone, language, createdAt: new Date(this.clock.now()) })
      .onConflictDoUpdate({ target: users.phone, set: { language: users.language } })
      .returning({ id: users.id });
    if (!user) throw new Error('An upsert returned no row.');
    return { userId: user.id, token: await this.sessions.open(user.id, tx) };
  }

  private async finish({ userId, token }: Admission): Promise<SignedIn> {
    await this.sessions.refresh(userId);
    return { token, user: await this.me.read(userId) };
  }
}
