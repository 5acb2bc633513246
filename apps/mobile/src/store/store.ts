import {
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { api } from '@/api/api';
import { rootReducer, type RootState } from './slices';

type AppDispatch = ThunkDispatch<RootState, unknown, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, unknown, UnknownAction>;

const listeners = createListenerMiddleware<RootState, AppDispatch>();

export const store = configureStore({
  reducer: rootReducer,
  middleware: (defaults) =>
    // Uploads pass files through actions, and both checks walk the whole state on each action.
    defaults({ serializableCheck: false, immutableCheck: false })
      .prepend(listeners.middleware)
      .concat(api.middleware),
});

export const startListening = listeners.startListening;
export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
