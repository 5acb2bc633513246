import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { registerSlice, type RootState } from '@/store';

/** The app may not read the position, or the phone cannot find it. */
type LocationTrouble = 'denied' | 'noFix';

const slice = createSlice({
  name: 'duty',
  initialState: { locationTrouble: null as LocationTrouble | null },
  reducers: {
    locationTroubleChanged(state, { payload }: PayloadAction<LocationTrouble | null>) {
      state.locationTrouble = payload;
    },
  },
});

const selectSlice = registerSlice(slice);

export const { locationTroubleChanged } = slice.actions;

export function selectLocationTrouble(state: RootState): LocationTrouble | null {
  return selectSlice(state).locationTrouble;
}
