import { formatCode, parseQrPayload } from './pairingCode';

const DEVICE_ID = 'ab'.repeat(32);

describe('formatCode', () => {
  it.each([
    ['K7QM', 'K7QM'],
    ['K7QM4', 'K7QM-4'],
  ])('formats %s as %s', (code, expected) => {
    expect(formatCode(code)).toBe(expected);
  });
});

describe('parseQrPayload', () => {
  it('returns the code and the initiator', () => {
    expect(parseQrPayload(`mayfly://pair?code=K7QM4XWD&id=${DEVICE_ID}`)).toEqual({
      code: 'K7QM4XWD',
      initiatorId: DEVICE_ID,
    });
  });

  it.each([
    ['upper case', `MAYFLY://PAIR?CODE=K7QM4XWD&ID=${DEVICE_ID.toUpperCase()}`],
    ['an Arabic sentence', `افتح\u200Fmayfly://pair?code=\u200EK٧QM٤XWD&id=${DEVICE_ID}؟`],
  ])('finds the link in %s', (_name, text) => {
    expect(parseQrPayload(text)).toEqual({ code: 'K7QM4XWD', initiatorId: DEVICE_ID });
  });

  it.each(['https://example.com', 'K7QM4XWD', 'mayfly://pair?code=K7QM4XWD'])(
    'rejects %s',
    (payload) => {
      expect(parseQrPayload(payload)).toBeNull();
    },
  );
});
