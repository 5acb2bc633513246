import {
  isLive,
  phonesAreShared,
  reasonSeenBy,
  type Party,
  type Price,
  type Unit,
} from '@farm/shared';
import type { Booking, DriverLocation } from '@farm/shared/contracts';
import { ratingOf } from '../drivers/profile';
import { mayFollow } from '../tracking/following';
import type { BookingRecord, Person } from './booking-record';

export function priceIn({ quantity, unit, rateSnapshot, minCharge, total }: Price): Price {
  return { quantity, unit, rateSnapshot, minCharge, total };
}

function locationOf(
  { booking, lastSeen, driverIsElsewhere }: BookingRecord,
  now: number,
): DriverLocation | null {
  if (!isLive(booking.status) || !booking.roughMarker || !booking.acceptedAt) return null;
  const { lat = null, lng = null, seenAt } = lastSeen ?? {};
  // A position from before tracking began may be the driver's home.
  const isShared =
    seenAt && [seenAt.getTime(), now].every((at) => mayFollow(booking, driverIsElsewhere, at));
  if (isShared && lat !== null && lng !== null) {
    return { lat, lng, at: seenAt.toISOString(), isLive: true };
  }
  const [roughLng, roughLat] = booking.roughMarker.coordinates;
  return { lat: roughLat, lng: roughLng, at: booking.acceptedAt.toISOString(), isLive: false };
}

/** What one party may see of a booking. Fields are named one by one, so that a new column stays private. */
export function bookingView(record: BookingRecord, party: Party, now: number): Booking {
  const { booking, farmer, driver, profile } = record;
  const showsPhones =
    party === 'verifier' ||
    phonesAreShared(booking.status, booking.endedAt?.getTime() ?? null, now);
  const contact = ({ name, phone }: Person): NonNullable<Booking['farmer']> => ({
    name,
    phone: showsPhones ? phone : null,
  });
  const measuredIn = (unit: Unit): number | null =>
    booking.unit === unit ? booking.measured : null;
  return {
    id: booking.id,
    version: booking.version,
    farmerId: booking.farmerId,
    driverId: booking.driverId,
    machineType: booking.machineType,
    ...priceIn(booking),
    fieldPolygon: booking.fieldPolygon,
    pickup: booking.pickup,
    drop: booking.drop,
    areaAcres: measuredIn('acre'),
    distanceKm: measuredIn('km'),
    hours: measuredIn('hour'),
    village: booking.village,
    region: booking.region,
    note: booking.note,
    scheduledFor: booking.scheduledFor.toISOString(),
    estimatedMinutes: booking.estimatedMinutes,
    searchEndsAt: booking.searchEndsAt.toISOString(),
    status: booking.status,
    progressPct: booking.progressPct,
    routeLine: booking.routeLine,
    routeKind: booking.routeKind,
    paymentMethod: booking.paymentMethod,
    farmerConfirmedPaid: booking.farmerConfirmedPaid,
    hasSetOff: booking.hasSetOff,
    hasProblem: booking.hasProblem,
    cancelledBy: booking.cancelledBy,
    cancelReason: reasonSeenBy(party, booking.cancelledBy, booking.cancelReason),
    farmer: farmer && contact(farmer),
    driver: driver &&
      profile && {
        ...contact(driver),
        vehicleReg: profile.vehicleReg,
        isVerified: profile.verifyStatus === 'approved',
        ...ratingOf(profile),
      },
    driverLocation: locationOf(record, now),
    rating: record.rating,
    myReports: record.viewerReports,
    createdAt: booking.createdAt.toISOString(),
    acceptedAt: booking.acceptedAt?.toISOString() ?? null,
    arrivedAt: booking.arrivedAt?.toISOString() ?? null,
    startedAt: booking.startedAt?.toISOString() ?? null,
    endedAt: booking.endedAt?.toISOString() ?? null,
    updatedAt: booking.updatedAt.toISOString(),
  };
}
