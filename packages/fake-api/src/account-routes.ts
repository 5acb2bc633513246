import { randomInt, randomUUID } from 'node:crypto';
import { isLive, LIMITS, unitOf } from '@farm/shared';
import {
  codeAnswer,
  codeRequest,
  rateChange,
  userChanges,
  type Rate,
  type RateChange,
} from '@farm/shared/contracts';
import { parse, type Routes } from './call';
import { Refused, requireRole, type World } from './world';

export function saveRate(
  world: World,
  { region, machineType, pricePerUnit, minCharge }: RateChange,
): Rate {
  const rate = {
    id: randomUUID(),
    region,
    machineType,
    unit: unitOf(machineType),
    pricePerUnit,
    minCharge,
    isSample: false,
    createdAt: world.stamp(),
  };
  world.rates.set(`${region} ${machineType}`, rate);
  return rate;
}

export const accountRoutes: Routes = {
  'GET /health': () => ({ status: 'ok' }),
  'GET /config': () => ({ mapboxToken: null }),
  'POST /auth/otp/request': ({ world, body }) => {
    const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');
    world.codes.set(parse(codeRequest, body).phone, code);
  },
  'POST /auth/otp/verify': ({ world, body }) => {
    const { phone, code } = parse(codeAnswer, body);
    if (!world.codes.has(phone)) throw new Refused('code_expired');
    if (world.codes.get(phone) !== code) throw new Refused('wrong_code');
    world.codes.delete(phone);
    const user = world.account(phone);
    return { token: world.openSession(user), user };
  },
  'POST /auth/sign-out': ({ world, token, user }) => {
    if (user.driver) user.driver.online = false;
    world.sessions.delete(token);
  },
  'GET /me': ({ user }) => user,
  'PATCH /me': ({ world, user, body }) => {
    const changes = parse(userChanges, body);
    const hasLiveJob = [...world.jobs.values()].some(
      (job) => isLive(job.status) && [job.farmerId, job.driverId].includes(user.id),
    );
    if (changes.role && changes.role !== user.role && hasLiveJob) throw new Refused('role_in_use');
    return Object.assign(user, changes);
  },
  'POST /me/deletion': ({ world, user }) => {
    user.deletionRequestedAt ??= world.stamp();
    if (user.driver) user.driver.online = false;
  },
  'GET /rates': ({ world, query }) =>
    [...world.rates.values()].filter(({ region }) => region === query.region),
  'PUT /rates': ({ world, user, body }) => {
    requireRole(user, 'verifier');
    return saveRate(world, parse(rateChange, body));
  },
};
