import { DISTRICTS } from '@farm/places/districts';
import { MACHINE_TYPES } from '@farm/shared';

export const CSV = { 'content-type': 'text/csv' };

export const sheetOf = (rows: string[]) =>
  ['state,district,machine,price per unit,min charge', ...rows].join('\n');

/** A row for every district and machine. */
export const allIndiaRows = (price: number) =>
  DISTRICTS.flatMap(({ stateName, name }) =>
    MACHINE_TYPES.map((type) => `"${stateName}","${name}",${type},${price},500`),
  );
