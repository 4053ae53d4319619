import { setStringAsync } from 'expo-clipboard';

import type { ClipboardAdapter } from '../types';

export const clipboard: ClipboardAdapter = {
  async copyText(text) {
    await setStringAsync(text);
  },
};
