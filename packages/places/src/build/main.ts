import { resolve } from 'node:path';
import { BUILT_PLACES } from '../node';
import { ListError } from './listed-place';
import { writeList } from './write-list';

const { PLACES_CSV } = process.env;
// Builds run in this package's folder, but people give a path from the top of the repository.
const csvPath = PLACES_CSV ? resolve(BUILT_PLACES, '../../..', PLACES_CSV) : undefined;

try {
  const count = writeList(BUILT_PLACES, csvPath);
  const source = csvPath ?? 'the starter list';
  console.log(count === null ? `Up to date with ${source}.` : `${count} places from ${source}.`);
} catch (error) {
  if (!(error instanceof ListError)) throw error;
  console.error(`PLACES_CSV (${csvPath}): ${error.message}`);
  process.exitCode = 1;
}
