import { z } from 'zod';
import { LIMITS } from '../limits';
import { UNITS } from '../machines';
import { id, instant, machineType, region, rupees } from './common';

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
  pricePerUnit: rupees.min(1).max(LIMITS.maxRupees),
  minCharge: rupees.max(LIMITS.maxRupees),
  basedOn: id
    .nullish()
    .describe('The id of the rate being replaced, or null for none. A newer one refuses the save.'),
});
export type RateChange = z.infer<typeof rateChange>;
