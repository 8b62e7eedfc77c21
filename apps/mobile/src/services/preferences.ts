import { APPEARANCES } from '../model/appearance';
import { LANGUAGE_CHOICES } from '../model/language';
import { z } from '../model/zod';
import type { PreferenceStore } from '../platform';

const PENDING_PURGE = z.object({
  deviceId: z.string(),
  signingKey: z.string(),
  signature: z.string(),
  keepEnvelopeIds: z.array(z.string()).optional(),
});

const SCHEMAS = {
  appearance: z.enum(APPEARANCES),
  language: z.enum(LANGUAGE_CHOICES),
  billingStatus: z.object({
    active: z.boolean(),
    productId: z.string().nullable(),
    expiresAt: z.number().nullable(),
    hasSubscribed: z.boolean().optional(),
  }),
  /** `endsAt` counts only if `isVerified`, which says that it derives from the relay's time. */
  trial: z.object({ endsAt: z.number(), isVerified: z.boolean() }),
  /** A wipe has begun and not finished. */
  pendingWipe: z.object({
    keepEnvelopeIds: z.array(z.string()).optional(),
    /** The settings of the identity that a duress wipe creates. Only the keystore holds them. */
    successorSettings: z.record(z.string(), z.unknown()).optional(),
  }),

  // Version 1 of the preferences wrote these. They are only read, to be moved.
  /** Moves to the database. */
  nickname: z.string().nullable(),
  /** Moves to the keystore, in the same format. */
  pendingPurges: z.array(PENDING_PURGE),
  /** Counts as `pendingWipe`. */
  isWiping: z.boolean(),
};

export type PreferenceKey = keyof typeof SCHEMAS;
export type Preference<Key extends PreferenceKey> = z.infer<(typeof SCHEMAS)[Key]>;
export type PendingPurge = z.infer<typeof PENDING_PURGE>;

export const PREFERENCE_KEYS = Object.keys(SCHEMAS) as PreferenceKey[];

/** Returns null if the value is missing or malformed. */
export function parsePreference<Key extends PreferenceKey>(
  key: Key,
  json: string | null,
): Preference<Key> | null {
  try {
    return json === null ? null : (SCHEMAS[key].parse(JSON.parse(json)) as Preference<Key>);
  } catch {
    return null;
  }
}

export async function readPreference<Key extends PreferenceKey>(
  store: PreferenceStore,
  key: Key,
): Promise<Preference<Key> | null> {
  return parsePreference(key, await store.getItem(key));
}

export function writePreference<Key extends PreferenceKey>(
  store: PreferenceStore,
  key: Key,
  value: Preference<Key>,
): Promise<void> {
  return store.setItem(key, JSON.stringify(value));
}

export async function removePreferences(
  store: PreferenceStore,
  keys: PreferenceKey[],
): Promise<void> {
  for (const key of keys) await store.removeItem(key);
}
