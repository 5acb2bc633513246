import { createHash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Config } from '../config/config';
import { Database } from '../db/database';
import { requireDistrict } from './known-places';
import { revisionReader } from './rate-log';
import { RatesService } from './rates.service';
import { sharedRead } from './shared-read';

interface RateReply {
  json: Buffer;
  etag: string;
}

/**
 * Each district's rates, ready to send. Other nodes can write to PostgreSQL, so there every request
 * first learns whether any rate has changed, from one small query that concurrent requests share.
 * A message between nodes would be cheaper, but can be late or lost.
 */
@Injectable()
export class RateReplies {
  private replies = new Map<string, RateReply>();
  private revision = 0;
  private readonly readRevision;

  private readonly catchUp = sharedRead(async () => {
    const revision = await this.readRevision();
    if (revision !== this.revision) this.forget();
    this.revision = revision;
  });

  constructor(
    private readonly config: Config,
    { db }: Database,
    private readonly rates: RatesService,
  ) {
    this.readRevision = revisionReader(db);
  }

  async for(region: string): Promise<RateReply> {
    if (this.config.databaseUrl) await this.catchUp();
    return this.replies.get(region) ?? this.load(region);
  }

  forget(): void {
    this.replies = new Map();
  }

  private async load(region: string): Promise<RateReply> {
    requireDistrict(region);
    // Taken first: if a write lands meanwhile, this reply goes into the map that was dropped.
    const { replies } = this;
    const json = Buffer.from(JSON.stringify(await this.rates.forRegion(region)));
    const reply = { json, etag: `"${createHash('sha256').update(json).digest('base64url')}"` };
    replies.set(region, reply);
    return reply;
  }
}
