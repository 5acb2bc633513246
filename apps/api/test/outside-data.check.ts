import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { metresBetween, toPoint } from '@farm/shared';
import { describe, expect, test } from 'vitest';
import { importRoads } from '../src/roads/import-roads';
import { book, ok, openMarket, read, step } from './market';

const folder = process.env.TEST_DATA_DIR;
if (!folder)
  console.log('Checks on real fields and roads: not run, because TEST_DATA_DIR is not set.');

describe.runIf(folder)('on outside data', () => {
  const market = openMarket();

  /** Books for a new farmer, once the district that the server names has this rate. */
  async function bookAtRate(request, pricePerUnit) {
    const farmer = await market.farmer();
    const { body } = await book(farmer, { ...request, expectedTotal: 0 });
    await market.setRate(request.machineType, pricePerUnit, 0, body.params.region);
    return { farmer, job: await ok(book(farmer, request)) };
  }

  test('every real field is priced as its reference area says', async () => {
    const { features } = JSON.parse(await readFile(join(folder, 'fields.geojson'), 'utf8'));
    expect(features.length).toBeGreaterThan(0);
    for (const { geometry, properties } of features) {
      const hundredths = Math.round(properties.acres * 100);
      const expectedTotal = Math.round((hundredths * 1350) / 100);
      const { job } = await bookAtRate(
        { machineType: 'rotavator', fieldPolygon: geometry, expectedTotal },
        1350,
      );
      expect(job, properties.id).toMatchObject({
        areaAcres: expect.closeTo(properties.acres, 5),
        quantity: hundredths / 100,
        total: expectedTotal,
      });
    }
  }, 180_000);

  test("a trolley in Kelambakkam follows the town's roads", async () => {
    await importRoads(
      join(folder, 'roads-kelambakkam.osm.pbf'),
      market.server.storage.env.DATA_DIR,
    );
    await market.server.restart();
    const [from, to] = [
      [80.21, 12.785],
      [80.222, 12.79],
    ];
    const driver = await market.driver();
    await ok(driver.post('/drivers/me/ping', { lng: from[0], lat: from[1] }));
    const trip = {
      machineType: 'trolley',
      fieldPolygon: null,
      pickup: toPoint(from),
      drop: toPoint(to),
    };
    const { farmer, job } = await bookAtRate({ ...trip, expectedTotal: 140 }, 100);
    await ok(step(driver, job, 'accept'));

    await expect
      .poll(async () => (await read(farmer, job)).routeKind, { timeout: 10_000 })
      .toBe('road');
    const { coordinates } = (await read(farmer, job)).routeLine;
    const metres = coordinates
      .slice(1)
      .reduce((sum, place, index) => sum + metresBetween(coordinates[index], place), 0);
    expect([coordinates[0], coordinates.at(-1)]).toEqual([from, to]);
    expect(metres / metresBetween(from, to)).toBeGreaterThan(1.1);
    expect(metres / metresBetween(from, to)).toBeLessThan(3);
  });
});
