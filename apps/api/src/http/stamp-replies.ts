import { SECOND } from '@farm/shared';
import type { FastifyInstance } from 'fastify';
import type { Clock } from '../clock';

/** The app takes the server's time from `Date`. Replies are private unless a route says otherwise. */
export function stampReplies(fastify: FastifyInstance, clock: Clock): void {
  let second = 0;
  let date = '';
  fastify.addHook('onRequest', (request, reply, done) => {
    const now = Math.floor(clock.now() / SECOND);
    if (now !== second) {
      second = now;
      date = new Date(now * SECOND).toUTCString();
    }
    void reply
      .header('date', date)
      .header('cache-control', 'no-store')
      .header('x-request-id', request.id);
    done();
  });
}
