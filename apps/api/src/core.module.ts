import { MINUTE } from '@farm/shared';
import { Global, Module, type DynamicModule } from '@nestjs/common';
import { RedisLink } from './adapters/redis-link';
import { Sms } from './adapters/sms';
import { Clock } from './clock';
import { Config } from './config/config';
import { Caches } from './db/caches';
import { Database } from './db/database';
import { Sweeps } from './db/sweeps';
import { Traffic } from './http/traffic';
import { Log } from './log';
import { Realtime } from './realtime/realtime';
import { StatusController } from './status/status.controller';

/** What is opened before the app starts, and closed after it stops. */
export interface Foundations {
  config: Config;
  clock: Clock;
  log: Log;
  database: Database;
  redis: RedisLink;
  sms: Sms;
}

@Global()
@Module({})
export class CoreModule {
  constructor(database: Database, sweeps: Sweeps) {
    sweeps.chore('database', 5 * MINUTE, () => database.maintain());
  }

  static on(foundations: Foundations): DynamicModule {
    const providers = [
      { provide: Config, useValue: foundations.config },
      { provide: Clock, useValue: foundations.clock },
      { provide: Log, useValue: foundations.log },
      { provide: Database, useValue: foundations.database },
      { provide: RedisLink, useValue: foundations.redis },
      { provide: Sms, useValue: foundations.sms },
      Caches,
      Realtime,
      Sweeps,
      Traffic,
    ];
    return { module: CoreModule, controllers: [StatusController], providers, exports: providers };
  }
}
