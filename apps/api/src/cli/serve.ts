import { openPlaces } from '@farm/places/node';
import { Config } from '../config/config';
import { Log } from '../log';
import { PATHS } from '../paths';
import { startServer } from '../server';
import { VERSION } from '../version';
import { stopSignal } from './stop-signal';

async function warnOfGaps(config: Config, log: Log): Promise<void> {
  if ((await openPlaces(PATHS.places)).isStarter) {
    log.warn(
      'This build has the starter village list, which often gives the wrong district near a border. Build with PLACES_CSV before launch.',
    );
  }
  if (config.verifierPhones.size === 0) {
    log.warn('VERIFIER_PHONES is empty, so nobody can approve drivers or set rates.');
  }
  if (!config.smsUrl) log.warn('SMS_URL is not set, so sign-in codes are printed here.');
  if (!config.tlsFiles) log.warn('TLS_CERT is not set. Phones refuse the self-signed certificate.');
}

export async function serve(): Promise<void> {
  const stopped = stopSignal();
  const server = await startServer({ env: process.env });
  const log = server.app.get(Log);
  await warnOfGaps(server.app.get(Config), log);
  log.info(`listening on ${server.url}`, { version: VERSION });
  await stopped;
  log.info('finishing the requests under way');
  await server.close();
  log.info('stopped');
}
