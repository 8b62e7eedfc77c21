import { errorCodes, isErrorWithCode, viewDocument } from '@react-native-documents/viewer';
import { Linking, Platform } from 'react-native';
import Share, { type ShareOptions } from 'react-native-share';
import { getShareSheetTitle } from '../i18n/systemText';
import type { Sharing } from '../platform';
import { appState } from './appState';
import { convertPathToUri } from './fileUri';

/** In split screen, a viewer can open without moving the app to the background. */
const VIEWER_START_TIMEOUT_MS = 3000;

async function openShareSheet(content: ShareOptions): Promise<void> {
  // Without `title`, Android's sheet has an English one. The receiving app does not get it.
  await Share.open({ ...content, title: getShareSheetTitle(), failOnCancel: false });
}

/** The app lock allows time for a system prompt only if the app leaves while it is pending. */
function waitUntilAppLeaves(): Promise<void> {
  return new Promise((resolve) => {
    const finishWaiting = (): void => {
      clearTimeout(timeoutId);
      unsubscribe();
      resolve();
    };
    const timeoutId = setTimeout(finishWaiting, VIEWER_START_TIMEOUT_MS);
    const unsubscribe = appState.onChange(finishWaiting);
    if (appState.getState() !== 'active') finishWaiting();
  });
}

/** Android's share sheet lists at most two viewers, so it serves only a type that has none. */
async function openAndroidViewer(uri: string, mime: string): Promise<void> {
  try {
    await viewDocument({ uri, mimeType: mime, grantPermissions: 'read' });
  } catch (error) {
    if (!isErrorWithCode(error) || error.code !== errorCodes.UNABLE_TO_OPEN_FILE_TYPE) throw error;
    return openShareSheet({ url: uri, type: mime });
  }
  await waitUntilAppLeaves();
}

export const sharing: Sharing = {
  shareText: (text) => openShareSheet({ message: text }),

  // The share sheet of iOS lists every viewer. viewDocument would show the file inside the app
  // there, in a preview that stays open after the message has expired.
  openFile({ path, mime }) {
    const uri = convertPathToUri(path);
    return Platform.OS === 'android'
      ? openAndroidViewer(uri, mime)
      : openShareSheet({ url: uri, type: mime });
  },

  async openUrl(url) {
    await Linking.openURL(url);
  },
};
