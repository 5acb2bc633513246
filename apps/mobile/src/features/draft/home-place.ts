import type { Place } from '@farm/places';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { registerSlice, useAppSelector } from '@/store';

/** Where a new draft starts, and whose rates Home shows. The field alone decides the price. */
export interface HomePlace extends Place {
  /** Picked by name, so the phone's position does not replace it. */
  isChosen: boolean;
}

const slice = createSlice({
  name: 'homePlace',
  initialState: null as HomePlace | null,
  reducers: {
    homePlaceChosen: (_, { payload }: PayloadAction<Place>) => ({ ...payload, isChosen: true }),
    homePlaceSensed: (_, { payload }: PayloadAction<Place>) => ({ ...payload, isChosen: false }),
  },
});

export const selectHomePlace = registerSlice(slice, { saved: 'session' });
export const { homePlaceChosen, homePlaceSensed } = slice.actions;

export function useHomePlace(): HomePlace | null {
  return useAppSelector(selectHomePlace);
}
