// A backup is gzipped text: this header as JSON, then one line a row: table, tab, the row as JSON.
import { z } from 'zod';

export const FORMAT = 'farm-machine-rental backup 1';

export const header = z.object({
  format: z.literal(FORMAT),
  schemaVersion: z.int(),
  sequences: z.record(z.string(), z.string()),
});
export type Header = z.infer<typeof header>;
