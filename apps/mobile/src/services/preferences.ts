import { APPEARANCES } from '../model/appearance';
import { z } from '../model/zod';
import type { PreferenceStore } from '../platform';

const SCHEMAS = {
  nickname: z.string().nullable(),
  appearance: z.enum(APPEARANCES),
  billingStatus: z.object({
    active: z.boolean(),
    productId: z.string().nullable(),
    expiresAt: z.number().nullable(),
    hasSubscribed: z.boolean().optional(),
  }),
  /** `endsAt` counts only if `isVerified`, which says that it derives from the relay's time. */
  trial: z.object({ endsAt: z.number(), isVerified: z.boolean() }),
  pendingPurges: z.array(
    z.object({ deviceId: z.string(), signingKey: z.string(), signature: z.string() }),
  ),
  isWiping: z.boolean(),
};

export type PreferenceKey = keyof typeof SCHEMAS;
export type Preference<Key extends PreferenceKey> = z.infer<(typeof SCHEMAS)[Key]>;

/** Resolves to null if the value is missing or malformed. */
export async function readPreference<Key extends PreferenceKey>(
  store: PreferenceStore,
  key: Key,
): Promise<Preference<Key> | null> {
  const json = await store.getItem(key);
  try {
    return json === null ? null : (SCHEMAS[key].parse(JSON.parse(json)) as Preference<Key>);
  } catch {
    return null;
  }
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
