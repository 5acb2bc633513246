import { skeletonOf, spellingKey } from '../../spelling';
import { groupBy, type ListedPlace } from '../listed-place';
import { neighbourhood } from './neighbourhood';
import { moveToNewerDistricts } from './newer-districts';
import {
  doubtSharedPositions,
  doubtStrays,
  estimatePositions,
  trustPlausiblePositions,
} from './positions';
import { readPostOffices, readTowns } from './sources';

const TOWN_KM = 15;

/** Gives the spellings of one sub-district, such as Chingleput and Chinglepet, the commonest one. */
function unifySubdistricts(offices: ListedPlace[]): void {
  const byName = groupBy(offices, ({ region, subdistrict }) => `${region}\t${subdistrict}`);
  const spellings = groupBy(byName.values(), ([first]) => {
    const key = spellingKey(first!.subdistrict);
    // Short names that share their consonants are often different places.
    return `${first!.region}\t${skeletonOf(key).length > 4 ? skeletonOf(key) : key}`;
  });
  for (const groups of spellings.values()) {
    const { subdistrict } = groups.sort((a, b) => b.length - a.length)[0]![0]!;
    for (const office of groups.flat()) office.subdistrict = subdistrict;
  }
}

/** A town stands in for the post offices named after it, and takes their sub-district. */
function merge(offices: ListedPlace[], towns: ListedPlace[]): ListedPlace[] {
  const nameOf = ({ name, region }: ListedPlace): string => `${region}\t${spellingKey(name)}`;
  const byName = groupBy(offices, nameOf);
  const around = neighbourhood(offices.filter(({ approximate }) => !approximate));
  const replaced = new Set<ListedPlace>();
  for (const town of towns) {
    const nearby = around(town, TOWN_KM).filter(({ region }) => region === town.region);
    const same = byName.get(nameOf(town))?.filter((o) => o.approximate || nearby.includes(o)) ?? [];
    town.subdistrict = (same[0] ?? nearby[0])?.subdistrict ?? '';
    if (same[0]) replaced.add(same[0]);
  }
  return [...towns, ...offices.filter((office) => !replaced.has(office))];
}

/** GeoNames' post offices and towns, cleaned with nothing but each other and the district tables. */
export function readStarterList(): ListedPlace[] {
  const offices = readPostOffices();
  const towns = readTowns();
  unifySubdistricts(offices);
  const listedSpots = offices.map(({ lng, lat }) => ({ lng, lat }));
  doubtSharedPositions(offices);
  doubtStrays(offices, []);
  estimatePositions(offices);
  moveToNewerDistricts(offices, towns);
  doubtStrays(offices, towns);
  estimatePositions(offices);
  trustPlausiblePositions(offices, towns, listedSpots);
  return merge(offices, towns);
}
