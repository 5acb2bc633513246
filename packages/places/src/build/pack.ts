import { boundsOf } from '@farm/shared';
import {
  type Contents,
  CONTENTS_FILE,
  directoryPage,
  STEPS_PER_DEGREE,
  type TileEntry,
  type TileFile,
  tileFile,
} from '../files';
import { skeletonOf, spellingKey } from '../spelling';
import { groupBy, type ListedPlace } from './listed-place';

/** About 50 KB a tile, however crowded the countryside. */
const PLACES_PER_TILE = 2000;

const steps = (degrees: number): number => Math.round(degrees * STEPS_PER_DEGREE);

/** Halves the places across their longer side until each part fits a tile. */
function split(places: ListedPlace[], most: number): ListedPlace[][] {
  if (places.length <= most) return [places];
  const { west, south, east, north } = boundsOf(places.map(({ lng, lat }) => [lng, lat]));
  places.sort(east - west > north - south ? (a, b) => a.lng - b.lng : (a, b) => a.lat - b.lat);
  const half = places.length >> 1;
  return [...split(places.slice(0, half), most), ...split(places.slice(half), most)];
}

function packTile(id: number, part: ListedPlace[]): { entry: TileEntry; file: TileFile } {
  const exact = part.filter((place) => !place.approximate);
  const places = [...exact, ...part.filter((place) => place.approximate)];
  const box = boundsOf(places.map(({ lng, lat }) => [steps(lng), steps(lat)]));
  const areaOf = (place: ListedPlace): string => `${place.region}\t${place.subdistrict}`;
  const areas = groupBy(places, areaOf);
  const areaNumbers = new Map([...areas.keys()].map((area, number) => [area, number]));
  return {
    entry: {
      id,
      west: box.west / STEPS_PER_DEGREE,
      south: box.south / STEPS_PER_DEGREE,
      east: box.east / STEPS_PER_DEGREE,
      north: box.north / STEPS_PER_DEGREE,
      states: [...new Set(places.map(({ region }) => region.slice(0, region.indexOf('/'))))],
    },
    file: {
      names: places.map(({ name }) => name).join('\n'),
      x: places.map(({ lng }) => steps(lng) - box.west),
      y: places.map(({ lat }) => steps(lat) - box.south),
      area: places.map((place) => areaNumbers.get(areaOf(place))!),
      size: places.map(({ population }) => Math.ceil(Math.log10(population + 1))),
      firstApproximate: exact.length,
      areas: [...areas.values()].map(([first]) => [first!.subdistrict, first!.region]),
      localNames: places.flatMap(({ localName }, row) => (localName ? [[row, localName]] : [])),
    },
  };
}

function packDirectory(tiles: TileFile[]): Map<string, string> {
  const tilesByKey = new Map<string, string>();
  tiles.forEach(({ names, localNames }, id) => {
    const keys = spellingKey([names, ...localNames.map(([, name]) => name)].join('\n'));
    for (const key of new Set(keys.split('\n'))) {
      tilesByKey.set(key, `${tilesByKey.get(key) ?? key},${id}`);
    }
  });
  const lines = groupBy(tilesByKey, ([key]) => skeletonOf(key));
  const lineOf = (skeleton: string): string =>
    [skeleton, ...lines.get(skeleton)!.map(([, item]) => item)].join(' ');
  const pages = groupBy([...lines.keys()].sort(), directoryPage);
  return new Map([...pages].map(([name, page]) => [name, `\n${page.map(lineOf).join('\n')}\n`]));
}

/** The list's files, by name. */
export function pack(
  places: ListedPlace[],
  isStarter: boolean,
  placesPerTile = PLACES_PER_TILE,
): Map<string, string> {
  const tiles = split([...places], placesPerTile).map((part, id) => packTile(id, part));
  const directory = packDirectory(tiles.map(({ file }) => file));
  const contents: Contents = {
    isStarter,
    tiles: tiles.map(({ entry }) => entry),
    directoryPages: [...directory.keys()],
  };
  return new Map([
    ...tiles.map(({ entry, file }) => [tileFile(entry.id), JSON.stringify(file)] as const),
    ...directory,
    [CONTENTS_FILE, JSON.stringify(contents)],
  ]);
}
