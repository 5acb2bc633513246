import { groupBy, type ListedPlace } from '../listed-place';
import { kmBetween, middleOf, neighbourhood } from './neighbourhood';
import type { PostOffice } from './sources';

const exact = <T extends ListedPlace>(places: T[]): T[] =>
  places.filter((place) => !place.approximate);
const spotOf = ({ lng, lat }: ListedPlace): string => `${lng},${lat}`;
const pinOf = ({ region, pin }: PostOffice): string => `${region}\t${pin}`;
const subdistrictOf = ({ region, subdistrict }: ListedPlace): string =>
  `${region}\t${subdistrict.toLowerCase()}`;

/** A position that several villages share is a PIN code's estimate, whatever its label says. */
export function doubtSharedPositions(offices: PostOffice[]): void {
  for (const group of groupBy(offices, spotOf).values()) {
    if (group.length > 1) for (const office of group) office.approximate = true;
  }
}

const NEIGHBOURS = 12;
const NEIGHBOUR_KM = 20;
const LEAST_AGREEMENT = 0.15;
const SAME_PIN_KM = 12;

/**
 * A village that was given a namesake's position lies among another district's villages, far from
 * the others with its PIN code.
 */
export function doubtStrays(offices: PostOffice[], towns: ListedPlace[]): void {
  const trusted = exact(offices);
  const around = neighbourhood<ListedPlace>([...trusted, ...towns]);
  const byPin = groupBy(trusted, pinOf);
  const strays = trusted.filter((office) => {
    const others = around(office, NEIGHBOUR_KM).filter((other) => other !== office);
    const nearest = others.slice(0, NEIGHBOURS);
    const agreeing = nearest.filter(({ region }) => region === office.region).length;
    const hasCompany = byPin
      .get(pinOf(office))!
      .some((other) => spotOf(other) !== spotOf(office) && kmBetween(office, other) < SAME_PIN_KM);
    return !hasCompany && agreeing < nearest.length * LEAST_AGREEMENT;
  });
  for (const office of strays) office.approximate = true;
}

/** Puts each doubtful office among the trusted ones of its PIN code, or else its sub-district. */
export function estimatePositions(offices: PostOffice[]): void {
  const trusted = exact(offices);
  const byPin = groupBy(trusted, pinOf);
  const bySubdistrict = groupBy(
    trusted.filter(({ subdistrict }) => subdistrict),
    subdistrictOf,
  );
  for (const office of offices.filter(({ approximate }) => approximate)) {
    const fellows = byPin.get(pinOf(office)) ?? bySubdistrict.get(subdistrictOf(office));
    if (fellows) Object.assign(office, middleOf(fellows));
  }
}

const GAP_KM = 10;
const OWN_DISTRICT_KM = 40;

/** Where no trusted place is near, an estimate will do, unless it is deep in another district. */
export function fillGaps(offices: PostOffice[], towns: ListedPlace[]): void {
  const around = neighbourhood<ListedPlace>([...exact(offices), ...towns]);
  for (const [office] of groupBy(
    offices.filter(({ approximate }) => approximate),
    spotOf,
  ).values()) {
    if (!office || around(office, GAP_KM).length > 0) continue;
    const nearby = around(office, OWN_DISTRICT_KM);
    if (nearby.length === 0 || nearby.some(({ region }) => region === office.region))
      office.approximate = false;
  }
}
