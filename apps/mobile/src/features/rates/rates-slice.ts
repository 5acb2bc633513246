import type { MachineType, Tariff } from '@farm/shared';
import type { Rate } from '@farm/shared/contracts';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { registerSlice } from '@/store';

interface LocalRate extends Tariff {
  isSample: boolean;
}

export interface DistrictRates {
  /** When the server last gave these, by its own clock. */
  checkedAt: number;
  byMachine: Partial<Record<MachineType, LocalRate>>;
}

/** By region. A district that is missing has never been fetched. */
export type KnownRates = Partial<Record<string, DistrictRates>>;

interface Reply {
  region: string;
  rates: readonly Rate[];
  at: number;
}

interface Correction {
  region: string;
  machineType: MachineType;
  /** Null when the rate has been withdrawn. */
  tariff: Tariff | null;
  at: number;
}

const initialState: KnownRates = {};

const slice = createSlice({
  name: 'rates',
  initialState,
  reducers: {
    ratesReceived(state, { payload: { region, rates, at } }: PayloadAction<Reply>) {
      const byMachine: DistrictRates['byMachine'] = {};
      for (const { machineType, pricePerUnit, minCharge, isSample } of rates) {
        byMachine[machineType] = { pricePerUnit, minCharge, isSample };
      }
      state[region] = { checkedAt: at, byMachine };
    },
    /** A refused Book carries the present rate, so the new total needs no second call. */
    rateCorrected(state, { payload }: PayloadAction<Correction>) {
      const { region, machineType, tariff, at } = payload;
      const district = state[region];
      const rate = tariff ? { ...tariff, isSample: false } : undefined;
      if (district) district.byMachine[machineType] = rate;
      else state[region] = { checkedAt: at, byMachine: { [machineType]: rate } };
    },
  },
});

export const selectKnownRates = registerSlice(slice, { saved: 'session' });
export const { rateCorrected, ratesReceived } = slice.actions;
