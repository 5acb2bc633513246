import type { Notice } from '@/platform/notifications';

export type PushMessage = Notice;

/** How news reaches a person who is not looking. A vendor's service would be another of these. */
export interface PushChannel {
  register(): Promise<void>;
  /** Returns how to stop listening. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  unregister(): Promise<void>;
}
