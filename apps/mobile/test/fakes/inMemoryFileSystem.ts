import { Buffer } from 'node:buffer';
import { dirname } from 'node:path/posix';

import type { FileSystem } from '../../src/platform';
import { DiskFullError } from '../../src/platform/errors';
import { FakeDisk } from './fakeDisk';

export class InMemoryFileSystem implements FileSystem {
  readonly mediaDirectory = '/media';
  readonly temporaryDirectory = '/temporary';
  /** A write that would take the total size past this rejects with DiskFullError. */
  capacityBytes = Infinity;

  /** A file is a list of chunks, so that an append copies only its own bytes. */
  private readonly files = new Map<string, Uint8Array[]>();
  private readonly directories = new Set<string>();

  constructor(private readonly disk = new FakeDisk()) {}

  /** The paths of all files under `directory`, at any depth. */
  listFiles(directory = ''): string[] {
    return [...this.files.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  getUsedBytes(): number {
    return sumLengths([...this.files.values()].flat());
  }

  async createDirectory(path: string): Promise<void> {
    for (let directory = path; directory !== '/'; directory = dirname(directory)) {
      this.directories.add(directory);
    }
  }

  async listDirectory(path: string): Promise<string[]> {
    return [...this.directories, ...this.files.keys()]
      .filter((entry) => dirname(entry) === path)
      .map((entry) => entry.slice(path.length + 1));
  }

  async getFileSize(path: string): Promise<number> {
    return sumLengths(this.getChunks(path));
  }

  async readFile(path: string): Promise<Uint8Array> {
    return this.readRange(path, 0, Infinity);
  }

  async readRange(path: string, offset: number, length: number): Promise<Uint8Array> {
    const chunks = this.getChunks(path);
    if (chunks.length > 1) chunks.splice(0, chunks.length, Buffer.concat(chunks));
    return new Uint8Array(chunks[0].subarray(offset, offset + length));
  }

  async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    this.files.delete(path);
    return this.appendFile(path, bytes);
  }

  async appendFile(path: string, bytes: Uint8Array): Promise<void> {
    if (!this.directories.has(dirname(path))) throw new Error(`No directory for path=${path}`);
    this.disk.assertFreeSpace();
    if (this.getUsedBytes() + bytes.length > this.capacityBytes) throw new DiskFullError();
    this.files.set(path, [...(this.files.get(path) ?? []), new Uint8Array(bytes)]);
  }

  async deletePath(path: string): Promise<void> {
    for (const entries of [this.files, this.directories]) {
      for (const entry of entries.keys()) {
        if (entry === path || entry.startsWith(`${path}/`)) entries.delete(entry);
      }
    }
  }

  deleteTemporaryFiles(): Promise<void> {
    return this.deletePath(this.temporaryDirectory);
  }

  async getFileUri(path: string): Promise<string> {
    return `file://${path}`;
  }

  private getChunks(path: string): Uint8Array[] {
    const chunks = this.files.get(path);
    if (!chunks) throw new Error(`No file at path=${path}`);
    return chunks;
  }
}

function sumLengths(chunks: Uint8Array[]): number {
  return chunks.reduce((total, chunk) => total + chunk.length, 0);
}
