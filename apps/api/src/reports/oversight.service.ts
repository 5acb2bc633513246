import { DAY, LIMITS } from '@farm/shared';
import type { PriceSignal, Report, ReportedDriver, ReportsQuery } from '@farm/shared/contracts';
import { Injectable } from '@nestjs/common';
import { and, count, desc, eq, gt, sql, type SQL } from 'drizzle-orm';
import { driverUsers, farmers } from '../bookings/booking-record';
import { bookings } from '../bookings/bookings.table';
import { Clock } from '../clock';
import { Database } from '../db/database';
import { newestFirst } from '../db/fragments';
import { drivers } from '../drivers/drivers.table';
import { reports } from './reports.table';

const ORDERING = { id: reports.id, time: reports.createdAt, tieBreak: reports.id };
const SIGNAL_WINDOW = 30 * DAY;

const DRIVER_CONTACT = { userId: driverUsers.id, name: driverUsers.name, phone: driverUsers.phone };

function countOf(condition: SQL): SQL<number> {
  return sql<number>`(count(*) filter (where ${condition}))::int`;
}

/** What verifiers watch: complaints, and rates that drivers will not work for. */
@Injectable()
export class OversightService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async reports({ kind, limit, before }: ReportsQuery): Promise<Report[]> {
    const { isOlder, order } = newestFirst(ORDERING, before);
    const rows = await this.database.db
      .select({
        id: reports.id,
        bookingId: reports.bookingId,
        kind: reports.kind,
        by: reports.side,
        note: reports.note,
        createdAt: reports.createdAt,
        machineType: bookings.machineType,
        total: bookings.total,
        status: bookings.status,
        farmer: { userId: farmers.id, name: farmers.name, phone: farmers.phone },
        driver: DRIVER_CONTACT,
      })
      .from(reports)
      .innerJoin(bookings, eq(bookings.id, reports.bookingId))
      .leftJoin(farmers, eq(farmers.id, bookings.farmerId))
      .leftJoin(driverUsers, eq(driverUsers.id, bookings.driverId))
      .where(and(kind && eq(reports.kind, kind), isOlder))
      .orderBy(...order)
      .limit(limit);
    return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  }

  reportedDrivers(): Promise<ReportedDriver[]> {
    return this.database.db
      .select({
        ...DRIVER_CONTACT,
        verifyStatus: drivers.verifyStatus,
        askedMoreCount: count(),
        jobCount: sql<number>`(select count(*)::int from bookings job where job.driver_id = drivers.user_id)`,
      })
      .from(reports)
      .innerJoin(bookings, eq(bookings.id, reports.bookingId))
      .innerJoin(drivers, eq(drivers.userId, bookings.driverId))
      .innerJoin(driverUsers, eq(driverUsers.id, drivers.userId))
      .where(eq(reports.kind, 'asked_more_money'))
      .groupBy(drivers.userId, driverUsers.id)
      .orderBy(desc(count()), drivers.userId)
      .limit(LIMITS.maxPageSize);
  }

  async priceSignals(region: string): Promise<PriceSignal[]> {
    const since = new Date(this.clock.now() - SIGNAL_WINDOW);
    const rows = await this.database.db
      .select({
        machineType: bookings.machineType,
        accepted: countOf(sql`accepted_at is not null`),
        declined: countOf(sql`accepted_at is null and ended_at is not null and was_declined`),
        expired: countOf(sql`status = 'expired' and not was_declined`),
      })
      .from(bookings)
      .where(and(eq(bookings.region, region), gt(bookings.createdAt, since)))
      .groupBy(bookings.machineType);
    return rows
      .filter(({ accepted, declined, expired }) => accepted + declined + expired > 0)
      .map((row) => ({ region, ...row }));
  }
}
