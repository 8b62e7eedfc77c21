import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/model/timer';
import { createHostilePeer, createText } from './createHostilePeer';

describe('a peer that sends forged times', () => {
  it('cannot date a message more than 5 minutes ahead', async () => {
    const { environment, device, peerId, sendPayload } = await createHostilePeer();
    const now = environment.clock.getTime();

    await sendPayload(createText(), now + 5 * MINUTE_MS + 1);

    expect(await device.listMessages(peerId)).toMatchObject([
      { sentAt: now, expiresAt: now + HOUR_MS },
    ]);
  });

  it('cannot extend a deadline with an edit', async () => {
    const { environment, device, peerId, sendPayload } = await createHostilePeer();
    const message = createText();
    const expiresAt = environment.clock.getTime() + HOUR_MS;
    await sendPayload(message);
    await environment.advance(MINUTE_MS);

    await sendPayload({ ...message, timer: '7d', revision: 1, body: 'edited' });

    expect(await device.listMessages(peerId)).toMatchObject([{ body: 'edited', expiresAt }]);
  });

  it('cannot extend a deadline with a future read time', async () => {
    const { environment, device, peerId, sendControl } = await createHostilePeer();
    const { id } = await environment.sendText(device, peerId, 'mine');

    await sendControl({ kind: 'read', ids: [id], readAt: environment.clock.getTime() + DAY_MS });
    await environment.advance(MINUTE_MS);

    expect(await device.listBodies(peerId)).toEqual([]);
  });

  it('cannot extend the deadline of its message or a reply with a future sentAt', async () => {
    const { environment, device, peerId, sendPayload } = await createHostilePeer();
    const now = environment.clock.getTime();
    await device.services.contacts.setTimer(peerId, '5m');
    await sendPayload(createText({ timer: '5m' }), now + 4 * MINUTE_MS);

    await environment.sendText(device, peerId, 'reply');

    const expiresAt = now + 5 * MINUTE_MS;
    expect(await device.listMessages(peerId)).toMatchObject([
      { body: 'hello', expiresAt },
      { body: 'reply', expiresAt },
    ]);
  });

  it.each([
    [MINUTE_MS, MINUTE_MS],
    [DAY_MS, HOUR_MS],
  ])(
    'gives a 1-hour message with a deadline in %i ms a lifetime of %i ms',
    async (delayMs, expectedMs) => {
      const { environment, device, peerId, sendPayload } = await createHostilePeer();
      const now = environment.clock.getTime();

      await sendPayload(createText({ expiresAt: now + delayMs }));

      expect(await device.listMessages(peerId)).toMatchObject([{ expiresAt: now + expectedMs }]);
    },
  );

  it('cannot extend the pairing', async () => {
    const { environment, device, peerId, sendControl } = await createHostilePeer();
    const now = environment.clock.getTime();
    await device.services.contacts.setPairingLifetime(peerId, '1h');

    await sendControl({ kind: 'connectionExpiry', expiresAt: now + DAY_MS });

    expect((await device.getContact(peerId)).pairingExpiresAt).toBe(now + HOUR_MS);
  });
});
