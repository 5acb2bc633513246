import type { LngLat } from '@farm/shared';
import type { Booking } from '@farm/shared/contracts';
import { Injectable, type BeforeApplicationShutdown, type OnModuleInit } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { BookingEvents } from '../bookings/booking-events';
import { bookings, type BookingRow } from '../bookings/bookings.table';
import { revise, type Changes } from '../bookings/revisions';
import { Clock } from '../clock';
import { Config } from '../config/config';
import { Database } from '../db/database';
import { Log } from '../log';
import { RoadNetwork } from './road-network';

/** Saved with the accept itself, so that a trolley always has a line. */
export function directRoute({ pickup, drop }: BookingRow): Changes {
  if (!pickup || !drop) return {};
  const coordinates = [pickup.coordinates, drop.coordinates];
  return { routeKind: 'direct', routeLine: { type: 'LineString', coordinates } };
}

@Injectable()
export class TrolleyRoutes implements OnModuleInit, BeforeApplicationShutdown {
  private network: RoadNetwork | null = null;
  private routing = Promise.resolve();

  constructor(
    private readonly config: Config,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly events: BookingEvents,
    private readonly log: Log,
  ) {}

  async onModuleInit(): Promise<void> {
    try {
      this.network = await RoadNetwork.open(this.config.dataDir);
    } catch (error) {
      this.log.error('The imported roads could not be opened, so trolley routes are direct', error);
    }
  }

  beforeApplicationShutdown(): Promise<void> {
    return this.routing;
  }

  /** Replaces the direct line in the background, one route at a time, so no accept waits or fails. */
  followRoads({ id, pickup, drop, routeKind }: Booking): void {
    if (!this.network || !pickup || !drop || routeKind !== 'direct') return;
    this.routing = this.routing
      .then(() => this.saveRoute(id, pickup.coordinates, drop.coordinates))
      .catch((error: unknown) => this.log.error('A road route failed', error));
  }

  private async saveRoute(id: string, pickup: LngLat, drop: LngLat): Promise<void> {
    const routeLine = await this.network?.route(pickup, drop);
    if (!routeLine) return;
    // Erasure clears `routeKind`, so this cannot bring an erased route back.
    const where = and(eq(bookings.id, id), eq(bookings.routeKind, 'direct'));
    const changes = { routeLine, routeKind: 'road' } as const;
    this.events.changed(await revise(this.database.db, { where, changes }, this.clock.now()));
  }
}
