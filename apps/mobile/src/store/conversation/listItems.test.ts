import { MINUTE_MS } from '../../model/timer';
import { createListItems, findMessageIndex, findRunStart } from './listItems';

const MONDAY = new Date(2026, 5, 1, 23, 59).getTime();
const TUESDAY = new Date(2026, 5, 2, 0, 1).getTime();

const createMessage = (id, sentAt = MONDAY, notice = null) => ({ id, sentAt, notice });
const createMasked = (id) => ({
  ...createMessage(id),
  direction: 'in',
  timer: 'afterRead',
  readAt: null,
});

function createItems(messages, overrides = {}) {
  const defaults = { hasOlder: false, firstUnreadId: null, removedIds: new Set() };
  return createListItems({ messages, ...defaults, ...overrides });
}

const listTypes = (items) => items.map((item) => item.type);
const listDividers = (items) => items.map((item) => item.divider);

describe('createListItems', () => {
  it('starts with the encryption label and labels each local day once', () => {
    const items = createItems([
      createMessage('a'),
      createMessage('b'),
      createMessage('c', TUESDAY),
    ]);

    expect(listTypes(items)).toEqual([
      'encryptionLabel',
      'timeLabel',
      'message',
      'message',
      'timeLabel',
      'message',
    ]);
  });

  it.each([
    [10 * MINUTE_MS - 1, ['message', 'message']],
    [10 * MINUTE_MS, ['message', 'timeLabel', 'message']],
  ])('after a gap of %i ms lists %j', (gapMs, expectedTypes) => {
    const messages = [createMessage('a', TUESDAY), createMessage('b', TUESDAY + gapMs)];

    expect(listTypes(createItems(messages, { hasOlder: true }))).toEqual(expectedTypes);
  });

  it('ends a run where the sender changes', () => {
    const messages = ['in', 'in', 'out'].map((direction, index) => ({
      ...createMessage(String(index)),
      direction,
    }));

    expect(createItems(messages, { hasOlder: true })).toMatchObject([
      { isRunEnd: false },
      { isRunEnd: true },
      { isRunEnd: true },
    ]);
  });

  it('ends a run at a time label', () => {
    const items = createItems([createMessage('a'), createMessage('b', TUESDAY)], {
      hasOlder: true,
    });

    expect(items[0]).toMatchObject({ isRunEnd: true });
  });

  it('starts with a message while an older page exists', () => {
    expect(listTypes(createItems([createMessage('a')], { hasOlder: true }))).toEqual(['message']);
  });

  it('puts the unread divider on the first masked message', () => {
    const messages = [createMessage('a'), createMasked('b'), createMasked('c')];

    expect(listDividers(createItems(messages, { hasOlder: true }))).toEqual([null, 'unread', null]);
  });

  it('marks the first new message with a fixed timer, also once it is read', () => {
    const messages = [createMessage('a'), createMessage('b')];

    const items = createItems(messages, { hasOlder: true, firstUnreadId: 'b' });

    expect(listDividers(items)).toEqual([null, 'new']);
  });

  it('counts consecutive expired-unread notices in one item', () => {
    const notices = ['a', 'b', 'c'].map((id) => createMessage(id, MONDAY, 'expiredUnread'));

    expect(createItems(notices, { hasOlder: true })).toMatchObject([{ count: 3 }]);
  });

  describe('with an album', () => {
    const album = ['a', 'b', 'c'].map((id) => ({ ...createMasked(id), media: { albumId: 'x' } }));

    it('finds the one row of any item', () => {
      const items = createItems(album, { hasOlder: true });

      expect([items.length, findMessageIndex(items, 'c')]).toEqual([1, 0]);
    });

    it.each([
      [['a'], { album: album.slice(1), isRemoved: false }],
      [['a', 'b'], { album: null, message: album[2], isRemoved: false }],
      [['a', 'b', 'c'], { album, isRemoved: true }],
    ])('keeps the row while the items %j are removed', (ids, expected) => {
      const items = createItems(album, { hasOlder: true, removedIds: new Set(ids) });

      expect(items).toMatchObject([{ ...expected, key: 'album:in:afterRead:x' }]);
    });
  });

  it('gives a notice an item without the message', () => {
    const items = createItems([createMessage('a', MONDAY, 'deletionPending')], { hasOlder: true });

    expect(items).toEqual([
      { type: 'notice', key: 'message:a', notice: 'deletionPending', count: 1, isRemoved: false },
    ]);
  });

  it('keeps keys unique when the peer chooses the key of a label as an ID', () => {
    const items = createItems([createMessage('encryptionLabel')]);

    expect(new Set(items.map((item) => item.key)).size).toBe(items.length);
  });
});

it('finds the first unread message across a time label', () => {
  const items = createItems([createMasked('a'), { ...createMasked('b'), sentAt: TUESDAY }]);

  expect(items[findRunStart(items)]).toMatchObject({ key: 'message:a' });
});
