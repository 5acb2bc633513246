import {
  MACHINE_TYPES,
  REFUSAL_STATUS,
  type LngLat,
  type Role,
  type VerifyStatus,
} from '@farm/shared';
import type { Rate, RateChange, SignedIn } from '@farm/shared/contracts';
import { accountRoutes, saveRate } from './account-routes';
import { bookingRoutes } from './booking-routes';
import { Call, type Routes } from './call';
import { takePing } from './dispatch';
import { apply, driverRoutes } from './driver-routes';
import { FakeSocket } from './fake-socket';
import { asRefusal } from './refusal-body';
import { expireOverdue } from './steps';
import { DEFAULT_REGION, Refused, World, type WorldOptions } from './world';

const ROUTES: Routes = { ...accountRoutes, ...driverRoutes, ...bookingRoutes };
const CREATES = new Set(['POST /bookings', 'POST /ratings']);
const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

async function readBody(request: Request): Promise<unknown> {
  if (request.headers.get('content-type')?.startsWith('multipart/')) {
    return Object.fromEntries(await request.formData());
  }
  const text = await request.text();
  return text ? JSON.parse(text) : undefined;
}

/**
 * The farmer's and driver's side of the API, in memory, on the shared rules. It has no rate limits,
 * and of the verifier's routes only those that the contract suite needs.
 */
export class FakeApi {
  /** Every request that arrived, such as `POST /bookings/:id/accept`. */
  readonly calls: string[] = [];
  private readonly world: World;
  private readonly sockets = new Set<FakeSocket>();
  private readonly lostReplies = new Set<string>();
  private isReachable = true;

  constructor(options: WorldOptions = {}) {
    this.world = new World(options);
  }

  readonly fetch = async (input: string | URL | Request, init?: RequestInit): Promise<Response> => {
    if (!this.isReachable) throw new TypeError('Network request failed');
    const request = new Request(input, init);
    const { pathname, searchParams } = new URL(request.url);
    const route = `${request.method} ${pathname.replace(UUID, ':id')}`;
    const id = UUID.exec(pathname)?.[0] ?? '';
    const query = Object.fromEntries(searchParams);
    this.calls.push(route);
    const call = new Call(this.world, request.headers, id, query, await readBody(request));
    const [status, body] = await this.answer(route, call);
    if (this.lostReplies.delete(route)) throw new TypeError('Network request failed');
    const headers = {
      'content-type': 'application/json',
      date: new Date(this.now()).toUTCString(),
    };
    return new Response(JSON.stringify(body), { status, headers });
  };

  private async answer(route: string, call: Call): Promise<[status: number, body?: unknown]> {
    expireOverdue(this.world);
    try {
      const handler = ROUTES[route];
      if (!handler) throw new Refused('not_found');
      const body = await handler(call);
      if (body === undefined) return [204];
      return [CREATES.has(route) ? 201 : 200, body];
    } catch (error) {
      const refusal = asRefusal(error);
      return [REFUSAL_STATUS[refusal.code], refusal];
    }
  }

  /** Calls the API as someone else, past any outage that the test has set up. Throws on a refusal. */
  async as({ token }: SignedIn, route: string, id = '', body?: unknown): Promise<unknown> {
    const headers = new Headers({ authorization: `Bearer ${token}` });
    const [status, reply] = await this.answer(route, new Call(this.world, headers, id, {}, body));
    if (status >= 400) throw new Error(`${route} was refused: ${JSON.stringify(reply)}`);
    return reply;
  }

  connect(token: string): FakeSocket {
    const socket = new FakeSocket(this.world, token, () => this.isReachable);
    this.sockets.add(socket);
    return socket.connect();
  }

  /** While unreachable, calls fail and sockets are down. They reconnect afterwards. */
  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    for (const socket of this.sockets) {
      if (isReachable) socket.connect();
      else socket.disconnect('transport close');
    }
  }

  /** The next call to this route is carried out, but its reply never arrives. */
  loseNextReply(route: string): void {
    this.lostReplies.add(route);
  }

  now(): number {
    return this.world.now();
  }

  advance(milliseconds: number): void {
    this.world.advance(milliseconds);
    expireOverdue(this.world);
  }

  codeFor(phone: string): string | undefined {
    return this.world.codes.get(phone);
  }

  setRate(change: Omit<RateChange, 'region'> & { region?: string }): Rate {
    return saveRate(this.world, { region: DEFAULT_REGION, ...change });
  }

  addUser(role: Role | null, name: string | null = role && `Test ${role}`): SignedIn {
    const user = this.world.account(String(9_000_000_000 + this.world.users.size));
    return { token: this.world.openSession(user), user: Object.assign(user, { role, name }) };
  }

  /** A driver with every machine, approved unless said otherwise, and online when given a place. */
  addDriver({
    at,
    verifyStatus = 'approved',
  }: { at?: LngLat; verifyStatus?: VerifyStatus } = {}): SignedIn {
    const { token, user } = this.addUser('driver');
    const profile = apply(user, {
      name: 'Test driver',
      village: 'Test village',
      machineTypes: [...MACHINE_TYPES],
      vehicleReg: 'MH 12 AB 1234',
      licenceNo: 'MH12 20110012345',
    });
    Object.assign(profile, { verifyStatus, online: at !== undefined });
    if (at) takePing(this.world, user, { lng: at[0], lat: at[1] });
    return { token, user };
  }
}
