import { Buffer } from 'node:buffer';
import { createDecipheriv } from 'node:crypto';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { DatabaseDriver, DatabaseHandle } from '../../src/platform';
import { createSqlCipherDriver, JOURNAL_SUFFIXES } from '../sqlCipherDriver';
import { FakeDisk } from './fakeDisk';

const AES_BLOCK_BYTES = 16;

const workingDirectories: string[] = [];

afterAll(() => workingDirectories.forEach((path) => rmSync(path, { recursive: true })));

/**
 * SQLCipher's pages are AES-CBC, which resynchronizes after one block. Decrypting a whole file
 * therefore reveals its live and free pages alike, except for the first block of each.
 */
function decryptPages(ciphertext: Uint8Array, key: Uint8Array): Buffer {
  return createDecipheriv('aes-256-cbc', key, new Uint8Array(AES_BLOCK_BYTES))
    .setAutoPadding(false)
    .update(ciphertext);
}

/** The headers in a journal shift its pages against the block size. */
function listAlignments(journal: Uint8Array): Uint8Array[] {
  return Array.from({ length: AES_BLOCK_BYTES }, (_value, offset) => journal.subarray(offset));
}

/** What SQLCipher left on the disk at its last commit. It outlives each simulated process. */
export class FakeDatabaseFile {
  bytes: Uint8Array | null = null;
  journals: Uint8Array[] = [];
  encryptionKey: Uint8Array = new Uint8Array(32);

  async load(): Promise<Uint8Array | null> {
    return this.bytes;
  }

  async save(bytes: Uint8Array | null, journals: Uint8Array[] = []): Promise<void> {
    this.bytes = bytes;
    this.journals = journals;
  }

  /** Searches the file and its journals as someone who also holds the key can. */
  includes(content: string | Uint8Array): boolean {
    return [this.bytes ?? new Uint8Array(), ...this.journals.flatMap(listAlignments)]
      .map((ciphertext) => decryptPages(ciphertext, this.encryptionKey))
      .some((plaintext) => plaintext.includes(Buffer.from(content)));
  }
}

/** Each handle works on its own copy, so a killed process holds no lock and saves nothing. */
async function openCopy(
  file: FakeDatabaseFile,
  disk: FakeDisk,
  key: Uint8Array,
): Promise<DatabaseHandle> {
  let savedBytes = (await file.load()) ?? new Uint8Array();
  const directory = mkdtempSync(join(tmpdir(), 'mayfly-database-'));
  workingDirectories.push(directory);
  const path = join(directory, 'mayfly.db');
  writeFileSync(path, savedBytes);
  const handle = await createSqlCipherDriver(path).open(key);
  let isInTransaction = false;

  async function saveChanges(): Promise<void> {
    const bytes = readFileSync(path);
    const journalPaths = JOURNAL_SUFFIXES.map((suffix) => path + suffix).filter(existsSync);
    if (bytes.equals(savedBytes) && journalPaths.length === 0) return;
    savedBytes = bytes;
    file.encryptionKey = key;
    await file.save(
      bytes,
      journalPaths.map((journalPath) => readFileSync(journalPath)),
    );
  }

  return {
    async execute(sql, parameters) {
      if (sql === 'COMMIT') disk.assertFreeSpace();
      const rows = await handle.execute(sql, parameters);
      if (sql.startsWith('BEGIN')) isInTransaction = true;
      if (sql === 'COMMIT' || sql === 'ROLLBACK') isInTransaction = false;
      if (!isInTransaction && !/^\s*SELECT/.test(sql)) await saveChanges();
      return rows;
    },
    close: () => handle.close(),
  };
}

export function createDatabaseDriver(
  file: FakeDatabaseFile,
  disk = new FakeDisk(),
): DatabaseDriver {
  return {
    exists: async () => (await file.load()) !== null,
    open: (key) => openCopy(file, disk, key),
    allocateReserve: () => disk.allocateReserve(),
    releaseReserve: () => disk.releaseReserve(),
    async delete() {
      if (file.bytes !== null) disk.deleteDatabase();
      await file.save(null);
    },
  };
}
