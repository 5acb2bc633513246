import type { Unit } from './machines';
import { STEPS_PER_UNIT } from './measure';

/** Whole rupees. */
export interface Tariff {
  pricePerUnit: number;
  minCharge: number;
}

/** Everything that makes up a rent. A quote, a driver's request and a booking all carry it. */
export interface Price {
  quantity: number;
  unit: Unit;
  rateSnapshot: number;
  minCharge: number;
  total: number;
}

/** Quantity × rate, half up, in whole numbers: floats make 1.13 × 650 a rupee short. */
export function subtotalOf(quantity: number, pricePerUnit: number): number {
  return Math.floor((Math.round(quantity * 100) * pricePerUnit + 50) / 100);
}

export function priceOf(
  { quantity, unit }: Pick<Price, 'quantity' | 'unit'>,
  { pricePerUnit, minCharge }: Tariff,
): Price {
  const total = Math.max(minCharge, subtotalOf(quantity, pricePerUnit));
  return { quantity, unit, rateSnapshot: pricePerUnit, minCharge, total };
}

export function minimumApplies({ quantity, rateSnapshot, minCharge }: Price): boolean {
  return minCharge > subtotalOf(quantity, rateSnapshot);
}

/** The largest quantity that still costs only the minimum charge. */
export function coveredByMinimum({ unit, rateSnapshot, minCharge }: Price): number {
  const steps = STEPS_PER_UNIT[unit];
  const hundredths = Math.floor((minCharge * 100 + 49) / rateSnapshot);
  return Math.floor((hundredths * steps) / 100) / steps;
}
