import { Module } from '@nestjs/common';
import { RateEditor } from './rate-editor';
import { RateReplies } from './rate-replies';
import { RatesController } from './rates.controller';
import { RatesService } from './rates.service';

@Module({
  controllers: [RatesController],
  providers: [RatesService, RateEditor, RateReplies],
  exports: [RatesService],
})
export class RatesModule {}
