import { findCrossing, LIMITS, placeAway, squareMetresWithin } from '@farm/shared';
import fc from 'fast-check';
import {
  cleared,
  placesOf,
  put,
  removeCorner,
  reorderCorners,
  splitSide,
  swapPins,
  targetOf,
} from './edits';
import { crossedSides, fieldSides } from './sides';

const HERE = [74.4, 18.9];
const NONE = { corners: [], pickup: null, drop: null };
const ring = (count, metres = 60, centre = HERE) =>
  Array.from({ length: count }, (_, at) => placeAway(centre, (360 * at) / count, metres));
const [north, east, south, west] = ring(4);
const square = { ...NONE, corners: [north, east, south, west] };

const fields = fc
  .record({ count: fc.integer({ min: 3, max: 12 }), lat: fc.integer({ min: 8, max: 35 }) })
  .map(({ count, lat }) => ({ ...NONE, corners: ring(count, 80, [78, lat]) }));
const check = (property) => fc.assert(property, { seed: 3, numRuns: 60 });

describe('corners', () => {
  it('keeps them in the order given, even when the edges then cross', () => {
    const order = [north, south, east, west];
    const { corners } = order.reduce((marks, place) => put(marks, null, place), NONE);
    expect(corners).toEqual(order);
    expect(crossedSides(corners)).toEqual([
      [north, south],
      [east, west],
    ]);
  });

  it('refuses a corner on top of another, and one past the limit', () => {
    expect(put(square, null, placeAway(north, 0, 0.5))).toBe(square);
    const full = { ...NONE, corners: ring(LIMITS.maxCorners, 200) };
    expect(put(full, null, HERE)).toBe(full);
    expect(splitSide(full, 0)).toBe(full);
  });

  it('moves only the chosen corner', () => {
    expect(put(square, 1, HERE).corners).toEqual([north, HERE, south, west]);
  });

  it('keeps the area when a side is split, and removing the new corner undoes it', () => {
    check(
      fc.property(fields, fc.nat(), (marks, any) => {
        const side = any % marks.corners.length;
        const split = splitSide(marks, side);
        expect(split.corners).toHaveLength(marks.corners.length + 1);
        expect(squareMetresWithin(split.corners)).toBeCloseTo(squareMetresWithin(marks.corners), 0);
        expect(removeCorner(split, side + 1)).toEqual(marks);
      }),
    );
  });

  it('reorders any shuffle of a field into that field', () => {
    const shuffled = fields.chain(({ corners }) =>
      fc.tuple(fc.constant(corners), fc.shuffledSubarray(corners, { minLength: corners.length })),
    );
    check(
      fc.property(shuffled, ([original, corners]) => {
        const fixed = reorderCorners({ ...NONE, corners }).corners;
        expect(findCrossing(fixed)).toBeNull();
        expect(squareMetresWithin(fixed)).toBeCloseTo(squareMetresWithin(original), 1);
      }),
    );
  });

  it('leaves corners in a straight line alone, since no order helps', () => {
    const line = { ...NONE, corners: [0, 2, 1].map((step) => [74 + step / 1000, 19]) };
    expect(reorderCorners(line)).toBe(line);
  });

  it('measures one side for two corners, and closes the ring from three', () => {
    const counts = [0, 1, 2, 3].map((count) => fieldSides(square.corners.slice(0, count)).length);
    expect(counts).toEqual([0, 0, 1, 3]);
    expect(fieldSides([north, south])[0].metres).toBeCloseTo(120);
  });
});

describe('pins', () => {
  const trip = { ...square, pickup: north, drop: south };

  it('places the pickup, then the drop, unless a pin is chosen', () => {
    expect(targetOf('km', NONE, null)).toBe('pickup');
    expect(targetOf('km', { ...NONE, pickup: north }, null)).toBe('drop');
    expect(targetOf('km', trip, 'pickup')).toBe('pickup');
    expect(targetOf('hour', trip, null)).toBe('pickup');
  });

  it('swaps them', () => {
    expect(swapPins(trip)).toMatchObject({ pickup: south, drop: north });
  });

  it('shows and clears only the marks of the chosen machine', () => {
    expect(placesOf('hour', trip)).toEqual([north]);
    expect(cleared('km', trip)).toEqual(square);
    expect(cleared('acre', trip)).toEqual({ ...trip, corners: [] });
  });
});
