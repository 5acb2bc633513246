import {
  approvalBody,
  driverProfile,
  driverReview,
  driversQuery,
  reasonBody,
  type ApprovalBody,
  type DriverProfile,
  type DriverReview,
  type DriversQuery,
  type ReasonBody,
} from '@farm/shared/contracts';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { Caller, Roles, type Account } from '../auth/access';
import { IdParam } from '../http/id-param';
import { Replies } from '../http/replies';
import { VerificationService } from './verification.service';

@Controller('verifier/drivers')
@Roles('verifier')
export class VerificationController {
  constructor(private readonly verification: VerificationService) {}

  @Get()
  @Replies(driverReview.array())
  listDrivers(@Query({ schema: driversQuery }) query: DriversQuery): Promise<DriverReview[]> {
    return this.verification.list(query);
  }

  @Post(':userId/approve')
  @Replies(driverProfile)
  approve(
    @Caller() verifier: Account,
    @IdParam('userId') userId: string,
    @Body({ schema: approvalBody }) body: ApprovalBody,
  ): Promise<DriverProfile> {
    return this.verification.approve(verifier, userId, body);
  }

  @Post(':userId/reject')
  @Replies(driverProfile)
  reject(
    @Caller() verifier: Account,
    @IdParam('userId') userId: string,
    @Body({ schema: reasonBody }) body: ReasonBody,
  ): Promise<DriverProfile> {
    return this.verification.reject(verifier, userId, body);
  }
}
