export { flushSavedState, restoreSavedState } from './saved-state';
export { personLeft, registerSlice, roleChanged, sessionLost, type RootState } from './slices';
export { startListening, store, useAppDispatch, useAppSelector, type AppThunk } from './store';
