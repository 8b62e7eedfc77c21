/** The kinds of data that a wipe can fail to erase. */
export type WipeRemnant = 'key' | 'database' | 'files' | 'preferences';

/** The relay refuses a purge that names more envelopes. */
export const MAX_KEPT_ENVELOPES = 1000;

/** What a wipe would do to the deletion requests that no peer has confirmed. */
export interface DeletionRequestCounts {
  /** These stay on the relay. */
  keptCount: number;
  /** These would never reach their peer. */
  lostCount: number;
}
