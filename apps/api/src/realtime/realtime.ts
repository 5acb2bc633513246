import { LIMITS, type Acknowledgement, type ClientEvents, type ServerEvents } from '@farm/shared';
import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { createAdapter } from '@socket.io/redis-adapter';
import { Server, type Socket } from 'socket.io';
import type { z } from 'zod';
import { RedisLink } from '../adapters/redis-link';
import type { Account } from '../auth/access';
import { RequestLimit } from '../auth/request-limit';
import { Sessions } from '../auth/sessions';
import { parseInput } from '../http/input';
import { Refusal } from '../http/refusal';
import { toRefusal } from '../http/refusal.filter';
import { Log } from '../log';

/** What clients send is unknown until it has been checked. */
type Incoming = Record<keyof ClientEvents, (...args: unknown[]) => void>;
export type UserSocket = Socket<Incoming, ServerEvents>;
type Handler<Payload> = (payload: Payload, caller: Account, socket: UserSocket) => unknown;

/** Holds every socket of one user, on every node. */
export function userRoom(userId: string): string {
  return `user:${userId}`;
}

function tokenOf({ handshake }: UserSocket): string {
  const token: unknown = handshake.auth.token;
  return typeof token === 'string' ? token : '';
}

/** The Socket.IO server. A socket lives only as long as its session. */
@Injectable()
export class Realtime implements OnModuleInit, OnModuleDestroy {
  readonly io: Server<Incoming, ServerEvents> = new Server<Incoming, ServerEvents>({
    serveClient: false,
    maxHttpBufferSize: LIMITS.jsonBytes,
    allowRequest: (_request, decide) => decide(null, !this.isStopping),
  });
  private isStopping = false;
  private readonly handlers = new Map<keyof ClientEvents, Handler<unknown>>();

  constructor(
    private readonly http: HttpAdapterHost,
    private readonly sessions: Sessions,
    private readonly limit: RequestLimit,
    private readonly log: Log,
    { client, subscriber }: RedisLink,
  ) {
    if (client) this.io.adapter(createAdapter(client, subscriber, { key: 'fmr' }));
    this.io.use(async (socket, next) => next(await this.admit(socket)));
    this.io.on('connection', (socket) => this.serve(socket));
    sessions.watch((userId) => this.closeRevoked(userId));
  }

  /** Handles a client's event. Bad payloads and thrown refusals are acknowledged with `ok: false`. */
  on<Payload>(
    event: keyof ClientEvents,
    schema: z.ZodType<Payload>,
    handler: Handler<Payload>,
  ): void {
    this.handlers.set(event, (payload, caller, socket) =>
      handler(parseInput(schema, payload, event), caller, socket),
    );
  }

  onModuleInit(): void {
    this.io.attach(this.http.httpAdapter.getHttpServer());
  }

  /** Closes the transports rather than the sockets, which tells clients to reconnect. */
  onModuleDestroy(): void {
    this.isStopping = true;
    this.io.engine?.close();
  }

  private async admit(socket: UserSocket): Promise<Error | undefined> {
    try {
      const caller = await this.callerOf(socket);
      await socket.join(userRoom(caller.id));
      return undefined;
    } catch (error) {
      const refusal = toRefusal(error, this.log, socket.id);
      return Object.assign(new Error(refusal.code), { data: refusal.bodyIn('en') });
    }
  }

  private serve(socket: UserSocket): void {
    for (const [event, handler] of this.handlers) {
      socket.on(event, (...args) => void this.answer(socket, handler, args));
    }
    // The session may have ended between the handshake and now.
    this.closeIfRevoked(socket).catch(() => socket.conn.close());
  }

  private async answer(
    socket: UserSocket,
    handler: Handler<unknown>,
    args: unknown[],
  ): Promise<void> {
    let caller: Account | undefined;
    let reply: Acknowledgement = { ok: true };
    try {
      caller = await this.callerOf(socket);
      await handler(args[0], caller, socket);
    } catch (error) {
      const refusal = toRefusal(error, this.log, socket.id);
      reply = { ok: false, ...refusal.bodyIn(caller?.language ?? 'en') };
    }
    const acknowledge = args.at(-1);
    if (typeof acknowledge === 'function') acknowledge(reply);
    if (!reply.ok && reply.code === 'signed_out') socket.disconnect(true);
  }

  private async callerOf(socket: UserSocket): Promise<Account> {
    const caller = await this.sessions.callerOf(tokenOf(socket));
    if (!caller) throw new Refusal('signed_out');
    const refusal = this.limit.count(caller.id);
    if (refusal) throw refusal;
    return caller;
  }

  private async closeIfRevoked(socket: UserSocket): Promise<void> {
    if (!(await this.sessions.callerOf(tokenOf(socket)))) socket.disconnect(true);
  }

  private async closeRevoked(userId?: string): Promise<void> {
    const { sockets, adapter } = this.io.sockets;
    const ids = userId ? adapter.rooms.get(userRoom(userId)) : sockets.keys();
    for (const id of Array.from(ids ?? [])) {
      const socket = sockets.get(id);
      if (socket) await this.closeIfRevoked(socket);
    }
  }
}
