import type { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@farm/shared';
import { Injectable } from '@nestjs/common';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Log } from '../log';

const DRAIN_WAIT = 10 * SECOND;

export interface Exchange {
  method: string;
  /** The pattern, never the URL, whose query can hold a position. */
  route: string;
  status: number;
  ms: number;
}

/** Follows every request, for the log, the metrics and a stop that loses none. */
@Injectable()
export class Traffic {
  private readonly connections = new Set<Socket>();
  private underWay = 0;
  private observer: ((exchange: Exchange) => void) | undefined;

  constructor(private readonly log: Log) {}

  follow(fastify: FastifyInstance): void {
    fastify.server.on('connection', (socket: Socket) => {
      this.connections.add(socket.on('close', () => this.connections.delete(socket)));
    });
    fastify.addHook('onRequest', (request, reply, done) => {
      const start = performance.now();
      this.underWay++;
      reply.raw.on('close', () => this.finish(request, reply, start));
      done();
    });
    // It runs as the server stops listening, which then waits for the connections to end.
    fastify.addHook('preClose', async () => void this.drain());
  }

  observe(observer: (exchange: Exchange) => void): void {
    this.observer = observer;
  }

  /** Reads that succeed are most of the traffic, so they are logged only at the debug level. */
  private finish(
    request: FastifyRequest,
    { statusCode: status }: FastifyReply,
    start: number,
  ): void {
    this.underWay--;
    const { method } = request;
    const isLogged = status >= 400 || method !== 'GET' || this.log.isVerbose;
    if (!isLogged && !this.observer) return;
    const route = request.routeOptions.url ?? 'unknown';
    const exchange = {
      method,
      route,
      status,
      ms: Math.round((performance.now() - start) * 10) / 10,
    };
    this.observer?.(exchange);
    if (isLogged) this.log.info('request', { requestId: request.id, ...exchange });
  }

  /** A phone that has lost its signal never closes its side, so what is left is cut. */
  private async drain(): Promise<void> {
    const deadline = performance.now() + DRAIN_WAIT;
    do await sleep(50);
    while (this.underWay > 0 && performance.now() < deadline);
    for (const socket of this.connections) socket.destroy();
  }
}
