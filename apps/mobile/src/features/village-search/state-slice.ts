import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { registerSlice, type RootState } from '@/store';

const initialState: { stateKey: string | null } = { stateKey: null };

const slice = createSlice({
  name: 'villageSearch',
  initialState,
  reducers: {
    stateChosen: (_, { payload }: PayloadAction<string>) => ({ stateKey: payload }),
  },
});

const selectSlice = registerSlice(slice, { saved: 'person' });

export const { stateChosen } = slice.actions;

/** The state to search in when there is no location, once it has been asked for. */
export function selectChosenState(state: RootState): string | null {
  return selectSlice(state).stateKey;
}
