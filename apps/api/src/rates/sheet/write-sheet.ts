import type { District } from '@farm/places/districts';
import Papa from 'papaparse';
import type { Proposal } from '../plan';
import { COLUMNS } from './columns';

export type SheetLine = Omit<Proposal, 'region'> & Pick<District, 'name' | 'stateName'>;

/** A cell that begins like a formula is written as text. */
export function writeSheet(lines: readonly SheetLine[]): string {
  const rows = lines.map(({ stateName, name, machineType, pricePerUnit, minCharge }) => [
    stateName,
    name,
    machineType,
    pricePerUnit,
    minCharge,
  ]);
  return `${Papa.unparse([[...COLUMNS], ...rows], { escapeFormulae: /^[=+\-@\t\r]/ })}\r\n`;
}
