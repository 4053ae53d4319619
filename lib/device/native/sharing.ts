import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingAdapter } from '../types';

export const sharing: SharingAdapter = {
  // expo-sharing takes local files only, and Android ignores the `url` option of `Share`.
  async shareText(message) {
    await Share.share({ message });
  },

  shareFile: (file) =>
    shareAsync(file.uri, { mimeType: file.mimeType ?? undefined, dialogTitle: file.name }),
};
