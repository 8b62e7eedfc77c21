import { createEstablishedSessions, createSessions } from '../../test/createSessions';
import { decodeBase64, encodeHex } from '../model/encoding';
import { addPadding, decodeFrame, encodePrefix, MAX_PAYLOAD_BYTES, removePadding } from './frame';

const OUTER_TAG_BYTES = 16;

function getFrameLength(envelope) {
  return decodeBase64(envelope.ciphertext).length - OUTER_TAG_BYTES;
}

describe('the frame prefix', () => {
  const ratchetKey = new Uint8Array(32).fill(0xab);
  const header = { ratchetKey, previousChainLength: 0x0102, messageNumber: 0x030405 };

  it('is the version, the KEM flag and the big-endian header', () => {
    expect(encodeHex(encodePrefix(header, null))).toBe(`0100${'ab'.repeat(32)}0000010200030405`);
  });

  it('decodes to the header and KEM ciphertext that were encoded', () => {
    const kemCiphertext = new Uint8Array(1088).fill(7);
    const frame = new Uint8Array(1536);
    frame.set(encodePrefix(header, kemCiphertext));

    expect(decodeFrame(frame)).toMatchObject({ header, kemCiphertext });
  });

  it('is rejected with an unknown version', () => {
    expect(() => decodeFrame(new Uint8Array(512).fill(2))).toThrow('version=2');
  });

  it('is rejected if the frame is too short for its KEM ciphertext', () => {
    expect(() => decodeFrame(new Uint8Array(512).fill(1))).toThrow('length=512');
  });
});

describe('padding', () => {
  it.each([
    [0, 512],
    [453, 512],
    [454, 1024],
  ])('puts a payload of %i bytes in a frame of %i', (payloadLength, expectedLength) => {
    const { sender } = createEstablishedSessions();

    expect(getFrameLength(sender.seal('x'.repeat(payloadLength)))).toBe(expectedLength);
  });

  it.each([[[]], [[0]], [[0x80]], [[1, 0x80, 0, 0]]])('preserves the payload %j', (bytes) => {
    const payload = Uint8Array.from(bytes);

    expect(removePadding(addPadding(payload, 42))).toEqual(payload);
  });

  it('is rejected without its marker byte', () => {
    expect(() => removePadding(new Uint8Array(8))).toThrow('no marker');
  });
});

describe('the payload limit', () => {
  it("keeps a first frame within the relay's 64 KiB", () => {
    const envelope = createSessions().joiner.seal('x'.repeat(MAX_PAYLOAD_BYTES));

    expect(decodeBase64(envelope.ciphertext).length).toBeLessThanOrEqual(64 * 1024);
  });

  it('refuses one byte more', () => {
    const { joiner } = createSessions();

    expect(() => joiner.seal('x'.repeat(MAX_PAYLOAD_BYTES + 1))).toThrow('MAX_PAYLOAD_BYTES');
  });
});
