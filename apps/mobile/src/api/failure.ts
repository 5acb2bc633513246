import type { RefusalCode } from '@farm/shared';

export interface Refusal {
  kind: 'refusal';
  status: number;
  code: RefusalCode;
  /** Written by the server, in the app's language. */
  message: string;
  params: Record<string, unknown>;
}

/** Why a call failed. Only a refusal proves that the server did nothing. */
export type Failure = Refusal | { kind: 'offline' | 'unreachable' | 'timeout' };

function isFailure(error: unknown): error is Failure {
  return typeof error === 'object' && error !== null && 'kind' in error;
}

/** Reads a hook's `error`, or what `unwrap()` threw. */
export function asFailure(error: unknown): Failure {
  return isFailure(error) ? error : { kind: 'unreachable' };
}

export function isRefusal(error: unknown, code?: RefusalCode): error is Refusal {
  return isFailure(error) && error.kind === 'refusal' && (!code || error.code === code);
}
