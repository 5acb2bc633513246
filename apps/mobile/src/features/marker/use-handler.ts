import { useCallback, useLayoutEffect, useRef } from 'react';

/** An event handler whose identity never changes, so memoised controls sit out a corner tap. */
export function useHandler<Args extends unknown[]>(
  handler: (...args: Args) => unknown,
): (...args: Args) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => void latest.current(...args), []);
}
