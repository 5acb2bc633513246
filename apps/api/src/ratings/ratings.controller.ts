import { newRating, rating, type NewRating, type Rating } from '@farm/shared/contracts';
import { Body, Controller, Post } from '@nestjs/common';
import { Caller, type Account } from '../auth/access';
import { Replies } from '../http/replies';
import { RatingsService } from './ratings.service';

@Controller('ratings')
export class RatingsController {
  constructor(private readonly ratings: RatingsService) {}

  @Post()
  @Replies(rating, 201)
  rateJob(
    @Caller() caller: Account,
    @Body({ schema: newRating }) body: NewRating,
  ): Promise<Rating> {
    return this.ratings.rate(caller, body);
  }
}
