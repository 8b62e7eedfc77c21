import { createEnvelope, createTestClient, pairClients } from '../../test/relay/createTestClient';
import { InMemoryRelay } from '../../test/relay/inMemoryRelay';
import { NO_LATENCY } from '../../test/relay/latency';
import { HOUR_MS } from '../model/timer';
import { timeoutClock } from '../native/timeoutClock';
import { ACK_TIMEOUT_MS, CONNECT_TIMEOUT_MS, PULL_TIMEOUT_MS } from './relaySocket';
import { MIN_RECONNECT_DELAY_MS } from './socketGroup';

let relay;
let client;
let socket;
let envelope;
let eventNames;

beforeEach(async () => {
  jest.useFakeTimers();
  relay = new InMemoryRelay(timeoutClock);
  client = createTestClient({ transport: relay.createTransport(NO_LATENCY) });
  const peer = createTestClient({ transport: relay.createTransport(NO_LATENCY) });
  await pairClients(client, peer);
  envelope = createEnvelope(client, peer);
  socket = client.socket;
  await client.connectSocket();
  eventNames = [];
  socket.events.on('*', (name) => eventNames.push(name));
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

describe('reconnection', () => {
  it('follows a close by the relay', async () => {
    relay.closeSockets(client.deviceId);

    await jest.advanceTimersByTimeAsync(MIN_RECONNECT_DELAY_MS);

    expect(eventNames).toEqual(['disconnected', 'connected']);
  });

  it("reports the relay's time before the connection", async () => {
    socket.disconnect();
    jest.advanceTimersByTime(1000);

    await client.connectSocket();

    expect(client.serverTimes.at(-1)).toBe(Date.now());
  });

  it('doubles its delay up to 30 seconds', async () => {
    jest.spyOn(Math, 'random').mockReturnValue(1);
    const startTime = Date.now();
    const attemptSeconds = [];
    socket.events.on('connectFailed', () => attemptSeconds.push((Date.now() - startTime) / 1000));
    relay.setReachable(false);

    await jest.advanceTimersByTimeAsync(100_000);

    expect(attemptSeconds).toEqual([1, 3, 7, 15, 31, 61, 91]);
  });

  it('skips the remaining delay when connect is called', async () => {
    relay.closeSockets(client.deviceId);
    await flushPromises();

    socket.connect();
    await flushPromises();

    expect(socket.isConnected()).toBe(true);
  });

  it('times out a handshake that is never answered', async () => {
    const close = jest.fn();
    const openSocket = () => ({ close, closeWebSocket: jest.fn() });
    const transport = { ...relay.createTransport(NO_LATENCY), openSocket };
    createTestClient({ transport }).socket.connect();

    await jest.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS);

    expect(close).toHaveBeenCalledTimes(1);
  });

  it('replaces the socket at once when the network interface changes', async () => {
    client.network.setConnected(true);

    await flushPromises();

    expect(eventNames).toEqual(['disconnected', 'connected']);
  });

  it('waits for the network to return instead of polling', async () => {
    client.network.setConnected(false);
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    client.network.setConnected(true);
    await flushPromises();

    expect(eventNames).toEqual(['disconnected', 'connectFailed', 'connected']);
  });

  it('does not replace an open socket when connect is called again', async () => {
    socket.connect();

    await flushPromises();

    expect(eventNames).toEqual([]);
  });
});

describe('disconnect', () => {
  it('stops reconnection, also after a network change', async () => {
    socket.disconnect();
    client.network.setConnected(true);

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(eventNames).toEqual(['disconnected']);
  });

  it('aborts an attempt that is in progress', async () => {
    socket.disconnect();
    socket.connect();
    socket.disconnect();

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(relay.hasSocket(client.deviceId)).toBe(false);
  });

  it('rejects the requests in flight', async () => {
    relay.injectFault({ operation: 'envelope:send', effect: 'stall' });
    const request = socket.sendEnvelope(envelope);

    socket.disconnect();

    await expect(request).rejects.toMatchObject({ code: 'network' });
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('a request', () => {
  it('is rejected, not buffered, while the socket is down', async () => {
    socket.disconnect();
    await expect(socket.sendEnvelope(envelope)).rejects.toMatchObject({ code: 'network' });

    await client.connectSocket();
    await flushPromises();

    expect(relay.acceptedEnvelopes).toEqual([]);
  });

  it('is rejected with the code of a refusal', async () => {
    relay.injectFault({ operation: 'envelope:send', effect: 'refuse', code: 'queue_full' });

    await expect(socket.sendEnvelope(envelope)).rejects.toMatchObject({ code: 'queue_full' });
  });

  it('times out when its acknowledgment is lost', async () => {
    relay.injectFault({ operation: 'envelope:send', effect: 'loseResponse' });

    const failure = socket.sendEnvelope(envelope).catch((error) => error);
    await jest.advanceTimersByTimeAsync(ACK_TIMEOUT_MS);

    expect(await failure).toMatchObject({ code: 'network' });
  });

  it('is given as long as the slow pull that precedes it', async () => {
    relay.makeSocketsUnresponsive(client.deviceId);
    const onFailure = jest.fn();
    socket.pullEnvelopes(10).catch(onFailure);
    socket.sendEnvelope(envelope).catch(onFailure);

    await jest.advanceTimersByTimeAsync(PULL_TIMEOUT_MS - 1);
    expect(onFailure).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(onFailure).toHaveBeenCalledTimes(2);
  });

  it('replaces a socket that has stopped responding', async () => {
    relay.makeSocketsUnresponsive(client.deviceId);
    const failure = socket.sendEnvelope(envelope).catch((error) => error);
    await jest.advanceTimersByTimeAsync(ACK_TIMEOUT_MS + MIN_RECONNECT_DELAY_MS);
    await failure;

    await socket.sendEnvelope(envelope);

    expect(relay.acceptedEnvelopes).toEqual([envelope]);
  });

  it.each([
    [null],
    ['accepted'],
    [{ accepted: true }],
    [{ accepted: true, envelopes: [null], hasMore: false }],
    [{ accepted: false, code: 7 }],
  ])('is rejected if its acknowledgment is %j', async (ack) => {
    relay.injectFault({ operation: 'envelope:pull', effect: 'alterResponse', alter: () => ack });

    await expect(socket.pullEnvelopes(10)).rejects.toMatchObject({ code: 'invalid_response' });
  });
});

describe('an event from the relay', () => {
  it.each([
    ['envelope:new', null],
    ['envelope:new', { id: 1 }],
    ['code:claimed', { code: '../device' }],
    ['unknown', {}],
  ])('is ignored if it is %s with %j', async (name, payload) => {
    relay.emitEvent(client.deviceId, name, payload);

    await flushPromises();

    expect(eventNames).toEqual([]);
  });
});
