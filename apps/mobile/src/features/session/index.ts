export {
  refreshUser,
  useChangeMeMutation,
  useGetMeQuery,
  useRequestCodeMutation,
  useRequestDeletionMutation,
  useVerifyCodeMutation,
} from './account-api';
export { signIn, signOut, startSession } from './lifecycle';
export {
  driverChanged,
  selectSessionWasLost,
  selectUser,
  userChanged,
  useUser,
} from './session-slice';
export { holdSignOut, selectUnsentSteps } from './unsent-steps';
