import type { Step } from '@farm/shared';
import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import { holdSignOut } from '@/features/session';
import { registerSlice, type RootState } from '@/store';

export type JobStep =
  | { action: 'set-off' | 'arrive' | 'start' }
  | Extract<Step, { action: 'progress' | 'complete' }>;

export interface QueuedStep {
  id: string;
  /** Who took the step. It is sent under no other sign-in. */
  driverId: string;
  bookingId: string;
  step: JobStep;
}

interface Queue {
  /** Oldest first. */
  steps: QueuedStep[];
  /** Why the server last refused a step. It stays until read, as the phone may be in a pocket. */
  refusal: string | null;
}

const initialState: Queue = { steps: [], refusal: null };

const slice = createSlice({
  name: 'jobQueue',
  initialState,
  reducers: {
    stepQueued: {
      prepare: (queued: Omit<QueuedStep, 'id'>) => ({ payload: { ...queued, id: nanoid() } }),
      reducer(state, { payload }: PayloadAction<QueuedStep>) {
        state.steps.push(payload);
      },
    },
    stepSettled(state, { payload }: PayloadAction<{ id: string; refusal?: string }>) {
      state.steps = state.steps.filter(({ id }) => id !== payload.id);
      state.refusal = payload.refusal ?? state.refusal;
    },
    refusalRead(state) {
      state.refusal = null;
    },
  },
});

export const selectQueue = registerSlice(slice, { saved: 'person' });

export const { stepQueued, stepSettled, refusalRead } = slice.actions;

/** Setting off is a side effect of Navigate, so the driver does not think of it as a step. */
function selectUnsentCount(state: RootState): number {
  return selectQueue(state).steps.filter(({ step }) => step.action !== 'set-off').length;
}

holdSignOut(selectUnsentCount);
