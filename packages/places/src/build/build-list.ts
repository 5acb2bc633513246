import { readCsvList } from './csv-list';
import type { ListedPlace } from './listed-place';
import { pack } from './pack';
import { readStarterList } from './starter/starter-list';

export interface BuiltList {
  places: ListedPlace[];
  files: Map<string, string>;
}

/** The operator's list from a CSV file, or else the starter list. */
export function buildList(csvPath?: string): BuiltList {
  const places = csvPath ? readCsvList(csvPath) : readStarterList();
  return { places, files: pack(places, !csvPath) };
}
