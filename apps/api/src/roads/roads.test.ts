import { readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { metresBetween, placeAway } from '@farm/shared';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { writeBentRoad } from '../../test/road-network';
import { temporaryFolder } from '../../test/services';
import { importRoads } from './import-roads';
import { RoadNetwork } from './road-network';

let folder, dataDir, road;

beforeAll(async () => {
  folder = await temporaryFolder();
  dataDir = join(folder, 'data');
  road = await writeBentRoad(folder, [74.4, 18.9]);
  await importRoads(road.file, dataDir);
}, 60_000);

afterAll(() => rm(folder, { recursive: true }));

test('there is no network until roads are imported', async () => {
  expect(await RoadNetwork.open(folder)).toBeNull();
});

test('a route runs from pin to pin, round the bend in the road', async () => {
  const pickup = placeAway(road.start, 270, 200);
  const { coordinates } = await (await RoadNetwork.open(dataDir)).route(pickup, road.end);
  expect([coordinates[0], coordinates.at(-1)]).toEqual([pickup, road.end]);
  expect(coordinates.some((place) => metresBetween(place, road.bend) < 1)).toBe(true);
});

test('a pin far from any road gets no road route', async () => {
  const network = await RoadNetwork.open(dataDir);
  expect(await network.route(placeAway(road.start, 180, 3000), road.end)).toBeNull();
});

test('a failed import names the file and keeps the earlier roads', async () => {
  const junk = join(folder, 'junk.osm.pbf');
  await writeFile(junk, 'not a map');
  await expect(importRoads(junk, dataDir)).rejects.toThrow(`No roads could be read from ${junk}`);
  await expect(importRoads(join(folder, 'absent.pbf'), dataDir)).rejects.toThrow('no file at');
  expect(await readdir(dataDir)).toEqual(['roads']);
  expect(await (await RoadNetwork.open(dataDir)).route(road.start, road.end)).not.toBeNull();
});
