import type { DriverProfile, User } from '@farm/shared/contracts';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { registerSlice, sessionLost, useAppSelector, type RootState } from '@/store';

interface Session {
  user: User | null;
  /** Whose data is on this phone. It outlasts a lost session, as that data does. */
  ownerId: string | null;
}

const initialState: Session = { user: null, ownerId: null };

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_, { payload }: PayloadAction<User>) => ({ user: payload, ownerId: payload.id }),
    userChanged(state, { payload }: PayloadAction<User>) {
      if (state.user?.id === payload.id) state.user = payload;
    },
    driverChanged(state, { payload }: PayloadAction<DriverProfile>) {
      if (state.user?.id === payload.userId) state.user.driver = payload;
    },
  },
  extraReducers: (on) =>
    on.addCase(sessionLost, (state) => {
      state.user = null;
    }),
});

export const selectSession = registerSlice(slice, { saved: 'person' });

export const { signedIn, userChanged, driverChanged } = slice.actions;

export function selectUser(state: RootState): User | null {
  return selectSession(state).user;
}

/** Someone was signed in here until the server ended their session. */
export function selectSessionWasLost(state: RootState): boolean {
  const { user, ownerId } = selectSession(state);
  return !user && ownerId !== null;
}

export function useUser(): User | null {
  return useAppSelector(selectUser);
}
