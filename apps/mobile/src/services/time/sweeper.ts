import {
  findNextDeadline,
  listExpiredContactIds,
  listExpiredMessages,
  shiftFutureTimestamps,
} from '../../db/expiryRepository';
import { listReplyIds } from '../../db/messageQueries';
import { NO_LIMIT } from '../../db/transaction';
import { groupIdsByContact } from '../../model/message';
import { SECOND_MS } from '../../model/timer';
import { BackgroundTask, yieldToUi } from '../backgroundTask';
import type { ServiceContext } from '../context';
import { enqueueControl } from '../outbox/enqueue';
import { deleteExpiredData } from './deleteExpiredData';

const SWEEP_INTERVAL_MS = 15 * SECOND_MS;
const FAILED_SWEEP_INTERVAL_MS = SECOND_MS;

type SweeperContext = Pick<
  ServiceContext,
  'clock' | 'database' | 'deviceId' | 'events' | 'platform' | 'scope'
>;

/** Deletes expired data at each deadline, every SWEEP_INTERVAL_MS and when the app state changes. */
export class Sweeper {
  private readonly sweepTask: BackgroundTask;
  private readonly deadlineTask: BackgroundTask;
  private cancelDeadlineTimer?: () => void;

  constructor(private readonly context: SweeperContext) {
    this.sweepTask = new BackgroundTask(context.scope, () => this.deleteInBatches());
    this.deadlineTask = new BackgroundTask(context.scope, () => this.scheduleNextDeadline());
  }

  start(): void {
    const { database, events, platform, scope } = this.context;
    events.on('clockCorrected', ({ deltaMs }) => {
      this.applyClockCorrection(deltaMs).catch(scope.reportError);
    });
    database.onCommit(['messageSaved', 'contactSaved'], this.deadlineTask.request);
    scope.addCleanup(platform.appState.onChange(this.sweepTask.request));
    this.sweepTask.request();
  }

  async sweep(): Promise<void> {
    await this.sweepTask.run();
  }

  /** Keeps a backward correction from extending the lifetimes that the fast clock had started. */
  private async applyClockCorrection(deltaMs: number): Promise<void> {
    if (deltaMs < 0) {
      await this.context.database.write(async (transaction) => {
        const pairings = await shiftFutureTimestamps(transaction, -deltaMs);
        for (const { contactId, expiresAt } of pairings) {
          await enqueueControl(transaction, contactId, { kind: 'connectionExpiry', expiresAt });
        }
      });
    }
    this.sweepTask.request();
  }

  private async deleteInBatches(): Promise<void> {
    const { database, deviceId, platform, scope } = this.context;
    try {
      while (await database.write((transaction) => deleteExpiredData(transaction, deviceId))) {
        await yieldToUi(platform.appState);
      }
      this.sweepTask.requestAfter(SWEEP_INTERVAL_MS);
      this.deadlineTask.request();
    } catch (error) {
      scope.reportError(error);
      await this.announceExpiredData();
      this.sweepTask.requestAfter(FAILED_SWEEP_INTERVAL_MS);
    }
  }

  /** A full disk fails the sweep. Listeners then read again, and every query omits expired rows. */
  private async announceExpiredData(): Promise<void> {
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
    const deadline = await database.read(findNextDeadline);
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
