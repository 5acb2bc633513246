import {
  deletionRequest,
  pageQuery,
  type DeletionRequest,
  type PageQuery,
} from '@farm/shared/contracts';
import { Controller, Get, Post, Query } from '@nestjs/common';
import { Caller, Roles, type Account } from '../auth/access';
import { IdParam } from '../http/id-param';
import { Refusal } from '../http/refusal';
import { Replies } from '../http/replies';
import { PrivacyService } from './privacy.service';

@Controller()
export class PrivacyController {
  constructor(private readonly privacy: PrivacyService) {}

  @Post('me/deletion')
  @Replies(null)
  requestDeletion(@Caller() caller: Account): Promise<void> {
    return this.privacy.requestDeletion(caller.id);
  }

  @Get('verifier/deletions')
  @Roles('verifier')
  @Replies(deletionRequest.array())
  listDeletions(@Query({ schema: pageQuery }) query: PageQuery): Promise<DeletionRequest[]> {
    return this.privacy.requests(query);
  }

  @Post('verifier/deletions/:userId/erase')
  @Roles('verifier')
  @Replies(null)
  async erase(@IdParam('userId') userId: string): Promise<void> {
    if (!(await this.privacy.eraseIfRequested(userId))) throw new Refusal('not_found');
  }
}
