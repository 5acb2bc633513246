export type { Fix } from './fix';
export { askLocationPermission, getLocationPermission, useLocationPermission } from './permission';
export { getFix, openLocationSettings, watchFixes } from './receiver';
