import {
  driverProfile,
  onlineChange,
  type DriverProfile,
  type OnlineChange,
} from '@farm/shared/contracts';
import { Body, Controller, Get, Header, Post, Req, StreamableFile } from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiOkResponse } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import { Caller, Roles, type Account } from '../auth/access';
import { IdParam } from '../http/id-param';
import { Replies } from '../http/replies';
import { APPLICATION_FORM, readApplicationForm } from './application-form';
import { ApplicationsService } from './applications.service';
import { AvailabilityService } from './availability.service';

@Controller('drivers')
export class DriversController {
  constructor(
    private readonly applications: ApplicationsService,
    private readonly availability: AvailabilityService,
  ) {}

  @Post('me')
  @Roles('driver')
  @ApiConsumes('multipart/form-data')
  @ApiBody(APPLICATION_FORM)
  @Replies(driverProfile)
  async submitApplication(
    @Caller() driver: Account,
    @Req() request: FastifyRequest,
  ): Promise<DriverProfile> {
    const { application, licence } = await readApplicationForm(request);
    return this.applications.submit(driver, application, licence);
  }

  @Post('me/online')
  @Roles('driver')
  @Replies(driverProfile)
  setOnline(
    @Caller() driver: Account,
    @Body({ schema: onlineChange }) change: OnlineChange,
  ): Promise<DriverProfile> {
    return change.online
      ? this.availability.goOnline(driver, change)
      : this.availability.goOffline(driver);
  }

  @Get(':userId/licence')
  @Header('cache-control', 'no-store')
  @ApiOkResponse({ description: 'The JPEG, PNG or PDF that the driver sent.' })
  async readLicence(
    @Caller() caller: Account,
    @IdParam('userId') userId: string,
  ): Promise<StreamableFile> {
    const { type, content } = await this.applications.licenceOf(caller, userId);
    return new StreamableFile(content, { type, disposition: 'attachment' });
  }
}
