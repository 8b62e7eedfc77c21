import { FIXED_CLOCK } from '../../test/fakes/fakeClock';
import { createDatabaseDriver, FakeDatabaseFile } from '../../test/fakes/fakeDatabaseFile';
import { waitForNextTask } from '../../test/waitUntil';
import { findContacts, listContacts } from './contactRepository';
import { Database } from './database';
import { findNextDeadline, listExpiredMessages } from './expiryRepository';
import {
  findMessages,
  listCountingDownMessages,
  listMessagesAfter,
  listMessagesBefore,
  listUnreadMessages,
} from './messageQueries';
import {
  deleteMessages,
  recordQuoteChanges,
  setIncomingOpened,
  setOutgoingStatus,
} from './messageRepository';
import { listSendableEntries } from './outboxRepository';
import { readSetting, writeSetting } from './settingsRepository';
import { Transaction } from './transaction';

const KEY = { deviceId: 'deviceId', encryptionKey: new Uint8Array(32) };

async function openDatabase() {
  const driver = createDatabaseDriver(new FakeDatabaseFile());
  return { driver, database: await Database.open(driver, KEY, FIXED_CLOCK) };
}

async function writeAndFail(transaction) {
  await writeSetting(transaction, 'deliveryMode', 'instant');
  await waitForNextTask();
  throw new Error('Failure');
}

describe('Database', () => {
  it('never shows a reader an uncommitted row', async () => {
    const { database } = await openDatabase();

    const write = database.write(writeAndFail).catch(() => undefined);
    await waitForNextTask();

    expect(await database.read((reader) => readSetting(reader, 'deliveryMode'))).toBeNull();
    await write;
  });

  it('emits no event for a transaction that fails', async () => {
    const { database } = await openDatabase();
    const listener = jest.fn();
    database.events.on('committed', listener);

    await expect(database.write(writeAndFail)).rejects.toThrow('Failure');

    expect(listener).not.toHaveBeenCalled();
  });

  it('refuses a database from a newer version of the app', async () => {
    const { driver, database } = await openDatabase();
    await database.write((transaction) => transaction.execute('PRAGMA user_version = 99'));
    await database.close();

    await expect(Database.open(driver, KEY, FIXED_CLOCK)).rejects.toThrow('user_version=99');
  });
});

describe('query plans', () => {
  const cursor = { sentAt: 0, senderSeq: 0, id: 'id' };
  const page = { contactIds: ['contact'], afterPosition: 0, limit: 10 };

  /** Returns the steps of the plans of the statements that `runQuery` executes. */
  async function explainQuery(runQuery): Promise<string> {
    const handle = await (await openDatabase()).driver.open(KEY.encryptionKey);
    const steps = [];
    const execute = async (sql, parameters) => {
      steps.push(...(await handle.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters)));
      return [];
    };
    await runQuery(new Transaction({ ...handle, execute }, 0));
    return steps.map((step) => step.detail).join('\n');
  }

  it.each([
    ['latest page', (db) => listMessagesBefore(db, 'contact', null, 50), 'messages_by_order'],
    ['older page', (db) => listMessagesBefore(db, 'contact', cursor, 50), 'messages_by_order'],
    ['newer page', (db) => listMessagesAfter(db, 'contact', cursor, 50), 'messages_by_order'],
    ['unread messages', (db) => listUnreadMessages(db, 'contact', 50), 'messages_unread'],
    ['countdowns', (db) => listCountingDownMessages(db, 'contact'), 'messages_by_expiry'],
    ['sweep', (db) => listExpiredMessages(db, 200), 'messages_by_expiry'],
    ['next deadline', findNextDeadline, 'messages_by_expiry'],
    ['contact counts', (db) => findContacts(db, ['contact']), 'messages_unread'],
    ['replies', (db) => recordQuoteChanges(db, 'contact', ['id']), 'reply_to_id=?'],
  ])('reads the %s through an index, without sorting', async (_name, runQuery, expectedStep) => {
    const plan = await explainQuery(runQuery);

    expect(plan).toContain(expectedStep);
    expect(plan).not.toContain('TEMP B-TREE');
  });

  it.each([
    ['findMessages', (db) => findMessages(db, 'contact', ['id'])],
    ['deleteMessages', (db) => deleteMessages(db, 'contact', ['id'])],
    ['setOutgoingStatus', (db) => setOutgoingStatus(db, 'contact', ['id'], 'sent')],
    ['setIncomingOpened', (db) => setIncomingOpened(db, 'contact', ['id'])],
  ])('%s finds rows by primary key', async (_name, runQuery) => {
    expect(await explainQuery(runQuery)).toMatch(
      /SEARCH (m|messages) .*\(contact_id=\? AND id=\?\)/,
    );
  });

  it('lists contacts without scanning messages', async () => {
    expect(await explainQuery(listContacts)).not.toContain('SCAN messages');
  });

  it('pages through the outbox without sorting it', async () => {
    expect(await explainQuery((db) => listSendableEntries(db, page))).not.toContain('TEMP B-TREE');
  });
});
