import '../../test/native/mocks/nativeModules';
import { createVideoThumbnail, getVideoMetaData, Video } from 'react-native-compressor';
import {
  CachesDirectoryPath,
  createFile,
  listAllFiles,
  TemporaryDirectoryPath,
} from '../../test/native/mocks/reactNativeFs';
import { compressVideo } from './videoCompressor';

const OUTPUT_PATH = `${TemporaryDirectoryPath}output.mp4`;

function createOptions(controller = new AbortController()) {
  return { signal: controller.signal, onProgress: () => {} };
}

function mockCompression(frameSize) {
  Video.compress.mockResolvedValueOnce(`file://${createFile(OUTPUT_PATH)}`);
  getVideoMetaData.mockResolvedValueOnce({ width: 1280, height: 720, duration: 2.5 });
  const framePath = createFile(`${CachesDirectoryPath}/thumbnails/frame.jpeg`);
  createVideoThumbnail.mockResolvedValueOnce({ path: framePath, ...frameSize });
}

/** Like Android after a cancellation, the compression never settles. */
function startStalledCompression(controller) {
  Video.compress.mockImplementationOnce((_uri, { getCancellationId }) => {
    getCancellationId('compression-1');
    createFile(OUTPUT_PATH);
    return new Promise(() => {});
  });
  return compressVideo('/source.mov', createOptions(controller));
}

describe('compressVideo', () => {
  it.each([
    ['landscape', { width: 512, height: 288 }, { width: 1280, height: 720 }],
    ['rotated', { width: 288, height: 512 }, { width: 720, height: 1280 }],
  ])('reports the displayed size of a %s video', async (_name, frameSize, expectedSize) => {
    mockCompression(frameSize);

    const video = await compressVideo('/source.mov', createOptions());

    expect(video).toMatchObject({ ...expectedSize, durationMs: 2500 });
  });

  it('leaves no file but its result', async () => {
    mockCompression({ width: 512, height: 288 });

    const video = await compressVideo('/source.mov', createOptions());

    expect(listAllFiles()).toEqual([video.path]);
  });

  it('cancels the compression on abort', async () => {
    const controller = new AbortController();
    const compression = startStalledCompression(controller);

    controller.abort();

    await expect(compression).rejects.toThrow('aborted');
    expect(Video.cancelCompression).toHaveBeenCalledWith('compression-1');
  });

  it('deletes the partial output on abort', async () => {
    const controller = new AbortController();
    const compression = startStalledCompression(controller);

    controller.abort();

    await expect(compression).rejects.toThrow('aborted');
    expect(listAllFiles()).toEqual([]);
  });

  it('does not start after an abort', async () => {
    const controller = new AbortController();
    controller.abort();

    await expect(compressVideo('/source.mov', createOptions(controller))).rejects.toThrow(
      'aborted',
    );
    expect(Video.compress).not.toHaveBeenCalled();
  });
});
