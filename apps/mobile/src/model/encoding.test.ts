import {
  decodeBase64,
  decodeHex,
  decodeUtf8,
  encodeBase64,
  encodeHex,
  encodeUtf8,
} from './encoding';

describe('encoding', () => {
  it.each(['', 'plain', 'é报告مرحبا', '👨‍👩‍👧‍👦', '\ufeffbyte order mark', 'a\0b'])(
    'round-trips %j through UTF-8',
    (text) => {
      expect(decodeUtf8(encodeUtf8(text))).toBe(text);
    },
  );

  it('rejects malformed UTF-8', () => {
    expect(() => decodeUtf8(Uint8Array.of(0xc3, 0x28))).toThrow();
  });

  it('uses the standard base64 alphabet with padding', () => {
    expect(encodeBase64(Uint8Array.of(0xfb, 0xff))).toBe('+/8=');
    expect(decodeBase64('+/8=')).toEqual(Uint8Array.of(0xfb, 0xff));
  });

  it('rejects malformed base64', () => {
    expect(() => decodeBase64('not base64')).toThrow();
  });

  it('uses lowercase hexadecimal', () => {
    expect(encodeHex(Uint8Array.of(0x0a, 0xff))).toBe('0aff');
    expect(decodeHex('0aff')).toEqual(Uint8Array.of(0x0a, 0xff));
  });
});
