import { Mutex } from 'async-mutex';
import { v4 as generateUuid } from 'uuid';
import {
  createFragmentContext,
  decryptFragment,
  encryptFragment,
  type FragmentContext,
} from '../../crypto/fragment';
import { AttachmentError, type ProgressListener } from '../../model/attachment';
import { FRAGMENT_BYTES } from '../../model/media';
import type { FileSystem, MediaCipher } from '../../platform';
import { throwIfAborted } from './cancellation';

export interface EncryptedFile extends FragmentContext {
  /** The ID that the fragments authenticate. `id` names their directory. */
  relayId: string;
  sizeBytes: number;
  sha256: string;
}

export interface StreamOptions {
  signal?: AbortSignal;
  onProgress?: ProgressListener;
}

/**
 * Ciphertext at rest: one directory per media ID, one file per fragment. Files are processed one
 * fragment at a time, which bounds both memory and the length of a JavaScript task.
 */
export class FragmentStore {
  /** The downloads of an album end together, and would each hold a plaintext fragment. */
  private readonly verificationMutex = new Mutex();

  constructor(
    private readonly files: FileSystem,
    private readonly cipher: MediaCipher,
  ) {}

  getFragmentPath(mediaId: string, fragmentIndex: number): string {
    return `${this.getDirectory(mediaId)}/${fragmentIndex}`;
  }

  listMediaIds(): Promise<string[]> {
    return this.files.listDirectory(this.files.mediaDirectory);
  }

  createDirectory(mediaId: string): Promise<void> {
    return this.files.createDirectory(this.getDirectory(mediaId));
  }

  writeFragment(mediaId: string, fragmentIndex: number, ciphertext: Uint8Array): Promise<void> {
    return this.files.writeFile(this.getFragmentPath(mediaId, fragmentIndex), ciphertext);
  }

  deleteFragments(mediaId: string): Promise<void> {
    return this.files.deletePath(this.getDirectory(mediaId));
  }

  /** Encrypts under a new media ID and key. A failure leaves no fragment. */
  async encryptFile(
    { path, sizeBytes }: { path: string; sizeBytes: number },
    { signal, onProgress }: StreamOptions = {},
  ): Promise<EncryptedFile> {
    const context = createFragmentContext(generateUuid(), sizeBytes);
    const hasher = this.cipher.createSha256();
    try {
      await this.createDirectory(context.id);
      for (let index = 0; index < context.fragmentCount; index += 1) {
        throwIfAborted(signal);
        const offset = index * FRAGMENT_BYTES;
        const length = Math.min(FRAGMENT_BYTES, sizeBytes - offset);
        const plaintext = await this.files.readRange(path, offset, length);
        if (plaintext.length !== length) {
          throw new AttachmentError('unreadable');
        }
        hasher.update(plaintext);
        const ciphertext = encryptFragment(this.cipher, context, index, plaintext);
        await this.writeFragment(context.id, index, ciphertext);
        onProgress?.((index + 1) / context.fragmentCount);
      }
    } catch (error) {
      await this.deleteFragments(context.id);
      throw error;
    }
    return { ...context, relayId: context.id, sizeBytes, sha256: hasher.digestHex() };
  }

  /** Rejects with reason `damaged` unless every fragment, the size and the hash are correct. */
  verifyFile(file: EncryptedFile, options: StreamOptions = {}): Promise<void> {
    return this.verificationMutex.runExclusive(() =>
      this.readPlaintext(file, options, () => Promise.resolve()),
    );
  }

  /** Verifies like `verifyFile`. After a failure the caller deletes `outputPath`. */
  decryptFile(file: EncryptedFile, outputPath: string, options: StreamOptions = {}): Promise<void> {
    return this.readPlaintext(file, options, (bytes) => this.files.appendFile(outputPath, bytes));
  }

  private getDirectory(mediaId: string): string {
    return `${this.files.mediaDirectory}/${mediaId}`;
  }

  private async readPlaintext(
    file: EncryptedFile,
    { signal, onProgress }: StreamOptions,
    onPlaintext: (plaintext: Uint8Array) => Promise<void>,
  ): Promise<void> {
    const hasher = this.cipher.createSha256();
    let sizeBytes = 0;
    for (let index = 0; index < file.fragmentCount; index += 1) {
      const plaintext = await this.readFragment(file, index);
      throwIfAborted(signal);
      hasher.update(plaintext);
      sizeBytes += plaintext.length;
      await onPlaintext(plaintext);
      onProgress?.((index + 1) / file.fragmentCount);
    }
    if (sizeBytes !== file.sizeBytes || hasher.digestHex() !== file.sha256) {
      throw new AttachmentError('damaged');
    }
  }

  private async readFragment(file: EncryptedFile, fragmentIndex: number): Promise<Uint8Array> {
    try {
      const ciphertext = await this.files.readFile(this.getFragmentPath(file.id, fragmentIndex));
      return decryptFragment(this.cipher, { ...file, id: file.relayId }, fragmentIndex, ciphertext);
    } catch {
      throw new AttachmentError('damaged');
    }
  }
}
