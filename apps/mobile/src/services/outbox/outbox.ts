import mitt from 'mitt';

import { hasRelayErrorCode } from '../../api/relayError';
import type { ChangeKind, ChangeSet } from '../../db/changeSet';
import {
  listOutboxSchedule,
  listSendableEntries,
  type OutboxEntry,
  type SealedEntry,
} from '../../db/outboxRepository';
import { NO_LIMIT, type Transaction } from '../../db/transaction';
import { SECOND_MS } from '../../model/timer';
import { BackgroundTask, yieldToUi } from '../backgroundTask';
import type { ConnectionManager } from '../connection/connectionManager';
import type { IdentityContext } from '../context';
import { SessionCache } from '../envelopes/sessionStore';
import { recordAttemptResults, type AttemptOutcome, type AttemptResult } from './attemptResults';
import { sealEntry } from './sealEntry';

const URGENT_CHANGES: ChangeKind[] = ['outboxEntryQueued', 'sessionActivated', 'unpairQueued'];
/** The changes that can create a sendable entry or an unpair. */
export const OUTBOX_CHANGES: ChangeKind[] = [...URGENT_CHANGES, 'deliveredReceiptQueued'];

/** How long a visible chat has to replace a `delivered` receipt with a `read` one. */
export const DELIVERED_RECEIPT_DELAY_MS = SECOND_MS;
const SEAL_BATCH_SIZE = 10;
const MAX_BATCHES_IN_FLIGHT = 10;
const STORAGE_RETRY_DELAY_MS = 2 * SECOND_MS;

type OutboxContext = Pick<
  IdentityContext,
  'clock' | 'database' | 'identityId' | 'platform' | 'scope' | 'socket'
>;

interface Attempt {
  entry: SealedEntry;
  /** False for an entry that is sent before `dueAt`, with a due entry or on a new connection. */
  isDue: boolean;
}

/**
 * Sends one identity's entries in order, without waiting for each acknowledgment. When one entry of
 * a contact is due, the contact's other entries are sent with it, so that their order is preserved.
 * Nothing is sealed or sent on a connection until the Synchronizer calls `resume`.
 */
export class Outbox {
  /** `idle`: nothing is due or in flight. */
  readonly events = mitt<{ idle: undefined }>();

  private readonly task: BackgroundTask;
  private readonly positionsInFlight = new Set<number>();
  private readonly batchesInFlight = new Set<Promise<void>>();
  private state: 'paused' | 'resuming' | 'running' = 'paused';

  constructor(
    private readonly context: OutboxContext,
    private readonly connection: ConnectionManager,
    private readonly isChatVisible: (contactId: string) => boolean,
  ) {
    this.task = new BackgroundTask(context.scope, () => this.processEntries());
    context.scope.addCleanup(
      context.database.onCommit(OUTBOX_CHANGES, (changes) => this.handleChanges(changes)),
    );
    context.socket.events.on('connectFailed', this.task.request);
    context.socket.events.on('disconnected', () => (this.state = 'paused'));
  }

  /** Enables sending on the current connection. Every entry is sent now, ignoring its backoff. */
  resume(): Promise<void> {
    if (this.state === 'paused') this.state = 'resuming';
    return this.flush();
  }

  /** Resolves once every entry that can be sent now has had an attempt. Never rejects. */
  async flush(): Promise<void> {
    await this.task.run();
    await Promise.all(this.batchesInFlight);
  }

  private handleChanges(changes: ChangeSet): void {
    if (!changes.senderIds.has(this.context.identityId)) return;
    const mayBeReadSoon = [...changes.messageIdsByContact.keys()].some(this.isChatVisible);
    if (mayBeReadSoon && !changes.includesAny(URGENT_CHANGES)) {
      this.context.scope.schedule(DELIVERED_RECEIPT_DELAY_MS, this.task.request);
    } else {
      this.task.request();
    }
  }

  private async processEntries(): Promise<void> {
    const { clock, database, identityId, platform } = this.context;
    // A new bubble renders before its encryption starts.
    await yieldToUi(platform.appState);
    if (!this.connection.canConnect()) return;

    const ignoresBackoff = this.state === 'resuming';
    if (ignoresBackoff) this.state = 'running';

    const schedule = await database.read((reader) =>
      listOutboxSchedule(reader, identityId, [...this.positionsInFlight]),
    );
    const now = clock.getTime();
    const contactIds = schedule
      .filter(({ dueAt }) => ignoresBackoff || dueAt <= now)
      .map(({ contactId }) => contactId);

    if (contactIds.length > 0) return this.attemptEntries(contactIds);
    if (schedule.length > 0) {
      this.task.requestAfter(Math.min(...schedule.map(({ dueAt }) => dueAt)) - now);
    }
    if (this.state === 'running' && this.batchesInFlight.size === 0) this.events.emit('idle');
  }

  private async attemptEntries(contactIds: string[]): Promise<void> {
    const isConnected = await this.connection.ensureConnected(this.context.socket);
    if (!isConnected) await this.recordUnreachableRelay(contactIds);
    else if (this.state === 'paused') return;
    else await this.sendEntries(contactIds);
    this.task.request();
  }

  private async recordUnreachableRelay(contactIds: string[]): Promise<void> {
    if (!this.connection.canConnect()) return;
    await this.context.database.write(async (transaction) => {
      const page = { contactIds, afterPosition: 0, limit: NO_LIMIT };
      const results = (await listSendableEntries(transaction, page))
        .filter((entry) => entry.dueAt <= transaction.now && !this.isInFlight(entry))
        .map((entry): AttemptResult => ({ entry, outcome: 'failed' }));
      await recordAttemptResults(transaction, results);
    });
  }

  private async sendEntries(contactIds: string[]): Promise<void> {
    const { database, platform } = this.context;
    const page = { contactIds, afterPosition: 0, limit: SEAL_BATCH_SIZE };
    while (this.state !== 'paused') {
      const { entries, attempts } = await database.write(async (transaction) => {
        const entries = await listSendableEntries(transaction, page);
        return { entries, attempts: await this.sealEntries(transaction, entries) };
      });
      if (attempts.length > 0) this.startBatch(attempts);

      const lastEntry = entries[SEAL_BATCH_SIZE - 1];
      if (!lastEntry) return;
      page.afterPosition = lastEntry.position;
      if (this.batchesInFlight.size >= MAX_BATCHES_IN_FLIGHT) {
        await Promise.race(this.batchesInFlight);
      }
      await yieldToUi(platform.appState);
    }
  }

  private async sealEntries(transaction: Transaction, entries: OutboxEntry[]): Promise<Attempt[]> {
    const sessions = new SessionCache(transaction);
    const attempts: Attempt[] = [];
    for (const entry of entries.filter((entry) => !this.isInFlight(entry))) {
      const sealedEntry = await sealEntry(transaction, sessions, entry);
      if (!sealedEntry) throw new Error(`Outbox entry position=${entry.position} cannot be sealed`);
      attempts.push({ entry: sealedEntry, isDue: entry.dueAt <= transaction.now });
    }
    await sessions.save();
    return attempts;
  }

  private startBatch(attempts: Attempt[]): void {
    const { database, scope } = this.context;
    attempts.forEach(({ entry }) => this.positionsInFlight.add(entry.position));
    const releaseEntries = () => {
      attempts.forEach(({ entry }) => this.positionsInFlight.delete(entry.position));
      this.task.request();
    };

    const batch = Promise.all(
      attempts.map(async (attempt) => ({ ...attempt, outcome: await this.sendAttempt(attempt) })),
    )
      .then((results) =>
        database.write((transaction) => recordAttemptResults(transaction, results)),
      )
      .finally(() => this.batchesInFlight.delete(batch))
      .then(releaseEntries, (error) => {
        // The entries are still due, so releasing them immediately would resend them in a tight
        // loop.
        scope.reportError(error);
        scope.schedule(STORAGE_RETRY_DELAY_MS, releaseEntries);
      });
    this.batchesInFlight.add(batch);
  }

  private async sendAttempt({ entry, isDue }: Attempt): Promise<AttemptOutcome> {
    try {
      await this.context.socket.sendEnvelope(JSON.parse(entry.envelope));
      return 'accepted';
    } catch (error) {
      if (hasRelayErrorCode(error, 'not_paired')) return 'notPaired';
      return isDue && this.connection.canConnect() ? 'failed' : 'interrupted';
    }
  }

  private isInFlight(entry: OutboxEntry): boolean {
    return this.positionsInFlight.has(entry.position);
  }
}
