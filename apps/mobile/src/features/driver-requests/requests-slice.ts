import type { DriverRequest } from '@farm/shared/contracts';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { registerSlice, type RootState } from '@/store';

export interface HeldRequest {
  request: DriverRequest;
  /** By the phone's clock. A list that was asked for earlier knows nothing of this request. */
  heardAt: number;
  /** Shown as gone for a moment, so that the next card does not jump under the driver's thumb. */
  isGone: boolean;
}

interface Requests {
  /** In the order of arrival. */
  held: HeldRequest[];
  /** The latest to be closed, which a slow list must not bring back. */
  closedIds: string[];
}

const CLOSED_KEPT = 50;

const initialState: Requests = { held: [], closedIds: [] };

function add(state: Requests, request: DriverRequest, heardAt: number): void {
  if (state.closedIds.includes(request.id)) return;
  const known = state.held.find((held) => held.request.id === request.id);
  if (known) known.request = request;
  else state.held.push({ request, heardAt, isGone: false });
}

function close(state: Requests, id: string): void {
  state.closedIds = [...state.closedIds, id].slice(-CLOSED_KEPT);
}

const slice = createSlice({
  name: 'requests',
  initialState,
  reducers: {
    requestCame(state, { payload }: PayloadAction<{ request: DriverRequest; at: number }>) {
      add(state, payload.request, payload.at);
    },
    requestsListed(state, { payload }: PayloadAction<{ list: DriverRequest[]; askedAt: number }>) {
      const { list, askedAt } = payload;
      state.held = state.held.filter(
        ({ request, heardAt, isGone }) =>
          isGone || heardAt > askedAt || list.some(({ id }) => id === request.id),
      );
      for (const request of list) add(state, request, askedAt);
    },
    requestWent(state, { payload: id }: PayloadAction<string>) {
      close(state, id);
      const gone = state.held.find(({ request }) => request.id === id);
      if (gone) gone.isGone = true;
    },
    requestRemoved(state, { payload: id }: PayloadAction<string>) {
      close(state, id);
      state.held = state.held.filter(({ request }) => request.id !== id);
    },
  },
});

const selectSlice = registerSlice(slice);

export const { requestCame, requestsListed, requestWent, requestRemoved } = slice.actions;

export function selectHeldRequests(state: RootState): HeldRequest[] {
  return selectSlice(state).held;
}
