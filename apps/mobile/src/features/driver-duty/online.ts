import type { OnlineChange } from '@farm/shared/contracts';
import { isRefusal } from '@/api';
import { driverChanged, refreshUser, selectUser } from '@/features/session';
import { i18n, words } from '@/i18n';
import { askLocationPermission, getFix } from '@/platform/location';
import type { AppThunk, RootState } from '@/store';
import { toast } from '@/ui';
import { sendOnline } from './duty-api';
import { locationTroubleChanged } from './duty-slice';

export function selectIsOnline(state: RootState): boolean {
  return selectUser(state)?.driver?.online ?? false;
}

function selectBar(
  state: RootState,
): 'deletion_requested' | 'verification_pending' | 'verification_rejected' | null {
  const user = selectUser(state);
  if (user?.deletionRequestedAt) return 'deletion_requested';
  const status = user?.driver?.verifyStatus ?? 'pending';
  return status === 'approved' ? null : `verification_${status}`;
}

function change(body: OnlineChange): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { data, error } = await dispatch(sendOnline.initiate(body, { track: false }));
    if (data) dispatch(driverChanged(data));
    else toast.error(words.failure(error));
    if (isRefusal(error)) await dispatch(refreshUser());
  };
}

/** Nobody is asked for their location until it could be of use. */
export function goOnline(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // The verifier may have decided a moment ago.
    if (selectBar(getState())) await dispatch(refreshUser());
    const bar = selectBar(getState());
    if (bar) return toast.error(i18n.t(`refusals.${bar}`));

    const isAllowed = (await askLocationPermission()) === 'granted';
    const fix = isAllowed ? await getFix() : null;
    if (!fix) return void dispatch(locationTroubleChanged(isAllowed ? 'noFix' : 'denied'));
    dispatch(locationTroubleChanged(null));
    const [lng, lat] = fix.position;
    return dispatch(change({ online: true, lat, lng }));
  };
}

export function goOffline(): AppThunk<Promise<void>> {
  return change({ online: false });
}
