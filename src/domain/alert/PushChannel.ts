import type { AppNotification } from './notification';

/** A push transport. The app calls `register` and `onMessage`; the functions call `send`. */
export interface PushChannel {
  /** Replaces this device's subscriptions with `topics`. */
  register(topics: readonly string[]): Promise<void>;
  /** Returns a function that removes `handler`. */
  onMessage(handler: (payload: AppNotification) => void): () => void;
  send(topic: string, payload: AppNotification): Promise<void>;
}
