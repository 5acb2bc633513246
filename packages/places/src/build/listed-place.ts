export interface ListedPlace {
  name: string;
  localName: string;
  subdistrict: string;
  region: string;
  lng: number;
  lat: number;
  population: number;
  /** Good enough to centre a map on, but never the nearest village. */
  approximate: boolean;
}

/** A fault in the operator's list, worded for the operator. */
export class ListError extends Error {}

export const tidy = (text = ''): string => text.replace(/\s+/g, ' ').trim();

export function groupBy<T>(items: Iterable<T>, keyOf: (item: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
