import { keyOf, type Proposal } from '../plan';
import { fold } from './columns';
import { eachRow, findLayout, type Layout } from './layout';
import { rowReader } from './read-row';
import type { SheetFault } from './sheet-fault';

/** Reading stops at this many, so a wrong file is refused quickly. */
export const MAX_FAULTS = 20;

export type Reading = { proposals: Proposal[] } | { faults: SheetFault[] };

/** A row with nothing in our columns, a total, or the header again where two sheets were joined. */
function isFiller(cells: readonly string[], { positions, headings }: Layout): boolean {
  const nameAt = (position: number): string => fold(cells[position] ?? '');
  const { state, district, machine } = positions;
  return (
    Object.values(positions).every((position) => !cells[position]?.trim()) ||
    /^(grand|sub)?total$/.test([state, district, machine].map(nameAt).join('')) ||
    [district, machine].every((position) => nameAt(position) === headings[position])
  );
}

/** Every rate in a CSV sheet, or its faults. A value that could mean two things is a fault. */
export function readSheet(text: string): Reading {
  const layout = findLayout(text);
  if ('cause' in layout) return { faults: [layout] };

  const readRow = rowReader(layout);
  const proposals: Proposal[] = [];
  const faults: SheetFault[] = [];
  const firstRows = new Map<string, number>();

  const take = (cells: string[], row: number): SheetFault[] => {
    const read = readRow(cells);
    if (Array.isArray(read)) return read;
    const first = firstRows.get(keyOf(read));
    if (first !== undefined) return [{ cause: 'duplicate', params: { first } }];
    firstRows.set(keyOf(read), row);
    proposals.push(read);
    return [];
  };

  eachRow(text, layout.delimiter, (cells, row, wellQuoted) => {
    if (row <= layout.headerRow) return true;
    if (!wellQuoted) faults.push({ row, cause: 'open_quote' });
    else if (!isFiller(cells, layout)) {
      faults.push(...take(cells, row).map((fault) => ({ ...fault, row })));
    }
    return faults.length < MAX_FAULTS;
  });
  return faults.length > 0 ? { faults } : { proposals };
}
