import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';
import { ANONYMOUS_LABELS } from '../i18n/contactName';
import type { Contact } from '../model/contact';
import { distinguishNames } from '../model/contactNames';
import type { PairingLifetime, Timer } from '../model/timer';
import type { VerificationResult } from '../model/verification';
import type { Services } from '../services';

export interface ContactsState {
  status: 'loading' | 'ready' | 'failed';
  contactsById: ReadonlyMap<string, Contact>;
  /** Reads every contact. A failure sets `status` instead of rejecting. */
  loadContacts: () => Promise<void>;
  /** Reads the given contacts again. A failure sets `status` instead of rejecting. */
  refreshContacts: (contactIds: string[]) => Promise<void>;
  setTimer: (contactId: string, timer: Timer) => Promise<void>;
  setLocalName: (contactId: string, input: string) => Promise<void>;
  setVerified: (contactId: string, isVerified: boolean) => Promise<void>;
  setPairingLifetime: (contactId: string, lifetime: PairingLifetime) => Promise<void>;
  removeContact: (contactId: string) => Promise<void>;
  getVerificationPayload: (contact: Contact) => string;
  verifyScan: (contact: Contact, payload: string) => Promise<VerificationResult>;
}

function indexContacts(contacts: Iterable<Contact>): Map<string, Contact> {
  return new Map(
    distinguishNames(contacts, ANONYMOUS_LABELS).map((contact) => [contact.id, contact]),
  );
}

export function createContactsStore({ contacts, events }: Services): StoreApi<ContactsState> {
  // Reads run one at a time, so that an older result never overwrites a newer one.
  const readMutex = new Mutex();
  const runRead = (read: () => Promise<void>): Promise<void> =>
    readMutex.runExclusive(read).catch(() => store.setState({ status: 'failed' }));

  const store: StoreApi<ContactsState> = createStore<ContactsState>((set, get) => ({
    status: 'loading',
    contactsById: new Map(),
    loadContacts: () =>
      runRead(async () => {
        set({ status: 'ready', contactsById: indexContacts(await contacts.listContacts()) });
      }),
    refreshContacts: (contactIds) =>
      runRead(async () => {
        const changedContacts = await contacts.getContacts(contactIds);
        const contactsById = new Map(get().contactsById);
        contactIds.forEach((contactId) => contactsById.delete(contactId));
        changedContacts.forEach((contact) => contactsById.set(contact.id, contact));
        set({ contactsById: indexContacts(contactsById.values()) });
      }),
    setTimer: (contactId, timer) => contacts.setTimer(contactId, timer),
    setLocalName: (contactId, input) => contacts.setLocalName(contactId, input),
    setVerified: (contactId, isVerified) => contacts.setVerified(contactId, isVerified),
    setPairingLifetime: (contactId, lifetime) => contacts.setPairingLifetime(contactId, lifetime),
    removeContact: (contactId) => contacts.removeContact(contactId),
    getVerificationPayload: (contact) => contacts.getVerificationPayload(contact),
    verifyScan: (contact, payload) => contacts.verifyScan(contact, payload),
  }));

  events.on(
    'contactsChanged',
    ({ contactIds }) => void store.getState().refreshContacts(contactIds),
  );
  void store.getState().loadContacts();
  return store;
}
