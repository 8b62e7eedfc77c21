import type { Emitter } from 'mitt';

import type { ConnectionManager } from './connection/connectionManager';
import type { ContactService } from './contacts/contactService';
import type { ServiceEvents } from './context';
import type { DiskSpace } from './diskSpace';
import type { AppLock } from './identity/appLock';
import type { ProfileService } from './identity/profileService';
import type { MediaService } from './media';
import type { MessageService } from './messages';
import type { PairingService } from './pairing/pairingService';
import type { SubscriptionService } from './subscription/subscriptionService';
import type { DeliveryService } from './sync/deliveryService';
import type { RelayReport } from './sync/relayReport';
import type { CorrectedClock } from './time/correctedClock';

export type { RelayReport, ServiceEvents };

/** What the stores can use. It lives as long as one device key. */
export interface Services {
  events: Emitter<ServiceEvents>;
  /** The ID of the device key. A contact names the identity that it uses. */
  deviceId: string;
  clock: Pick<CorrectedClock, 'getTime' | 'schedule'>;
  profile: ProfileService;
  connection: Pick<ConnectionManager, 'getStatus'>;
  delivery: DeliveryService;
  pairing: PairingService;
  contacts: ContactService;
  messages: MessageService;
  media: MediaService;
  subscription: SubscriptionService;
  appLock: AppLock;
  diskSpace: DiskSpace;
  relayData: { fetchReport(): Promise<RelayReport> };
}
