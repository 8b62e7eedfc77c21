import type { Message } from './message';
import {
  canRevealAutomatically,
  findNextUnread,
  IDLE_TIMEOUT_MS,
  isLongMessage,
  isReadWhenVisible,
  selectAutomaticReveal,
  selectNextReveal,
  withholdMaskedBody,
} from './reading';

let messageCount = 0;

function createMessage(overrides = {}) {
  return {
    id: `message ${(messageCount += 1)}`,
    direction: 'in',
    kind: 'text',
    timer: 'afterRead',
    status: 'delivered',
    readAt: null,
    body: 'hello',
    bodyByteCount: 5,
    media: null,
    ...overrides,
  } as Message;
}

const createTexts = (...byteCounts: number[]) =>
  byteCounts.map((bodyByteCount) => createMessage({ bodyByteCount }));
const createPhoto = (overrides = {}) =>
  createMessage({ kind: 'image', media: { state: 'ready', transferError: null }, ...overrides });
const createRevealed = (bodyByteCount = 5) =>
  createMessage({ status: 'read', readAt: 1, bodyByteCount });

describe('withholdMaskedBody', () => {
  it.each([
    ['unread text', createMessage()],
    ['a caption', createPhoto()],
    ['text that is opened but unfinished', createMessage({ status: 'read' })],
  ])('withholds %s', (_name, message) => {
    expect(withholdMaskedBody(message).body).toBeNull();
  });

  it.each([
    ['revealed text', createRevealed()],
    ['outgoing text', createMessage({ direction: 'out' })],
    ['text with a fixed timer', createMessage({ timer: '5m' })],
  ])('keeps %s', (_name, message) => {
    expect(withholdMaskedBody(message).body).toBe('hello');
  });
});

describe('isLongMessage', () => {
  it('starts above 400 bytes', () => {
    expect(createTexts(400, 401).map(isLongMessage)).toEqual([false, true]);
  });

  it('does not apply to a fixed timer', () => {
    expect(isLongMessage(createMessage({ bodyByteCount: 401, timer: '1h' }))).toBe(false);
  });
});

describe('isReadWhenVisible', () => {
  it.each([
    ['"After read" text', createMessage(), false],
    ['text with a fixed timer', createMessage({ timer: '7d' }), true],
    ['a photo with a fixed timer', createPhoto({ timer: '7d' }), true],
    [
      'an incomplete download',
      createPhoto({ timer: '7d', media: { state: 'downloading' } }),
      false,
    ],
  ])('%s', (_name, message, expected) => {
    expect(isReadWhenVisible(message)).toBe(expected);
  });
});

describe('selectNextReveal', () => {
  it('stops at 8 messages', () => {
    const rows = createTexts(...Array(9).fill(1));

    expect(selectNextReveal(rows)).toEqual(rows.slice(0, 8));
  });

  it('stops at 400 bytes', () => {
    const rows = createTexts(150, 250, 1);

    expect(selectNextReveal(rows)).toEqual(rows.slice(0, 2));
  });

  it.each([
    ['a long message', createMessage({ bodyByteCount: 401 })],
    ['media', createPhoto()],
  ])('stops at %s', (_name, card) => {
    const first = createMessage();

    expect(selectNextReveal([first, card, createMessage()])).toEqual([first]);
    expect(selectNextReveal([card, createMessage()])).toEqual([]);
  });

  it('counts a row that is already shown towards the limit', () => {
    const [first, second, third] = createTexts(100, 100, 100);
    const reply = createMessage({ direction: 'out', bodyByteCount: 150 });

    expect(selectNextReveal([first, reply, second, third])).toEqual([first, second]);
  });
});

describe('findNextUnread', () => {
  it.each([
    ['download', createPhoto({ media: { state: 'downloading', transferError: 'damaged' } })],
    ['playback', createPhoto({ hasOpenFailed: true })],
  ])('returns media with a failed %s last', (_name, failed) => {
    const text = createMessage();

    expect(findNextUnread([failed, text])).toBe(text);
    expect(findNextUnread([failed])).toBe(failed);
  });
});

describe('canRevealAutomatically', () => {
  const conditions = {
    isListAtEnd: true,
    isChatVisible: true,
    isScreenReaderEnabled: false,
    idleMs: IDLE_TIMEOUT_MS,
  };

  it('is true when every condition holds', () => {
    expect(canRevealAutomatically(conditions)).toBe(true);
  });

  it.each([
    { isListAtEnd: false },
    { isChatVisible: false },
    { isScreenReaderEnabled: true },
    { idleMs: IDLE_TIMEOUT_MS + 1 },
  ])('is false with %j', (change) => {
    expect(canRevealAutomatically({ ...conditions, ...change })).toBe(false);
  });
});

describe('selectAutomaticReveal', () => {
  const selectFromLatest = (latest, countingDown = []) =>
    selectAutomaticReveal({
      latest,
      countingDown,
      unread: latest.filter(({ direction, status }) => direction === 'in' && status !== 'read'),
    });

  it('selects the newest messages if they fit the limit', () => {
    const masked = createTexts(200, 200);

    expect(selectFromLatest([createMessage({ direction: 'out' }), ...masked])).toEqual(masked);
  });

  it.each([
    ['bytes', createTexts(200, 201)],
    ['messages', createTexts(...Array(9).fill(1))],
  ])('selects none above the limit in %s', (_name, masked) => {
    expect(selectFromLatest(masked)).toEqual([]);
  });

  it('counts running countdowns towards the limit', () => {
    const revealed = createRevealed(396);

    expect(selectFromLatest([revealed, createMessage()], [revealed])).toEqual([]);
  });

  it('selects none while an older message is masked', () => {
    const reply = createMessage({ direction: 'out' });

    expect(selectFromLatest([createMessage(), reply, createMessage()])).toEqual([]);
  });

  it('selects text that follows unopened media', () => {
    const text = createMessage();

    expect(selectFromLatest([createPhoto(), text])).toEqual([text]);
  });

  it('ignores a notice at the end', () => {
    const text = createMessage();

    expect(selectFromLatest([text, createMessage({ kind: 'notice', direction: 'out' })])).toEqual([
      text,
    ]);
  });
});
