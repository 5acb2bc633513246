import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { registerSlice, type RootState } from '@/store/slices';

export type Connection = 'online' | 'offline' | 'unreachable';

const slice = createSlice({
  name: 'connection',
  initialState: { hasNetwork: true, reachesServer: true },
  reducers: {
    networkChanged(state, { payload }: PayloadAction<boolean>) {
      state.hasNetwork = payload;
      state.reachesServer = true;
    },
    reachChanged(state, { payload }: PayloadAction<boolean>) {
      state.reachesServer = payload;
    },
  },
});

// It belongs to the device, so signing out does not reset it. Each launch measures it afresh.
const selectSlice = registerSlice(slice, { saved: 'device' });

export const { networkChanged, reachChanged } = slice.actions;

/** The app may have missed news: it has just reconnected, or come to the foreground. */
export const resumed = createAction('connection/resumed');

export function selectConnection(state: RootState): Connection {
  const { hasNetwork, reachesServer } = selectSlice(state);
  if (!hasNetwork) return 'offline';
  return reachesServer ? 'online' : 'unreachable';
}
