import { metresBetween, placeAway } from '@farm/shared';
import fc from 'fast-check';
import { cameraFor, middleOf, pixelOffset, pixelsBetween, shifted, spacedOut } from './camera';
import { gridOf, scaleOf } from './grid';

const SIZE = { width: 320, height: 640 };
const INSETS = { top: 64, right: 56, bottom: 280, left: 0 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const places = fc.tuple(between(70, 95), between(8, 35));
const check = (property) => fc.assert(property, { seed: 5, numRuns: 100 });

it('fits every place into the uncovered part of the map', () => {
  const near = fc.array(fc.tuple(between(0, 360), between(0, 100_000)), { minLength: 1 });
  check(
    fc.property(places, near, (origin, offsets) => {
      const all = offsets.map(([bearing, metres]) => placeAway(origin, bearing, metres));
      const { centre, zoom } = cameraFor({ places: all, zoom: 17 }, SIZE, INSETS);
      for (const place of all) {
        const [x, y] = pixelOffset(centre, place, zoom);
        expect(x + 160).toBeGreaterThan(INSETS.left);
        expect(x + 160).toBeLessThan(320 - INSETS.right);
        expect(y + 320).toBeGreaterThan(INSETS.top);
        expect(y + 320).toBeLessThan(640 - INSETS.bottom);
      }
    }),
  );
});

it('puts a single place in the middle, at the zoom asked for', () => {
  const camera = cameraFor({ places: [[74.4, 18.9]], zoom: 17 }, SIZE, INSETS);
  expect(camera.zoom).toBe(17);
  expect(metresBetween(middleOf(camera, INSETS), [74.4, 18.9])).toBeLessThan(0.01);
});

it('draws a scale bar and grid squares of the length that it states', () => {
  check(
    fc.property(places, between(10, 20), (centre, zoom) => {
      const { metres, pixels } = scaleOf({ centre, zoom });
      expect(String(metres)).toMatch(/^[125]0*$/);
      expect(metresBetween(centre, shifted(centre, [pixels, 0], zoom)) / metres).toBeCloseTo(1, 1);
      const lines = gridOf({ centre, zoom, ...SIZE }).geometry.coordinates;
      for (const [one, next] of [lines.slice(0, 2), lines.slice(-2)]) {
        expect(pixelsBetween(one[0], next[0], zoom) / pixels).toBeCloseTo(1, 1);
      }
    }),
  );
});

it('drops markers that would overlap an earlier one or lie far off screen', () => {
  const centre = [74.4, 18.9];
  const items = [0, 10, 40, 2000].map((x) => ({ x, position: shifted(centre, [x, 0], 17) }));
  const kept = spacedOut(items, { centre, zoom: 17, ...SIZE }, [24, 24]);
  expect(kept.map(({ x }) => x)).toEqual([0, 40]);
});
