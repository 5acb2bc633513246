import { useDeferredValue, type ReactNode } from 'react';

/** Drawn once the rest of a new screen is showing. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
