import {
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  type LocationPermissionResponse,
} from 'expo-location';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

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

interface PermissionState {
  /** Null until it has been read. */
  permission: LocationPermission | null;
  ask: () => Promise<LocationPermission>;
}

/** Read again whenever the app comes back to the front, as it does from the phone's settings. */
export function useLocationPermission(): PermissionState {
  const [permission, setPermission] = useState<LocationPermission | null>(null);

  useEffect(() => {
    const read = (): void => void getLocationPermission().then(setPermission);
    read();
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') read();
    });
    return () => listener.remove();
  }, []);

  const ask = useCallback(async () => {
    const answer = await askLocationPermission();
    setPermission(answer);
    return answer;
  }, []);

  return { permission, ask };
}
