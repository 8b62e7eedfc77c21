import mitt from 'mitt';

import type { IncomingLinks } from '../../src/platform';

export class FakeLinks implements IncomingLinks {
  launchUrl: string | null = null;
  private readonly events = mitt<{ open: string }>();

  getLaunchUrl = async () => this.launchUrl;

  onOpen(listener: (url: string) => void): () => void {
    this.events.on('open', listener);
    return () => this.events.off('open', listener);
  }

  open(url: string): void {
    this.events.emit('open', url);
  }
}
