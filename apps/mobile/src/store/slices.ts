import { createAction, type Reducer, type UnknownAction } from '@reduxjs/toolkit';
import type { CombinedState, EndpointDefinitions } from '@reduxjs/toolkit/query';

export interface RootState {
  api: CombinedState<EndpointDefinitions, string, 'api'>;
  [slice: string]: unknown;
}

/**
 * How long a saved slice lasts. `device` outlives everyone, `session` ends with the session or its role, and
 * `person` waits through a lost session until that person signs out or another signs in.
 */
export type Lifetime = 'device' | 'session' | 'person';

const reducers = new Map<string, Reducer>();

/** By slice name. It also lists what is on disk for slices whose code has not loaded yet. */
export const lifetimes = new Map<string, Lifetime>();

/** The server no longer takes our token. */
export const sessionLost = createAction('store/sessionLost');

/** What was fetched for the old role would be misread in the new one. */
export const roleChanged = createAction('store/roleChanged');

/** The person signed out, or another is taking their place. */
export const personLeft = createAction('store/personLeft');

export const stateRestored = createAction<Record<string, unknown>>('store/stateRestored');

/** Adds a slice to the store, and returns the selector of its state. */
export function registerSlice<State>(
  { reducerPath, reducer }: { reducerPath: string; reducer: Reducer<State> },
  { saved }: { saved?: Lifetime } = {},
): (state: RootState) => State {
  reducers.set(reducerPath, reducer);
  if (saved) lifetimes.set(reducerPath, saved);
  const initial = reducer(undefined, { type: 'store/sliceRegistered' });
  return (state) => (reducerPath in state ? (state[reducerPath] as State) : initial);
}

function keepOnly(state: object, kept: readonly (Lifetime | undefined)[]): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(state).filter(([name]) => kept.includes(lifetimes.get(name))),
  );
}

function survivors(state: Record<string, unknown>, action: UnknownAction): Record<string, unknown> {
  if (stateRestored.match(action)) return action.payload;
  if (sessionLost.match(action) || roleChanged.match(action))
    return keepOnly(state, ['device', 'person']);
  if (personLeft.match(action)) return keepOnly(state, ['device']);
  return state;
}

/** Unlike `combineReducers`, this keeps restored state until its slice is registered. */
export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  let next = survivors(state ?? {}, action);
  for (const [name, reducer] of reducers) {
    const slice: unknown = reducer(next[name], action);
    if (slice !== next[name]) next = { ...next, [name]: slice };
  }
  return next as RootState;
}
