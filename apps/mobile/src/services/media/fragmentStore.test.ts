import { InMemoryFileSystem } from '../../../test/fakes/inMemoryFileSystem';
import { createMediaFakes, writeTemporaryFile } from '../../../test/fakes/mediaFakes';
import { FragmentStore } from './fragmentStore';

async function createStoreWithFile() {
  const files = new InMemoryFileSystem();
  const store = new FragmentStore(files, createMediaFakes(files).mediaCipher);
  return { store, path: await writeTemporaryFile(files, new Uint8Array(10)) };
}

describe('FragmentStore', () => {
  it.each([
    ['hash', { sha256: '0'.repeat(64) }],
    ['size', { sizeBytes: 11 }],
  ])('reports authentic fragments with another %s as damaged', async (_name, difference) => {
    const { store, path } = await createStoreWithFile();
    const file = await store.encryptFile({ path, sizeBytes: 10 });

    const verification = store.verifyFile({ ...file, ...difference });
    await expect(verification).rejects.toMatchObject({ reason: 'damaged' });
  });

  it('refuses a file that was truncated after it was measured', async () => {
    const { store, path } = await createStoreWithFile();

    const encryption = store.encryptFile({ path, sizeBytes: 11 });
    await expect(encryption).rejects.toMatchObject({ reason: 'unreadable' });
  });
});
