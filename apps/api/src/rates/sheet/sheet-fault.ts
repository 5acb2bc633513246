import type sheetStrings from '@farm/shared/locales/en/sheet.json';
import type { Column } from './columns';

/** Each cause is worded by the key of the same name in `locales/<language>/sheet.json`. */
export type Cause = Exclude<keyof typeof sheetStrings, 'row' | 'cell' | 'column' | 'more'>;

export interface SheetFault {
  cause: Cause;
  /** As a spreadsheet numbers it. Absent when the fault is the whole file's. */
  row?: number;
  column?: Column;
  value?: string;
  params?: Record<string, unknown>;
}
