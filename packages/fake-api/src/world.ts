import { randomUUID } from 'node:crypto';
import type { LngLat, RefusalCode, ReportKind, ServerEvents, Side, Span } from '@farm/shared';
import type { Booking, Rate, User } from '@farm/shared/contracts';

/** A booking as it is kept, before it is cut down to what one caller may see. */
export interface Job extends Omit<
  Booking,
  'farmer' | 'driver' | 'driverLocation' | 'myReports' | 'farmerId'
> {
  farmerId: string;
  anchor: LngLat;
  offeredTo: Set<string>;
  /** Drivers who declined it, or who cancelled the booking that it replaces. */
  notFor: Set<string>;
  span: Span | null;
  reports: { kind: ReportKind; by: Side }[];
}

export class Refused extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly params: object = {},
  ) {
    super(code);
  }
}

export interface WorldOptions {
  now?: () => number;
  /** The districts that a place may be in, the likeliest first. None means no service. */
  regionsAt?: (place: LngLat) => string[] | Promise<string[]>;
}

type Listener = (userId: string, event: keyof ServerEvents, payload: unknown) => void;

export const DEFAULT_REGION = 'maharashtra/pune';

/** Everything that the fake remembers. */
export class World {
  readonly users = new Map<string, User>();
  readonly sessions = new Map<string, User>();
  readonly codes = new Map<string, string>();
  readonly rates = new Map<string, Rate>();
  readonly jobs = new Map<string, Job>();
  readonly keys = new Map<string, { request: string; job: Job }>();
  readonly listeners = new Set<Listener>();
  readonly regionsAt: NonNullable<WorldOptions['regionsAt']>;
  private readonly clock: () => number;
  private ahead = 0;

  constructor({ now = () => Date.now(), regionsAt = () => [DEFAULT_REGION] }: WorldOptions) {
    this.clock = now;
    this.regionsAt = regionsAt;
  }

  now(): number {
    return this.clock() + this.ahead;
  }

  stamp(): string {
    return new Date(this.now()).toISOString();
  }

  advance(milliseconds: number): void {
    this.ahead += milliseconds;
  }

  /** The account for a phone number, made on first use. */
  account(phone: string): User {
    const known = [...this.users.values()].find((user) => user.phone === phone);
    if (known) return known;
    const user: User = {
      id: randomUUID(),
      phone,
      name: null,
      role: null,
      language: 'en',
      createdAt: this.stamp(),
      deletionRequestedAt: null,
      driver: null,
    };
    this.users.set(user.id, user);
    return user;
  }

  openSession(user: User): string {
    const token = randomUUID();
    this.sessions.set(token, user);
    return token;
  }

  tell<Event extends keyof ServerEvents>(
    userIds: Iterable<string | null>,
    event: Event,
    payload: Parameters<ServerEvents[Event]>[0],
  ): void {
    for (const userId of userIds) {
      if (userId) for (const listener of this.listeners) listener(userId, event, payload);
    }
  }
}

export function requireRole(user: User, role: User['role']): void {
  if (user.role !== role) throw new Refused('not_allowed');
}
