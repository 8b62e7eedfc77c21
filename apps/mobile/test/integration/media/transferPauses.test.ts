import { RETRY_DELAYS_MS } from '../../../src/model/retry';
import { MINUTE_MS } from '../../../src/model/timer';
import { createConversation } from '../../createTestEnvironment';
import { DOWNLOAD, getMessage, sendFile, UPLOAD } from '../mediaActions';

const FILE = { bytes: Uint8Array.of(1) };

describe.each([
  [UPLOAD, 'sender', 'outgoingKey'],
  [DOWNLOAD, 'recipient', 'incomingKey'],
])('%s with a Retry-After', (operation, deviceName, keyName) => {
  async function refuseTransfer(retryAfter) {
    const conversation = await createConversation();
    const device = conversation[deviceName];
    const fault = { operation, effect: 'refuse', code: 'rate_limited', retryAfter };
    conversation.environment.relay.injectFault(fault);
    const keys = await sendFile(conversation, FILE);
    const getMedia = async () => (await getMessage(device, keys[keyName])).media;
    return { ...conversation, device, getMedia };
  }

  it('stores the reason and the end time of the pause', async () => {
    const { device, getMedia } = await refuseTransfer('1800');

    const endsAt = device.services.clock.getTime() + 30 * MINUTE_MS;
    expect((await getMedia()).pause).toEqual({
      reason: 'rateLimited',
      endsAt: expect.closeTo(endsAt, -3),
    });
  });

  it('resumes at that time', async () => {
    const { environment, getMedia } = await refuseTransfer('1800');

    await environment.advance(30 * MINUTE_MS);

    expect(await getMedia()).toMatchObject({ pause: null, nextFragmentIndex: 1 });
  });

  it('clears the pause and repeats the request at a restart', async () => {
    const { environment, device, getMedia } = await refuseTransfer('1800');

    await device.restart();
    await environment.waitUntilIdle();

    expect(await getMedia()).toMatchObject({ pause: null, nextFragmentIndex: 1 });
  });

  it('records no pause as short as a backoff', async () => {
    const { getMedia } = await refuseTransfer(String(RETRY_DELAYS_MS[0] / 1000));

    expect((await getMedia()).pause).toBeNull();
  });
});
