import { countCharacters, LIMITS, type MachineType } from '@farm/shared';
import type { User } from '@farm/shared/contracts';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalFile } from '@/platform/files';
import { registerSlice } from '@/store';

export const TEXT_LIMITS = {
  name: LIMITS.nameCharacters,
  village: LIMITS.nameCharacters,
  vehicleReg: LIMITS.documentNumberCharacters,
  licenceNo: LIMITS.documentNumberCharacters,
} as const;
export type TextPart = keyof typeof TEXT_LIMITS;
export const TEXT_PARTS = Object.keys(TEXT_LIMITS) as TextPart[];

/** Written the same in every language. Older numbers look different, and are taken too. */
export const USUAL_SHAPES = { vehicleReg: 'MH 01 AA 1234', licenceNo: 'MH01 20110012345' };

export interface Application extends Record<TextPart, string> {
  machineTypes: MachineType[];
  /** Null keeps the file that the server already has. */
  licence: LocalFile | null;
}

/** Only what was changed, on disk: Android may close the app while the camera or picker is open. */
const slice = createSlice({
  name: 'application',
  initialState: {} as Partial<Application>,
  reducers: {
    applicationEdited: (state, { payload }: PayloadAction<Partial<Application>>) => ({
      ...state,
      ...payload,
    }),
    applicationSent: () => ({}),
  },
});

export const selectEdits = registerSlice(slice, { saved: 'person' });

export const { applicationEdited, applicationSent } = slice.actions;

export function applicationOf({ name, driver }: User, edits: Partial<Application>): Application {
  return {
    name: name ?? '',
    village: driver?.village ?? '',
    vehicleReg: driver?.vehicleReg ?? '',
    licenceNo: driver?.licenceNo ?? '',
    machineTypes: driver?.machineTypes ?? [],
    licence: null,
    ...edits,
  };
}

/** The parts that stop it being sent. */
export function faultsIn(application: Application, isFirst: boolean): (keyof Application)[] {
  const faults: (keyof Application)[] = TEXT_PARTS.filter((part) => {
    const length = countCharacters(application[part]);
    return length === 0 || length > TEXT_LIMITS[part];
  });
  if (application.machineTypes.length === 0) faults.push('machineTypes');
  if (isFirst && !application.licence) faults.push('licence');
  return faults;
}
