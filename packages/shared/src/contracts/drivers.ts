import { z } from 'zod';
import { LIMITS } from '../limits';
import { VERIFY_STATUSES } from '../people';
import { id, instant, latitude, longitude, machineType, nameText, typedText } from './common';

export const driverProfile = z.object({
  userId: id,
  village: z.string(),
  machineTypes: z.array(machineType),
  vehicleReg: z.string(),
  licenceNo: z.string(),
  licenceFileUrl: z.string(),
  verifyStatus: z.enum(VERIFY_STATUSES),
  rejectReason: z.string().nullable(),
  online: z.boolean(),
  lastLat: z.number().nullable(),
  lastLng: z.number().nullable(),
  lastSeenAt: instant.nullable(),
  ratingAvg: z.number(),
  ratingCount: z.int(),
});
export type DriverProfile = z.infer<typeof driverProfile>;

const documentNumber = typedText(LIMITS.documentNumberCharacters).min(1);

/** The text parts of `POST /drivers/me`. The file part `licence` may be left out when resending. */
export const driverApplication = z.object({
  name: nameText,
  village: nameText,
  machineTypes: z
    .string()
    .transform((list) => [...new Set(list.split(',').map((item) => item.trim().toLowerCase()))])
    .pipe(z.array(machineType).min(1)),
  vehicleReg: documentNumber,
  licenceNo: documentNumber,
});
export type DriverApplication = z.infer<typeof driverApplication>;

export const onlineChange = z
  .object({ online: z.boolean(), lat: latitude.optional(), lng: longitude.optional() })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), { path: ['lat'] });
export type OnlineChange = z.infer<typeof onlineChange>;

/** The socket's `ping`, and the body of `POST /drivers/me/ping` for when the socket is down. */
export const ping = z.object({ bookingId: id.nullish(), lat: latitude, lng: longitude });
export type Ping = z.infer<typeof ping>;

export const nearbyQuery = z.object({
  lat: z.coerce.number().pipe(latitude),
  lng: z.coerce.number().pipe(longitude),
});
export type NearbyQuery = z.infer<typeof nearbyQuery>;

/** `GET /drivers/nearby`: how many drivers would get a request here, by machine. */
export const nearbyCounts = z.record(machineType, z.int());
export type NearbyCounts = z.infer<typeof nearbyCounts>;
