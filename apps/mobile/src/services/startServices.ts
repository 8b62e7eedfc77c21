import mitt, { type Emitter } from 'mitt';

import type { Services } from '.';
import type { RelayTransport } from '../api/transport';
import type { Identity } from '../crypto/keys';
import type { ChangeSet } from '../db/changeSet';
import type { Platform } from '../platform';
import { TaskScope } from './backgroundTask';
import { startBackgroundSync, handleWake } from './sync/backgroundSync';
import { ConnectionManager } from './connection/connectionManager';
import { createDeliveryService } from './sync/deliveryService';
import { Notifications } from './sync/notifications';
import { createContactService } from './contacts/contactService';
import type { ServiceContext, ServiceEvents } from './context';
import { monitorDiskSpace } from './diskSpace';
import { createAppLock, type AppLock } from './identity/appLock';
import { createProfileService } from './identity/profileService';
import { createMediaService, type MediaService } from './media';
import { createMessageService } from './messages';
import { finishInterruptedViewings } from './messages/reading';
import { createPairingService } from './pairing/pairingService';
import { createSubscriptionService } from './subscription/subscriptionService';
import { Endpoints } from './sync/endpoints';
import { createRelayClientFactory } from './sync/relayClients';
import { fetchRelayReport } from './sync/relayReport';
import { CorrectedClock } from './time/correctedClock';
import { Sweeper } from './time/sweeper';
import { openDatabase } from './withDatabase';

export interface RunningServices {
  services: Services;
  handleWake(): Promise<void>;
  /** Afterwards no service writes to storage or opens a connection. */
  stop(): Promise<void>;
}

/** Opens the database of the device key, `identity`, and starts the services. */
export async function startServices(
  platform: Platform,
  identity: Identity,
  transport?: RelayTransport,
): Promise<RunningServices> {
  const context = await createContext(platform, identity);
  try {
    return await createServices(context, identity, transport);
  } catch (error) {
    context.scope.stop();
    await context.database.close();
    throw error;
  }
}

async function createContext(platform: Platform, identity: Identity): Promise<ServiceContext> {
  const clock = new CorrectedClock(platform.clock);
  const database = await openDatabase(platform, identity, clock);
  const events = mitt<ServiceEvents>();
  const scope = new TaskScope(clock, (error) => events.emit('taskFailed', error));

  // The first listener, so that all the others see the time that passed in the background.
  const updateClock = () => clock.setForeground(platform.appState.getState() === 'active');
  scope.addCleanup(platform.appState.onChange(updateClock));
  updateClock();

  database.events.on('committed', (changes) => emitChangeEvents(events, changes));
  return { platform, database, clock, scope, events };
}

function emitChangeEvents(events: Emitter<ServiceEvents>, changes: ChangeSet): void {
  for (const [contactId, ids] of changes.messageIdsByContact) {
    events.emit('messagesChanged', { contactId, ids: [...ids] });
  }
  if (changes.includesAny(['codeChanged'])) events.emit('invitationsChanged');
  // A Contact includes its message counts.
  const contactIds = new Set([...changes.contactIds, ...changes.messageIdsByContact.keys()]);
  if (contactIds.size > 0) events.emit('contactsChanged', { contactIds: [...contactIds] });
}

async function createServices(
  context: ServiceContext,
  identity: Identity,
  transport?: RelayTransport,
): Promise<RunningServices> {
  const { clock, database, events, scope } = context;
  await finishInterruptedViewings(context);

  const appLock = await createAppLock(context);
  const profile = await createProfileService(context);
  const subscription = await createSubscriptionService(context);
  const messages = createMessageService(context, subscription, appLock);

  const connection = new ConnectionManager(context);
  const delivery = await createDeliveryService(context, connection, appLock);
  const endpoints = new Endpoints(context, identity, {
    connection,
    createRelayClient: createRelayClientFactory(context, transport),
    isChatVisible: messages.isChatVisible,
  });
  await endpoints.start();
  const getHttpClient = (identityId: string) => endpoints.get(identityId).http;
  const notifications = new Notifications(context, endpoints, delivery);
  const sweeper = new Sweeper(context, connection);
  const pairing = createPairingService(context, endpoints);
  const syncServices = { connection, delivery, endpoints, sweeper, notifications };

  const media = createMediaService({ ...context, getHttpClient, messages, appLock });
  await media.start();
  sweeper.start();
  startBackgroundSync(context, syncServices);
  void notifications.update();

  return {
    services: {
      events,
      deviceId: identity.deviceId,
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
      relayData: { fetchReport: () => fetchRelayReport(endpoints) },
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
    pickItems: (source) => runSystemPrompt(() => media.pickItems(source)),
    startRecording: (onLevel) => runSystemPrompt(() => media.startRecording(onLevel)),
  };
}
