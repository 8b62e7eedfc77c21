import { signPurge, type Identity } from '../../crypto/keys';
import { listKeptEnvelopeIds } from '../../db/deletionRequestRepository';
import { listAliases } from '../../db/identityRepository';
import type { WipeRemnant } from '../../model/wipe';
import type { Platform } from '../../platform';
import { yieldToUi } from '../backgroundTask';
import {
  parsePreference,
  PREFERENCE_KEYS,
  readPreference,
  removePreferences,
  writePreference,
  type PendingPurge,
  type Preference,
  type PreferenceKey,
} from '../preferences';
import { withDatabase } from '../withDatabase';
import { KEPT_BY_DURESS_WIPE } from './duress';
import { callKeyStore } from './keyStoreAccess';
import type { PurgeQueue } from './purgeQueue';

export type PendingWipe = Preference<'pendingWipe'>;

/** PurgeQueue removes `pendingPurges`, and `finishWipe` removes `pendingWipe`. */
const PREFERENCES_KEPT_BY_ANY_WIPE: PreferenceKey[] = ['trial', 'pendingPurges', 'pendingWipe'];

export interface WipeContext {
  platform: Platform;
  purgeQueue: PurgeQueue;
  reportError(error: unknown): void;
}

interface WipeStep {
  /** What stays if the step fails. Null if that is nothing of the user's. */
  remnant: WipeRemnant | null;
  run(): Promise<void>;
}

/**
 * After this write, the next start finishes the wipe if this process does not. A duress wipe is
 * recorded in the keystore, because the preferences' free pages would keep its passcode's hash. If
 * that fails, it is recorded as an ordinary wipe.
 */
export async function savePendingWipe(platform: Platform, wipe: PendingWipe): Promise<void> {
  const { successorSettings, ...ordinaryWipe } = wipe;
  const saveOrdinaryWipe = () => writePreference(platform.preferences, 'pendingWipe', ordinaryWipe);
  if (!successorSettings) return saveOrdinaryWipe();
  const json = JSON.stringify(wipe);
  await callKeyStore(platform, (store) => store.writeSuccessor(json)).catch(saveOrdinaryWipe);
}

export async function readPendingWipe(platform: Platform): Promise<PendingWipe | null> {
  const ordinaryWipe = await readPreference(platform.preferences, 'pendingWipe');
  if (ordinaryWipe) return ordinaryWipe;
  if (await readPreference(platform.preferences, 'isWiping')) return {};
  const json = await callKeyStore(platform, (store) => store.readSuccessor());
  return parsePreference('pendingWipe', json);
}

export async function finishWipe(platform: Platform): Promise<void> {
  await callKeyStore(platform, (store) => store.deleteSuccessor());
  await removePreferences(platform.preferences, ['pendingWipe']);
}

/**
 * Erases all that it can, queues the relay's purge, and resolves to what remains. It never rejects,
 * and it can be repeated.
 */
export async function eraseIdentity(
  context: WipeContext,
  wipe: PendingWipe,
  identity: Identity | null,
): Promise<WipeRemnant[]> {
  const { platform, purgeQueue, reportError } = context;
  const purges = identity ? await signPurges(context, identity, wipe) : [];

  const failedSteps = await runSteps(context, listSteps(context, wipe, purges));
  // A step that needs free space can succeed now that the others have freed some.
  const remnants = (await runSteps(context, failedSteps)).flatMap(({ remnant }) => remnant ?? []);
  purgeQueue.requestSend();

  if (identity && remnants.includes('key')) {
    // The next attempt signs the purge again, and then has no database to read these from.
    const keepEnvelopeIds = purges[0]?.keepEnvelopeIds;
    await savePendingWipe(platform, { ...wipe, keepEnvelopeIds }).catch(reportError);
  }
  return [...new Set(remnants)];
}

/** One for each identity. The device key's is first, and is signed even without the database. */
async function signPurges(
  { platform, reportError }: WipeContext,
  identity: Identity,
  wipe: PendingWipe,
): Promise<PendingPurge[]> {
  try {
    if (await platform.database.exists()) {
      return await withDatabase(platform, identity, (database) =>
        database.read(async (reader) => {
          const purges: PendingPurge[] = [];
          for (const signer of [identity, ...(await listAliases(reader))]) {
            if (purges.length > 0) await yieldToUi(platform.appState);
            const keepEnvelopeIds = await listKeptEnvelopeIds(reader, signer.deviceId);
            purges.push({ ...signPurge(signer), keepEnvelopeIds });
          }
          return purges;
        }),
      );
    }
  } catch (error) {
    reportError(error);
  }
  return [{ ...signPurge(identity), keepEnvelopeIds: wipe.keepEnvelopeIds }];
}

function listSteps(
  { platform, purgeQueue }: WipeContext,
  wipe: PendingWipe,
  purges: PendingPurge[],
): WipeStep[] {
  const { authenticator, biometrics, database, files, notifier, preferences } = platform;
  const keptKeys = PREFERENCES_KEPT_BY_ANY_WIPE.concat(
    wipe.successorSettings ? KEPT_BY_DURESS_WIPE.preferences : [],
  );
  const erasedKeys = PREFERENCE_KEYS.filter((key) => !keptKeys.includes(key));
  return [
    { remnant: null, run: () => purgeQueue.add(purges) },
    { remnant: 'database', run: () => database.delete() },
    { remnant: 'files', run: () => files.deletePath(files.mediaDirectory) },
    { remnant: 'files', run: () => files.deleteTemporaryFiles() },
    ...erasedKeys.map((key): WipeStep => ({
      remnant: 'preferences',
      run: () => preferences.removeItem(key),
    })),
    { remnant: null, run: () => notifier.cancelAll() },
    { remnant: 'key', run: () => callKeyStore(platform, (store) => store.deletePrivateKey()) },
    { remnant: null, run: () => callKeyStore(platform, () => authenticator.unenroll()) },
    { remnant: null, run: () => callKeyStore(platform, () => biometrics.unenroll()) },
  ];
}

/** Runs every step, and resolves to those that failed. */
async function runSteps({ reportError }: WipeContext, steps: WipeStep[]): Promise<WipeStep[]> {
  const failedSteps: WipeStep[] = [];
  for (const step of steps) {
    await step.run().catch((error) => {
      reportError(error);
      failedSteps.push(step);
    });
  }
  return failedSteps;
}
