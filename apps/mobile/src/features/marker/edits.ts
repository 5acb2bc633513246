// What each gesture does to the marks. A refused edit returns the same object.
import { centreOf, LIMITS, metresBetween, untangle, type LngLat, type Unit } from '@farm/shared';

export interface Marks {
  corners: LngLat[];
  pickup: LngLat | null;
  drop: LngLat | null;
}

type Pin = 'pickup' | 'drop';

/** Something that can be moved: a corner, by its index, or a pin. */
export type Handle = number | Pin;

/** Nearer than this, a new corner is a double tap, or a walker who has not moved on. */
const SAME_CORNER_METRES = 1;

/** The marks that count for this kind of machine. The others are kept for a change of machine. */
export function placesOf(unit: Unit, { corners, pickup, drop }: Marks): LngLat[] {
  if (unit === 'acre') return corners;
  return (unit === 'km' ? [pickup, drop] : [pickup]).filter((pin) => pin !== null);
}

/** What the next place given will move. Null means that it adds a corner. */
export function targetOf(unit: Unit, marks: Marks, selected: Handle | null): Handle | null {
  if (selected !== null || unit === 'acre') return selected;
  return unit === 'km' && marks.pickup ? 'drop' : 'pickup';
}

function withCornerAt(marks: Marks, index: number, place: LngLat): Marks {
  const { corners } = marks;
  const repeats = corners.some((corner) => metresBetween(corner, place) < SAME_CORNER_METRES);
  if (repeats || corners.length >= LIMITS.maxCorners) return marks;
  return { ...marks, corners: [...corners.slice(0, index), place, ...corners.slice(index)] };
}

export function put(marks: Marks, target: Handle | null, place: LngLat): Marks {
  if (target === null) return withCornerAt(marks, marks.corners.length, place);
  if (typeof target === 'string') return { ...marks, [target]: place };
  return { ...marks, corners: marks.corners.map((old, at) => (at === target ? place : old)) };
}

/** Adds a corner halfway along the side that starts at corner `side`. */
export function splitSide(marks: Marks, side: number): Marks {
  const [from, to] = [marks.corners[side], marks.corners[(side + 1) % marks.corners.length]];
  return from && to ? withCornerAt(marks, side + 1, centreOf([from, to])) : marks;
}

export function removeCorner(marks: Marks, index: number): Marks {
  return { ...marks, corners: marks.corners.filter((_, at) => at !== index) };
}

export function swapPins(marks: Marks): Marks {
  return { ...marks, pickup: marks.drop, drop: marks.pickup };
}

export function reorderCorners(marks: Marks): Marks {
  const corners = untangle(marks.corners);
  return corners ? { ...marks, corners } : marks;
}

export function cleared(unit: Unit, marks: Marks): Marks {
  return unit === 'acre' ? { ...marks, corners: [] } : { ...marks, pickup: null, drop: null };
}
