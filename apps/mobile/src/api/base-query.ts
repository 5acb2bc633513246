import { DURATIONS, REFUSAL_STATUS, SECOND } from '@farm/shared';
import {
  fetchBaseQuery,
  type BaseQueryApi,
  type BaseQueryFn,
  type FetchArgs,
  type FetchBaseQueryError,
  type FetchBaseQueryMeta,
} from '@reduxjs/toolkit/query';
import { i18n } from '@/i18n/i18n';
import { serverUrl } from '@/platform/server-url';
import { sessionLost, type RootState } from '@/store/slices';
import { clockCorrected, selectClockOffset } from './clock-slice';
import { reachChanged, selectConnection } from './connection-slice';
import { authHeaders, currentToken } from './credentials';
import { isRefusal, type Failure, type Refusal } from './failure';

const send = fetchBaseQuery({
  baseUrl: serverUrl,
  // Anything else must be JSON, so that a Wi-Fi sign-in page is never taken for a reply.
  responseHandler: async (response) => {
    const text = await response.text();
    if (response.headers.get('content-type')?.startsWith('text/csv')) return text;
    return text ? JSON.parse(text) : null;
  },
  prepareHeaders: (headers) => {
    for (const [name, value] of Object.entries(authHeaders())) headers.set(name, value);
  },
});

/** RTK Query's own time limit goes by an abort's `reason`, which React Native does not carry. */
async function sendInTime(
  args: string | FetchArgs,
  call: BaseQueryApi,
): Promise<Awaited<ReturnType<typeof send>> & { isLate: boolean }> {
  const { timeout = DURATIONS.call, ...request }: FetchArgs =
    typeof args === 'string' ? { url: args } : args;
  const cutOff = new AbortController();
  const timer = setTimeout(() => cutOff.abort(), timeout);
  call.signal.addEventListener('abort', () => cutOff.abort());
  try {
    const reply = await send(request, { ...call, signal: cutOff.signal }, {});
    return { ...reply, isLate: cutOff.signal.aborted };
  } finally {
    clearTimeout(timer);
  }
}

/**
 * The `Date` header is cut to a whole second, and was written at some time during the call. That
 * bounds the offset, which is corrected only when it lies outside those bounds.
 */
function learnTime(response: Response, sentAt: number, { dispatch, getState }: BaseQueryApi): void {
  const written = Date.parse(response.headers.get('date') ?? '');
  const least = written - Date.now();
  const most = written + SECOND - sentAt;
  const offset = selectClockOffset(getState() as RootState);
  if (offset < least || offset > most) dispatch(clockCorrected(least + SECOND / 2));
}

function toFailure(error: FetchBaseQueryError, isOffline: boolean, isLate: boolean): Failure {
  const { status, data } = error;
  // Without a code, the reply came from a proxy or a Wi-Fi sign-in page and not from our server.
  if (typeof status === 'number' && typeof data === 'object' && data !== null && 'code' in data) {
    return { ...(data as Pick<Refusal, 'code' | 'message' | 'params'>), kind: 'refusal', status };
  }
  if (isOffline) return { kind: 'offline' };
  return { kind: isLate ? 'timeout' : 'unreachable' };
}

function signedOut(): Refusal {
  const message = i18n.t('refusals.signed_out');
  const status = REFUSAL_STATUS.signed_out;
  return { kind: 'refusal', status, code: 'signed_out', message, params: {} };
}

export const baseQuery: BaseQueryFn<
  string | FetchArgs,
  unknown,
  Failure,
  object,
  FetchBaseQueryMeta
> = async (args, call) => {
  const token = currentToken();
  const sentAt = Date.now();
  const { data, error, meta, isLate } = await sendInTime(args, call);
  // A late reply must not put one person's data in front of the next.
  if (token !== currentToken()) return { error: signedOut(), meta };

  const connection = selectConnection(call.getState() as RootState);
  const failure = error && toFailure(error, connection === 'offline', isLate);
  if (!failure || failure.kind === 'refusal') {
    if (meta?.response) learnTime(meta.response, sentAt, call);
    if (connection === 'unreachable') call.dispatch(reachChanged(true));
  } else if (failure.kind === 'unreachable') {
    call.dispatch(reachChanged(false));
  }
  if (token && isRefusal(failure, 'signed_out')) call.dispatch(sessionLost());
  return failure ? { error: failure, meta } : { data, meta };
};
