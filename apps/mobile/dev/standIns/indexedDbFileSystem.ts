import { createStore, keys, promisifyRequest, type UseStore } from 'idb-keyval';
import type { FileSystem } from '../../src/platform';
import type { DeviceStore } from '../deviceState';
import { assertFreeSpace } from './disk';

type ChunkKey = [path: string, chunkIndex: number];

const getFileRange = (path: string): IDBKeyRange => IDBKeyRange.bound([path, 0], [path, Infinity]);

const getDirectoryRange = (path: string): IDBKeyRange =>
  IDBKeyRange.bound([`${path}/`], [`${path}/\uffff`]);

const createBlob = (bytes: Uint8Array): Blob => new Blob([bytes as Uint8Array<ArrayBuffer>]);

/**
 * Stores each file as a sequence of blobs, so that an append does not rewrite the file.
 * A directory exists while it contains a file.
 */
export class IndexedDbFileSystem implements FileSystem {
  readonly mediaDirectory = '/media';
  readonly temporaryDirectory = '/temporary';

  private readonly useChunks: UseStore;
  private objectUrls: { path: string; url: string }[] = [];

  constructor(
    deviceName: string,
    private readonly store: DeviceStore,
  ) {
    this.useChunks = createStore(`mayfly-${deviceName}-files`, 'chunks');
  }

  async createDirectory(): Promise<void> {}

  async listDirectory(path: string): Promise<string[]> {
    const names = (await keys<ChunkKey>(this.useChunks))
      .filter(([filePath]) => filePath.startsWith(`${path}/`))
      .map(([filePath]) => filePath.slice(path.length + 1).split('/')[0]!);
    return [...new Set(names)];
  }

  async getFileSize(path: string): Promise<number> {
    return (await this.readBlob(path)).size;
  }

  readFile(path: string): Promise<Uint8Array> {
    return this.readRange(path, 0, Number.MAX_SAFE_INTEGER);
  }

  async readRange(path: string, offset: number, length: number): Promise<Uint8Array> {
    const blob = await this.readBlob(path);
    return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
  }

  writeFile(path: string, bytes: Uint8Array): Promise<void> {
    return this.writeBlob(path, createBlob(bytes));
  }

  async appendFile(path: string, bytes: Uint8Array): Promise<void> {
    assertFreeSpace(this.store);
    await this.useChunks('readwrite', async (chunks) => {
      const chunkCount = await promisifyRequest(chunks.count(getFileRange(path)));
      chunks.put(createBlob(bytes), [path, chunkCount]);
      return promisifyRequest(chunks.transaction);
    });
  }

  async deletePath(path: string): Promise<void> {
    this.revokeObjectUrls(path);
    await this.useChunks('readwrite', (chunks) => {
      chunks.delete(getFileRange(path));
      chunks.delete(getDirectoryRange(path));
      return promisifyRequest(chunks.transaction);
    });
  }

  deleteTemporaryFiles(): Promise<void> {
    return this.deletePath(this.temporaryDirectory);
  }

  async getFileUri(path: string): Promise<string> {
    const url = URL.createObjectURL(await this.readBlob(path));
    this.objectUrls.push({ path, url });
    return url;
  }

  async readBlob(path: string): Promise<Blob> {
    const blobs = await this.useChunks('readonly', (chunks) =>
      promisifyRequest<Blob[]>(chunks.getAll(getFileRange(path))),
    );
    if (blobs.length === 0) {
      throw new Error(`No such file: path=${path}`);
    }
    return new Blob(blobs);
  }

  async writeBlob(path: string, blob: Blob): Promise<void> {
    assertFreeSpace(this.store);
    await this.storeBlob(path, blob);
  }

  /** For content that a phone would have written earlier, so it needs no free space now. */
  async storeBlob(path: string, blob: Blob): Promise<void> {
    await this.useChunks('readwrite', (chunks) => {
      chunks.delete(getFileRange(path));
      chunks.put(blob, [path, 0]);
      return promisifyRequest(chunks.transaction);
    });
  }

  /** Resolves to the new file's path. */
  async writeTemporaryBlob(blob: Blob): Promise<string> {
    const path = `${this.temporaryDirectory}/${crypto.randomUUID()}`;
    await this.writeBlob(path, blob);
    return path;
  }

  private revokeObjectUrls(deletedPath: string): void {
    const isDeleted = (path: string): boolean => `${path}/`.startsWith(`${deletedPath}/`);
    for (const { url } of this.objectUrls.filter(({ path }) => isDeleted(path))) {
      URL.revokeObjectURL(url);
    }
    this.objectUrls = this.objectUrls.filter(({ path }) => !isDeleted(path));
  }
}
