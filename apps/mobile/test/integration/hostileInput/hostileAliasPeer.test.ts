import { Buffer } from 'node:buffer';

import { sendFile } from '../mediaActions';
import { createHostilePeer, createDocument } from './createHostilePeer';

describe('a hostile peer of an alias, who knows a media ID from another chat', () => {
  async function createPeerWithMediaId() {
    const peer = await createHostilePeer(null, null);
    await peer.environment.setOnline(peer.recipient, false);
    return { ...peer, ...(await sendFile(peer, { bytes: Buffer.from('content') })) };
  }

  it('has a file with that ID accepted like any other', async () => {
    const { device, peerId, mediaId, sendPayload } = await createPeerWithMediaId();
    const document = createDocument({ id: mediaId });

    await sendPayload(document);

    expect(await device.listMessages(peerId)).toMatchObject([{ id: document.id }]);
  });

  it('cannot delete the other file by deleting its own', async () => {
    const { environment, device, mediaId, sendPayload, sendControl } =
      await createPeerWithMediaId();
    const document = createDocument({ id: mediaId });
    await sendPayload(document);

    await sendControl({ kind: 'deleteRequest', targetId: document.id });

    expect(device.platform.files.listFiles()).toEqual([expect.stringContaining(mediaId)]);
    expect(environment.relay.getFragmentCount(mediaId)).toBe(1);
  });

  it('cannot make the relay delete its fragments early', async () => {
    const { environment, device, mediaId, outgoingKey, sendControl } =
      await createPeerWithMediaId();
    await device.services.messages.deleteForMe(outgoingKey);

    await sendControl({ kind: 'mediaAck', mediaId });

    expect(environment.relay.getFragmentCount(mediaId)).toBe(1);
  });
});
