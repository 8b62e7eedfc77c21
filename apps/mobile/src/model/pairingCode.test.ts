import {
  createQrPayload,
  createShareSentence,
  formatCode,
  parseCodeInput,
  parseQrPayload,
} from './pairingCode';

const DEVICE_ID = 'ab'.repeat(32);

describe('parseCodeInput', () => {
  it.each([
    'k7qm-4xwd',
    ' K7QM 4XWD\n',
    'k 7 q m 4 x w d',
    'K7QM–4XWD',
    'Ｋ７ＱＭ４ＸＷＤ',
    createShareSentence('K7QM4XWD'),
    'hey there, k7qm4xwd is the one',
    'the code they sent: K7QM-4XWD',
    createQrPayload('K7QM4XWD', DEVICE_ID),
  ])('accepts %j', (input) => {
    expect(parseCodeInput(input)).toEqual({ code: 'K7QM4XWD', hasAmbiguousCharacter: false });
  });

  it('finds a code without digits in the shared sentence', () => {
    expect(parseCodeInput(createShareSentence('ABCDEFGH')).code).toBe('ABCDEFGH');
  });

  it.each(['0', 'o', '1', 'I'])('flags the ambiguous character %s', (character) => {
    expect(parseCodeInput(`K7Q${character}`).hasAmbiguousCharacter).toBe(true);
  });

  it('ignores a ninth character', () => {
    expect(parseCodeInput('K7QM-4XWDA').code).toBe('K7QM4XWD');
  });
});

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

  it.each(['https://example.com', 'K7QM4XWD', 'mayfly://pair?code=K7QM4XWD'])(
    'refuses %s',
    (payload) => {
      expect(parseQrPayload(payload)).toBeNull();
    },
  );
});
