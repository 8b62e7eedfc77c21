import NativeClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../platform';

export const clipboard: Clipboard = {
  writeText: async (text) => NativeClipboard.setString(text),
};
