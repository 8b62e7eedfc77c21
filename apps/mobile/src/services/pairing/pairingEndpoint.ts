import type { RelayHttpClient } from '../../api/relayHttpClient';
import type { Identity } from '../../crypto/keys';
import type { ClaimCollector } from './claimCollector';
import type { ClaimSender } from './claimSender';
import type { UnpairQueue } from './unpairQueue';

/** The part of an identity's `Endpoint` that pairing uses. */
export interface PairingEndpoint {
  identity: Identity;
  http: RelayHttpClient;
  claimCollector: ClaimCollector;
  claimSender: ClaimSender;
  unpairQueue: UnpairQueue;
  synchronizer: { flush(): Promise<boolean> };
  pushRegistration: { renew(): void };
  ensureConnected(): Promise<boolean>;
}

/** The part of `Endpoints` that pairing uses. */
export interface PairingEndpoints {
  deviceKeyId: string;
  get(identityId: string): PairingEndpoint;
  withNewAlias<Result>(step: (endpoint: PairingEndpoint) => Promise<Result>): Promise<Result>;
}
