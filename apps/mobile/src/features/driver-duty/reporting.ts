import { MINUTE, SECOND } from '@farm/shared';
import { resumed } from '@/api';
import { i18n } from '@/i18n';
import { startReportingPosition, stopReportingPosition } from '@/platform/background-location';
import { askLocationPermission, getLocationPermission } from '@/platform/location';
import { startListening, store } from '@/store';
import { locationTroubleChanged } from './duty-slice';
import { goOffline, selectIsOnline } from './online';
import { sendPosition } from './ping';

/** Half of the time after which the server stops matching a silent driver. */
const SILENT_FOR = MINUTE;
const CHECK_EVERY = 15 * SECOND;

/** Sends the driver's position until the returned function is called, and says when it cannot. */
export function keepReporting(): () => void {
  let stage: 'waiting' | 'starting' | 'running' | 'stopped' = 'waiting';
  let heardAt = Date.now();
  const isSilent = (): boolean => Date.now() - heardAt > SILENT_FOR;
  const isStopped = (): boolean => stage === 'stopped';

  const launch = async (mayAsk: boolean): Promise<boolean> => {
    let permission = await getLocationPermission();
    if (permission === 'undetermined' && mayAsk) permission = await askLocationPermission();
    if (isStopped()) return false;
    if (permission !== 'granted') {
      store.dispatch(locationTroubleChanged('denied'));
      if (selectIsOnline(store.getState())) await store.dispatch(goOffline());
      return false;
    }
    const notice = { title: i18n.t('driver.service.title'), body: i18n.t('driver.service.body') };
    await startReportingPosition(notice, (position) => {
      heardAt = Date.now();
      store.dispatch(locationTroubleChanged(null));
      return sendPosition(position);
    });
    return true;
  };

  const start = async (mayAsk: boolean): Promise<void> => {
    stage = 'starting';
    // Android refuses to start the service from the background. The next return tries again.
    const isRunning = await launch(mayAsk).catch(() => false);
    if (!isStopped()) stage = isRunning ? 'running' : 'waiting';
  };

  // A service that started with the phone's location switched off never reports, so it is restarted.
  const stopListening = startListening({
    actionCreator: resumed,
    effect: async () => {
      if (stage === 'waiting' || (stage === 'running' && isSilent())) await start(false);
    },
  });
  const watchdog = setInterval(() => {
    if (stage === 'running' && isSilent()) store.dispatch(locationTroubleChanged('noFix'));
  }, CHECK_EVERY);
  void start(true);

  return () => {
    if (stage === 'running') store.dispatch(locationTroubleChanged(null));
    stage = 'stopped';
    stopListening();
    clearInterval(watchdog);
    void stopReportingPosition();
  };
}
