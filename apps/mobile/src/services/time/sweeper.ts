import { listExpiredDraftIds, writeDraft } from '../../db/contactRepository';
import {
  findNextDeadline,
  listExpiredContactIds,
  listExpiredMessages,
} from '../../db/expiryRepository';
import { listReplyIds } from '../../db/messageQueries';
import { NO_LIMIT, type Reader, type Transaction } from '../../db/transaction';
import { EMPTY_DRAFT } from '../../model/contact';
import { groupIdsByContact } from '../../model/message';
import { SECOND_MS } from '../../model/timer';
import { BackgroundTask, yieldToUi } from '../backgroundTask';
import type { ConnectionManager } from '../connection/connectionManager';
import type { ServiceContext } from '../context';
import { deleteExpiredMessages, deleteExpiredPairingData } from './deleteExpiredData';

const SWEEP_INTERVAL_MS = 15 * SECOND_MS;
const FAILED_SWEEP_INTERVAL_MS = SECOND_MS;

type SweeperContext = Pick<ServiceContext, 'clock' | 'database' | 'events' | 'platform' | 'scope'>;

async function hasExpiredContent(reader: Reader): Promise<boolean> {
  const expiredLists = [
    await listExpiredMessages(reader, 1),
    await listExpiredContactIds(reader),
    await listExpiredDraftIds(reader),
  ];
  return expiredLists.some((list) => list.length > 0);
}

/**
 * Deletes expired data at each deadline, every SWEEP_INTERVAL_MS and when the app state changes.
 * While the clock is unverified and the relay may yet correct it, an expired pairing is only hidden.
 */
export class Sweeper {
  private readonly sweepTask: BackgroundTask;
  private readonly deadlineTask: BackgroundTask;
  private cancelDeadlineTimer?: () => void;
  /** The time of the last sweep, if it left pairings hidden. */
  private deferredAt?: number;
  private isWakeEnding = false;

  constructor(
    private readonly context: SweeperContext,
    private readonly connection: Pick<ConnectionManager, 'isOffline' | 'verifyClock'>,
  ) {
    this.sweepTask = new BackgroundTask(context.scope, () => this.deleteInBatches());
    this.deadlineTask = new BackgroundTask(context.scope, () => this.scheduleNextDeadline());
  }

  start(): void {
    const { database, events, platform, scope } = this.context;
    events.on('clockCorrected', this.sweepTask.request);
    database.onCommit(['messageSaved', 'contactSaved'], this.deadlineTask.request);
    scope.addCleanup(platform.appState.onChange(this.sweepTask.request));
    scope.addCleanup(platform.network.onChange(this.sweepTask.request));
    this.sweepTask.request();
  }

  /** The process can be suspended after a wake, so this sweep does not wait for the relay's time. */
  async sweepAtEndOfWake(): Promise<void> {
    this.isWakeEnding = true;
    await this.sweepTask.run();
    this.isWakeEnding = false;
  }

  private async deleteInBatches(): Promise<void> {
    const { platform, scope } = this.context;
    try {
      while (await this.commitBatch()) await yieldToUi(platform.appState);
      if (this.deferredAt !== undefined) await this.hideExpiredPairings();
      this.sweepTask.requestAfter(SWEEP_INTERVAL_MS);
      this.deadlineTask.request();
    } catch (error) {
      scope.reportError(error);
      await this.emitExpiryEvents();
      this.sweepTask.requestAfter(FAILED_SWEEP_INTERVAL_MS);
    }
  }

  /** The reserve is rewritten each time that it is used, so an empty sweep does not use it. */
  private async commitBatch(): Promise<boolean> {
    const { database } = this.context;
    const work = (transaction: Transaction) => this.deleteBatch(transaction);
    const needsReserve = database.isDiskFull() && (await database.read(hasExpiredContent));
    return needsReserve ? database.writeUsingReserve(work) : database.write(work);
  }

  /** Returns whether more may remain. */
  private async deleteBatch(transaction: Transaction): Promise<boolean> {
    const { clock, platform } = this.context;
    const isLastSweep = this.isWakeEnding && platform.appState.getState() === 'background';
    const isTimeFinal = clock.isVerified() || this.connection.isOffline() || isLastSweep;
    this.deferredAt = isTimeFinal ? undefined : transaction.now;
    if (isTimeFinal) await deleteExpiredPairingData(transaction);
    if (isTimeFinal) await this.deleteExpiredDrafts(transaction);
    return deleteExpiredMessages(transaction);
  }

  private async deleteExpiredDrafts(transaction: Transaction): Promise<void> {
    const contactIds = await listExpiredDraftIds(transaction);
    for (const contactId of contactIds) await writeDraft(transaction, contactId, EMPTY_DRAFT);
    if (contactIds.length > 0) this.context.events.emit('draftsExpired', { contactIds });
  }

  /** Listeners read the contacts again, and every query omits an expired one. */
  private async hideExpiredPairings(): Promise<void> {
    const { database, events } = this.context;
    const contactIds = await database.read(listExpiredContactIds);
    if (contactIds.length === 0) return;
    events.emit('contactsChanged', { contactIds });
    this.connection.verifyClock();
  }

  /** After a failed sweep, listeners read again, and every query omits expired rows. */
  private async emitExpiryEvents(): Promise<void> {
    const { database, events } = this.context;
    const messages = await database.read((reader) => listExpiredMessages(reader, NO_LIMIT));
    const contactIds = new Set(await database.read(listExpiredContactIds));
    for (const [contactId, ids] of groupIdsByContact(messages)) {
      const replyIds = await database.read((reader) => listReplyIds(reader, contactId, ids));
      events.emit('messagesChanged', { contactId, ids: [...ids, ...replyIds] });
      contactIds.add(contactId);
    }
    if (contactIds.size > 0) events.emit('contactsChanged', { contactIds: [...contactIds] });
  }

  private async scheduleNextDeadline(): Promise<void> {
    const { clock, database, scope } = this.context;
    const deadline = await database.read((reader) => findNextDeadline(reader, this.deferredAt));
    this.cancelDeadlineTimer?.();
    if (deadline === null) return;

    const delayMs = deadline - clock.getTime();
    if (delayMs <= 0) {
      this.sweepTask.request();
    } else if (delayMs <= SWEEP_INTERVAL_MS) {
      this.cancelDeadlineTimer = scope.schedule(delayMs, this.sweepTask.request);
    }
  }
}
