import { existsSync } from 'node:fs';
import type { LineString, LngLat } from '@farm/shared';
import { lineString } from '@farm/shared/contracts';
import type { Actor } from '@valhallajs/valhallajs';
import { roadsFolder, valhallaConfig } from './valhalla';

/** A pin further than this from any road gets no road route. */
const PIN_TO_ROAD_METRES = 1000;
const TRACTOR_KM_PER_HOUR = 25;

function isRoutingRefusal(error: unknown): boolean {
  return error instanceof Error && 'httpCode' in error && error.httpCode === 400;
}

/** The roads that the operator imported. */
export class RoadNetwork {
  private constructor(private readonly actor: Actor) {}

  /** Null when no roads were imported. Valhalla is optional, so it loads only here. */
  static async open(dataDir: string): Promise<RoadNetwork | null> {
    if (!existsSync(roadsFolder(dataDir))) return null;
    const valhalla = await import('@valhallajs/valhallajs');
    return new RoadNetwork(new valhalla.Actor(valhallaConfig(roadsFolder(dataDir))));
  }

  /** A line from pin to pin along roads, or null when no road joins them. */
  async route(pickup: LngLat, drop: LngLat): Promise<LineString | null> {
    try {
      const reply = await this.actor.route({
        locations: [pickup, drop].map(([lon, lat]) => ({
          lon,
          lat,
          search_cutoff: PIN_TO_ROAD_METRES,
        })),
        costing: 'auto',
        costing_options: { auto: { top_speed: TRACTOR_KM_PER_HOUR } },
        format: 'osrm',
        shape_format: 'geojson',
        directions_type: 'none',
      });
      const { coordinates } = lineString.parse(reply.routes[0].geometry);
      return { type: 'LineString', coordinates: [pickup, ...coordinates, drop] };
    } catch (error) {
      if (isRoutingRefusal(error)) return null;
      throw error;
    }
  }
}
