import { Mutex } from 'async-mutex';
import mitt from 'mitt';

import type { DatabaseDriver, DatabaseHandle, Unsubscribe } from '../platform';
import { DiskFullError } from '../platform/errors';
import type { ChangeKind, ChangeSet } from './changeSet';
import { migrateDatabase } from './migrations';
import { readSetting, writeSetting, type ClockState } from './settingsRepository';
import { Reader, runInTransaction, Transaction } from './transaction';

const PRAGMAS = [
  'PRAGMA secure_delete = ON',
  // A write-ahead log would keep deleted rows until its next checkpoint.
  'PRAGMA journal_mode = DELETE',
  'PRAGMA foreign_keys = ON',
];

/** Every commit stores the clock, so that after a restart it resumes no earlier than any row. */
export interface PersistentClock {
  getTime(): number;
  getState(): ClockState;
  restoreState(state: ClockState): void;
}

type TransactionCallback<Result> = (transaction: Transaction) => Promise<Result>;

interface Commit<Result> {
  result: Result;
  changes: ChangeSet;
}

/**
 * The only access to the DatabaseHandle. Reads and transactions run one at a time, so a reader never
 * sees an uncommitted row. A callback must not call `read` or `write`, or wait for the network.
 */
export class Database {
  readonly events = mitt<{ committed: ChangeSet; diskFullChanged: boolean }>();
  private readonly mutex = new Mutex();
  private isClosed = false;
  private hasDiskFullError = false;

  private constructor(
    private readonly driver: DatabaseDriver,
    private readonly handle: DatabaseHandle,
    private readonly clock: PersistentClock,
  ) {}

  static async open(
    driver: DatabaseDriver,
    { deviceId, encryptionKey }: { deviceId: string; encryptionKey: Uint8Array },
    clock: PersistentClock,
  ): Promise<Database> {
    const handle = await driver.open(encryptionKey);
    try {
      for (const pragma of PRAGMAS) await handle.execute(pragma);
      await migrateDatabase(handle, deviceId, clock.getTime());
      const clockState = await readSetting(new Reader(handle, clock.getTime()), 'clock');
      if (clockState) clock.restoreState(clockState);
      return new Database(driver, handle, clock);
    } catch (error) {
      await handle.close();
      throw error;
    }
  }

  read<Result>(work: (reader: Reader) => Promise<Result>): Promise<Result> {
    return this.runExclusive(() => work(new Reader(this.handle, this.clock.getTime())));
  }

  write<Result>(work: TransactionCallback<Result>): Promise<Result> {
    return this.commitAndEmit(() => this.runTransaction(work));
  }

  /**
   * Like `write`, for what must succeed on a full disk. Even a deletion needs space for its journal,
   * so `work` then runs a second time while the reserve is released.
   */
  writeUsingReserve<Result>(work: TransactionCallback<Result>): Promise<Result> {
    return this.commitAndEmit(async () => {
      try {
        return await this.runTransaction(work);
      } catch (error) {
        if (!(error instanceof DiskFullError)) throw error;
      }
      await this.driver.releaseReserve();
      try {
        return await this.executeCallback(work);
      } finally {
        // Other writes would consume the released space. After a failure here, the rest of the
        // reserve is allocated when the disk is no longer full.
        await this.driver.allocateReserve().catch(() => undefined);
      }
    });
  }

  allocateReserve(): Promise<void> {
    return this.runExclusive(() => this.driver.allocateReserve());
  }

  /** Whether the latest write failed with DiskFullError. */
  isDiskFull(): boolean {
    return this.hasDiskFullError;
  }

  /** Calls `listener` after each commit that includes a change of one of `kinds`. */
  onCommit(kinds: readonly ChangeKind[], listener: (changes: ChangeSet) => void): Unsubscribe {
    const handleCommit = (changes: ChangeSet) => {
      if (changes.includesAny(kinds)) listener(changes);
    };
    this.events.on('committed', handleCommit);
    return () => this.events.off('committed', handleCommit);
  }

  /** Waits for the work that is already queued. Later reads and writes reject. */
  close(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.isClosed) return;
      this.isClosed = true;
      await this.handle.close();
    });
  }

  private async commitAndEmit<Result>(run: () => Promise<Commit<Result>>): Promise<Result> {
    const { result, changes } = await this.runExclusive(run);
    this.events.emit('committed', changes);
    return result;
  }

  /** Also records whether the disk is full. */
  private async runTransaction<Result>(work: TransactionCallback<Result>): Promise<Commit<Result>> {
    try {
      const commit = await this.executeCallback(work);
      this.setDiskFull(false);
      return commit;
    } catch (error) {
      if (error instanceof DiskFullError) this.setDiskFull(true);
      throw error;
    }
  }

  private executeCallback<Result>(work: TransactionCallback<Result>): Promise<Commit<Result>> {
    return runInTransaction(this.handle, async () => {
      const transaction = new Transaction(this.handle, this.clock.getTime());
      const result = await work(transaction);
      await writeSetting(transaction, 'clock', this.clock.getState());
      return { result, changes: transaction.changes };
    });
  }

  private setDiskFull(isDiskFull: boolean): void {
    if (isDiskFull === this.hasDiskFullError) return;
    this.hasDiskFullError = isDiskFull;
    this.events.emit('diskFullChanged', isDiskFull);
  }

  private runExclusive<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => {
      if (this.isClosed) throw new Error('The database is closed');
      return work();
    });
  }
}
