import { randomUUID } from 'node:crypto';

import { createTestClient, pairClients } from '../../test/relay/createTestClient';
import { InMemoryRelay } from '../../test/relay/inMemoryRelay';
import { NO_LATENCY } from '../../test/relay/latency';
import { MINUTE_MS } from '../model/timer';
import { timeoutClock } from '../native/timeoutClock';
import { REQUEST_TIMEOUT_MS } from './httpRequester';
import { FRAGMENT_TIMEOUT_MS } from './relayHttpClient';

let relay;
let client;

beforeEach(() => {
  jest.useFakeTimers();
  relay = new InMemoryRelay(timeoutClock);
  client = createTestClient({ transport: relay.createTransport(NO_LATENCY) });
});

afterEach(() => jest.useRealTimers());

function countRequests(operation) {
  return relay.requests.filter((request) => request.operation === operation).length;
}

/** A client whose every request but the nonce gets `response`. */
function createClientWithResponse(response) {
  const transport = relay.createTransport(NO_LATENCY);
  const sendRequest = async (request) =>
    request.path === '/auth/nonce' ? transport.sendRequest(request) : response;
  return createTestClient({ transport: { ...transport, sendRequest } });
}

describe('authentication', () => {
  it('reuses one nonce for consecutive and concurrent requests', async () => {
    await Promise.all([client.http.getDevice(), client.http.getDevice()]);
    await client.http.getDevice();

    expect(countRequests('POST /auth/nonce')).toBe(1);
  });

  it('replaces the nonce before it expires', async () => {
    await client.http.getDevice();
    jest.advanceTimersByTime(5 * MINUTE_MS - 1);

    await client.http.getDevice();

    expect(countRequests('POST /auth/nonce')).toBe(2);
  });

  it('retries with a new nonce after a 401', async () => {
    relay.injectFault({ operation: 'GET /device', effect: 'refuse', code: 'nonce_expired' });

    await client.http.getDevice();

    expect(countRequests('POST /auth/nonce')).toBe(2);
  });

  it('retries only once', async () => {
    const code = 'unauthenticated';
    relay.injectFault({ operation: 'GET /device', effect: 'refuse', code, count: Infinity });

    await expect(client.http.getDevice()).rejects.toMatchObject({ code });
    expect(countRequests('GET /device')).toBe(2);
  });

  it('recovers from a failed nonce request', async () => {
    relay.injectFault({ operation: 'POST /auth/nonce', effect: 'disconnect' });
    await expect(client.http.getDevice()).rejects.toMatchObject({ code: 'network' });

    await expect(client.http.getDevice()).resolves.toHaveProperty('connections');
  });
});

describe('network failures', () => {
  it('sends nothing without a network', async () => {
    client.network.setConnected(false);

    await expect(client.http.getDevice()).rejects.toMatchObject({ code: 'network' });
    expect(relay.requests).toEqual([]);
  });

  it('times out a stalled request', async () => {
    relay.injectFault({ operation: 'GET /device', effect: 'stall' });

    const failure = client.http.getDevice().catch((error) => error);
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await failure).toMatchObject({ code: 'network' });
  });

  it('leaves no timer after a response', async () => {
    await client.http.getDevice();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('a fragment download', () => {
  const download = { mediaId: randomUUID(), index: 0 };

  it('gets a longer timeout than other requests', async () => {
    relay.injectFault({ operation: 'GET /media/:id/:index', effect: 'stall' });
    const onFailure = jest.fn();
    client.http.downloadFragment(download).catch(onFailure);

    await jest.advanceTimersByTimeAsync(FRAGMENT_TIMEOUT_MS - 1);
    expect(onFailure).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ code: 'network' }));
  });

  it('stops when its signal fires', async () => {
    relay.injectFault({ operation: 'GET /media/:id/:index', effect: 'stall' });
    const controller = new AbortController();
    const request = client.http.downloadFragment({ ...download, signal: controller.signal });
    await jest.advanceTimersByTimeAsync(0);

    controller.abort();

    await expect(request).rejects.toMatchObject({ code: 'aborted' });
  });

  it('is not sent if its signal has already fired', async () => {
    const controller = new AbortController();
    controller.abort();

    const request = client.http.downloadFragment({ ...download, signal: controller.signal });

    await expect(request).rejects.toMatchObject({ code: 'aborted' });
    expect(countRequests('GET /media/:id/:index')).toBe(0);
  });

  it('returns bytes even if they look like an error body', async () => {
    const sender = createTestClient({ transport: relay.createTransport(NO_LATENCY) });
    await pairClients(sender, client);
    const bytes = new TextEncoder().encode('{"code":"media_not_found","message":""}');
    await sender.uploadBytes({ ...download, to: client.deviceId }, bytes);

    expect(await client.http.downloadFragment(download)).toEqual(bytes);
  });
});

describe('an untrusted response', () => {
  const peer = { deviceId: 'a'.repeat(64), publicKey: 'AAAA', signingKey: 'AAAA', nickname: null };
  const claim = { ...peer, prekeyBundle: 'AAAA' };

  it('is accepted with fields from a newer relay', async () => {
    const { claimCode } = createClientWithResponse({ status: 200, data: { ...claim, extra: 1 } });

    expect(await claimCode('22222222')).toEqual(claim);
  });

  it.each([
    ['no body', undefined],
    ["a captive portal's page", '<html></html>'],
    ['a missing field', peer],
    ['malformed base64', { ...claim, publicKey: 'AB==' }],
    ['a path as the device ID', { ...claim, deviceId: '../device' }],
    ['an oversized nickname', { ...claim, nickname: 'x'.repeat(2000) }],
  ])('is rejected with %s', async (_description, data) => {
    const { claimCode } = createClientWithResponse({ status: 200, data });

    await expect(claimCode('22222222')).rejects.toMatchObject({ code: 'invalid_response' });
  });

  it.each([-1, 1.5, 9e15, '1', null])('cannot set the clock to %j', async (serverTime) => {
    const alter = (body) => ({ ...body, serverTime });
    relay.injectFault({ operation: 'POST /auth/nonce', effect: 'alterResponse', alter });

    await expect(client.http.getDevice()).rejects.toMatchObject({ code: 'invalid_response' });
    expect(client.serverTimes).toEqual([]);
  });

  it("means that the relay is unavailable if it is a proxy's error page", async () => {
    const { http } = createClientWithResponse({ status: 502, data: 'Bad Gateway' });

    await expect(http.getDevice()).rejects.toMatchObject({ code: 'unavailable' });
  });

  it.each([
    ['30', 30_000],
    ['999999999', 60 * MINUTE_MS],
    ['soon', null],
  ])('with Retry-After %j gives a delay of %j ms', async (retryAfter, retryAfterMs) => {
    const data = { code: 'rate_limited', message: '' };
    const { http } = createClientWithResponse({ status: 429, data, retryAfter });

    await expect(http.getDevice()).rejects.toMatchObject({ retryAfterMs });
  });
});

describe('a request path', () => {
  it('keeps a code with separators in one segment', async () => {
    await expect(client.claimCode('../device?')).rejects.toMatchObject({ code: 'code_not_found' });
  });
});
