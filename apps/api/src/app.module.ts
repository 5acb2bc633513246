import { Module, type DynamicModule } from '@nestjs/common';
import { AuthModule } from './auth/auth.module';
import { CoreModule, type Foundations } from './core.module';
import { RatesModule } from './rates/rates.module';

@Module({ imports: [AuthModule, RatesModule] })
export class AppModule {
  static on(foundations: Foundations): DynamicModule {
    return { module: AppModule, imports: [CoreModule.on(foundations)] };
  }
}
