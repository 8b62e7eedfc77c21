import { Linking } from 'react-native';
import Share from 'react-native-share';
import type { Sharing } from '../platform';
import { convertPathToUri } from './fileUri';

export const sharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  // The other app sees the temporary file's own name: `filename` applies to base64 input only,
  // and Android appends it to the path of a file URI.
  async openFile({ path, mime }) {
    await Share.open({
      url: convertPathToUri(path),
      type: mime,
      failOnCancel: false,
      // Android otherwise lists only share targets, which excludes most document viewers.
      showAppsToView: true,
    });
  },

  async openUrl(url) {
    await Linking.openURL(url);
  },
};
