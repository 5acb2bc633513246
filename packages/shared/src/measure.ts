import {
  centreOf,
  metresBetween,
  squareMetresWithin,
  type LngLat,
  type Point,
  type Polygon,
} from './geometry';
import { LIMITS, QUANTITY_LIMITS } from './limits';
import { unitOf, type MachineType, type Unit } from './machines';
import { problem, type Problem, type RefusalCode } from './refusals';
import { distinctCorners, findCrossing } from './ring';

export const SQUARE_METRES_PER_ACRE = 4046.86;

/** Quantities come in hundredths of an acre, tenths of a kilometre and whole hours. */
export const STEPS_PER_UNIT: Record<Unit, number> = { acre: 100, km: 10, hour: 1 };

/** What the farmer marked: a field, a trolley's two pins, or a JCB's pin and hours. */
export interface Site {
  fieldPolygon?: Polygon | null;
  pickup?: Point | null;
  drop?: Point | null;
  hours?: number | null;
}

export interface Measure {
  unit: Unit;
  /** Rounded once. This number is shown, checked against the limits, priced and stored. */
  quantity: number;
  /** Before rounding, in `unit`. */
  raw: number;
  /** The place that decides the village, the district and which drivers are near. */
  anchor: LngLat;
}

export type Measured =
  | { measure: Measure; problem?: never }
  | { measure?: never; problem: Problem };

const OUT_OF_RANGE: Record<Unit, { below: RefusalCode; above: RefusalCode }> = {
  acre: { below: 'field_too_small', above: 'field_too_large' },
  km: { below: 'trip_too_short', above: 'trip_too_long' },
  hour: { below: 'hours_out_of_range', above: 'hours_out_of_range' },
};

function withinLimits(unit: Unit, raw: number, anchor: LngLat): Measured {
  const quantity = Math.round(raw * STEPS_PER_UNIT[unit]) / STEPS_PER_UNIT[unit];
  const { min, max } = QUANTITY_LIMITS[unit];
  if (quantity >= min && quantity <= max) return { measure: { unit, quantity, raw, anchor } };
  const code = OUT_OF_RANGE[unit][quantity < min ? 'below' : 'above'];
  return { problem: problem(code, { quantity, min, max }) };
}

function measureField(ring: readonly LngLat[]): Measured {
  const corners = distinctCorners(ring);
  if (corners.length < LIMITS.minCorners) {
    return { problem: problem('too_few_corners', { min: LIMITS.minCorners }) };
  }
  if (corners.length > LIMITS.maxCorners) {
    return { problem: problem('too_many_corners', { max: LIMITS.maxCorners }) };
  }
  if (findCrossing(corners)) return { problem: problem('field_crosses_itself') };
  const acres = squareMetresWithin(corners) / SQUARE_METRES_PER_ACRE;
  return withinLimits('acre', acres, centreOf(corners));
}

/** Measures a site for a machine. The app and the server both price from this result. */
export function measureSite(machineType: MachineType, site: Site): Measured {
  const { fieldPolygon, pickup, drop, hours = null } = site;
  switch (unitOf(machineType)) {
    case 'acre':
      if (!fieldPolygon || pickup || drop || hours !== null) {
        return { problem: problem('field_needed') };
      }
      return measureField(fieldPolygon.coordinates[0]);
    case 'km': {
      if (!pickup || !drop || fieldPolygon || hours !== null) {
        return { problem: problem('pickup_and_drop_needed') };
      }
      const km = metresBetween(pickup.coordinates, drop.coordinates) / 1000;
      return withinLimits('km', km, pickup.coordinates);
    }
    case 'hour':
      if (!pickup || hours === null || fieldPolygon || drop) {
        return { problem: problem('pin_and_hours_needed') };
      }
      if (!Number.isInteger(hours)) {
        return { problem: problem('hours_out_of_range', QUANTITY_LIMITS.hour) };
      }
      return withinLimits('hour', hours, pickup.coordinates);
  }
}

/** Where the work starts: the middle of the field, or the first pin. Null when nothing is marked. */
export function anchorOf({ fieldPolygon, pickup }: Site): LngLat | null {
  return fieldPolygon ? centreOf(fieldPolygon.coordinates[0]) : (pickup?.coordinates ?? null);
}
