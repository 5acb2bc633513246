import { MACHINE_TYPES, type VerifyStatus } from '@farm/shared';
import {
  driverApplication,
  nearbyQuery,
  onlineChange,
  ping,
  reasonBody,
  type DriverApplication,
  type DriverProfile,
  type User,
} from '@farm/shared/contracts';
import { parse, type Call, type Routes } from './call';
import { driversNear, requestsFor, takePing } from './dispatch';
import { Refused, requireRole } from './world';

export function apply(user: User, { name, ...details }: DriverApplication): DriverProfile {
  user.name = name;
  user.driver = {
    lastLat: null,
    lastLng: null,
    lastSeenAt: null,
    ratingAvg: 0,
    ratingCount: 0,
    ...user.driver,
    ...details,
    userId: user.id,
    licenceFileUrl: `/drivers/${user.id}/licence`,
    verifyStatus: 'pending',
    rejectReason: null,
    online: false,
  };
  return user.driver;
}

function decide(
  { world, user, id }: Call,
  verifyStatus: VerifyStatus,
  rejectReason: string | null,
): DriverProfile {
  requireRole(user, 'verifier');
  const profile = world.users.get(id)?.driver;
  if (!profile) throw new Refused('not_found');
  return Object.assign(profile, { verifyStatus, rejectReason, online: false });
}

function setOnline({ world, user, body }: Call): DriverProfile {
  requireRole(user, 'driver');
  const { online, lat, lng } = parse(onlineChange, body);
  const { driver } = user;
  if (online && user.deletionRequestedAt) throw new Refused('deletion_requested');
  if (online && driver?.verifyStatus === 'rejected') throw new Refused('verification_rejected');
  if (!driver || (online && driver.verifyStatus === 'pending'))
    throw new Refused('verification_pending');
  driver.online = online;
  if (online && lat !== undefined && lng !== undefined) takePing(world, user, { lat, lng });
  return driver;
}

export const driverRoutes: Routes = {
  'POST /drivers/me': ({ user, body }) => {
    requireRole(user, 'driver');
    const hasFile = typeof body === 'object' && body !== null && 'licence' in body;
    if (!hasFile && !user.driver) throw new Refused('licence_needed');
    return apply(user, parse(driverApplication, body));
  },
  'POST /drivers/me/online': setOnline,
  'POST /drivers/me/ping': ({ world, user, body }) => takePing(world, user, parse(ping, body)),
  'GET /drivers/me/requests': ({ world, user }) => requestsFor(world, user),
  'GET /drivers/nearby': ({ world, query }) => {
    const { lat, lng } = parse(nearbyQuery, query);
    return Object.fromEntries(
      MACHINE_TYPES.map((machineType) => [
        machineType,
        driversNear(world, [lng, lat], machineType).length,
      ]),
    );
  },
  'POST /verifier/drivers/:id/approve': (call) => decide(call, 'approved', null),
  'POST /verifier/drivers/:id/reject': (call) => {
    const { reason } = parse(reasonBody, call.body);
    if (!reason) throw new Refused('reason_needed');
    return decide(call, 'rejected', reason);
  },
};
