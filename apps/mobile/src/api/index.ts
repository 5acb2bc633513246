export { serverUrl } from '@/platform/server-url';
export { api, useGetConfigQuery } from './api';
export { serverNow, useServerNow } from './clock';
export { probeServer, useConnection, useOnResume, watchConnection } from './connection';
export { resumed, selectConnection } from './connection-slice';
export { currentToken, setToken } from './credentials';
export { asFailure, isRefusal, type Failure } from './failure';
export { pagedBy } from './paging';
