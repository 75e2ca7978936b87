import { Image } from 'expo-image';

/** The pictures that the app has shown, which include the team's card photos. */
export type ImageCache = { clear: () => Promise<void> };

export const phoneImageCache: ImageCache = {
  async clear() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
