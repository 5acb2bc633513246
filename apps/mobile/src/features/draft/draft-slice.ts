import type { NewBooking } from '@farm/shared/contracts';
import { createSlice, current, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { i18n } from '@/i18n';
import { registerSlice, startListening, useAppSelector, type RootState } from '@/store';
import { toast } from '@/ui';
import { edited, EMPTY_DRAFT, haveSameMarks, isMarked, type Draft, type DraftEdit } from './draft';

/** A Book that the server may have received. Sending it again can only give the same booking. */
export interface Attempt {
  key: string;
  request: NewBooking;
  startedAt: number;
}

interface Drafting {
  draft: Draft;
  attempt: Attempt | null;
  /** While `draft` is a copy of a past booking or a saved field, the one that it displaced. */
  setAside?: Draft;
}

const initialState: Drafting = { draft: EMPTY_DRAFT, attempt: null };

function finished({ setAside }: Drafting): Drafting {
  return { draft: setAside ?? EMPTY_DRAFT, attempt: null };
}

const slice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    draftEdited(state, { payload }: PayloadAction<DraftEdit>) {
      if (state.attempt) return;
      const before = current(state.draft);
      state.draft = edited(before, payload);
      // A copy that is marked afresh is the farmer's own work, and the next copy must not replace it.
      const isRoomAside = state.setAside && !isMarked(state.setAside);
      if (isRoomAside && !haveSameMarks(before, state.draft)) delete state.setAside;
    },
    /** The farmer's own marks, which may have been walked, come back once the copy is done with. */
    draftCopied(state, { payload }: PayloadAction<Draft>) {
      if (state.attempt) return;
      const own = state.setAside ?? state.draft;
      state.setAside = haveSameMarks(own, payload) ? EMPTY_DRAFT : own;
      state.draft = payload;
    },
    draftDiscarded: (state) => (state.attempt ? state : finished(current(state))),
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
    attemptBooked: (state) => finished(current(state)),
  },
});

const selectSlice = registerSlice(slice, { saved: 'person' });

export const {
  attemptBooked,
  attemptDropped,
  attemptStarted,
  draftCopied,
  draftDiscarded,
  draftEdited,
} = slice.actions;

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
  matcher: isAnyOf(draftCopied, draftDiscarded, draftEdited),
  effect: (_, { getState }) => {
    if (selectAttempt(getState())) toast.info(i18n.t('quote.unanswered.wait'));
  },
});
