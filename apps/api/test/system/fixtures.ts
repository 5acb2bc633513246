// Each of these ends with the test that made it.
import { rm } from 'node:fs/promises';
import { onTestFinished } from 'vitest';
import { Market } from '../market';
import * as services from '../services';
import { createStorage } from '../storage';

export async function scratchFolder() {
  const folder = await services.temporaryFolder();
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

function removedAfter(resource) {
  onTestFinished(resource.remove);
  return resource;
}

export const embeddedStorage = async () => removedAfter(await createStorage(null)).env;
export const startPostgres = async () => removedAfter(await services.startPostgres());
export const startRedis = async () => removedAfter(await services.startRedis());

export async function marketOn(server) {
  const market = Object.assign(new Market(), { server, verifier: await server.signIn('verifier') });
  await market.setRate('rotavator', 1000);
  return market;
}
