import { once } from 'node:events';
import { createServer } from 'node:https';
import { SECOND } from '@farm/shared';
import type { INestApplication } from '@nestjs/common';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { RedisLink } from '../adapters/redis-link';
import type { Certificate } from '../config/certificate';
import { Traffic } from '../http/traffic';
import { OperatorError } from '../operator-error';
import { Realtime } from '../realtime/realtime';

function measure(app: INestApplication): Registry {
  const register = new Registry();
  collectDefaultMetrics({ register });

  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time from a request to the end of its reply.',
    labelNames: ['method', 'route', 'status'],
    registers: [register],
  });
  app.get(Traffic).observe(({ ms, ...labels }) => durations.observe(labels, ms / SECOND));

  const gauge = (name: string, help: string, read: () => number): void =>
    register.registerMetric(
      new Gauge({
        name,
        help,
        registers: [],
        collect() {
          this.set(read());
        },
      }),
    );
  const { io } = app.get(Realtime);
  gauge('sockets_connected', 'Signed-in sockets on this node.', () => io.sockets.sockets.size);
  const { client } = app.get(RedisLink);
  if (client)
    gauge('redis_up', '1 while Redis is connected.', () => Number(client.status === 'ready'));
  return register;
}

/** Metrics have a port of their own on loopback, so nothing that reaches the API reaches them. */
export async function serveMetrics(
  app: INestApplication,
  port: number,
  certificate: Certificate,
): Promise<() => void> {
  const register = measure(app);
  const server = createServer(certificate, async (request, response) => {
    if (request.url !== '/metrics') response.writeHead(404).end();
    else response.setHeader('content-type', register.contentType).end(await register.metrics());
  }).listen(port, '127.0.0.1');
  await once(server, 'listening').catch((error: Error) => {
    throw new OperatorError(`METRICS_PORT cannot be used: ${error.message}`);
  });
  return () => server.close().closeAllConnections();
}
