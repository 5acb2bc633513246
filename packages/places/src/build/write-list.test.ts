import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, describe, expect, it } from 'vitest';
import { openPlaces } from '../node';
import { writeList } from './write-list';

const HEADER = 'name,subdistrict,district,state,lat,lng';
const ROW = 'Ralegan Siddhi,Parner,Ahmednagar,Maharashtra,18.9154,74.415';
const root = mkdtempSync(join(tmpdir(), 'places-'));
afterAll(() => rmSync(root, { recursive: true }));

function build(content, { name = 'list.csv', folder = mkdtempSync(join(root, 'list-')) } = {}) {
  writeFileSync(join(root, name), content);
  return { count: writeList(folder, join(root, name)), folder };
}

const nearestIn = async (folder) => (await (await openPlaces(folder)).locate([74.4, 18.9])).place;

describe("an operator's list", () => {
  it.each([
    ['plain', `${HEADER}\n${ROW}\n`, 'list.csv'],
    ['gzip', gzipSync(`${HEADER}\n${ROW}`), 'list.csv.gz'],
    ['saved by a spreadsheet', `\ufeff${HEADER.toUpperCase()}\r\n${ROW}\r\n,,,,,\r\n`, 'list.csv'],
  ])('builds from a %s file, onto the district table', async (_, content, name) => {
    const { count, folder } = build(content, { name });
    expect(count).toBe(1);
    expect((await openPlaces(folder)).isStarter).toBe(false);
    expect(await nearestIn(folder)).toEqual({
      name: 'Ralegan Siddhi',
      subdistrict: 'Parner',
      region: 'maharashtra/ahilyanagar',
      at: [74.415, 18.9154],
      isApproximate: false,
    });
  });

  it('is built again only when the file changes, and survives a bad one', async () => {
    const { folder } = build(`${HEADER}\n${ROW}`);
    expect(build(`${HEADER}\n${ROW}`, { folder }).count).toBeNull();
    expect(build(`${HEADER}\n${ROW.replace('Ralegan', 'New')}`, { folder }).count).toBe(1);
    expect(() => build('nonsense', { folder })).toThrow('header');
    expect((await nearestIn(folder)).name).toBe('New Siddhi');
  });

  it.each([
    ['name,lat,lng\nA,18,74', 'Row 1: the header lacks subdistrict, district, state.'],
    [`${HEADER}\n${ROW}\nA,B,Pune,Maharashtra,74.4,18.9`, 'Row 3: lat is "74.4"'],
    [`${HEADER}\nA,B,Pune,Maharashtra,18.9,`, 'Row 2: lng is ""'],
    [`${HEADER}\n,B,Pune,Maharashtra,18.9,74.4`, 'Row 2: name is empty.'],
    [`${HEADER}\n${'a'.repeat(81)},B,Pune,Maharashtra,18.9,74.4`, 'longer than 80'],
    [`${HEADER}\nA,B,C,Pune,Maharashtra,18.9,74.4`, 'Row 2: it has 7 cells'],
    [`${HEADER}\n"A,B,Pune,Maharashtra,18.9,74.4`, 'Row 2: Quoted field unterminated'],
    [`${HEADER},approx\n${ROW},maybe`, 'Row 2: approx is "maybe"'],
    [`${HEADER},population\n${ROW},many`, 'Row 2: population is "many"'],
    [`${HEADER},approx\n${ROW},1`, 'no place with an exact position'],
    ['', 'no place with an exact position'],
    [Buffer.from([0xff, 0xfe, 0x41, 0]), 'Could not read it as UTF-8 CSV'],
    [
      `${HEADER}\nA,B,Atlantis,Goa,15,74\nA,B,Bilaspur,,22,82`,
      '"Atlantis" in "Goa" is unknown (row 2)\n  "Bilaspur" in "" is ambiguous (row 3)',
    ],
  ])('says what is wrong with bad list %#', (content, message) => {
    expect(() => build(content)).toThrow(message);
  });

  it('says when the file is missing', () => {
    expect(() => writeList(join(root, 'out'), join(root, 'absent.csv'))).toThrow('no such file');
  });
});
