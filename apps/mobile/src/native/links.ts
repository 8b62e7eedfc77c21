import { Linking } from 'react-native';
import type { IncomingLinks } from '../platform';

export const links: IncomingLinks = {
  getLaunchUrl: async () => (await Linking.getInitialURL()) ?? null,
  onOpen(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
