import {
  centreOf,
  distinctCorners,
  metresBetween,
  toPoint,
  toPolygon,
  unitOf,
  type LngLat,
  type MachineType,
  type Site,
} from '@farm/shared';
import type { Booking } from '@farm/shared/contracts';

/** A booking being put together. It keeps every kind of mark, so changing machine loses none. */
export interface Draft {
  machineType: MachineType;
  corners: LngLat[];
  pickup: LngLat | null;
  drop: LngLat | null;
  hours: number;
  /** The farmer's own name for the village. Null takes the nearest listed one. */
  village: string | null;
  /** The farmer's answer to which district this is. */
  region: string | null;
  /** Where the marks were when `village` or `region` was given. */
  answeredAt: LngLat | null;
  note: string;
  /** A slot's start. Null is now. */
  scheduledFor: number | null;
  /** The booking that this one tries again. */
  replaces: string | null;
  /** What the farmer last agreed to for this same work, to show beside a different total. */
  earlierTotal: number | null;
}

export const EMPTY_DRAFT: Draft = {
  machineType: 'tractor',
  corners: [],
  pickup: null,
  drop: null,
  hours: 2,
  village: null,
  region: null,
  answeredAt: null,
  note: '',
  scheduledFor: null,
  replaces: null,
  earlierTotal: null,
};

/** Marks that move further than this are somewhere else, where the old answers do not hold. */
const SAME_PLACE_METRES = 1000;

const MARKS = ['corners', 'pickup', 'drop'] as const;

type Marks = Pick<Draft, 'machineType' | 'corners' | 'pickup' | 'drop' | 'hours'>;

/** The marks that this machine is booked by, and no others. */
export function siteOf({ machineType, corners, pickup, drop, hours }: Marks): Site {
  switch (unitOf(machineType)) {
    case 'acre':
      return { fieldPolygon: toPolygon(corners) };
    case 'km':
      return { pickup: pickup && toPoint(pickup), drop: drop && toPoint(drop) };
    case 'hour':
      return { pickup: pickup && toPoint(pickup), hours };
  }
}

/** Where the work is, from the first mark on. Null when this machine has no mark yet. */
export function whereIs({ machineType, corners, pickup }: Marks): LngLat | null {
  if (unitOf(machineType) !== 'acre') return pickup;
  return corners.length > 0 ? centreOf(corners) : null;
}

export function isMarked({ corners, pickup }: Marks): boolean {
  return corners.length > 0 || pickup !== null;
}

export function haveSameMarks(one: Marks, other: Marks): boolean {
  return MARKS.every((mark) => String(one[mark]) === String(other[mark]));
}

/** The village and district that the farmer gave, if they were given for this place. */
export function answersOf(draft: Draft): Pick<Draft, 'village' | 'region'> {
  const { village, region, answeredAt } = draft;
  const at = whereIs(draft);
  const stillHold = at && answeredAt && metresBetween(at, answeredAt) <= SAME_PLACE_METRES;
  return stillHold ? { village, region } : { village: null, region: null };
}

const DECIDES_THE_WORK = ['machineType', ...MARKS, 'hours', 'region'] as const;

export type DraftEdit = Partial<Omit<Draft, 'answeredAt' | 'replaces' | 'earlierTotal'>>;

export function edited(draft: Draft, edit: DraftEdit): Draft {
  let next = { ...draft, ...edit };
  if ('village' in edit || 'region' in edit) {
    const kept = answersOf({ ...next, village: draft.village, region: draft.region });
    next = { ...next, ...kept, ...edit, answeredAt: whereIs(next) };
  }
  const isOtherWork = DECIDES_THE_WORK.some((key) => next[key] !== draft[key]);
  return isOtherWork ? { ...next, replaces: null, earlierTotal: null } : next;
}

/** The same work at the same place, for now. */
export function draftFrom(booking: Booking): Draft {
  return edited(EMPTY_DRAFT, {
    machineType: booking.machineType,
    corners: distinctCorners(booking.fieldPolygon?.coordinates[0] ?? []),
    pickup: booking.pickup?.coordinates ?? null,
    drop: booking.drop?.coordinates ?? null,
    hours: booking.hours ?? EMPTY_DRAFT.hours,
    village: booking.village,
    region: booking.region,
    note: booking.note ?? '',
  });
}
