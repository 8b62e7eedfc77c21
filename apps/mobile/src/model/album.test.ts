import { findNextAlbumItem, groupAlbums, listUncoveredItems, mergeAlbumItems } from './album';

const createItem = (senderSeq, overrides = {}) => ({
  id: `item${senderSeq}`,
  senderSeq,
  direction: 'in',
  timer: 'afterRead',
  status: 'delivered',
  readAt: null,
  expiresAt: 1000,
  media: { albumId: 'album', transferError: null },
  ...overrides,
});

const listSequences = (albums) => albums.map((album) => album.map((item) => item.senderSeq));

describe('groupAlbums', () => {
  it('joins the items around a text that was sent during their upload', () => {
    const messages = [createItem(1), createItem(3, { media: null }), createItem(2)];

    expect(listSequences(groupAlbums(messages))).toEqual([[1, 2], [3]]);
  });

  it('returns a resent item to its index', () => {
    expect(listSequences(groupAlbums([createItem(2), createItem(1)]))).toEqual([[1, 2]]);
  });

  it.each([{ direction: 'out' }, { timer: '1h' }, { media: { albumId: 'other' } }])(
    'separates an item with %j',
    (overrides) => {
      expect(groupAlbums([createItem(1), createItem(2, overrides)])).toHaveLength(2);
    },
  );
});

describe('mergeAlbumItems', () => {
  it('has the least advanced status', () => {
    const album = [createItem(1, { status: 'read' }), createItem(2, { status: 'sent' })];

    expect(mergeAlbumItems(album).status).toBe('sent');
  });

  it("has the peer's reaction to any item, which an older app shows separately", () => {
    const album = [createItem(1, { peerReaction: null }), createItem(2, { peerReaction: '👍' })];

    expect(mergeAlbumItems(album).peerReaction).toBe('👍');
  });

  it('has the earliest deadline', () => {
    const album = [createItem(1), createItem(2, { readAt: 10, expiresAt: 40 })];

    expect(mergeAlbumItems(album)).toMatchObject({ id: 'item1', readAt: 10, expiresAt: 40 });
  });
});

it.each([
  [2, 2],
  [4, 4],
  [5, 3],
])('listUncoveredItems of %i items returns %i', (itemCount, expectedCount) => {
  const album = Array.from({ length: itemCount }, (_, index) => createItem(index));

  expect(listUncoveredItems(album)).toHaveLength(expectedCount);
});

it('findNextAlbumItem skips the items that were read or have failed', () => {
  const album = [
    createItem(1, { readAt: 1 }),
    createItem(2, { hasOpenFailed: true }),
    createItem(3),
  ];

  expect(findNextAlbumItem(album).id).toBe('item3');
});
