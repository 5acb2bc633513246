import {
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  type LocationPermissionResponse,
} from 'expo-location';

type LocationPermission = 'granted' | 'denied' | 'undetermined';

function stateOf(reply: Promise<LocationPermissionResponse>): Promise<LocationPermission> {
  return reply.then(
    ({ status }) => status,
    () => 'denied',
  );
}

export function getLocationPermission(): Promise<LocationPermission> {
  return stateOf(getForegroundPermissionsAsync());
}

/** Shows the system's question if it may still be shown, and gives the answer. */
export function askLocationPermission(): Promise<LocationPermission> {
  return stateOf(requestForegroundPermissionsAsync());
}
