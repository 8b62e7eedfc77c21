import '../../test/native/mocks/nativeModules';
import {
  CachesDirectoryPath,
  createFile,
  getFSInfo,
  listAllFiles,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '../../test/native/mocks/reactNativeFs';
import { DiskFullError } from '../platform/errors';
import { files } from './files';

const path = `${files.mediaDirectory}/fragment`;

beforeEach(() => files.createDirectory(files.mediaDirectory));

describe('files', () => {
  it('preserves bytes that are not valid UTF-8', async () => {
    await files.writeFile(path, Uint8Array.of(0x00, 0xff));
    await files.appendFile(path, Uint8Array.of(0xc3));

    expect(await files.readFile(path)).toEqual(Uint8Array.of(0x00, 0xff, 0xc3));
  });

  it.each([
    { offset: 1, length: 2, expectedBytes: [11, 12] },
    { offset: 3, length: 5, expectedBytes: [13] },
    { offset: 4, length: 5, expectedBytes: [] },
    { offset: 0, length: 0, expectedBytes: [] },
  ])('reads $length bytes at offset $offset', async ({ offset, length, expectedBytes }) => {
    await files.writeFile(path, Uint8Array.of(10, 11, 12, 13));

    expect([...(await files.readRange(path, offset, length))]).toEqual(expectedBytes);
  });

  it('reports a failed write on a full disk as DiskFullError', async () => {
    writeFile.mockRejectedValueOnce(new Error('ENOENT'));
    getFSInfo.mockResolvedValueOnce({ freeSpace: 4096 });

    await expect(files.writeFile(path, Uint8Array.of(1))).rejects.toThrow(DiskFullError);
  });

  it('passes other write errors on', async () => {
    writeFile.mockRejectedValueOnce(new Error('ENOENT'));

    await expect(files.writeFile(path, Uint8Array.of(1))).rejects.toThrow('ENOENT');
  });

  it('lists a missing directory as empty', async () => {
    expect(await files.listDirectory(`${files.mediaDirectory}/missing`)).toEqual([]);
  });

  it('ignores the deletion of a missing path', async () => {
    await expect(files.deletePath(path)).resolves.toBeUndefined();
  });

  it('rejects if a path remains after its deletion', async () => {
    createFile(path);
    unlink.mockRejectedValueOnce(new Error('EACCES'));

    await expect(files.deletePath(path)).rejects.toThrow('EACCES');
  });

  it('deletes temporary files wherever a library leaves them, and nothing else', async () => {
    const keptPaths = [createFile(`${CachesDirectoryPath}/app.mayfly/shaders`), createFile(path)];
    createFile(`${files.temporaryDirectory}/opened.jpg`);
    createFile(`${TemporaryDirectoryPath}app.mayfly-Inbox/report.pdf`);
    createFile(`${CachesDirectoryPath}/thumbnails/thumb-1.jpeg`);
    createFile(`${CachesDirectoryPath}/E621E1F8-C36C-495A-93FC-0C247A3E6E5F/document`);

    await files.deleteTemporaryFiles();

    expect(listAllFiles().sort()).toEqual(keptPaths);
  });

  it('escapes special characters in a URI', async () => {
    expect(await files.getFileUri('/tmp/a #1 100%.pdf')).toBe('file:///tmp/a%20%231%20100%25.pdf');
  });
});
