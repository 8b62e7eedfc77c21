import { randomBytes, randomUUID } from 'node:crypto';

import { encodeHex } from '../../../src/model/encoding';
import { DAY_MS } from '../../../src/model/timer';
import type { TestClient } from '../createTestClient';
import { type ContractRelay, expectRefusal } from './contractRelay';

const MAX_FRAGMENT_WIRE_BYTES = 1_048_592;

export function describeMediaContract(relay: ContractRelay) {
  describe('media', () => {
    let sender: TestClient;
    let recipient: TestClient;
    let mediaId: string;

    beforeEach(async () => {
      ({ sender, recipient } = await relay.createPair());
      mediaId = randomUUID();
    });

    function uploadFragment(index: number, bytes: Uint8Array = randomBytes(64)) {
      return sender.uploadBytes({ mediaId, index, to: recipient.deviceId }, bytes);
    }

    async function countFragments(client = sender) {
      return (await client.http.getMedia(mediaId)).fragmentCount;
    }

    it('returns a fragment of the largest size unchanged', async () => {
      const bytes = randomBytes(MAX_FRAGMENT_WIRE_BYTES);
      await uploadFragment(99, bytes);

      const downloaded = await recipient.http.downloadFragment({ mediaId, index: 99 });

      expect(encodeHex(downloaded)).toBe(encodeHex(bytes));
    });

    it('counts a repeated upload once', async () => {
      for (const index of [0, 1, 1]) {
        await uploadFragment(index);
      }

      expect(await countFragments()).toBe(2);
    });

    it('refuses an oversized fragment', async () => {
      const upload = uploadFragment(0, randomBytes(MAX_FRAGMENT_WIRE_BYTES + 1));

      await expectRefusal(upload, 'payload_too_large');
    });

    it('refuses index 100', async () => {
      await expectRefusal(uploadFragment(100), 'invalid_request');
    });

    it('refuses an upload to an unpaired device', async () => {
      const upload = { mediaId, index: 0, to: relay.createClient().deviceId };

      await expectRefusal(sender.uploadBytes(upload, randomBytes(64)), 'not_paired');
    });

    it("refuses an upload to another owner's media", async () => {
      await uploadFragment(0);
      const upload = { mediaId, index: 0, to: sender.deviceId };

      await expectRefusal(recipient.uploadBytes(upload, randomBytes(64)), 'media_not_found');
    });

    it('reports a missing fragment', async () => {
      await uploadFragment(0);

      await expectRefusal(
        recipient.http.downloadFragment({ mediaId, index: 1 }),
        'media_not_found',
      );
    });

    it('serves a fragment only to its recipient', async () => {
      await uploadFragment(0);

      await expectRefusal(sender.http.downloadFragment({ mediaId, index: 0 }), 'media_not_found');
    });

    it('hides the fragment count from a third device', async () => {
      await uploadFragment(0);

      expect(await countFragments(relay.createClient())).toBe(0);
    });

    it('ignores a deletion by a third device', async () => {
      await uploadFragment(0);

      await relay.createClient().http.deleteMedia(mediaId);

      expect(await countFragments()).toBe(1);
    });

    it.each([
      ['the recipient deletes them', () => recipient.http.deleteMedia(mediaId)],
      ['the owner deletes them', () => sender.http.deleteMedia(mediaId)],
      ['the pairing ends', () => recipient.http.deletePairing(sender.deviceId)],
      ['7 days pass', () => relay.advanceClock(7 * DAY_MS)],
    ])('has no fragments after %s', async (_description, removeMedia) => {
      await uploadFragment(0);

      await removeMedia();

      expect(await countFragments()).toBe(0);
    });

    it('accepts the deletion of unknown media', async () => {
      await expect(sender.http.deleteMedia(mediaId)).resolves.toBeUndefined();
    });
  });
}
