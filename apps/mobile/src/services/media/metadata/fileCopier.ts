import type { FileSystem } from '../../../platform';

/** Bounds memory use and the work done between two file operations. */
export const BLOCK_BYTES = 256 * 1024;

/** The input is malformed, or uses a feature whose metadata cannot be removed. */
export class UnsupportedFileError extends Error {
  constructor(detail: string) {
    super(`Cannot remove metadata: ${detail}`);
    this.name = 'UnsupportedFileError';
  }
}

export interface CopyOptions {
  inputPath: string;
  outputPath: string;
  /** Called before each block is read. It may throw to stop the copy. */
  onProgress?: (fraction: number) => void;
}

/** Reads one file and writes another, each through a buffer of BLOCK_BYTES. */
export class FileCopier {
  private inputBlock: Uint8Array = new Uint8Array(0);
  private inputBlockOffset = 0;
  private readonly outputBlock = new Uint8Array(BLOCK_BYTES);
  private outputBlockLength = 0;

  private constructor(
    private readonly files: FileSystem,
    private readonly options: CopyOptions,
    readonly inputSize: number,
  ) {}

  static async open(files: FileSystem, options: CopyOptions): Promise<FileCopier> {
    return new FileCopier(files, options, await files.getFileSize(options.inputPath));
  }

  /** Returns the buffered input from `offset` on: at least `minLength` bytes, up to BLOCK_BYTES. */
  async peek(offset: number, minLength: number): Promise<Uint8Array> {
    const start = offset - this.inputBlockOffset;
    if (start >= 0 && start + minLength <= this.inputBlock.length) {
      return this.inputBlock.subarray(start);
    }
    if (offset + minLength > this.inputSize) {
      throw new UnsupportedFileError(`offset=${offset} and length=${minLength} exceed the file`);
    }
    this.options.onProgress?.(offset / this.inputSize);
    this.inputBlock = await this.files.readRange(this.options.inputPath, offset, BLOCK_BYTES);
    this.inputBlockOffset = offset;
    if (this.inputBlock.length < minLength) {
      throw new UnsupportedFileError(`the file was truncated at offset=${offset}`);
    }
    return this.inputBlock;
  }

  /** Returns a copy that the caller may modify. */
  async read(offset: number, length: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(length);
    for (let readLength = 0; readLength < length;) {
      const block = (await this.peek(offset + readLength, 1)).subarray(0, length - readLength);
      bytes.set(block, readLength);
      readLength += block.length;
    }
    return bytes;
  }

  async copy(offset: number, length: number): Promise<void> {
    for (let copiedLength = 0; copiedLength < length;) {
      const block = (await this.peek(offset + copiedLength, 1)).subarray(0, length - copiedLength);
      await this.write(block);
      copiedLength += block.length;
    }
  }

  async write(bytes: Uint8Array): Promise<void> {
    for (let writtenLength = 0; writtenLength < bytes.length;) {
      const freeLength = BLOCK_BYTES - this.outputBlockLength;
      const chunk = bytes.subarray(writtenLength, writtenLength + freeLength);
      this.outputBlock.set(chunk, this.outputBlockLength);
      this.outputBlockLength += chunk.length;
      writtenLength += chunk.length;
      if (this.outputBlockLength === BLOCK_BYTES) {
        await this.flush();
      }
    }
  }

  async writeZeros(length: number): Promise<void> {
    for (let remainingLength = length; remainingLength > 0; remainingLength -= BLOCK_BYTES) {
      await this.write(new Uint8Array(Math.min(remainingLength, BLOCK_BYTES)));
    }
  }

  async flush(): Promise<void> {
    const bytes = this.outputBlock.slice(0, this.outputBlockLength);
    this.outputBlockLength = 0;
    await this.files.appendFile(this.options.outputPath, bytes);
  }
}
