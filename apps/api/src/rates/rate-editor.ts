import { sameTariff } from '@farm/shared';
import type {
  BulkOutcome,
  BulkQuery,
  ImportQuery,
  Rate,
  RateChange,
  RateCopy,
  RateWithdrawal,
} from '@farm/shared/contracts';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock';
import { Database, type Db } from '../db/database';
import { Refusal } from '../http/refusal';
import { requireDistrict } from './known-places';
import { plan, type Plan, type Proposal } from './plan';
import { append, asOnlyWriter, newestEntries, ratesIn, type Signature } from './rate-log';
import { RateReplies } from './rate-replies';
import { RatesService } from './rates.service';

function refuseIfEdited(current: Rate | null, basedOn: string | null | undefined): void {
  if (basedOn !== undefined && basedOn !== (current?.id ?? null)) {
    throw new Refusal('rate_edited', { current });
  }
}

/** Every change to rates. Repeating one, as after a lost reply, succeeds and adds nothing. */
@Injectable()
export class RateEditor {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly rates: RatesService,
    private readonly replies: RateReplies,
  ) {}

  save(authorId: string, { region, machineType, basedOn, ...after }: RateChange): Promise<Rate> {
    requireDistrict(region);
    return this.write(async (tx) => {
      const current = await this.rates.current(region, machineType, tx);
      if (current && !current.isSample && sameTariff(current, after)) return current;
      refuseIfEdited(current, basedOn);
      await append(tx, [{ region, machineType, after }], this.sign(authorId));
      return (await this.rates.current(region, machineType, tx)) as Rate;
    });
  }

  withdraw(authorId: string, { region, machineType, basedOn }: RateWithdrawal): Promise<void> {
    requireDistrict(region);
    return this.write(async (tx) => {
      const current = await this.rates.current(region, machineType, tx);
      if (!current) return;
      refuseIfEdited(current, basedOn);
      await append(tx, [{ region, machineType, after: null }], this.sign(authorId));
    });
  }

  import(authorId: string, proposals: Proposal[], query: ImportQuery): Promise<BulkOutcome> {
    const regions = [...new Set(proposals.map(({ region }) => region))];
    return this.settle(this.sign(authorId, query.sample), query, async (db) =>
      plan(proposals, await newestEntries(db, regions), (entry) => entry.isSample || !query.sample),
    );
  }

  copy(authorId: string, request: RateCopy, query: BulkQuery): Promise<BulkOutcome> {
    const { from, onlyMissing } = request;
    const targets = [...new Set(request.to)].filter((region) => region !== from);
    [from, ...targets].forEach(requireDistrict);
    return this.settle(this.sign(authorId), query, async (db) => {
      const source = ratesIn(await newestEntries(db, [from]));
      if (source.length === 0) throw new Refusal('no_rate', { region: from });
      const proposals = targets.flatMap((region) => source.map((rate) => ({ ...rate, region })));
      const standings = await newestEntries(db, targets);
      return plan(proposals, standings, ({ tariff }) => tariff === null || !onlyMissing);
    });
  }

  /** Previews a plan, or saves all of it in one transaction. */
  private async settle(
    signature: Signature,
    { dryRun, basedOn }: BulkQuery,
    draw: (db: Db) => Promise<Plan>,
  ): Promise<BulkOutcome> {
    if (dryRun) return { applied: false, ...(await draw(this.database.db)) };
    return this.write(async (tx) => {
      const drawn = await draw(tx);
      if (drawn.differences.length > 0) {
        if (basedOn !== undefined && basedOn !== drawn.fingerprint)
          throw new Refusal('rate_edited');
        await append(tx, drawn.differences, signature);
      }
      return { applied: true, ...drawn };
    });
  }

  private sign(authorId: string, isSample = false): Signature {
    return { authorId, isSample, at: this.clock.now() };
  }

  private write<T>(work: (tx: Db) => Promise<T>): Promise<T> {
    return asOnlyWriter(this.database.db, work).finally(() => this.replies.forget());
  }
}
