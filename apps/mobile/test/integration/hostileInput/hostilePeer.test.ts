import { listStatuses } from '../helpers';
import { createHostilePeer, createText, createDocument } from './createHostilePeer';

describe('a hostile peer', () => {
  it('cannot delete the user’s own message', async () => {
    const { environment, device, peerId, sendControl } = await createHostilePeer();
    const { id } = await environment.sendText(device, peerId, 'mine');

    await sendControl({ kind: 'deleteRequest', targetId: id });

    expect(await device.listBodies(peerId)).toEqual(['mine']);
  });

  it.each([
    ['a control message', (id) => ({ type: 'control', kind: 'edit', sentAt: 0, targetId: id })],
    ['a message', (id) => createText({ id })],
  ])('cannot edit the user’s own message with %s', async (_name, createPayload) => {
    const { environment, device, peerId, sendPayload } = await createHostilePeer();
    const { id } = await environment.sendText(device, peerId, 'mine');

    await sendPayload({ ...createPayload(id), revision: 1, body: 'forged' });

    expect(await device.listBodies(peerId)).toEqual(['mine']);
  });

  it('cannot edit another contact’s message', async () => {
    const { environment, device, recipient, senderId, recipientId, sendControl } =
      await createHostilePeer();
    const { id } = await environment.sendText(recipient, senderId, 'original');

    await sendControl({ kind: 'edit', sentAt: 0, targetId: id, revision: 1, body: 'forged' });

    expect(await device.listBodies(recipientId)).toEqual(['original']);
  });

  it('cannot replace the user’s own message', async () => {
    const { environment, device, peerId, sendPayload } = await createHostilePeer();
    const { id } = await environment.sendText(device, peerId, 'mine');

    await sendPayload(createText({ id, body: 'forged' }));

    expect(await device.listBodies(peerId)).toEqual(['mine']);
  });

  it('cannot affect another conversation', async () => {
    const { environment, device, recipient, senderId, recipientId, sendControl } =
      await createHostilePeer();
    const outgoing = await environment.sendText(device, recipientId, 'out');
    const incoming = await environment.sendText(recipient, senderId, 'in');
    const expectedMessages = await device.listMessages(recipientId);

    await sendControl({ kind: 'read', ids: [outgoing.id], readAt: 0 });
    await sendControl({ kind: 'deleteRequest', targetId: incoming.id });
    await sendControl({ kind: 'reaction', targetId: outgoing.id, reaction: '👍', senderSeq: 9 });

    expect(await device.listMessages(recipientId)).toEqual(expectedMessages);
  });

  it('cannot mark its own message as read', async () => {
    const { device, peerId, sendPayload, sendControl } = await createHostilePeer();
    const message = createText();
    await sendPayload(message);

    await sendControl({ kind: 'read', ids: [message.id], readAt: 0 });

    expect(await listStatuses(device, peerId)).toEqual(['delivered']);
  });

  it('cannot change its nickname after pairing', async () => {
    const { device, peerId, sendControl } = await createHostilePeer();

    await sendControl({ kind: 'sessionInit', nickname: 'Editor' });

    expect((await device.getContact(peerId)).nickname).not.toBe('Editor');
  });

  it('cannot reuse the ID of stored media', async () => {
    const { device, peerId, sendPayload } = await createHostilePeer();
    const first = createDocument();
    await sendPayload(first);

    await sendPayload(createDocument({ id: first.media.id }));

    expect(await device.listMessages(peerId)).toMatchObject([{ id: first.id }]);
  });
});
