import { LANGUAGE_DETAILS, SECOND } from '@farm/shared';
import type { SignedIn } from '@farm/shared/contracts';
import { isAnyOf } from '@reduxjs/toolkit';
import { api, currentToken, setToken } from '@/api';
import { selectChosenLanguage } from '@/features/language/language-slice';
import { showLanguage } from '@/i18n';
import { deviceLanguage } from '@/platform/device-language';
import { discardAllFiles } from '@/platform/files';
import { readToken, writeToken } from '@/platform/token-storage';
import {
  flushSavedState,
  personLeft,
  restoreSavedState,
  roleChanged,
  sessionLost,
  startListening,
  store,
  type AppThunk,
} from '@/store';
import { loadScript } from '@/ui';
import { accountApi } from './account-api';
import { selectSession, selectUser, signedIn, userChanged } from './session-slice';

/** A weak signal must not keep someone signed in on a phone that they are handing over. */
const REVOKE_WAIT = 3 * SECOND;

startListening({
  matcher: isAnyOf(sessionLost, personLeft),
  effect: async (_, { dispatch }) => {
    setToken(null);
    dispatch(api.util.resetApiState());
    await writeToken(null);
    discardAllFiles();
  },
});

startListening({
  predicate: (action, state, before) =>
    userChanged.match(action) && selectUser(state)?.role !== selectUser(before)?.role,
  effect: (_, { dispatch }) => {
    dispatch(roleChanged());
    dispatch(api.util.resetApiState());
  },
});

// Erasure ends the session, and the person will not be back for their fields and drafts.
startListening({
  actionCreator: sessionLost,
  effect: (_, { dispatch, getOriginalState }) => {
    if (selectUser(getOriginalState())?.deletionRequestedAt) dispatch(personLeft());
  },
});

/** Reads what the phone has kept: the saved state, the token and the language. It needs no network. */
export async function restoreSession(): Promise<void> {
  // Android can lose the key that protects the token. The person then signs in again.
  const [token] = await Promise.all([readToken().catch(() => null), restoreSavedState()]);
  setToken(token);
  // Half a session is none: an iPhone's keychain outlives the app's other data.
  if (Boolean(token) !== Boolean(selectUser(store.getState()))) store.dispatch(sessionLost());

  const language = selectChosenLanguage(store.getState()) ?? deviceLanguage();
  void loadScript(LANGUAGE_DETAILS[language].script);
  await showLanguage(language);
}

let started: Promise<void> | null = null;

/** Restores the session once, for the screens and for a background task alike. */
export function startSession(): Promise<void> {
  started ??= restoreSession().catch((error: unknown) => {
    started = null;
    throw error;
  });
  return started;
}

export function signIn({ token, user }: SignedIn): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { ownerId } = selectSession(getState());
    if (ownerId !== null && ownerId !== user.id) {
      dispatch(personLeft());
      // The last person's unsent steps must be off the disk before this token is on it.
      await flushSavedState();
    }
    // If the keychain fails, the session still works until the app is closed.
    await writeToken(token).catch(() => undefined);
    setToken(token);
    dispatch(signedIn(user));
  };
}

/** Leaves nothing of the person on the phone, whether or not the server can be told. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (currentToken()) {
      const revoking = dispatch(accountApi.endpoints.revokeSession.initiate());
      const giveUp = setTimeout(() => revoking.abort(), REVOKE_WAIT);
      await revoking;
      clearTimeout(giveUp);
    }
    dispatch(personLeft());
    await flushSavedState();
  };
}
