export { flushSavedState, restoreSavedState } from './saved-state';
export { personLeft, registerSlice, sessionLost, type RootState } from './slices';
export { startListening, store, useAppDispatch, useAppSelector, type AppThunk } from './store';
