import type { NewBooking } from '@farm/shared/contracts';
import { createSlice, current, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { i18n } from '@/i18n';
import { registerSlice, startListening, useAppSelector, type RootState } from '@/store';
import { toast } from '@/ui';
import { edited, EMPTY_DRAFT, type Draft, type DraftEdit } from './draft';

/** A Book that the server may have received. Sending it again can only give the same booking. */
export interface Attempt {
  key: string;
  request: NewBooking;
  startedAt: number;
}

const initialState: { draft: Draft; attempt: Attempt | null } = {
  draft: EMPTY_DRAFT,
  attempt: null,
};

const slice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    draftEdited: (state, { payload }: PayloadAction<DraftEdit>) =>
      state.attempt ? state : { ...state, draft: edited(current(state.draft), payload) },
    draftReplaced: (state, { payload }: PayloadAction<Draft>) =>
      state.attempt ? state : { ...state, draft: payload },
    attemptStarted(state, { payload }: PayloadAction<Attempt>) {
      state.attempt ??= payload;
    },
    /** It is certain that nothing was booked. */
    attemptDropped(state, { payload }: PayloadAction<{ priceChanged: boolean }>) {
      if (payload.priceChanged) {
        state.draft.earlierTotal = state.attempt?.request.expectedTotal ?? null;
      }
      state.attempt = null;
    },
    attemptBooked: () => initialState,
  },
});

const selectSlice = registerSlice(slice, { saved: 'person' });

export const { attemptBooked, attemptDropped, attemptStarted, draftEdited, draftReplaced } =
  slice.actions;

export function selectAttempt(state: RootState): Attempt | null {
  return selectSlice(state).attempt;
}

export function selectDraft(state: RootState): Draft {
  return selectSlice(state).draft;
}

export function useDraft(): Draft {
  return useAppSelector(selectDraft);
}

// Any screen can try to edit, so the reason that nothing changed is given here, once.
startListening({
  matcher: isAnyOf(draftEdited, draftReplaced),
  effect: (_, { getState }) => {
    if (selectAttempt(getState())) toast.info(i18n.t('quote.unanswered.wait'));
  },
});
