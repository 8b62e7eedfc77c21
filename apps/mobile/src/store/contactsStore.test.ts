import mitt from 'mitt';
import { createContactsStore, sortContacts } from './contactsStore';

const KITE = { deviceId: 'kite', unreadCount: 0 };
const WREN = { deviceId: 'wren', unreadCount: 0 };

async function createLoadedStore() {
  const contacts = {
    listContacts: jest.fn().mockResolvedValue([KITE, WREN]),
    getContacts: jest.fn(),
  };
  const store = createContactsStore({ contacts, events: mitt() });
  await store.getState().loadContacts();
  return { contacts, store };
}

it('drops a contact that a refresh no longer finds', async () => {
  const { contacts, store } = await createLoadedStore();
  contacts.getContacts.mockResolvedValue([]);

  await store.getState().refreshContacts(['kite']);

  expect([...store.getState().contactsById.keys()]).toEqual(['wren']);
});

it('keeps the object of an unchanged contact, so that its row does not render again', async () => {
  const { contacts, store } = await createLoadedStore();
  contacts.getContacts.mockResolvedValue([{ ...KITE, unreadCount: 1 }]);

  await store.getState().refreshContacts(['kite']);

  expect(store.getState().contactsById.get('wren')).toBe(WREN);
});

it('does not let a slow read overwrite a later one', async () => {
  const { contacts, store } = await createLoadedStore();
  contacts.getContacts
    .mockImplementationOnce(() => new Promise((resolve) => setImmediate(resolve, [KITE])))
    .mockResolvedValueOnce([{ ...KITE, unreadCount: 2 }]);

  const { refreshContacts } = store.getState();
  await Promise.all([refreshContacts(['kite']), refreshContacts(['kite'])]);

  expect(store.getState().contactsById.get('kite').unreadCount).toBe(2);
});

it('reports a failed read and keeps its contacts', async () => {
  const { contacts, store } = await createLoadedStore();
  contacts.getContacts.mockRejectedValue(new Error('disk I/O error'));

  await store.getState().refreshContacts(['kite']);

  expect(store.getState()).toMatchObject({ status: 'failed', contactsById: { size: 2 } });
});

it('sorts the most recently active contact first', () => {
  const older = { lastActivityAt: 1, pairedAt: 1 };
  const newer = { lastActivityAt: 2, pairedAt: 0 };

  expect(sortContacts([older, newer])).toEqual([newer, older]);
});
