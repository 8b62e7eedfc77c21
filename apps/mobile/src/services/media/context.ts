import type { ServiceContext } from '../context';
import type { Services } from '../index';
import type { FragmentRequests } from './fragmentRequests';
import type { FragmentStore } from './fragmentStore';

export type MediaDependencies = ServiceContext & Pick<Services, 'messages' | 'appLock'>;

export interface MediaContext extends MediaDependencies {
  store: FragmentStore;
  requests: FragmentRequests;
}
