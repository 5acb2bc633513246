import * as contracts from '@farm/shared/contracts';
import { Body, Controller, Get, Post, Put, Query, Req, Res } from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiResponse } from '@nestjs/swagger';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Caller, Roles, type Account } from '../auth/access';
import { Refusal } from '../http/refusal';
import { Replies } from '../http/replies';
import { languageOf } from '../http/translate';
import { RateEditor } from './rate-editor';
import { RateReplies } from './rate-replies';
import { RatesService } from './rates.service';
import { readSheet } from './sheet/read-sheet';
import { sheetRefusal } from './sheet/sheet-refusal';

@Controller('rates')
export class RatesController {
  constructor(
    private readonly rates: RatesService,
    private readonly editor: RateEditor,
    private readonly replies: RateReplies,
  ) {}

  @Get()
  @Replies(contracts.rate.array())
  async list(
    @Query({ schema: contracts.ratesQuery }) { region }: contracts.RatesQuery,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const { json, etag } = await this.replies.for(region);
    reply.header('etag', etag).header('cache-control', 'private, no-cache');
    if (reply.request.headers['if-none-match']?.includes(etag)) reply.code(304).send();
    else reply.type('application/json; charset=utf-8').send(json);
  }

  @Put()
  @Roles('verifier')
  @Replies(contracts.rate)
  save(
    @Caller() caller: Account,
    @Body({ schema: contracts.rateChange }) change: contracts.RateChange,
  ): Promise<contracts.Rate> {
    return this.editor.save(caller.id, change);
  }

  @Post('withdraw')
  @Roles('verifier')
  @Replies(null)
  withdraw(
    @Caller() caller: Account,
    @Body({ schema: contracts.rateWithdrawal }) withdrawal: contracts.RateWithdrawal,
  ): Promise<void> {
    return this.editor.withdraw(caller.id, withdrawal);
  }

  @Post('copy')
  @Roles('verifier')
  @Replies(contracts.bulkOutcome)
  copy(
    @Caller() caller: Account,
    @Body({ schema: contracts.rateCopy }) copy: contracts.RateCopy,
    @Query({ schema: contracts.bulkQuery }) query: contracts.BulkQuery,
  ): Promise<contracts.BulkOutcome> {
    return this.editor.copy(caller.id, copy, query);
  }

  @Post('import')
  @Roles('verifier')
  @ApiConsumes('text/csv')
  @ApiBody({ schema: { type: 'string' } })
  @Replies(contracts.bulkOutcome)
  import(
    @Caller() caller: Account,
    @Query({ schema: contracts.importQuery }) query: contracts.ImportQuery,
    @Req() request: FastifyRequest,
  ): Promise<contracts.BulkOutcome> {
    if (!Buffer.isBuffer(request.body)) throw new Refusal('bad_input', { field: 'Content-Type' });
    const reading = readSheet(new TextDecoder().decode(request.body));
    if ('faults' in reading) throw sheetRefusal(reading.faults, languageOf(request));
    return this.editor.import(caller.id, reading.proposals, query);
  }

  @Get('export')
  @Roles('verifier')
  @ApiResponse({ status: 200, description: 'The sheet.', content: { 'text/csv': {} } })
  async export(
    @Query({ schema: contracts.exportQuery }) { state }: contracts.ExportQuery,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<string> {
    const sheet = await this.rates.sheet(state);
    reply.type('text/csv; charset=utf-8');
    reply.header('content-disposition', 'attachment; filename="rates.csv"');
    return sheet;
  }

  @Get('states')
  @Roles('verifier')
  @Replies(contracts.stateCoverage.array())
  coverage(): Promise<contracts.StateCoverage[]> {
    return this.rates.coverage();
  }

  @Get('table')
  @Roles('verifier')
  @Replies(contracts.districtRates.array())
  table(
    @Query({ schema: contracts.rateTableQuery }) { state }: contracts.RateTableQuery,
  ): Promise<contracts.DistrictRates[]> {
    return this.rates.table(state);
  }

  @Get('history')
  @Roles('verifier')
  @Replies(contracts.rateRecord.array())
  history(
    @Query({ schema: contracts.rateHistoryQuery }) query: contracts.RateHistoryQuery,
  ): Promise<contracts.RateRecord[]> {
    return this.rates.history(query);
  }
}
