// Writes Brotli and gzip copies beside the web build's files, so the server never compresses them.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const folder = join(import.meta.dirname, '../dist');

/** @param {string} file */
async function compress(file) {
  const bytes = await readFile(file);
  // Higher qualities take 30 times as long, for a tenth fewer bytes.
  const params = { [constants.BROTLI_PARAM_QUALITY]: 6 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
}

const names = await readdir(folder, { recursive: true });
await Promise.all(
  names
    .filter((name) => /\.(html|m?js|css|json|txt|bin|ttf|svg)$/.test(name))
    .map((name) => compress(join(folder, name))),
);
