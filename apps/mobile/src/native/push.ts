import type { PushGateway } from '../platform';

/** No push service is connected. docs/release.md describes what a publisher implements here. */
export const push: PushGateway = {
  register: async () => 'unavailable',
  onWake: () => () => {},
};
