import type { DatabaseHandle } from '../platform';
import { ChangeSet } from './changeSet';
import { bindNamedParameters, type SqlParameters } from './namedParameters';

/** Statements take named parameters. `:now` is always bound, to `now`. */
export class Reader {
  constructor(
    private readonly handle: DatabaseHandle,
    /** The corrected time at which this read or transaction began. Only a correction changes it. */
    public now: number,
  ) {}

  async selectRows<Row>(sql: string, parameters: SqlParameters = {}): Promise<Row[]> {
    const statement = bindNamedParameters(sql, { ...parameters, now: this.now });
    return (await this.handle.execute(statement.sql, statement.values)) as Row[];
  }

  async selectRow<Row>(sql: string, parameters: SqlParameters = {}): Promise<Row | null> {
    return (await this.selectRows<Row>(sql, parameters))[0] ?? null;
  }

  /** Whether the statement returns at least one row. */
  async hasRow(sql: string, parameters: SqlParameters = {}): Promise<boolean> {
    return (await this.selectRows(sql, parameters)).length > 0;
  }

  /** Returns the only column of each row. */
  async selectValues<Value>(sql: string, parameters: SqlParameters = {}): Promise<Value[]> {
    const rows = await this.selectRows<Record<string, Value>>(sql, parameters);
    return rows.flatMap((row) => Object.values(row));
  }

  async selectValue<Value>(sql: string, parameters: SqlParameters = {}): Promise<Value | null> {
    return (await this.selectValues<Value>(sql, parameters))[0] ?? null;
  }
}

export class Transaction extends Reader {
  readonly changes = new ChangeSet();

  async execute(sql: string, parameters: SqlParameters = {}): Promise<void> {
    await this.selectRows(sql, parameters);
  }
}

/** SQLite's value for no LIMIT. */
export const NO_LIMIT = -1;

export async function runInTransaction<Result>(
  handle: DatabaseHandle,
  work: () => Promise<Result>,
): Promise<Result> {
  await handle.execute('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await handle.execute('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and refuses this.
    await handle.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
