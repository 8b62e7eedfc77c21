import type { Emitter } from 'mitt';

import type { RelayHttpClient } from '../api/relayHttpClient';
import type { RelaySocket } from '../api/relaySocket';
import type { Database } from '../db/database';
import type { Settings } from '../db/settingsRepository';
import type { ConnectionStatus } from '../model/connection';
import type { DeliveryMode } from '../model/delivery';
import type { Subscription } from '../model/subscription';
import type { Platform } from '../platform';
import type { TaskScope } from './backgroundTask';
import type { CorrectedClock } from './time/correctedClock';

export type ServiceEvents = {
  /** Added, changed (message counts included) or removed. */
  contactsChanged: { contactIds: string[] };
  /** Inserted, updated or deleted. Includes replies whose quote changed, and media progress. */
  messagesChanged: { contactId: string; ids: string[] };
  /** The user's voice message or attachment has been committed for sending. */
  mediaQueued: { contactId: string };
  /** A peer has claimed one of this device's codes, or the invitation with this lookup ID. */
  paired: { contactId: string; code: string };
  /** A claim by this device, whose response had been lost, has created this contact. */
  claimFinished: { contactId: string };
  invitationsChanged: undefined;
  connectionChanged: ConnectionStatus;
  deliveryModeChanged: DeliveryMode;
  /** An identity's connection has pulled its envelopes and sent its outbox. */
  synchronized: undefined;
  subscriptionChanged: Subscription;
  lockChanged: undefined;
  /** The runtime wipes the identity after these two. */
  passcodeFailuresExceeded: undefined;
  duressPasscodeEntered: { passcode: string; successorSettings: Partial<Settings> };
  diskFullChanged: boolean;
  draftsExpired: { contactIds: string[] };
  nicknameChanged: string | null;
  /** The relay has reported its time. `deltaMs` is negative if the clock was fast. */
  clockCorrected: { deltaMs: number };
  /** A background task has failed and will be retried. */
  taskFailed: unknown;
};

/** What all services share. Each service picks the members that it uses. */
export interface ServiceContext {
  platform: Omit<Platform, 'keyStore' | 'database'>;
  database: Database;
  clock: CorrectedClock;
  scope: TaskScope;
  events: Emitter<ServiceEvents>;
}

/**
 * What the services of one identity share. Its `scope` also stops when the identity is deleted. The
 * private key is not here: only pairing and the relay client's signer receive it.
 */
export interface IdentityContext extends ServiceContext {
  /** The identity's device ID. */
  identityId: string;
  http: RelayHttpClient;
  socket: RelaySocket;
}
