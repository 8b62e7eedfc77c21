import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/model/timer';
import { createConversation, createTestEnvironment } from '../../createTestEnvironment';
import { reverseQueue } from '../helpers';

describe('the times of events that arrive late', () => {
  it('orders chats by when their last message was sent', async () => {
    const environment = createTestEnvironment();
    const device = await environment.createDevice();
    const peers = [];
    for (let index = 0; index < 3; index += 1) {
      peers.push(await environment.createDevice());
      await environment.pairDevices(device, peers[index]);
    }
    await environment.setOnline(device, false);
    const expectedTimes = [];
    for (const [index, delayMs] of [2 * DAY_MS, 5 * HOUR_MS, 10 * MINUTE_MS].entries()) {
      const peer = peers[index];
      const { sentAt } = await environment.sendText(peer, await peer.getContactId(device), 'hello');
      expectedTimes.unshift({ deviceId: peer.deviceId, lastActivityAt: sentAt });
      await environment.advance(delayMs);
    }

    await environment.setOnline(device, true);

    expect(await device.listContacts()).toMatchObject(expectedTimes);
  });

  it('keeps the later activity when an earlier message arrives last', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    await environment.setOnline(recipient, false);
    await environment.sendText(sender, recipientId, 'one');
    await environment.advance(HOUR_MS);
    const { sentAt } = await environment.sendText(sender, recipientId, 'two');
    await environment.advance(HOUR_MS);
    reverseQueue(environment, recipient.deviceId);

    await environment.setOnline(recipient, true);

    expect((await recipient.getContact(senderId)).lastActivityAt).toBe(sentAt);
  });

  it('dates a pairing by its claim, not by its collection', async () => {
    const environment = createTestEnvironment();
    const initiator = await environment.createDevice();
    const joiner = await environment.createDevice();
    const { code } = await initiator.services.pairing.createCode('Kite');
    await environment.setOnline(initiator, false);
    await environment.advance(3 * MINUTE_MS);
    const pairedAt = environment.clock.getTime();
    await joiner.services.pairing.claimCode({ code, initiatorId: null }, 'Wren');
    await environment.advance(2 * DAY_MS);

    await environment.setOnline(initiator, true);

    expect(await initiator.listContacts()).toMatchObject([{ pairedAt, lastActivityAt: pairedAt }]);
  });
});
