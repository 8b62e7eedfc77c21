import { sentHeaders } from './networkGlobals';
import { createNetworkTransport } from '../../src/api/networkTransport';

const transport = createNetworkTransport('https://relay.invalid');
const EXPECTED_HEADERS = [expect.objectContaining({ 'Accept-Language': 'en' })];

describe('the fixed Accept-Language', () => {
  it.each([
    ['a request without headers', { method: 'GET' }],
    ['a signed request', { method: 'POST', headers: { Authorization: 'signature' }, json: {} }],
    ['a fragment upload', { method: 'PUT', fragmentBody: { uri: 'file:///fragment' } }],
    ['a fragment download', { method: 'GET', responseType: 'blob' }],
  ])('is part of %s', async (_name, request) => {
    await transport.sendRequest({ path: '/', ...request });

    expect(sentHeaders).toEqual(EXPECTED_HEADERS);
  });

  it('is part of the WebSocket handshake', () => {
    const listener = { onConnect: jest.fn(), onClose: jest.fn(), onEvent: jest.fn() };

    transport.openSocket({}, listener).close();

    expect(sentHeaders).toEqual(EXPECTED_HEADERS);
  });
});
