import { LIMITS } from '@farm/shared';
import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';

/** The three kinds of body, each with its size limit. */
export async function acceptBodies(fastify: FastifyInstance): Promise<void> {
  // Fastify goes by the route's limit, whatever a parser asks for.
  fastify.addHook('onRoute', (route) => {
    if (route.url === '/rates/import') route.bodyLimit = LIMITS.rateSheetBytes;
  });
  const parseJson = fastify.getDefaultJsonParser('error', 'error');
  fastify.removeAllContentTypeParsers();
  fastify.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    // Many clients name JSON on every call, even one with no body.
    (request, text, done) => (text === '' ? done(null) : void parseJson(request, text, done)),
  );
  fastify.addContentTypeParser('text/csv', { parseAs: 'buffer' }, (_request, bytes, done) =>
    done(null, bytes),
  );
  await fastify.register(multipart);
}
