import { DISTRICTS, STATES, type District } from '@farm/places/districts';
import { MACHINE_TYPES, type MachineType } from '@farm/shared';
import type {
  DistrictRates,
  Rate,
  RateHistoryQuery,
  RateRecord,
  StateCoverage,
} from '@farm/shared/contracts';
import { Injectable } from '@nestjs/common';
import { Database, type Db } from '../db/database';
import { districtsIn, requireDistrict } from './known-places';
import { historyOf, newestEntries, ratesIn } from './rate-log';
import { writeSheet } from './sheet/write-sheet';

/** Reads rates, always from the database. */
@Injectable()
export class RatesService {
  constructor(private readonly database: Database) {}

  async current(
    region: string,
    machineType: MachineType,
    tx: Db = this.database.db,
  ): Promise<Rate | null> {
    return ratesIn(await newestEntries(tx, [region], [machineType]))[0] ?? null;
  }

  async forRegion(region: string): Promise<Rate[]> {
    return ratesIn(await newestEntries(this.database.db, [region]));
  }

  async table(state: string): Promise<DistrictRates[]> {
    const districts = districtsIn(state);
    const ratesOf = await this.load(districts);
    return districts.map(({ region }) => {
      const rates = ratesOf(region);
      const priced = rates.map(({ machineType }) => machineType);
      return { region, rates, missing: MACHINE_TYPES.filter((type) => !priced.includes(type)) };
    });
  }

  async coverage(): Promise<StateCoverage[]> {
    const ratesOf = await this.load(DISTRICTS);
    return STATES.map(({ key, districts }) => {
      const rateCount = districts.reduce((sum, { region }) => sum + ratesOf(region).length, 0);
      const missingCount = districts.length * MACHINE_TYPES.length - rateCount;
      return { state: key, rateCount, missingCount };
    });
  }

  async sheet(state: string | undefined): Promise<string> {
    const districts = state === undefined ? DISTRICTS : districtsIn(state);
    const ratesOf = await this.load(districts);
    return writeSheet(
      districts.flatMap(({ region, name, stateName }) =>
        ratesOf(region).map((rate) => ({ ...rate, name, stateName })),
      ),
    );
  }

  history(query: RateHistoryQuery): Promise<RateRecord[]> {
    requireDistrict(query.region);
    return historyOf(this.database.db, query);
  }

  private async load(districts: readonly District[]): Promise<(region: string) => Rate[]> {
    const byRegion = new Map<string, Rate[]>(districts.map(({ region }) => [region, []]));
    for (const rate of ratesIn(await newestEntries(this.database.db, [...byRegion.keys()]))) {
      byRegion.get(rate.region)?.push(rate);
    }
    return (region) => byRegion.get(region) ?? [];
  }
}
