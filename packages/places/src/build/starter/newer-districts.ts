// The post offices carry the districts of about 2010. For each district formed or reshaped since,
// the table has the older districts that it took land from, and the seats of its sub-districts.
import { spellingKey } from '../../spelling';
import { groupBy, type ListedPlace } from '../listed-place';
import { kmBetween } from './neighbourhood';
import table from './newer-districts.json';
import type { PostOffice } from './sources';

const TABLE: Record<string, { from: string[]; seats: string }> = table;

/** Seat names are often spelt with another last vowel: Anakapalle, Anakapalli. */
const seatKey = (name: string): string => spellingKey(name).replace(/[aeiou]+$/, '');

/** Today's districts that hold land of an older one, by the names of their seats. */
function heirsOf(older: string): { regions: string[]; bySeat: Map<string, string> } {
  const heirs = Object.entries(TABLE).filter(
    ([region, { from }]) => region === older || from.includes(older),
  );
  const seats = heirs.flatMap(([region, entry]) =>
    entry.seats.split(',').map((seat) => [seatKey(seat), region] as const),
  );
  return { regions: [older, ...heirs.map(([region]) => region)], bySeat: new Map(seats) };
}

/**
 * Moves offices into today's districts: by a seat that shares their PIN code or names their
 * sub-district, and otherwise with the nearest town or office that is already settled.
 */
export function moveToNewerDistricts(offices: PostOffice[], towns: ListedPlace[]): void {
  const divided = new Set(Object.values(TABLE).flatMap(({ from }) => from));
  for (const [older, places] of groupBy(offices, ({ region }) => region)) {
    if (!divided.has(older)) continue;
    const { regions, bySeat } = heirsOf(older);
    const settled = towns.filter(({ region }) => regions.includes(region));
    const byPin = new Map<string, string>();
    for (const [seat, namesakes] of groupBy(places, ({ name }) => seatKey(name))) {
      const region = bySeat.get(seat);
      if (region && namesakes.length === 1) byPin.set(namesakes[0]!.pin, region);
    }
    const unsettled: PostOffice[] = [];
    for (const place of places) {
      const region = byPin.get(place.pin) ?? bySeat.get(seatKey(place.subdistrict));
      if (region) place.region = region;
      if (!region) unsettled.push(place);
      else if (!place.approximate) settled.push(place);
    }
    for (const place of unsettled) {
      let nearestKm = Infinity;
      for (const other of settled) {
        const km = kmBetween(place, other);
        if (km >= nearestKm) continue;
        nearestKm = km;
        place.region = other.region;
      }
    }
  }
}
