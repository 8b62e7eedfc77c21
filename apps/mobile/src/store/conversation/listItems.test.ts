import { createListItems } from './listItems';

const MONDAY = new Date(2026, 5, 1, 23, 59).getTime();
const TUESDAY = new Date(2026, 5, 2, 0, 1).getTime();

const createMessage = (id, sentAt = MONDAY, notice = null) => ({ id, sentAt, notice });

function createItems(messages, overrides = {}) {
  const defaults = { hasOlder: false, firstUnreadId: null, removedIds: new Set() };
  return createListItems({ messages, ...defaults, ...overrides });
}

const listTypes = (items) => items.map((item) => item.type);

describe('createListItems', () => {
  it('starts with the encryption label and labels each local day once', () => {
    const items = createItems([
      createMessage('a'),
      createMessage('b'),
      createMessage('c', TUESDAY),
    ]);

    expect(listTypes(items)).toEqual([
      'encryptionLabel',
      'dateLabel',
      'message',
      'message',
      'dateLabel',
      'message',
    ]);
  });

  it('starts with a message while an older page exists', () => {
    expect(listTypes(createItems([createMessage('a')], { hasOlder: true }))).toEqual(['message']);
  });

  it('puts the unread divider directly above the first unread message', () => {
    const messages = [createMessage('a'), createMessage('b', TUESDAY)];

    const items = createItems(messages, { hasOlder: true, firstUnreadId: 'b' });

    expect(listTypes(items)).toEqual(['message', 'dateLabel', 'unreadDivider', 'message']);
  });

  it('gives a notice an item without the message', () => {
    const items = createItems([createMessage('a', MONDAY, 'deletionPending')], { hasOlder: true });

    expect(items).toEqual([
      { type: 'notice', key: 'message:a', notice: 'deletionPending', isRemoved: false },
    ]);
  });

  it('keeps keys unique when the peer chooses the key of a label as an ID', () => {
    const items = createItems([createMessage('unreadDivider')], { firstUnreadId: 'unreadDivider' });

    expect(new Set(items.map((item) => item.key)).size).toBe(items.length);
  });
});
