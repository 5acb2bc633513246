export const COLUMNS = ['state', 'district', 'machine', 'price per unit', 'min charge'] as const;
export type Column = (typeof COLUMNS)[number];

/** Other headings for a column. One counts only when the sheet lacks the column's own heading. */
const OTHER_HEADINGS: Record<Column, readonly string[]> = {
  state: ['statename', 'stateut'],
  district: ['districtname'],
  machine: ['machinetype', 'machinename'],
  'price per unit': ['rateperunit', 'unitprice', 'price', 'rate'],
  'min charge': ['minimumcharge', 'mincharges', 'minimumcharges', 'minimum'],
};

/** A name without its case, spaces and punctuation. */
export function fold(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

const CURRENCY_NOTE = /\(\s*(?:in\s)?(?:₹|rs\.?|inr|rupees)\s*\)/i;

export function headingsOf(cells: readonly string[]): string[] {
  return cells.map((cell) => fold(cell.replace(CURRENCY_NOTE, '')));
}

/** Every position at which the column appears. */
export function positionsOf(column: Column, headings: readonly string[]): number[] {
  const matching = (names: readonly string[]): number[] =>
    headings.flatMap((heading, position) => (names.includes(heading) ? [position] : []));
  const own = matching([fold(column)]);
  return own.length > 0 ? own : matching(OTHER_HEADINGS[column]);
}
