/**
 * React Native's `XMLHttpRequest` and `WebSocket`, reduced to recording the headers that they would
 * pass to the native module. Import this first: axios and Socket.IO read the globals at import.
 */

/** One entry for each request or handshake, in order. */
export const sentHeaders: Record<string, string>[] = [];

afterEach(() => sentHeaders.splice(0));

class XMLHttpRequest {
  status = 200;
  onloadend = () => {};
  private readonly headers = {};

  open() {}
  getAllResponseHeaders = () => '';
  setRequestHeader(name: string, value: string) {
    this.headers[name] = value;
  }
  send() {
    sentHeaders.push(this.headers);
    this.onloadend();
  }
}

class WebSocket {
  constructor(_url: string, _protocols?: string[], options?: { headers?: Record<string, string> }) {
    sentHeaders.push(options?.headers ?? {});
  }
  close() {}
}

Object.assign(globalThis, { XMLHttpRequest, WebSocket });
Object.defineProperty(globalThis, 'navigator', { value: { product: 'ReactNative' } });
