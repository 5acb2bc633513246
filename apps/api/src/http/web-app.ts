import { extname } from 'node:path';
import helmet from '@fastify/helmet';
import files from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { PUBLIC_ROUTE } from '../auth/access';
import type { Config } from '../config/config';
import { PATHS } from '../paths';
import type { RefusalFilter } from './refusal.filter';

const MAPBOX = 'https://api.mapbox.com';

/** Expo names what it builds by a hash of the content, and a copied library's folder has its version. */
const NEVER_CHANGES = /[.-][0-9a-f]{32}(@\dx)?\.|^generated\/\w+-[\d.]+\//;

const SOURCES = {
  defaultSrc: ["'self'"],
  // React Native for Web writes its styles into the page.
  styleSrc: ["'self'", "'unsafe-inline'", MAPBOX],
  imgSrc: ["'self'", 'blob:', 'data:', MAPBOX],
  connectSrc: ["'self'", 'blob:', 'data:', MAPBOX],
  workerSrc: ["'self'", 'blob:'],
  // A licence PDF opens from a blob, which inherits this policy.
  objectSrc: ['blob:'],
  frameSrc: ['blob:'],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

/** Serves the web build at `/app`. A path that is not a file is one of the app's own routes. */
export async function serveWebApp(
  fastify: FastifyInstance,
  config: Config,
  filter: RefusalFilter,
): Promise<void> {
  await fastify.register(async (site) => {
    site.setErrorHandler(filter.send.bind(filter));
    await site.register(helmet, {
      contentSecurityPolicy: { useDefaults: false, directives: SOURCES },
      // Mapbox checks a restricted token against the origin.
      referrerPolicy: { policy: 'strict-origin' },
      frameguard: { action: 'deny' },
      // A browser would refuse a self-signed certificate outright.
      hsts: config.tlsFiles !== undefined && { includeSubDomains: false },
    });
    await site.register(files, {
      root: PATHS.webApp,
      serve: false,
      preCompressed: true,
      cacheControl: false,
      // pnpm's folder, `.pnpm`, is in the path of every asset that comes from a package.
      dotfiles: 'allow',
    });

    site.get('/', PUBLIC_ROUTE, (_request, reply) => reply.redirect('/app'));
    for (const route of ['/app', '/app/*']) {
      site.get<{ Params: { '*'?: string } }>(route, PUBLIC_ROUTE, ({ params }, reply) => {
        const path = params['*'] ?? '';
        // An ETag is only a size and a time, which two releases' pages can share.
        const isFile = extname(path) !== '';
        return reply
          .header('permissions-policy', 'camera=(self), geolocation=(self), microphone=()')
          .header('vary', 'accept-encoding')
          .header(
            'cache-control',
            NEVER_CHANGES.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
          )
          .sendFile(isFile ? path : 'index.html', { etag: isFile, lastModified: false });
      });
    }
  });
}
