import type { PlaceIndex } from '@farm/places';
import { startTransition, useCallback, useEffect, useState } from 'react';
import { useOnResume } from '@/api';
import { placeIndex } from './place-index';

export type Lookup<Answer> = (index: PlaceIndex) => Promise<Answer>;

interface LookupState<Answer> {
  /** The latest answer, which may be to an earlier lookup. */
  answer: Answer | undefined;
  isCurrent: boolean;
  failed: boolean;
  retry: () => void;
}

/** Runs a memoised lookup. One that failed runs again when the signal comes back. */
export function useLookup<Answer>(lookup: Lookup<Answer> | null): LookupState<Answer> {
  const [last, setLast] = useState<{ lookup: Lookup<Answer>; answer?: Answer; failed?: true }>();
  const isCurrent = last?.lookup === lookup;
  const failed = isCurrent && last.failed === true;

  useEffect(() => {
    if (!lookup || isCurrent) return undefined;
    let wanted = true;
    placeIndex()
      .then(lookup)
      .then(
        // The tap or keystroke that asked is painted first.
        (answer) => wanted && startTransition(() => setLast({ lookup, answer })),
        () => wanted && setLast({ lookup, failed: true }),
      );
    return () => {
      wanted = false;
    };
  }, [lookup, isCurrent]);

  const retry = useCallback(() => setLast((state) => (state?.failed ? undefined : state)), []);
  useOnResume(retry);
  return { answer: lookup ? last?.answer : undefined, isCurrent, failed, retry };
}
