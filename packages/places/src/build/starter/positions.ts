import { groupBy, type ListedPlace } from '../listed-place';
import { kmBetween, middleOf, neighbourhood, type Spot } from './neighbourhood';
import type { PostOffice } from './sources';

const exact = <T extends ListedPlace>(places: T[]): T[] =>
  places.filter((place) => !place.approximate);
const spotOf = ({ lng, lat }: Spot): string => `${lng},${lat}`;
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

const WITNESSES = 6;
const WITNESS_KM = 25;

/**
 * Trusted places are far apart, so a doubted position still helps to tell districts apart when one
 * of the trusted places nearest to it is in the same district. One office stands for each.
 */
export function trustPlausiblePositions(
  offices: PostOffice[],
  towns: ListedPlace[],
  listedSpots: Spot[],
): void {
  const around = neighbourhood<ListedPlace>([...exact(offices), ...towns]);
  const seen = new Set<string>();
  offices.forEach((office, row) => {
    const spot = listedSpots[row]!;
    const key = `${office.region}\t${spotOf(spot)}`;
    if (!office.approximate || seen.has(key)) return;
    seen.add(key);
    const witnesses = around(spot, WITNESS_KM).slice(0, WITNESSES);
    if (witnesses.length === 0 || witnesses.some(({ region }) => region === office.region)) {
      Object.assign(office, spot, { approximate: false });
    }
  });
}
