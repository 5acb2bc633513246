import type { Language } from '@farm/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { registerSlice, type RootState } from '@/store';

const initialState: { chosen: Language | null } = { chosen: null };

const slice = createSlice({
  name: 'language',
  initialState,
  reducers: {
    languageChosen: (_, { payload }: PayloadAction<Language>) => ({ chosen: payload }),
  },
});

const selectSlice = registerSlice(slice, { saved: 'device' });

export const { languageChosen } = slice.actions;

/** Null until the picker has been passed. */
export function selectChosenLanguage(state: RootState): Language | null {
  return selectSlice(state).chosen;
}
