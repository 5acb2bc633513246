import { centreOf, type LngLat } from './geometry';

/**
 * Corners are compared on a grid of 1e-7 degrees, about a centimetre. Whole numbers make the
 * cross products below exact, so the phone and the server agree on what touches.
 */
const GRID = 1e7;

type Cell = readonly [x: number, y: number];
type Edge = readonly [from: Cell, to: Cell];

function cellOf([lng, lat]: LngLat): Cell {
  return [Math.round(lng * GRID), Math.round(lat * GRID)];
}

function sameCell(a: Cell, b: Cell): boolean {
  return a[0] === b[0] && a[1] === b[1];
}

/** Each corner with the one after it, and the last with the first. */
export function sidesOf<T>(corners: readonly T[]): [from: T, to: T][] {
  return corners.map((corner, index) => [corner, corners[(index + 1) % corners.length] ?? corner]);
}

/** The ring without consecutive repeats, of which GeoJSON's closing corner is one. */
export function distinctCorners(ring: readonly LngLat[]): LngLat[] {
  const corners = sidesOf(ring)
    .filter(([from, to]) => !sameCell(cellOf(from), cellOf(to)))
    .map(([from]) => from);
  return corners.length > 0 ? corners : ring.slice(0, 1);
}

function turn([a, b]: Edge, c: Cell): number {
  return Math.sign((b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0]));
}

function overlapAlong(axis: 0 | 1, [a, b]: Edge, [c, d]: Edge): boolean {
  return (
    Math.max(a[axis], b[axis]) >= Math.min(c[axis], d[axis]) &&
    Math.max(c[axis], d[axis]) >= Math.min(a[axis], b[axis])
  );
}

function meet(one: Edge, other: Edge): boolean {
  return (
    overlapAlong(0, one, other) &&
    overlapAlong(1, one, other) &&
    turn(one, other[0]) * turn(one, other[1]) <= 0 &&
    turn(other, one[0]) * turn(other, one[1]) <= 0
  );
}

/** Neighbours always share a corner, so they count only when the second runs back over the first. */
function doublesBack(first: Edge, [, end]: Edge): boolean {
  const [start, joint] = first;
  const along =
    (joint[0] - start[0]) * (end[0] - joint[0]) + (joint[1] - start[1]) * (end[1] - joint[1]);
  return turn(first, end) === 0 && along < 0;
}

/** Two edges, each named by the index of the corner it starts from. */
export type Crossing = [first: number, second: number];

/** The first two edges that cross or touch, or null. Consecutive repeats make no edge. */
export function findCrossing(ring: readonly LngLat[]): Crossing | null {
  const edges = sidesOf(ring.map(cellOf))
    .map((edge, index) => ({ edge, index }))
    .filter(({ edge }) => !sameCell(...edge));
  if (edges.length < 3) return null;

  for (const [[one, next], position] of sidesOf(edges).map((pair, at) => [pair, at] as const)) {
    if (doublesBack(one.edge, next.edge)) return [one.index, next.index];
    const strangers = edges.slice(position + 2, position === 0 ? -1 : undefined);
    const other = strangers.find(({ edge }) => meet(one.edge, edge));
    if (other) return [one.index, other.index];
  }
  return null;
}

/** The same corners in an order whose edges do not cross, or null when none is found. */
export function untangle(ring: readonly LngLat[]): LngLat[] | null {
  return (
    [uncrossed(distinctCorners(ring)), byBearing(ring)].find((order) => !findCrossing(order)) ??
    null
  );
}

/** Reversing the stretch between two crossing edges keeps the rest of what the farmer drew. */
function uncrossed(corners: LngLat[]): LngLat[] {
  for (let tries = corners.length; tries > 0; tries -= 1) {
    const crossing = findCrossing(corners);
    if (!crossing) break;
    const [first, second] = crossing;
    corners.splice(first + 1, second - first, ...corners.slice(first + 1, second + 1).reverse());
  }
  return corners;
}

function byBearing(ring: readonly LngLat[]): LngLat[] {
  const [midLng, midLat] = centreOf(ring);
  const bearing = ([lng, lat]: LngLat): number => Math.atan2(lng - midLng, lat - midLat);
  return [...ring].sort((a, b) => bearing(a) - bearing(b));
}
