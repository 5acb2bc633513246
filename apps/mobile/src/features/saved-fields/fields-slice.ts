import { centreOf, unitOf, type LngLat, type MachineType } from '@farm/shared';
import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import type { Draft } from '@/features/draft';
import { registerSlice, useAppSelector } from '@/store';

/** It remembers the farmer's name for the village and their answer about the district. */
export interface SavedField extends Pick<Draft, 'corners' | 'village' | 'region'> {
  id: string;
  name: string;
}

const initialState: SavedField[] = [];

const slice = createSlice({
  name: 'savedFields',
  initialState,
  reducers: {
    fieldSaved: {
      prepare: (field: Omit<SavedField, 'id'>) => ({ payload: { ...field, id: nanoid() } }),
      reducer: (fields, { payload }: PayloadAction<SavedField>) => [payload, ...fields],
    },
    fieldChanged: (fields, { payload }: PayloadAction<Partial<SavedField> & { id: string }>) =>
      fields.map((field) => (field.id === payload.id ? { ...field, ...payload } : field)),
    fieldRemoved: (fields, { payload }: PayloadAction<string>) =>
      fields.filter(({ id }) => id !== payload),
  },
});

const selectFields = registerSlice(slice, { saved: 'person' });

export const { fieldChanged, fieldRemoved, fieldSaved } = slice.actions;

export function useSavedFields(): SavedField[] {
  return useAppSelector(selectFields);
}

/** The saved field that has exactly these corners. */
export function useSavedFieldAt(corners: readonly LngLat[]): SavedField | undefined {
  return useSavedFields().find((field) => field.corners.join() === corners.join());
}

/** The edit that puts a draft on this field. A trolley or a JCB gets its pin in the middle. */
export function onField(
  { corners, village, region }: SavedField,
  machineType: MachineType,
): Partial<Draft> {
  const marks = unitOf(machineType) === 'acre' ? { corners } : { pickup: centreOf(corners) };
  return { machineType, ...marks, village, region };
}
