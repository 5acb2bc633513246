import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { outlineOf, placeAway, toPoint, toPolygon } from './geometry';
import { measureSite, SQUARE_METRES_PER_ACRE } from './measure';
import { findCrossing, untangle } from './ring';

const SEEDED = { seed: 2 };
const PUNE = [74.25, 18.55];

const inIndia = fc.tuple(
  fc.double({ min: 68, max: 97, noNaN: true }),
  fc.double({ min: 8, max: 35, noNaN: true }),
);

/** Corners at even bearings round a centre, so the edges never cross. */
const fields = fc
  .tuple(inIndia, fc.array(fc.integer({ min: 40, max: 200 }), { minLength: 4, maxLength: 30 }))
  .map(([centre, reaches]) => ({
    reaches,
    corners: reaches.map((metres, index) =>
      placeAway(centre, (360 * index) / reaches.length, metres),
    ),
  }));

const measure = (corners) => measureSite('rotavator', { fieldPolygon: toPolygon(corners) });
const square = (acres) =>
  [45, 135, 225, 315].map((bearing) =>
    placeAway(PUNE, bearing, Math.sqrt((acres * SQUARE_METRES_PER_ACRE) / 2)),
  );
const onGrid = (cells, [lng, lat] = PUNE) =>
  cells.map(([x, y]) => [
    (Math.round(lng * 1e4) + x * 2) / 1e4,
    (Math.round(lat * 1e4) + y * 2) / 1e4,
  ]);

describe('measuring a field', () => {
  it('matches the sum of its triangles, from 8°N to 35°N', () => {
    fc.assert(
      fc.property(fields, ({ corners, reaches }) => {
        const wedge = Math.sin((2 * Math.PI) / reaches.length) / 2;
        const area = reaches.reduce(
          (sum, reach, index) => sum + reach * reaches.at(index - 1) * wedge,
          0,
        );
        expect(measure(corners).measure.raw).toBeCloseTo(area / SQUARE_METRES_PER_ACRE, 5);
      }),
      SEEDED,
    );
  });

  it('ignores the winding, the starting corner and repeated corners', () => {
    fc.assert(
      fc.property(fields, fc.nat(29), fc.boolean(), ({ corners }, start, isReversed) => {
        const at = start % corners.length;
        const turned = [...corners.slice(at), ...corners.slice(0, at)];
        const redrawn = (isReversed ? turned.toReversed() : turned).flatMap((corner, index) =>
          index % 3 === 0 ? [corner, corner] : [corner],
        );
        const [first, second] = [measure(corners).measure, measure(redrawn).measure];
        expect(second.raw).toBeCloseTo(first.raw, 6);
        expect(second.anchor).toEqual(first.anchor);
      }),
      SEEDED,
    );
  });

  it('ignores a corner in the middle of a straight edge', () => {
    fc.assert(
      fc.property(inIndia, (place) => {
        const plain = measure(
          onGrid(
            [
              [0, 0],
              [4, 2],
              [4, 6],
              [0, 4],
            ],
            place,
          ),
        );
        const split = measure(
          onGrid(
            [
              [0, 0],
              [2, 1],
              [4, 2],
              [4, 6],
              [0, 4],
              [0, 1],
            ],
            place,
          ),
        );
        expect(split.measure.raw).toBeCloseTo(plain.measure.raw, 4);
      }),
      SEEDED,
    );
  });

  it.each([
    [
      'a bow tie',
      [
        [0, 0],
        [4, 4],
        [4, 0],
        [0, 4],
      ],
    ],
    [
      'a corner on another edge',
      [
        [0, 0],
        [6, 2],
        [6, 6],
        [3, 1],
        [0, 6],
      ],
    ],
    [
      'one corner used twice',
      [
        [0, 0],
        [2, 2],
        [4, 0],
        [4, 4],
        [2, 2],
        [0, 4],
      ],
    ],
    [
      'an edge that runs back',
      [
        [0, 0],
        [6, 0],
        [4, 0],
        [4, 4],
      ],
    ],
    [
      'three corners in a line',
      [
        [0, 0],
        [2, 2],
        [4, 4],
      ],
    ],
  ])('refuses %s, wherever it is and however it is started', (_, cells) => {
    fc.assert(
      fc.property(inIndia, fc.nat(cells.length), (place, at) => {
        const corners = onGrid([...cells.slice(at), ...cells.slice(0, at)], place);
        expect(measure(corners).problem.code).toBe('field_crosses_itself');
        expect(measure(corners.toReversed()).problem.code).toBe('field_crosses_itself');
      }),
      SEEDED,
    );
  });

  it('names the edges that cross by the corners as they were drawn', () => {
    expect(
      findCrossing(
        onGrid([
          [0, 0],
          [0, 0],
          [4, 4],
          [4, 0],
          [0, 4],
        ]),
      ),
    ).toEqual([1, 3]);
  });

  it('untangles shuffled corners into the same corners with no crossing', () => {
    const shuffled = fields.chain(({ corners }) =>
      fc.shuffledSubarray(corners, { minLength: corners.length }),
    );
    fc.assert(
      fc.property(shuffled, (corners) => {
        const fixed = untangle(corners);
        expect(findCrossing(fixed)).toBeNull();
        expect(new Set(fixed)).toEqual(new Set(corners));
      }),
      SEEDED,
    );
  });

  it.each([
    [0.094, 'field_too_small'],
    [0.096, undefined],
    [50.004, undefined],
    [50.006, 'field_too_large'],
  ])('checks the limits on the rounded size: %s acres', (acres, code) => {
    expect(measure(square(acres)).problem?.code).toBe(code);
  });

  it('takes 3 to 500 corners', () => {
    const circle = (count) =>
      Array.from({ length: count }, (_, index) => placeAway(PUNE, (360 * index) / count, 100));
    expect([2, 3, 500, 501].map((count) => measure(circle(count)).problem?.code)).toEqual([
      'too_few_corners',
      undefined,
      undefined,
      'too_many_corners',
    ]);
  });

  it('gives an outline that is the same wherever the field is', () => {
    const at = (centre) =>
      outlineOf([0, 90, 180, 270].map((bearing) => placeAway(centre, bearing, 80)));
    expect(at([77, 8])[0]).toEqual(at([75, 34])[0]);
    expect(
      at(PUNE)
        .flat()
        .every((value) => value >= 0 && value <= 100),
    ).toBe(true);
  });
});

describe('measuring pins', () => {
  const trip = (metres) =>
    measureSite('trolley', { pickup: toPoint(PUNE), drop: toPoint(placeAway(PUNE, 30, metres)) });

  it('rounds a trip to a tenth of a kilometre, then checks the limits', () => {
    expect(trip(12_460).measure.quantity).toBe(12.5);
    expect([449, 451, 100_049, 100_051].map((metres) => trip(metres).problem?.code)).toEqual([
      'trip_too_short',
      undefined,
      undefined,
      'trip_too_long',
    ]);
  });

  it('takes whole JCB hours from 1 to 12', () => {
    const allowed = [0, 1, 2.5, 12, 13].filter(
      (hours) => measureSite('jcb', { pickup: toPoint(PUNE), hours }).measure,
    );
    expect(allowed).toEqual([1, 12]);
  });

  it('refuses a site of the wrong kind for the machine', () => {
    expect(measureSite('plough', { pickup: toPoint(PUNE), hours: 2 }).problem.code).toBe(
      'field_needed',
    );
    expect(measureSite('trolley', { fieldPolygon: toPolygon(square(2)) }).problem.code).toBe(
      'pickup_and_drop_needed',
    );
    expect(measureSite('jcb', { pickup: toPoint(PUNE) }).problem.code).toBe('pin_and_hours_needed');
  });
});
