import { appConfig, health, type AppConfig, type Health } from '@farm/shared/contracts';
import { Controller, Get } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Public } from '../auth/access';
import { Config } from '../config/config';
import { Database } from '../db/database';
import { Refusal } from '../http/refusal';
import { Replies } from '../http/replies';

@Controller()
@Public()
export class StatusController {
  private probe: Promise<boolean> | undefined;

  constructor(
    private readonly database: Database,
    private readonly config: Config,
  ) {}

  /** Every phone asks this to learn whether it is online, so callers share one query. */
  @Get('health')
  @Replies(health)
  async health(): Promise<Health> {
    this.probe ??= this.database.db
      .execute(sql`select 1`)
      .then(Boolean, () => false)
      .finally(() => (this.probe = undefined));
    if (!(await this.probe)) throw new Refusal('unavailable');
    return { status: 'ok' };
  }

  @Get('config')
  @Replies(appConfig)
  appConfig(): AppConfig {
    return { mapboxToken: this.config.mapboxToken ?? null };
  }
}
