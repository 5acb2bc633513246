import { expect, test } from './support';
import { mapReady } from './support/marking';

test('the map, the place data and other languages load only when needed', async ({
  server,
  open,
}) => {
  await server.addRates();
  const page = await open(await server.addFarmer(), { language: 'hi' });
  const loaded = async (pattern) => {
    const urls = await page.evaluate(() =>
      performance.getEntriesByType('resource').map(({ name }) => name),
    );
    return [...new Set(urls.flatMap((url) => pattern.exec(url)?.[1] ?? []))].sort();
  };

  await expect(page.getByTestId('machine-rotavator')).toContainText('₹');
  expect(await loaded(/generated\/(\w+)\.\w+\.txt/)).toEqual(['hi']);
  expect(await loaded(/generated\/(?!latin)([a-z]+)\d+\.\w+\.ttf/)).toEqual(['devanagari']);
  expect(await loaded(/(maplibre|names_)/)).toEqual([]);
  // A place near a tile's corner needs its neighbours.
  expect((await loaded(/(tile_\d+)/)).length).toBeLessThanOrEqual(4);

  const library = page.waitForResponse(/maplibre-gl\.mjs/);
  await page.getByTestId('machine-rotavator').click();
  expect((await library).headers()['cache-control']).toContain('immutable');
  await mapReady(page);
  expect(await loaded(/(maplibre|names_)/)).toEqual(['maplibre']);
});
