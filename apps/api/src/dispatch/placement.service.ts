import { createHash } from 'node:crypto';
import {
  DURATIONS,
  estimateMinutes,
  isBookableSlot,
  LIMITS,
  measureSite,
  priceOf,
  type Measure,
  type Price,
} from '@farm/shared';
import type { Booking, NewBooking } from '@farm/shared/contracts';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Account } from '../auth/access';
import { lockUser } from '../auth/lock-user';
import { freshRecord, type BookingRecord } from '../bookings/booking-record';
import { bookingView } from '../bookings/booking-view';
import { BookingsService } from '../bookings/bookings.service';
import { bookings, IS_LIVE, IS_UNANSWERED } from '../bookings/bookings.table';
import { Clock } from '../clock';
import { Database, type Db } from '../db/database';
import { Refusal } from '../http/refusal';
import { RatesService } from '../rates/rates.service';
import { OffersService } from './offers.service';
import { Regions } from './regions';

interface Order {
  farmerId: string;
  request: NewBooking;
  key: string | null;
  measure: Measure;
  /** The districts that the site may be in, the likeliest first. */
  regions: string[];
}

/** Parsing puts keys in the schema's order, so equal requests give equal text. */
function digestOf(request: NewBooking): string {
  const text = JSON.stringify(request, (_key, value: unknown) => value ?? undefined);
  return createHash('sha256').update(text).digest('base64url');
}

/** Book: the server measures and prices again, and makes at most one booking a key. */
@Injectable()
export class PlacementService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly regions: Regions,
    private readonly rates: RatesService,
    private readonly offers: OffersService,
    private readonly reader: BookingsService,
  ) {}

  async book(farmer: Account, request: NewBooking, key: string | null): Promise<Booking> {
    const { measure, problem } = measureSite(request.machineType, request);
    if (problem) throw Refusal.of(problem);
    const regions = await this.regions.at(measure.anchor);
    const order = { farmerId: farmer.id, request, key, measure, regions };
    const placed = await this.database.db.transaction((tx) => this.place(tx, order));
    if ('earlierId' in placed) return this.reader.show(farmer, placed.earlierId);
    await this.offers.offerToNearbyDrivers(placed.booking);
    return bookingView(placed, 'farmer', this.clock.now());
  }

  /** Under the farmer's lock, so a repeat waits for the first try and then finds its booking. */
  private async place(tx: Db, order: Order): Promise<BookingRecord | { earlierId: string }> {
    const { farmerId, request, key, measure } = order;
    const farmer = await lockUser(tx, farmerId);
    if (!farmer) throw new Refusal('signed_out');
    const now = this.clock.now();
    const requestDigest = digestOf(request);

    const own = await this.ownBookings(tx, order, now);
    const earlier = own.find((row) => key !== null && row.key === key);
    if (earlier && earlier.requestDigest !== requestDigest) throw new Refusal('key_reused');
    if (earlier) return { earlierId: earlier.id };

    if (farmer.role !== 'farmer') throw new Refusal('not_allowed');
    if (farmer.deletionRequestedAt) throw new Refusal('deletion_requested');
    const max = LIMITS.searchingBookings;
    if (own.length >= max) throw new Refusal('too_many_searching', { max });
    const scheduledFor = request.scheduledFor ? Date.parse(request.scheduledFor) : now;
    if (request.scheduledFor && !isBookableSlot(scheduledFor, now))
      throw new Refusal('slot_unavailable');

    const [lng, lat] = measure.anchor;
    const [booking] = await tx
      .insert(bookings)
      .values({
        ...(await this.agreedPrice(tx, order)),
        farmerId,
        idempotencyKey: key,
        requestDigest,
        replacesId: request.replaces,
        machineType: request.machineType,
        fieldPolygon: request.fieldPolygon,
        pickup: request.pickup,
        drop: request.drop,
        lat,
        lng,
        measured: measure.raw,
        village: request.village,
        note: request.note || null,
        scheduledFor: new Date(scheduledFor),
        estimatedMinutes: estimateMinutes(request.machineType, measure.quantity),
        searchEndsAt: new Date(now + DURATIONS.search),
        createdAt: new Date(now),
        updatedAt: new Date(now),
      })
      .returning();
    if (!booking) throw new Error('The insert returned no booking');
    return freshRecord(booking, farmer);
  }

  /** The farmer's open searches, and the booking that this key made. */
  private ownBookings(
    tx: Db,
    { farmerId, key }: Order,
    now: number,
  ): Promise<{ id: string; key: string | null; requestDigest: string | null }[]> {
    const fields = {
      id: bookings.id,
      key: bookings.idempotencyKey,
      requestDigest: bookings.requestDigest,
    };
    const isOwn = eq(bookings.farmerId, farmerId);
    return tx
      .select(fields)
      .from(bookings)
      .where(and(isOwn, IS_LIVE, IS_UNANSWERED, gt(bookings.searchEndsAt, new Date(now))))
      .unionAll(
        tx
          .select(fields)
          .from(bookings)
          .where(and(isOwn, sql`${bookings.idempotencyKey} = ${key}`)),
      );
  }

  private async agreedPrice(
    tx: Db,
    { request, measure, regions }: Order,
  ): Promise<Price & { region: string }> {
    const [nearest] = regions;
    if (!nearest) throw new Refusal('no_service');
    const region = request.region ?? nearest;
    if (!regions.includes(region)) throw new Refusal('wrong_region', { regions });
    const rate = await this.rates.current(region, request.machineType, tx);
    if (!rate) throw new Refusal('no_rate', { region });
    const quote = { region, ...priceOf(measure, rate) };
    if (quote.total !== request.expectedTotal) throw new Refusal('price_changed', quote);
    return quote;
  }
}
