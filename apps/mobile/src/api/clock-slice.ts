import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { registerSlice, type RootState } from '@/store/slices';

const slice = createSlice({
  name: 'clock',
  initialState: { offset: 0 },
  reducers: {
    clockCorrected(state, { payload }: PayloadAction<number>) {
      state.offset = payload;
    },
  },
});

const selectSlice = registerSlice(slice, { saved: 'device' });

export const { clockCorrected } = slice.actions;

/** Milliseconds by which the server's clock is ahead of the phone's. */
export function selectClockOffset(state: RootState): number {
  return selectSlice(state).offset;
}
