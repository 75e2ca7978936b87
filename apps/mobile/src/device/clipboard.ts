import { setStringAsync } from 'expo-clipboard';

export type Clipboard = { copy: (text: string) => Promise<void> };

export const phoneClipboard: Clipboard = {
  async copy(text) {
    await setStringAsync(text);
  },
};
