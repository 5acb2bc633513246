import { createContext, use } from 'react';
import type { Viewport } from './camera';

export const ViewportContext = createContext<Viewport | null>(null);

/** What the map showed when it last came to rest. For the children of a `MapCanvas`. */
export function useViewport(): Viewport {
  const viewport = use(ViewportContext);
  if (!viewport) throw new Error('useViewport needs a MapCanvas above it.');
  return viewport;
}
