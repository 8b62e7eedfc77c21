import mitt from 'mitt';
import { createContactsStore } from './contactsStore';

const createContact = (id, unreadCount) => ({
  id,
  nickname: id,
  localName: null,
  fingerprint: id,
  unreadCount,
});

const CHANGED_CONTACT = createContact('changed', 0);
const OTHER_CONTACT = createContact('other', 0);

async function createLoadedStore() {
  const contacts = {
    listContacts: jest.fn().mockResolvedValue([CHANGED_CONTACT, OTHER_CONTACT]),
    getContacts: jest.fn(),
  };
  const store = createContactsStore({ contacts, events: mitt() });
  await store.getState().loadContacts();
  return { contacts, store };
}

it('drops a contact that a refresh no longer finds', async () => {
  const { contacts, store } = await createLoadedStore();
  contacts.getContacts.mockResolvedValue([]);

  await store.getState().refreshContacts(['changed']);

  expect([...store.getState().contactsById.keys()]).toEqual(['other']);
});

it('keeps the object of an unchanged contact, so that its row does not render again', async () => {
  const { contacts, store } = await createLoadedStore();
  contacts.getContacts.mockResolvedValue([{ ...CHANGED_CONTACT, unreadCount: 1 }]);

  await store.getState().refreshContacts(['changed']);

  expect(store.getState().contactsById.get('other')).toBe(OTHER_CONTACT);
});

it('marks both contacts when one takes the other’s name', async () => {
  const { contacts, store } = await createLoadedStore();
  contacts.getContacts.mockResolvedValue([{ ...CHANGED_CONTACT, nickname: 'other' }]);

  await store.getState().refreshContacts(['changed']);

  expect(
    [...store.getState().contactsById.values()].map(({ nameSuffix }) => nameSuffix).sort(),
  ).toEqual(['chan', 'othe']);
});

it('does not let a slow read overwrite a later one', async () => {
  const { contacts, store } = await createLoadedStore();
  contacts.getContacts
    .mockImplementationOnce(
      () => new Promise((resolve) => setImmediate(resolve, [CHANGED_CONTACT])),
    )
    .mockResolvedValueOnce([{ ...CHANGED_CONTACT, unreadCount: 2 }]);

  const { refreshContacts } = store.getState();
  await Promise.all([refreshContacts(['changed']), refreshContacts(['changed'])]);

  expect(store.getState().contactsById.get('changed').unreadCount).toBe(2);
});

it('reports a failed read and keeps its contacts', async () => {
  const { contacts, store } = await createLoadedStore();
  contacts.getContacts.mockRejectedValue(new Error('disk I/O error'));

  await store.getState().refreshContacts(['changed']);

  expect(store.getState()).toMatchObject({ status: 'failed', contactsById: { size: 2 } });
});
