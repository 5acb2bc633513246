import { LIMITS, type LngLat } from '@farm/shared';
import { boxesNear, kmFrom } from './distance';
import { directoryPage, type TileEntry } from './files';
import type { Shelf } from './shelf';
import { lettersOf, SLIP, skeletonOf, spellingDistanceFrom, spellingKey } from './spelling';
import type { Place, Tile } from './tile';
import { soundsClose, soundsOf, spellingsOf } from './tile-spellings';

export type SearchScope = { near: LngLat } | { state: string };

const RESULTS = 20;
/** Within this distance any slip is forgiven. Further off, the consonants must sound right. */
const NEARBY_KM = 55;
const FAR_TILES = 3;
const FAR_SKELETONS = 40;
const SHORTEST_FAR_KEY = 4;

// Results are ranked by their spelling distance plus these, in the same units.
const LATER_WORD_COST = 5;
/** Among names that sound alike, the one spelt most like the typed text comes first. */
const LETTER_WEIGHT = 0.3;
const BONUS_PER_POPULATION_DIGIT = 0.2;
const remotenessCost = (km: number): number => Math.min(1.2 * SLIP, 3.5 * Math.log2(1 + km / 40));

function tilesIn({ contents }: Shelf, scope: SearchScope): TileEntry[] {
  return 'near' in scope
    ? boxesNear(contents.tiles, scope.near, NEARBY_KM).map(({ box }) => box)
    : contents.tiles.filter(({ states }) => states.includes(scope.state));
}

/** The few tiles beyond the nearby ones that the directory says hold the best matches. */
async function farTiles(shelf: Shelf, typed: string, near: LngLat): Promise<Tile[]> {
  const skeleton = skeletonOf(typed);
  const pageName = directoryPage(skeleton);
  const { tiles, directoryPages } = shelf.contents;
  if (typed.length < SHORTEST_FAR_KEY || !directoryPages.includes(pageName)) return [];
  const page = await shelf.page(pageName);
  const distanceTo = spellingDistanceFrom(typed);
  const costs = new Map<number, number>();
  let start = page.indexOf(`\n${skeleton}`);
  for (let n = 0; n < FAR_SKELETONS && start >= 0 && page.startsWith(skeleton, start + 1); n++) {
    const end = page.indexOf('\n', start + 1);
    for (const item of page.slice(start, end).split(' ').slice(1)) {
      const comma = item.indexOf(',');
      const cost = distanceTo(item.slice(0, comma));
      if (cost === Infinity) continue;
      for (const id of item.slice(comma + 1).split(',')) {
        costs.set(Number(id), Math.min(cost, costs.get(Number(id)) ?? cost));
      }
    }
    start = end;
  }
  const matching = tiles.filter(({ id }) => costs.has(id));
  const likeliest = boxesNear(matching, near, Infinity)
    .filter(({ km }) => km > NEARBY_KM)
    .map(({ box, km }) => ({ box, cost: costs.get(box.id)! + remotenessCost(km) }))
    .sort((a, b) => a.cost - b.cost)
    .slice(0, FAR_TILES);
  return Promise.all(likeliest.map(({ box }) => shelf.tile(box)));
}

interface Match {
  tile: Tile;
  row: number;
  cost: number;
}

/** Puts a match into a list kept best first, where each place appears once. */
function rank(best: Match[], match: Match): void {
  const same = best.findIndex(({ tile, row }) => tile === match.tile && row === match.row);
  if (same >= 0 && best[same]!.cost <= match.cost) return;
  if (same >= 0) best.splice(same, 1);
  const worse = best.findIndex(({ cost }) => cost > match.cost);
  best.splice(worse < 0 ? best.length : worse, 0, match);
  if (best.length > RESULTS) best.pop();
}

function bestMatches(tiles: Tile[], typed: string, scope: SearchScope): Match[] {
  const distanceTo = spellingDistanceFrom(typed);
  const typedSounds = soundsOf(typed);
  const kmTo = 'near' in scope ? kmFrom(scope.near) : undefined;
  const regionStart = 'state' in scope ? `${scope.state}/` : '';
  const best: Match[] = [];
  let toBeat = Infinity;
  for (const tile of tiles) {
    const { keys, rows, sounds, firstLaterWord } = spellingsOf(tile);
    for (let entry = 0; entry < keys.length; entry++) {
      if (!soundsClose(typedSounds, sounds[entry]!)) continue;
      const row = rows[entry]!;
      const handicap =
        (entry < firstLaterWord ? 0 : LATER_WORD_COST) +
        (kmTo ? remotenessCost(kmTo(tile.lng(row), tile.lat(row))) : 0) -
        tile.file.size[row]! * BONUS_PER_POPULATION_DIGIT;
      if (handicap >= toBeat) continue;
      const cost = handicap + distanceTo(keys[entry]!, toBeat - handicap);
      if (cost >= toBeat || !tile.region(row).startsWith(regionStart)) continue;
      rank(best, { tile, row, cost });
      toBeat = best[RESULTS - 1]?.cost ?? Infinity;
    }
  }
  return best;
}

/** Reads and prepares a scope's tiles, so that the first keystroke does not wait for them. */
export async function prepareSearch(shelf: Shelf, scope: SearchScope): Promise<void> {
  await Promise.all(tilesIn(shelf, scope).map((entry) => shelf.tile(entry).then(spellingsOf)));
}

export async function search(shelf: Shelf, text: string, scope: SearchScope): Promise<Place[]> {
  const name = text.slice(0, LIMITS.nameCharacters).replace(/\n/g, ' ');
  const typed = spellingKey(name);
  if (typed === '') return [];
  const [tiles, [far]] = await Promise.all([
    Promise.all(tilesIn(shelf, scope).map(shelf.tile)),
    Promise.allSettled(['near' in scope ? farTiles(shelf, typed, scope.near) : []]),
  ]);
  const best = bestMatches(
    far.status === 'fulfilled' ? [...tiles, ...far.value] : tiles,
    typed,
    scope,
  );
  // A browser that has lost its signal can still answer from the tiles that it holds.
  if (far.status === 'rejected' && best.length === 0) throw far.reason;
  const lettersTo = spellingDistanceFrom(lettersOf(name));
  for (const match of best) {
    const distance = lettersTo(lettersOf(match.tile.names[match.row]!));
    match.cost += LETTER_WEIGHT * Math.min(distance, 2 * SLIP);
  }
  best.sort((a, b) => a.cost - b.cost);
  const worst = (best[0]?.cost ?? 0) + 2 * SLIP;
  return best.filter(({ cost }) => cost <= worst).map(({ tile, row }) => tile.place(row));
}
