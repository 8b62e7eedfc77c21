import { toByteArray } from 'react-native-quick-base64';
import type { FragmentBodyCodec } from '../platform';
import { convertPathToUri } from './fileUri';

/** React Native keeps a Blob's bytes in native memory until `close`, which its types omit. */
type NativeBlob = Blob & { close(): void };

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** React Native converts ArrayBuffer bodies with JavaScript base64, which blocks Hermes. */
export const fragmentBodyCodec: FragmentBodyCodec = {
  createRequestBody: async (path) => ({ uri: convertPathToUri(path) }),

  responseType: 'blob',

  async readResponseBody(data) {
    const blob = data as NativeBlob;
    try {
      // An empty response has no native storage to read.
      if (blob.size === 0) return new Uint8Array(0);
      const dataUrl = await readDataUrl(blob);
      return toByteArray(dataUrl.slice(dataUrl.indexOf(',') + 1));
    } finally {
      blob.close();
    }
  },
};
