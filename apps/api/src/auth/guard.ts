import type { Role } from '@farm/shared';
import { Injectable } from '@nestjs/common';
import type { FastifyInstance, FastifyRequest, onRequestHookHandler } from 'fastify';
import { Refusal } from '../http/refusal';
import type { Account } from './access';
import { RequestLimit } from './request-limit';
import { Sessions } from './sessions';

const BEARER = /^Bearer +(\S+)$/i;

/**
 * Closes every route that is not marked public. It is a Fastify hook rather than a Nest guard, so
 * that a stranger is refused before any of the body is read, and a known caller waits for nothing.
 */
@Injectable()
export class Guard {
  constructor(
    private readonly sessions: Sessions,
    private readonly limit: RequestLimit,
  ) {}

  protect(fastify: FastifyInstance): void {
    fastify.decorateRequest('caller', null);
    fastify.addHook('onRoute', (route) => {
      const access = route.config?.access;
      if (access !== 'public')
        route.onRequest = [this.hookFor(access), route.onRequest ?? []].flat();
    });
  }

  private hookFor(roles: readonly Role[] | undefined): onRequestHookHandler {
    return (request, _reply, done) => {
      const token = BEARER.exec(request.headers.authorization ?? '')?.[1] ?? '';
      const admit = (caller: Account | null): void => done(this.refusalFor(request, caller, roles));
      const caller = this.sessions.callerOf(token);
      if (caller instanceof Promise) caller.then(admit, done);
      else admit(caller);
    };
  }

  private refusalFor(
    request: FastifyRequest,
    caller: Account | null,
    roles: readonly Role[] | undefined,
  ): Refusal | undefined {
    if (!caller) return new Refusal('signed_out');
    request.caller = caller;
    const isAllowed = !roles || (caller.role !== null && roles.includes(caller.role));
    return this.limit.count(caller.id) ?? (isAllowed ? undefined : new Refusal('not_allowed'));
  }
}
