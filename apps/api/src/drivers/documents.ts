import { toLatinDigits } from '@farm/shared';
import type { DriverReview } from '@farm/shared/contracts';
import type { DriverRow } from './drivers.table';

type LicenceType = DriverReview['licenceType'];

const SIGNATURES: [LicenceType, Buffer][] = [
  ['image/jpeg', Buffer.from('ffd8ff', 'hex')],
  ['image/png', Buffer.from('89504e470d0a1a0a', 'hex')],
  ['application/pdf', Buffer.from('%PDF-')],
];

/** By content alone: a file's name and declared type are only what its sender says. */
export function licenceTypeOf(content: Buffer): LicenceType | null {
  return (
    SIGNATURES.find(([, start]) => content.subarray(0, start.length).equals(start))?.[0] ?? null
  );
}

/** A licence or vehicle number without its case and separators. */
export function documentKey(typed: string): string {
  return toLatinDigits(typed)
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** State, office, year and serial. */
const USUAL_LICENCE = /^[A-Z]{2}\d{2}[A-Z]?(?:19|20)\d{9}$/;
/** State, office, series and number, or the all-India BH series. */
const USUAL_VEHICLE = /^(?:[A-Z]{2}\d{1,2}[A-Z]{0,3}\d{1,4}|\d{2}BH\d{4}[A-Z]{1,2})$/;

interface Duplicates {
  sharesLicence: boolean;
  sharesVehicle: boolean;
}

/** Old but valid numbers come in many shapes, so these are hints and never refusals. */
export function flagsOf(
  { licenceKey, vehicleKey }: Pick<DriverRow, 'licenceKey' | 'vehicleKey'>,
  { sharesLicence, sharesVehicle }: Duplicates,
): DriverReview['flags'] {
  const flags: DriverReview['flags'] = [];
  if (!USUAL_LICENCE.test(licenceKey)) flags.push('licence_odd');
  if (sharesLicence) flags.push('licence_duplicate');
  if (!USUAL_VEHICLE.test(vehicleKey)) flags.push('vehicle_odd');
  if (sharesVehicle) flags.push('vehicle_duplicate');
  return flags;
}
