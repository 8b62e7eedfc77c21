// On a full disk, a write to the database, the preferences or a file rejects with DiskFullError.

/** Encrypted by the system and bound to this device. Holds the 32-byte identity seed. */
export interface KeyStore {
  /** Resolves to null only if no key exists. Rejects if the keystore cannot be read. */
  readPrivateKey(): Promise<Uint8Array | null>;
  writePrivateKey(privateKey: Uint8Array): Promise<void>;
  deletePrivateKey(): Promise<void>;
  /** A second entry, which outlives a wipe. Resolves to null if it does not exist. */
  readPendingPurges(): Promise<string | null>;
  writePendingPurges(json: string): Promise<void>;
  deletePendingPurges(): Promise<void>;
  /** A third entry, which exists only during a duress wipe. Resolves to null otherwise. */
  readSuccessor(): Promise<string | null>;
  writeSuccessor(json: string): Promise<void>;
  deleteSuccessor(): Promise<void>;
}

export type SqlValue = string | number | Uint8Array | null;
export type SqlRow = Record<string, SqlValue>;

/** An open SQLite database. Pragmas and transactions are statements that the caller executes. */
export interface DatabaseHandle {
  /** Executes one statement with positional parameters. BLOB values are Uint8Array. */
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export interface DatabaseDriver {
  exists(): Promise<boolean>;
  /** Opens or creates the database, encrypted with the 32-byte `encryptionKey`. */
  open(encryptionKey: Uint8Array): Promise<DatabaseHandle>;
  /** Deletes the closed database, its journal and its reserve, if they exist. */
  delete(): Promise<void>;
  /** Occupies disk space beside the database, unless it already does. */
  allocateReserve(): Promise<void>;
  releaseReserve(): Promise<void>;
}

/** Unencrypted key-value storage. Never holds content, contacts, names, device IDs or keys. */
export interface PreferenceStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Paths are absolute, with no URI scheme. */
export interface FileSystem {
  /** Persistent and excluded from backups. Holds ciphertext only. */
  mediaDirectory: string;
  /** Holds plaintext while it is in use. */
  temporaryDirectory: string;
  /** Creates `path` and its parents. */
  createDirectory(path: string): Promise<void>;
  /** Returns entry names, or an empty list if `path` does not exist. */
  listDirectory(path: string): Promise<string[]>;
  getFileSize(path: string): Promise<number>;
  readFile(path: string): Promise<Uint8Array>;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readRange(path: string, offset: number, length: number): Promise<Uint8Array>;
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates the file if it does not exist. */
  appendFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Deletes a file or a directory tree, if it exists. */
  deletePath(path: string): Promise<void>;
  /** Empties `temporaryDirectory` and every location where a picker or codec leaves copies. */
  deleteTemporaryFiles(): Promise<void>;
  /** Returns a URI that image and video views can load. */
  getFileUri(path: string): Promise<string>;
}
