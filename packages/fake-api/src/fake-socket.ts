import { EventEmitter } from 'node:events';
import type { Acknowledgement } from '@farm/shared';
import { id, ping, type User } from '@farm/shared/contracts';
import { z } from 'zod';
import { parse } from './call';
import { takePing } from './dispatch';
import { asRefusal } from './refusal-body';
import { partyOf } from './views';
import { Refused, type World } from './world';

type Handler = Parameters<EventEmitter['on']>[1];

/** An in-process stand-in for a socket.io-client socket, with the same events. */
export class FakeSocket {
  connected = false;
  private readonly incoming = new EventEmitter();

  constructor(
    private readonly world: World,
    private readonly token: string,
    private readonly isReachable: () => boolean,
  ) {}

  private get user(): User | undefined {
    return this.world.sessions.get(this.token);
  }

  private readonly relay = (userId: string, event: string, payload: unknown): void => {
    if (userId === this.user?.id) queueMicrotask(() => this.incoming.emit(event, payload));
  };

  connect(): this {
    queueMicrotask(() => {
      if (this.connected) return;
      if (!this.user || !this.isReachable()) {
        this.incoming.emit('connect_error', new Error(this.user ? 'unreachable' : 'signed_out'));
        return;
      }
      this.connected = true;
      this.world.listeners.add(this.relay);
      this.incoming.emit('connect');
    });
    return this;
  }

  disconnect(reason = 'io client disconnect'): this {
    this.world.listeners.delete(this.relay);
    if (!this.connected) return this;
    this.connected = false;
    this.incoming.emit('disconnect', reason);
    return this;
  }

  on(event: string, handler: Handler): this {
    this.incoming.on(event, handler);
    return this;
  }

  off(event: string, handler: Handler): this {
    this.incoming.off(event, handler);
    return this;
  }

  emit(
    event: 'join' | 'ping',
    payload: unknown,
    acknowledge?: (reply: Acknowledgement) => void,
  ): this {
    if (!this.connected || !this.user) return this;
    let reply: Acknowledgement = { ok: true };
    try {
      if (event === 'ping') takePing(this.world, this.user, parse(ping, payload));
      else this.checkMayJoin(this.user, payload);
    } catch (error) {
      reply = { ok: false, ...asRefusal(error) };
    }
    acknowledge?.(reply);
    return this;
  }

  /** Both sides hear of their bookings without joining, so only the answer matters here. */
  private checkMayJoin(user: User, payload: unknown): void {
    const job = this.world.jobs.get(parse(z.object({ bookingId: id }), payload).bookingId);
    const party = job && partyOf(job, user);
    if (!party || party === 'offered') throw new Refused('not_found');
  }
}
