import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { isOutage } from '../db/outage';
import { Log } from '../log';
import { Refusal, tooLarge } from './refusal';
import { languageOf } from './translate';

/** What Nest, Fastify and its plugins refuse before a route sees the request. */
function frameworkRefusal(error: unknown, request: FastifyRequest): Refusal | null {
  const status: unknown =
    error instanceof HttpException ? error.getStatus() : Object(error).statusCode;
  if (typeof status !== 'number' || status >= 500) return null;
  if (status === 403 || status === 404) return new Refusal('not_found');
  if (status === 413) return tooLarge(request.routeOptions.bodyLimit);
  if (status === 415) return new Refusal('bad_input', { field: 'Content-Type' });
  return new Refusal('bad_input', { field: request.method === 'GET' ? 'URL' : 'body' });
}

/** Anything that is not a refusal is our fault: it is logged, and the caller learns nothing of it. */
export function toRefusal(error: unknown, log: Log, requestId: string): Refusal {
  if (error instanceof Refusal) return error;
  log.error('request failed', error, { requestId });
  return new Refusal(isOutage(error) ? 'unavailable' : 'server_error');
}

@Catch()
export class RefusalFilter implements ExceptionFilter {
  constructor(private readonly log: Log) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const http = host.switchToHttp();
    this.send(error, http.getRequest(), http.getResponse());
  }

  send(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const refusal = frameworkRefusal(error, request) ?? toRefusal(error, this.log, request.id);
    void reply
      .status(refusal.status)
      .removeHeader('content-disposition')
      .header('x-request-id', request.id)
      .header('cache-control', 'no-store')
      .type('application/json; charset=utf-8')
      .send(refusal.bodyIn(languageOf(request)));
  }
}
