import '../../test/native/mocks/nativeModules';
import NativeFileReader from 'react-native/Libraries/Blob/FileReader';
import { fragmentBodyCodec } from './fragmentBodyCodec';

jest.mock('react-native/Libraries/Blob/NativeFileReaderModule', () => ({
  readAsDataURL: (data) => data.readAsDataURL(),
}));

globalThis.FileReader = NativeFileReader;

function createBlob(readAsDataURL) {
  return { size: 3, data: { readAsDataURL }, close: jest.fn() };
}

describe('fragmentBodyCodec', () => {
  it("decodes a blob's bytes", async () => {
    const blob = createBlob(async () => 'data:application/octet-stream;base64,AP8Q');

    expect(await fragmentBodyCodec.readResponseBody(blob)).toEqual(Uint8Array.of(0, 255, 16));
  });

  it('releases the blob even if reading fails', async () => {
    const blob = createBlob(() => Promise.reject(new Error('Unable to resolve data')));

    await expect(fragmentBodyCodec.readResponseBody(blob)).rejects.toThrow('Unable to resolve');
    expect(blob.close).toHaveBeenCalled();
  });
});
