export type ChangeKind =
  /** Inserted or updated. */
  | 'contactSaved'
  | 'contactDeleted'
  /** A contact was created, or got a new session. */
  | 'pairingStored'
  | 'pairingEnded'
  /** One of the user's codes or invitations was inserted, updated or deleted. */
  | 'codeChanged'
  /** Inserted or updated, its quote and its media included. */
  | 'messageSaved'
  | 'messageDeleted'
  /** A media row was inserted, or its state or transfer error was set. */
  | 'mediaStateChanged'
  | 'mediaDeletionQueued'
  /** A row that references an identity was deleted. */
  | 'identityReleased'
  | SendableChangeKind;

/** The changes that can give an identity a sendable outbox entry or unpair. */
export type SendableChangeKind =
  /** An initiator's session has decrypted its first frame, and can now encrypt. */
  | 'sessionActivated'
  /** Any entry except a `delivered` receipt. */
  | 'outboxEntryQueued'
  | 'deliveredReceiptQueued'
  | 'unpairQueued';

/**
 * What a transaction changed. Only repositories record changes, and Database publishes them after
 * the commit. Each service subscribes to the kinds that concern it.
 */
export class ChangeSet {
  /** The contacts whose own row changed. */
  readonly contactIds = new Set<string>();
  readonly messageIdsByContact = new Map<string, Set<string>>();
  /** The identities for which a SendableChangeKind was recorded. */
  readonly senderIds = new Set<string>();
  private readonly kinds = new Set<ChangeKind>();

  record(kind: ChangeKind): void {
    this.kinds.add(kind);
  }

  recordContact(kind: 'contactSaved' | 'contactDeleted', contactId: string): void {
    this.record(kind);
    this.contactIds.add(contactId);
  }

  recordSenders(kind: SendableChangeKind, identityIds: readonly string[]): void {
    this.record(kind);
    identityIds.forEach((identityId) => this.senderIds.add(identityId));
  }

  recordMessages(
    kind: 'messageSaved' | 'messageDeleted',
    contactId: string,
    ids: readonly string[],
  ): void {
    if (ids.length === 0) return;
    this.record(kind);
    const changedIds = this.messageIdsByContact.get(contactId) ?? new Set();
    ids.forEach((id) => changedIds.add(id));
    this.messageIdsByContact.set(contactId, changedIds);
  }

  includesAny(kinds: readonly ChangeKind[]): boolean {
    return kinds.some((kind) => this.kinds.has(kind));
  }
}
