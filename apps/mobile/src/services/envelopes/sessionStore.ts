import { canEncrypt, getSkippedKeyExpiry, type Session } from '../../crypto/session';
import { deserializeSession, serializeSession } from '../../crypto/sessionSerialization';
import { findSessionState, upsertSession } from '../../db/sessionRepository';
import type { Reader, Transaction } from '../../db/transaction';

export async function loadSession(reader: Reader, contactId: string): Promise<Session | null> {
  const state = await findSessionState(reader, contactId);
  return state && deserializeSession(state);
}

export function saveSession(
  transaction: Transaction,
  contactId: string,
  session: Session,
): Promise<void> {
  return upsertSession(transaction, contactId, {
    state: serializeSession(session),
    canEncrypt: canEncrypt(session),
    skippedKeysExpireAt: getSkippedKeyExpiry(session),
  });
}

/** Loads and saves each session once in a transaction that handles many envelopes. */
export class SessionCache {
  private readonly changedSessions = new Map<string, Session>();

  constructor(private readonly transaction: Transaction) {}

  async get(contactId: string): Promise<Session | null> {
    return this.changedSessions.get(contactId) ?? loadSession(this.transaction, contactId);
  }

  set(contactId: string, session: Session): void {
    this.changedSessions.set(contactId, session);
  }

  async save(): Promise<void> {
    for (const [contactId, session] of this.changedSessions) {
      await saveSession(this.transaction, contactId, session);
    }
  }
}
