export { AvailabilityNote } from './availability-note';
export { rateCorrected, type DistrictRates, type KnownRates } from './rates-slice';
export { useNearbyCounts } from './use-nearby-counts';
export { useRates } from './use-rates';
