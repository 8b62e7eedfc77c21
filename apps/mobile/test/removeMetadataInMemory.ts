import { Buffer } from 'node:buffer';

import type { FileSystem } from '../src/platform';
import type { CopyOptions } from '../src/services/media/metadata/fileCopier';
import { InMemoryFileSystem } from './fakes/inMemoryFileSystem';
import { writeTemporaryFile } from './fakes/mediaFakes';

/** Runs `removeMetadata` on a file that holds `bytes`, and returns the bytes of its output. */
export async function removeMetadataInMemory(
  removeMetadata: (files: FileSystem, options: CopyOptions) => Promise<void>,
  bytes: Uint8Array,
): Promise<Buffer> {
  const files = new InMemoryFileSystem();
  const inputPath = await writeTemporaryFile(files, bytes);
  const outputPath = `${inputPath}.output`;
  await removeMetadata(files, { inputPath, outputPath });
  return Buffer.from(await files.readFile(outputPath));
}
