import { sql } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

/** PostGIS gets only points. Shapes are checked in TypeScript and kept as JSON. */
export const geography = customType<{ data: string }>({ dataType: () => 'geography' });

/** Generates a `geography` column from its table's `lng` and `lat`. */
export const FROM_LNG_LAT = sql`ST_SetSRID(ST_MakePoint(lng, lat), 4326)::geography`;
