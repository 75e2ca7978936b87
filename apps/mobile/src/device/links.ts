import * as Linking from 'expo-linking';

export type Links = {
  /** Hands a web, "tel:" or "mailto:" address to its app. Rejects when the phone has none. */
  open: (url: string) => Promise<void>;
  /** Cardhaul's page in the system's settings. */
  openSettings: () => Promise<void>;
  /** The link that started the app, if one did. */
  initial: () => Promise<string | null>;
  /** Links that arrive while the app runs. Returns the way to stop listening. */
  onReceive: (listener: (url: string) => void) => () => void;
};

export const phoneLinks: Links = {
  async open(url) {
    try {
      await Linking.openURL(url);
    } catch (cause) {
      throw new Error('No app on this phone can open that.', { cause });
    }
  },
  openSettings: Linking.openSettings,
  initial: Linking.getInitialURL,
  onReceive(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
