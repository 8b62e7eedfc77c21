import {
  findContacts,
  listContacts,
  readDraft,
  shortenPairing,
  updateContact,
  writeDraft,
} from '../../db/contactRepository';
import type { Contact, Draft } from '../../model/contact';
import { parseNickname } from '../../model/nickname';
import { removeUnprintableCharacters } from '../../model/text';
import { TIMER_DURATIONS_MS, type PairingLifetime, type Timer } from '../../model/timer';
import {
  checkVerificationPayload,
  createVerificationPayload,
  type VerificationResult,
} from '../../model/verification';
import type { ServiceContext } from '../context';
import { replacePairingExpiryNotice } from '../messages/notices';
import { enqueueControl } from '../outbox/enqueue';
import { removeContact } from './removeContact';

export interface ContactService {
  /** Most recently active first. */
  listContacts(): Promise<Contact[]>;
  getContacts(ids: string[]): Promise<Contact[]>;
  setTimer(id: string, timer: Timer): Promise<void>;
  setLocalName(id: string, input: string): Promise<void>;
  setVerified(id: string, isVerified: boolean): Promise<void>;
  /** The content of the user's verification QR code for this contact. */
  getVerificationPayload(contact: Contact): string;
  /** A match sets the verified mark, and a mismatch changes nothing: it may be another chat's code. */
  verifyScan(contact: Contact, payload: string): Promise<VerificationResult>;
  /** Has no effect if the pairing already ends sooner. */
  setPairingLifetime(id: string, lifetime: PairingLifetime): Promise<void>;
  removeContact(id: string): Promise<void>;
  getDraft(id: string): Promise<Draft>;
  /** The draft expires DRAFT_LIFETIME_MS after this call. */
  saveDraft(id: string, draft: Draft): Promise<void>;
}

export function createContactService({
  database,
}: Pick<ServiceContext, 'database'>): ContactService {
  const setVerified = (id: string, isVerified: boolean) =>
    database.write((transaction) => updateContact(transaction, id, 'isVerified', isVerified));

  return {
    listContacts: () => database.read(listContacts),
    getContacts: (ids) => database.read((reader) => findContacts(reader, ids)),
    setTimer: (id, timer) =>
      database.write((transaction) => updateContact(transaction, id, 'defaultTimer', timer)),
    setLocalName: (id, input) =>
      database.write((transaction) =>
        updateContact(transaction, id, 'localName', parseNickname(input)),
      ),
    setVerified,
    getVerificationPayload: (contact) =>
      createVerificationPayload(contact.identityId, contact.deviceId),

    async verifyScan(contact, payload) {
      const result = checkVerificationPayload(payload, contact.identityId, contact.deviceId);
      if (result === 'verified') await setVerified(contact.id, true);
      return result;
    },

    setPairingLifetime: (id, lifetime) =>
      database.write(async (transaction) => {
        const expiresAt = transaction.now + TIMER_DURATIONS_MS[lifetime];
        if (!(await shortenPairing(transaction, id, expiresAt))) return;
        await replacePairingExpiryNotice(transaction, id, 'out');
        await enqueueControl(transaction, id, { kind: 'connectionExpiry', expiresAt });
      }),

    removeContact: (id) =>
      database.writeUsingReserve((transaction) => removeContact(transaction, id)),
    getDraft: (id) => database.read((reader) => readDraft(reader, id)),
    saveDraft: (id, { text, replyToId }) =>
      database.writeUsingReserve((transaction) =>
        writeDraft(transaction, id, {
          text: text.trim() === '' ? '' : removeUnprintableCharacters(text),
          replyToId,
        }),
      ),
  };
}
