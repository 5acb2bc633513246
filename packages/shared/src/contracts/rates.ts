import { z } from 'zod';
import { LIMITS } from '../limits';
import { UNITS } from '../machines';
import { id, instant, machineType, pageQuery, region, rupees, wholeNumber } from './common';

export const rate = z.object({
  id,
  machineType,
  region,
  unit: z.enum(UNITS),
  pricePerUnit: rupees,
  minCharge: rupees,
  isSample: z.boolean().describe('An example for trying the product, not a market rate.'),
  createdAt: instant,
});
export type Rate = z.infer<typeof rate>;

export const rateChange = z.object({
  region,
  machineType,
  pricePerUnit: wholeNumber(1, LIMITS.maxRupees),
  minCharge: wholeNumber(0, LIMITS.maxRupees),
  basedOn: id
    .nullish()
    .describe('The id of the rate being replaced, or null for none. A newer one refuses the save.'),
});
export type RateChange = z.infer<typeof rateChange>;

export const ratesQuery = z.object({ region });
export type RatesQuery = z.infer<typeof ratesQuery>;

/** `POST /rates/withdraw`: the machine cannot be booked in the district until it has a new rate. */
export const rateWithdrawal = rateChange.pick({ region: true, machineType: true, basedOn: true });
export type RateWithdrawal = z.infer<typeof rateWithdrawal>;

const state = z
  .string()
  .max(100)
  .regex(/^[a-z0-9-]+$/)
  .meta({ example: 'maharashtra' });
const tariff = rate.pick({ pricePerUnit: true, minCharge: true });

/** `GET /rates/states`: how complete each state's rates are. */
export const stateCoverage = z.object({ state, rateCount: z.int(), missingCount: z.int() });
export type StateCoverage = z.infer<typeof stateCoverage>;

export const rateTableQuery = z.object({ state });
export type RateTableQuery = z.infer<typeof rateTableQuery>;

/** `GET /rates/table`: one item for each district of a state. */
export const districtRates = z.object({
  region,
  rates: z.array(rate),
  missing: z.array(machineType),
});
export type DistrictRates = z.infer<typeof districtRates>;

export const rateHistoryQuery = pageQuery.extend({ region, machineType });
export type RateHistoryQuery = z.infer<typeof rateHistoryQuery>;

/** `GET /rates/history`, the newest first. To revert, save an earlier tariff with `PUT /rates`. */
export const rateRecord = rate.pick({ id: true, isSample: true, createdAt: true }).extend({
  tariff: tariff.nullable().describe('Null when the rate was withdrawn.'),
  author: z
    .object({ name: z.string().nullable(), phone: z.string() })
    .nullable()
    .describe("Null once the verifier's account is erased."),
});
export type RateRecord = z.infer<typeof rateRecord>;

export const bulkQuery = z.object({
  dryRun: z.stringbool().default(false).describe('Lists the differences and saves nothing.'),
  basedOn: z
    .string()
    .max(100)
    .optional()
    .describe(
      "A preview's `fingerprint`. An edit to any of its rates since then refuses the save.",
    ),
});
export type BulkQuery = z.infer<typeof bulkQuery>;

export const importQuery = bulkQuery.extend({
  sample: z
    .stringbool()
    .default(false)
    .describe("Labels the rates as samples, which never replace a verifier's rate or withdrawal."),
});
export type ImportQuery = z.infer<typeof importQuery>;

export const exportQuery = z.object({ state: state.optional() });
export type ExportQuery = z.infer<typeof exportQuery>;

/** `POST /rates/copy`. Machines that have no rate in `from` are left as they are. */
export const rateCopy = z.object({
  from: region,
  to: z.array(region).min(1),
  onlyMissing: z.boolean().default(false).describe('Keeps the rates that `to` already has.'),
});
export type RateCopy = z.infer<typeof rateCopy>;

export const rateDifference = z.object({
  region,
  machineType,
  before: tariff.nullable(),
  after: tariff,
});
export type RateDifference = z.infer<typeof rateDifference>;

/** What `POST /rates/import` or `POST /rates/copy` saved, or would save. */
export const bulkOutcome = z.object({
  applied: z.boolean(),
  added: z.int(),
  changed: z.int(),
  unchanged: z.int(),
  differences: z.array(rateDifference),
  fingerprint: z.string(),
});
export type BulkOutcome = z.infer<typeof bulkOutcome>;
