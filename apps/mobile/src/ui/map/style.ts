// One style for both map libraries. It needs no network: there are no glyphs or sprites, and the
// imagery lies over the grid, which therefore shows wherever a tile is missing.
import { colour, tileTint } from '@farm/shared/tokens';
import type { GeoJSON } from 'geojson';
import type {
  FilterSpecification,
  LayerSpecification,
  LineLayerSpecification,
  SourceSpecification,
  StyleSpecification,
} from 'maplibre-gl';
import type { ShapeKind } from './shapes';

export const GROUND_STYLE: StyleSpecification = {
  version: 8,
  sources: {},
  layers: [{ id: 'ground', type: 'background', paint: { 'background-color': colour.mint } }],
};

function only(...kinds: ShapeKind[]): FilterSpecification {
  return ['match', ['get', 'kind'], kinds, true, false];
}

function stroke(
  id: string,
  filter: FilterSpecification,
  paint: LineLayerSpecification['paint'],
): LayerSpecification {
  const layout = { 'line-cap': 'round', 'line-join': 'round' } as const;
  return { id, type: 'line', source: 'shapes', filter, layout, paint };
}

const GRID_LAYER: LayerSpecification = {
  id: 'grid',
  type: 'line',
  source: 'grid',
  paint: { 'line-color': tileTint.teal.disc, 'line-width': 1.5 },
};

export const IMAGERY_LAYER: LayerSpecification = {
  id: 'imagery',
  type: 'raster',
  source: 'imagery',
};

const SHAPE_LAYERS: LayerSpecification[] = [
  {
    id: 'field',
    type: 'fill',
    source: 'shapes',
    filter: only('field'),
    paint: { 'fill-color': colour.leaf, 'fill-opacity': 0.3 },
  },
  // A white casing keeps every line readable on crops, soil and the plain ground alike.
  stroke('casing', only('edge', 'route', 'dashed'), { 'line-color': colour.page, 'line-width': 7 }),
  stroke('edge', only('edge'), { 'line-color': colour.action, 'line-width': 3 }),
  stroke('route', only('route'), { 'line-color': colour.action, 'line-width': 4 }),
  stroke('dashed', only('dashed'), {
    'line-color': colour.text,
    'line-width': 3,
    'line-dasharray': [1.5, 2.5],
  }),
  stroke('fault', only('fault'), { 'line-color': colour.danger, 'line-width': 6 }),
  {
    id: 'corner',
    type: 'circle',
    source: 'shapes',
    filter: only('corner'),
    paint: { 'circle-color': colour.action, 'circle-radius': 3 },
  },
];

export function layersOf(token: string | null): LayerSpecification[] {
  return [GRID_LAYER, ...(token ? [IMAGERY_LAYER] : []), ...SHAPE_LAYERS];
}

export const IMAGERY_CREDITS = [
  { name: '© Mapbox', url: 'https://www.mapbox.com/about/maps/' },
  { name: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { name: '© Maxar', url: 'https://www.maxar.com/' },
];

export function imageryOf(token: string): SourceSpecification {
  const query = `access_token=${encodeURIComponent(token)}`;
  return {
    type: 'raster',
    tiles: [`https://api.mapbox.com/v4/mapbox.satellite/{z}/{x}/{y}@2x.jpg70?${query}`],
    tileSize: 256,
    // Rural India has no sharper imagery, so deeper tiles would only cost data.
    maxzoom: 18,
    attribution: IMAGERY_CREDITS.map(({ name, url }) => `<a href="${url}">${name}</a>`).join(' '),
  };
}

export function sourcesOf(
  token: string | null,
  grid: GeoJSON,
  shapes: GeoJSON,
): StyleSpecification['sources'] {
  return {
    grid: { type: 'geojson', data: grid },
    shapes: { type: 'geojson', data: shapes, maxzoom: 20 },
    ...(token ? { imagery: imageryOf(token) } : {}),
  };
}
