import { toPolygon, type LngLat } from '@farm/shared';
import type { Feature, FeatureCollection, Geometry } from 'geojson';

type Path = readonly LngLat[];

export interface Shapes {
  /** A field's corners, finished or not. */
  field?: Path;
  /** Edges that are wrong. The field is not filled while there are any. */
  faults?: readonly Path[];
  /** A way along roads. */
  route?: Path;
  /** A straight line that is not a road. */
  dashed?: Path;
}

export type ShapeKind = 'field' | 'edge' | 'corner' | 'fault' | 'route' | 'dashed';

function feature(kind: ShapeKind, geometry: Geometry): Feature {
  return { type: 'Feature', properties: { kind }, geometry };
}

function line(kind: ShapeKind, path: Path): Feature[] {
  return path.length < 2 ? [] : [feature(kind, { type: 'LineString', coordinates: [...path] })];
}

export function featuresOf({
  field = [],
  faults = [],
  route = [],
  dashed = [],
}: Shapes): FeatureCollection {
  const polygon = field.length > 2 ? toPolygon(field) : null;
  const features = [
    ...(polygon && faults.length === 0 ? [feature('field', polygon)] : []),
    ...line('edge', polygon?.coordinates[0] ?? field),
    ...field.map((coordinates) => feature('corner', { type: 'Point', coordinates })),
    ...faults.flatMap((edge) => line('fault', edge)),
    ...line('route', route),
    ...line('dashed', dashed),
  ];
  return { type: 'FeatureCollection', features };
}
