import mitt, { type Emitter } from 'mitt';

import type { Services } from '.';
import { createRelayClient } from '../api/relayClient';
import type { RelayTransport } from '../api/transport';
import { deriveDatabaseKey, signAuthNonce, type Identity } from '../crypto/keys';
import type { ChangeSet } from '../db/changeSet';
import { Database } from '../db/database';
import type { Platform } from '../platform';
import { TaskScope } from './backgroundTask';
import { startBackgroundSync, handleWake } from './sync/backgroundSync';
import { ConnectionManager } from './connection/connectionManager';
import { createDeliveryService } from './sync/deliveryService';
import { Notifications } from './sync/notifications';
import { startPushRegistration } from './sync/pushRegistration';
import { createContactService } from './contacts/contactService';
import type { ServiceContext, ServiceEvents } from './context';
import { monitorDiskSpace } from './diskSpace';
import { createAppLock, type AppLock } from './identity/appLock';
import { createProfileService } from './identity/profileService';
import { Inbox } from './inbox/inbox';
import { createMediaService, type MediaService } from './media';
import { createMessageService } from './messages';
import { finishInterruptedViewings } from './messages/reading';
import { Outbox } from './outbox/outbox';
import { ClaimCollector } from './pairing/claimCollector';
import { createPairingService } from './pairing/pairingService';
import { UnpairQueue } from './pairing/unpairQueue';
import { createSubscriptionService } from './subscription/subscriptionService';
import { Synchronizer } from './sync/synchronizer';
import { correctClock } from './time/correctClock';
import { CorrectedClock } from './time/correctedClock';
import { Sweeper } from './time/sweeper';

export interface RunningServices {
  services: Services;
  handleWake(): Promise<void>;
  /** Afterwards no service writes to storage or opens a connection. */
  stop(): Promise<void>;
}

/** Opens the identity's database and starts its services. */
export async function startServices(
  platform: Platform,
  identity: Identity,
  transport?: RelayTransport,
): Promise<RunningServices> {
  const context = await createContext(platform, identity, transport);
  try {
    return await connectServices(context, identity);
  } catch (error) {
    context.scope.stop();
    await context.database.close();
    throw error;
  }
}

async function createContext(
  platform: Platform,
  identity: Identity,
  transport?: RelayTransport,
): Promise<ServiceContext> {
  const clock = new CorrectedClock(platform.clock);
  const databaseKey = deriveDatabaseKey(identity.privateKey);
  const database = await Database.open(platform.database, databaseKey, clock);
  const events = mitt<ServiceEvents>();
  const scope = new TaskScope(clock, (error) => events.emit('taskFailed', error));

  // The first listener, so that all the others see the time that passed in the background.
  const updateClock = () => clock.setForeground(platform.appState.getState() === 'active');
  scope.addCleanup(platform.appState.onChange(updateClock));
  updateClock();

  database.events.on('committed', (changes) => announceChanges(events, changes));

  const relayClient = createRelayClient({
    platform,
    transport,
    signer: { deviceId: identity.deviceId, signNonce: (nonce) => signAuthNonce(identity, nonce) },
    onServerTime: async (serverTime) => {
      if (!scope.isStopped) await correctClock({ clock, database, events, platform }, serverTime);
    },
  });
  const { deviceId } = identity;
  return { platform, deviceId, database, clock, scope, events, ...relayClient };
}

function announceChanges(events: Emitter<ServiceEvents>, changes: ChangeSet): void {
  for (const [contactId, ids] of changes.messageIdsByContact) {
    events.emit('messagesChanged', { contactId, ids: [...ids] });
  }
  // A Contact includes its message counts.
  const contactIds = new Set([...changes.contactIds, ...changes.messageIdsByContact.keys()]);
  if (contactIds.size > 0) events.emit('contactsChanged', { contactIds: [...contactIds] });
}

async function connectServices(
  context: ServiceContext,
  identity: Identity,
): Promise<RunningServices> {
  const { clock, database, deviceId, events, http, platform, scope } = context;
  await finishInterruptedViewings(context);

  const appLock = await createAppLock(context);
  const profile = await createProfileService(context);
  const subscription = await createSubscriptionService(context);
  const messages = createMessageService(context, subscription, appLock);

  const connection = new ConnectionManager(context);
  const delivery = await createDeliveryService(context, connection, appLock);
  const claimCollector = new ClaimCollector(context, identity);
  const outbox = new Outbox(context, connection, messages.isChatVisible);
  const inbox = new Inbox(context, connection, claimCollector);
  const notifications = new Notifications(context, inbox, delivery);
  const sweeper = new Sweeper(context, connection);
  const unpairQueue = new UnpairQueue(context, claimCollector);
  const synchronizer = new Synchronizer(context, {
    connection,
    inbox,
    claimCollector,
    outbox,
    unpairQueue,
  });
  const pairing = createPairingService(context, identity, {
    connection,
    inbox,
    claimCollector,
    unpairQueue,
    synchronizer,
  });
  const syncServices = { connection, delivery, inbox, synchronizer, sweeper, notifications };

  const media = createMediaService({ database, events, http, platform, scope, messages, appLock });
  await media.start();
  sweeper.start();
  startPushRegistration(context);
  startBackgroundSync(context, syncServices);
  void notifications.update();

  return {
    services: {
      events,
      deviceId,
      clock,
      profile,
      connection,
      delivery,
      pairing,
      contacts: createContactService(context),
      messages,
      media: withSystemPrompts(media, appLock),
      subscription,
      appLock,
      diskSpace: monitorDiskSpace(context),
      relayData: { fetchReport: () => http.getDevice() },
    },
    handleWake: () => handleWake(syncServices),
    async stop() {
      scope.stop();
      await media.stop().finally(() => database.close());
    },
  };
}

/** Picking and recording can open a system picker or a permission dialog. */
function withSystemPrompts(media: MediaService, { runSystemPrompt }: AppLock): MediaService {
  return {
    ...media,
    pickFile: (kind, source) => runSystemPrompt(() => media.pickFile(kind, source)),
    startRecording: (onLevel) => runSystemPrompt(() => media.startRecording(onLevel)),
  };
}
