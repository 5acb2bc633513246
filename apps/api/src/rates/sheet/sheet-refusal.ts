import type { Language } from '@farm/shared';
import { Refusal } from '../../http/refusal';
import { translate } from '../../http/translate';
import { MAX_FAULTS } from './read-sheet';
import type { SheetFault } from './sheet-fault';

const QUOTED_CHARACTERS = 40;

function shorten(value: string): string {
  const start = Array.from(value.slice(0, QUOTED_CHARACTERS * 2))
    .slice(0, QUOTED_CHARACTERS)
    .join('');
  return start === value ? value : `${start}…`;
}

function describe({ row, column, value, ...fault }: SheetFault, language: Language): string {
  const cause = translate(language, `sheet.${fault.cause}`, fault.params);
  if (row === undefined) return cause;
  if (column === undefined) return translate(language, 'sheet.row', { row, cause });
  if (value === undefined) return translate(language, 'sheet.column', { row, column, cause });
  return translate(language, 'sheet.cell', { row, column, cause, value: shorten(value) });
}

/** The message has a line for each fault, and `params.faults` has the same for programs. */
export function sheetRefusal(found: readonly SheetFault[], language: Language): Refusal {
  const faults = found.map((fault) => ({
    row: fault.row ?? null,
    column: fault.column ?? null,
    cause: fault.cause,
    message: describe(fault, language),
  }));
  const lines = faults.map(({ message }) => message);
  if (found.length >= MAX_FAULTS) lines.push(translate(language, 'sheet.more'));
  return new Refusal('bad_sheet', { detail: lines.join('\n'), faults });
}
