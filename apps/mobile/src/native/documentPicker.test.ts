import '../../test/native/mocks/nativeModules';
import { renameSync } from 'node:fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import {
  CachesDirectoryPath,
  createFile,
  listAllFiles,
  readdir,
  TemporaryDirectoryPath,
  unlink,
} from '../../test/native/mocks/reactNativeFs';
import { MAX_PICKED_COUNT } from '../model/attachment';
import { MAX_FILE_BYTES } from '../model/media';
import { pickDocuments } from './documentPicker';

/** Behaves like iOS: `pick` imports a copy, and `keepLocalCopy` moves it. */
function mockPickedDocument(details) {
  const importedPath = createFile(`${TemporaryDirectoryPath}Inbox/imported`);
  pick.mockResolvedValue([
    { uri: `file://${importedPath}`, name: null, type: null, size: null, ...details },
  ]);
  keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
    const copyPath = createFile(`${CachesDirectoryPath}/copy/${fileName}`);
    renameSync(importedPath, copyPath);
    return [{ status: 'success', localUri: `file://${copyPath}` }];
  });
}

beforeEach(() => {
  Platform.OS = 'ios';
});

describe('pickDocuments', () => {
  it("returns the document's name without using it in a path", async () => {
    mockPickedDocument({ name: '../../a.db', type: 'application/pdf' });

    const [file] = (await pickDocuments()).items;

    expect(file).toEqual({
      kind: 'document',
      path: expect.stringMatching(/\/plaintext\/[0-9a-f-]{36}$/),
      mime: 'application/pdf',
      fileName: '../../a.db',
    });
  });

  it("deletes the copy's directory", async () => {
    mockPickedDocument({});

    await pickDocuments();

    expect(await readdir(CachesDirectoryPath)).toEqual([]);
  });

  it('refuses an oversized document and keeps no copy', async () => {
    mockPickedDocument({ size: MAX_FILE_BYTES + 1 });

    expect((await pickDocuments()).items).toMatchObject([{ failure: 'tooLarge' }]);
    expect(listAllFiles()).toEqual([]);
  });

  it('accepts a document of exactly the maximum size', async () => {
    mockPickedDocument({ size: MAX_FILE_BYTES });

    expect((await pickDocuments()).items[0]).toHaveProperty('path');
  });

  it("never deletes the user's own file on Android", async () => {
    Platform.OS = 'android';
    mockPickedDocument({ uri: 'content://documents/1' });

    await pickDocuments();

    expect(unlink).not.toHaveBeenCalledWith('content://documents/1');
  });

  it.each([
    [0, 'empty'],
    [10, 'unreadable'],
  ])('maps a failed copy of %i bytes to %s', async (size, failure) => {
    mockPickedDocument({ size });
    keepLocalCopy.mockResolvedValueOnce([{ status: 'error' }]);

    expect((await pickDocuments()).items).toMatchObject([{ failure }]);
  });

  it('refuses a selection above the limit and keeps no copy', async () => {
    const uri = `file://${createFile(`${TemporaryDirectoryPath}Inbox/imported`)}`;
    pick.mockResolvedValueOnce(Array(MAX_PICKED_COUNT + 1).fill({ uri }));

    expect(await pickDocuments()).toEqual({ outcome: 'tooMany' });
    expect(listAllFiles()).toEqual([]);
  });

  it('reports a cancellation', async () => {
    pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

    expect(await pickDocuments()).toEqual({ outcome: 'cancelled' });
  });
});
