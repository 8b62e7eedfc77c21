import type { RelayHttpClient } from '../../api/relayHttpClient';
import type { ServiceContext } from '../context';
import type { AppLock } from '../identity/appLock';
import type { MessageService } from '../messages';
import type { FragmentRequests } from './fragmentRequests';
import type { FragmentStore } from './fragmentStore';

export interface MediaDependencies extends Pick<
  ServiceContext,
  'database' | 'events' | 'platform' | 'scope'
> {
  getHttpClient(identityId: string): RelayHttpClient;
  messages: MessageService;
  appLock: Pick<AppLock, 'isLocked'>;
}

export interface MediaContext extends MediaDependencies {
  store: FragmentStore;
  requests: FragmentRequests;
}
