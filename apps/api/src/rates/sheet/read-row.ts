import { matchDistrict } from '@farm/places/districts';
import {
  LIMITS,
  MACHINE_TYPES,
  parseAmount,
  unitOf,
  type MachineType,
  type Tariff,
  type Unit,
} from '@farm/shared';
import type { Proposal } from '../plan';
import type { Column } from './columns';
import type { Layout } from './layout';
import { machineNamed } from './machine-names';
import type { Cause, SheetFault } from './sheet-fault';

const UNIT_WORDS: Record<Unit | 'other', RegExp> = {
  acre: /\bacres?\b/i,
  km: /\b(kms?|kilomet(re|er)s?)\b/i,
  hour: /\b(hours?|hrs?)\b/i,
  other: /\b(hectares?|bighas?|gunthas?|kanals?|days?|trips?)\b/i,
};

/** A sheet's own "unit" column is not needed, but a price per hour must not become one per acre. */
function namesOtherUnit(text: string, machineType: MachineType): boolean {
  if (UNIT_WORDS[unitOf(machineType)].test(text)) return false;
  return Object.values(UNIT_WORDS).some((words) => words.test(text));
}

/** Unquoted, "1,250,500" would read as ₹1 with a minimum of ₹250. The stray 500 gives it away. */
function hasSplitAmount(cells: readonly string[], layout: Layout): boolean {
  const { delimiter, headings, positions } = layout;
  const next = Math.max(positions['price per unit'], positions['min charge']) + 1;
  if (delimiter !== ',' || (cells.length <= headings.length && headings[next])) return false;
  return typeof parseAmount(cells[next] ?? '', 'minCharge') === 'number';
}

/** Reads rows of one sheet, each into a rate or into everything that is wrong with it. */
export function rowReader(layout: Layout): (cells: readonly string[]) => Proposal | SheetFault[] {
  const matches = new Map<string, ReturnType<typeof matchDistrict>>();
  const unitPosition = layout.headings.indexOf('unit');

  return (cells) => {
    const faults: SheetFault[] = [];
    const cell = (column: Column): string => cells[layout.positions[column]]?.trim() ?? '';
    const refuse = (column: Column, cause: Cause, params?: SheetFault['params']): undefined => {
      const value = cell(column);
      const blank = column === 'min charge' ? 'blank_minimum' : 'blank';
      faults.push(value === '' ? { column, cause: blank } : { column, value, cause, params });
    };

    const readRegion = (): string | undefined => {
      const key = `${cell('state')}\0${cell('district')}`;
      const match = matches.get(key) ?? matchDistrict(cell('state'), cell('district'));
      matches.set(key, match);
      if (match.kind === 'found') return match.district.region;
      if (match.kind === 'unknown') return refuse('district', 'unknown_district');
      const options = match.districts.map(({ name, stateName }) => `${name} (${stateName})`);
      return refuse('district', 'ambiguous_district', { options: options.join(', ') });
    };

    const readAmount = (column: Column, part: keyof Tariff): number | undefined => {
      const amount = parseAmount(cell(column), part);
      if (typeof amount === 'number') return amount;
      return refuse(column, amount, { max: LIMITS.maxRupees });
    };

    if (hasSplitAmount(cells, layout)) return [{ cause: 'extra_amount' }];
    const region = readRegion();
    const machineType =
      machineNamed(cell('machine')) ??
      refuse('machine', 'unknown_machine', { options: MACHINE_TYPES.join(', ') });
    if (machineType && namesOtherUnit(cells[unitPosition] ?? '', machineType)) {
      return [{ cause: 'wrong_unit', params: { unit: unitOf(machineType) } }];
    }
    const pricePerUnit = readAmount('price per unit', 'pricePerUnit');
    const minCharge = readAmount('min charge', 'minCharge');
    if (!region || !machineType || !pricePerUnit || minCharge === undefined) return faults;
    return { region, machineType, pricePerUnit, minCharge };
  };
}
