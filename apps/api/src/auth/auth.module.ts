import { Global, Module } from '@nestjs/common';
import { Database } from '../db/database';
import { AuthController } from './auth.controller';
import { Codes } from './codes';
import { Guard } from './guard';
import { MeService } from './me.service';
import { RequestLimit } from './request-limit';
import { Secret } from './secret';
import { Sessions } from './sessions';
import { SignInService } from './sign-in.service';

@Global()
@Module({
  controllers: [AuthController],
  providers: [
    {
      provide: Secret,
      inject: [Database],
      useFactory: (database: Database) => Secret.load(database),
    },
    Codes,
    Guard,
    MeService,
    RequestLimit,
    Sessions,
    SignInService,
  ],
  exports: [MeService, RequestLimit, Sessions],
})
export class AuthModule {}
