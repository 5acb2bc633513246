import { randomBytes } from 'node:crypto';
import { LIMITS, MINUTE, SECOND } from '@farm/shared';
import cors from '@fastify/cors';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { AppModule } from '../app.module';
import { PUBLIC_ROUTE } from '../auth/access';
import { Guard } from '../auth/guard';
import type { Certificate } from '../config/certificate';
import type { Foundations } from '../core.module';
import { acceptBodies } from './bodies';
import { InputPipe } from './input';
import { describeApi } from './openapi';
import { RefusalFilter } from './refusal.filter';
import { stampReplies } from './stamp-replies';
import { Traffic } from './traffic';
import { serveWebApp } from './web-app';

export async function createApp(
  foundations: Foundations,
  certificate: Certificate,
): Promise<NestFastifyApplication> {
  const { config, clock, log } = foundations;
  const filter = new RefusalFilter(log);
  const node = randomBytes(4).toString('hex');
  let requests = 0;

  const adapter = new FastifyAdapter({
    https: certificate,
    bodyLimit: LIMITS.jsonBytes,
    // Long enough for the largest licence on a slow link.
    requestTimeout: 5 * MINUTE,
    // Longer than a working driver's poll, since a TLS handshake costs more data than the call.
    keepAliveTimeout: 150 * SECOND,
    return503OnClosing: false,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    genReqId: () => `${node}-${(++requests).toString(36)}`,
    frameworkErrors: filter.send.bind(filter),
    skipMiddie: true,
    multipart: false,
  });
  const app = await NestFactory.create<NestFastifyApplication>(AppModule.on(foundations), adapter, {
    bodyParser: false,
    logger: false,
    abortOnError: false,
  });
  app.useGlobalFilters(filter).useGlobalPipes(new InputPipe());

  const fastify = app.getHttpAdapter().getInstance();
  app.get(Traffic).follow(fastify);
  stampReplies(fastify, clock);
  if (config.webOrigins.length > 0) {
    await fastify.register(cors, {
      origin: config.webOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH'],
      exposedHeaders: ['date'],
    });
  }
  app.get(Guard).protect(fastify);
  await acceptBodies(fastify);
  await serveWebApp(fastify, config, filter);

  let openApi: object | undefined;
  fastify.get('/openapi.json', PUBLIC_ROUTE, () => (openApi ??= describeApi(app)));
  return app;
}
