export type { Fix } from './fix';
export { askLocationPermission, getLocationPermission } from './permission';
export { getFix, openLocationSettings, watchFixes } from './receiver';
