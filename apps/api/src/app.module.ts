import { Module, type DynamicModule } from '@nestjs/common';
import { AuthModule } from './auth/auth.module';
import { BookingsModule } from './bookings/bookings.module';
import { CoreModule, type Foundations } from './core.module';
import { DispatchModule } from './dispatch/dispatch.module';
import { DriversModule } from './drivers/drivers.module';
import { PrivacyModule } from './privacy/privacy.module';
import { RatesModule } from './rates/rates.module';
import { RatingsModule } from './ratings/ratings.module';
import { ReportsModule } from './reports/reports.module';
import { TrackingModule } from './tracking/tracking.module';

@Module({
  imports: [
    AuthModule,
    RatesModule,
    BookingsModule,
    DispatchModule,
    DriversModule,
    PrivacyModule,
    RatingsModule,
    ReportsModule,
    TrackingModule,
  ],
})
export class AppModule {
  static on(foundations: Foundations): DynamicModule {
    return { module: AppModule, imports: [CoreModule.on(foundations)] };
  }
}
