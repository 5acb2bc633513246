import Papa from 'papaparse';
import { COLUMNS, headingsOf, positionsOf, type Column } from './columns';
import type { SheetFault } from './sheet-fault';

const DELIMITERS = [',', ';', '\t'];
const ROWS_ABOVE_HEADER = 50;
/** How .xlsx and .ods (zip) and .xls files begin, once read as UTF-8. */
const WORKBOOK_STARTS = ['PK\u0003\u0004', '\uFFFD\uFFFD\u0011'];

export interface Layout {
  delimiter: string;
  headerRow: number;
  headings: string[];
  positions: Record<Column, number>;
}

/** Calls `visit` with each row and its number, until it returns false. */
export function eachRow(
  text: string,
  delimiter: string,
  visit: (cells: string[], row: number, wellQuoted: boolean) => boolean,
): void {
  // A space before the opening quote would otherwise split "1,250" in two.
  const tidy = text.replace(/\r\n?/g, '\n').replace(new RegExp(`(^|${delimiter}) +"`, 'gm'), '$1"');
  let row = 0;
  Papa.parse<string[]>(tidy, {
    delimiter,
    newline: '\n',
    step: ({ data, errors }, parser) => {
      if (!visit(data, ++row, errors.length === 0)) parser.abort();
    },
  });
}

/** The header is the first row that names the most columns, and it decides the delimiter. */
export function findLayout(text: string): Layout | SheetFault {
  if (WORKBOOK_STARTS.some((start) => text.startsWith(start))) return { cause: 'workbook' };
  if (text.includes('\0')) return { cause: 'not_text' };

  let best = { delimiter: ',', headerRow: 1, headings: [] as string[], missing: [...COLUMNS] };
  for (const delimiter of DELIMITERS) {
    eachRow(text, delimiter, (cells, headerRow) => {
      const headings = headingsOf(cells);
      const missing = COLUMNS.filter((column) => positionsOf(column, headings).length === 0);
      if (missing.length < best.missing.length) best = { delimiter, headerRow, headings, missing };
      return best.missing.length > 0 && headerRow <= ROWS_ABOVE_HEADER;
    });
    if (best.missing.length === 0) break;
  }

  const { missing, ...header } = best;
  const row = header.headerRow;
  if (missing.length > 0) {
    return { cause: 'missing_columns', row, params: { columns: missing.join(', ') } };
  }
  const repeated = COLUMNS.find((column) => positionsOf(column, header.headings).length > 1);
  if (repeated) return { cause: 'repeated_column', row, column: repeated };

  const positions = COLUMNS.map((column) => [column, positionsOf(column, header.headings)[0]]);
  return { ...header, positions: Object.fromEntries(positions) as Layout['positions'] };
}
