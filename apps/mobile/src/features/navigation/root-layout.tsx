import { SplashScreen, Stack } from 'expo-router';
import { Fragment, useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { useConnection, watchConnection } from '@/api';
import { selectUser, startSession } from '@/features/session';
import { useTranslation } from '@/i18n';
import { watchCrashes } from '@/platform/crashes';
import { store, useAppSelector } from '@/store';
import { AppFrame } from '@/ui';
import { STACK_OPTIONS } from './plain-stack';
import { DriverServices, SignedInServices } from './services';

void SplashScreen.preventAutoHideAsync();
watchCrashes();

/** A route whose guard fails is left for the index, which sends each person to their own start. */
function Routes(): ReactNode {
  const { t } = useTranslation();
  const connection = useConnection();
  const userId = useAppSelector((state) => selectUser(state)?.id);
  const role = useAppSelector((state) => selectUser(state)?.role);
  useEffect(() => watchConnection(), []);
  return (
    <AppFrame trouble={connection === 'online' ? null : t(`common.strip.${connection}`)}>
      {userId && (
        <Fragment key={`${userId} ${role}`}>
          <SignedInServices />
          {role === 'driver' && <DriverServices />}
        </Fragment>
      )}
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="index" />
        <Stack.Protected guard={!userId}>
          <Stack.Screen name="sign-in" />
          <Stack.Screen name="code" />
        </Stack.Protected>
        <Stack.Protected guard={Boolean(userId) && !role}>
          <Stack.Screen name="role" />
        </Stack.Protected>
        <Stack.Protected guard={Boolean(role)}>
          <Stack.Screen name="booking/[id]" />
          <Stack.Screen name="slip/[id]" />
        </Stack.Protected>
        <Stack.Protected guard={role === 'farmer'}>
          <Stack.Screen name="farmer" />
          <Stack.Screen name="machine/[type]" />
          <Stack.Screen name="mark" />
          <Stack.Screen name="quote" />
        </Stack.Protected>
        <Stack.Protected guard={role === 'driver'}>
          <Stack.Screen name="driver" />
          <Stack.Screen name="onboarding" />
          <Stack.Screen name="job/[id]" />
          <Stack.Screen name="settings" />
        </Stack.Protected>
        <Stack.Protected guard={role === 'verifier'}>
          <Stack.Screen name="verifier" />
        </Stack.Protected>
      </Stack>
    </AppFrame>
  );
}

export function RootLayout(): ReactNode {
  const [launch, setLaunch] = useState<'starting' | 'ready' | { error: unknown }>('starting');
  useEffect(() => {
    void startSession()
      .then(
        () => setLaunch('ready'),
        (error: unknown) => setLaunch({ error }),
      )
      .finally(() => SplashScreen.hideAsync());
  }, []);
  if (launch === 'starting') return null;
  // The error boundary offers Retry, which mounts this again.
  if (launch !== 'ready') throw launch.error;
  return (
    <Provider store={store}>
      <Routes />
    </Provider>
  );
}
