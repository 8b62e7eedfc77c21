import { createHostilePeer, createText, createDocument } from './createHostilePeer';

describe('a peer that sends malformed fields', () => {
  it.each([
    ['invalid UTF-8', Uint8Array.of(0xff, 0xfe)],
    ['JSON null', null],
    ['a non-string body', createText({ body: { length: 1 } })],
    ['an invisible body', createText({ body: '\u200B\u3164' })],
    ['an oversized body', createText({ body: 'a'.repeat(10_001) })],
    ['the ID of a notice', createText({ id: 'pairingExpiry' })],
    ['a fractional sequence number', createText({ senderSeq: 0.5 })],
    ['a path as media ID', createDocument({ id: '../../mayfly.db' })],
    ['a wrong fragment count', createDocument({ fragmentCount: 100 })],
    ['an oversized file', createDocument({ sizeBytes: 2 ** 40, fragmentCount: 2 ** 20 })],
    ['a short file key', createDocument({ fileKey: 'AAAA' })],
    ['an unknown control kind', { type: 'control', kind: 'typing' }],
  ])('cannot block the next message with %s', async (_name, payload) => {
    const { device, peerId, sendPayload } = await createHostilePeer();

    await sendPayload(payload);
    await sendPayload(createText({ body: 'next' }));

    expect(await device.listBodies(peerId)).toEqual(['next']);
    expect(device.taskErrors).toEqual([]);
  });

  it.each(['poll', 'notice'])('gets an unsupported message for the kind %s', async (kind) => {
    const { device, peerId, sendPayload } = await createHostilePeer();

    await sendPayload(createText({ kind }));

    expect(await device.listMessages(peerId)).toMatchObject([{ kind: 'unsupported', body: null }]);
  });

  it.each([
    ['text', createText(), null],
    ['caption', createDocument(), 'a'.repeat(2_001)],
  ])('cannot edit its %s into an invalid one', async (_name, message, body) => {
    const { device, peerId, sendPayload, sendControl } = await createHostilePeer();
    await sendPayload(message);

    await sendControl({ kind: 'edit', sentAt: 0, targetId: message.id, revision: 1, body });

    expect(await device.listBodies(peerId)).toEqual([message.body]);
  });

  it('cannot use a bidirectional override in a file name', async () => {
    const { device, peerId, sendPayload } = await createHostilePeer();

    await sendPayload(createDocument({ fileName: 'photo\u202Egpj.exe' }));

    expect((await device.listMessages(peerId))[0].media.fileName).toBe('photogpj.exe');
  });

  it('has its nickname cleaned and truncated', async () => {
    const { device, peerId } = await createHostilePeer(`\u202E${'a'.repeat(100)}`);

    expect((await device.getContact(peerId)).nickname).toBe('a'.repeat(32));
  });
});
