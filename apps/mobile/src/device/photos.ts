import { PHOTO } from '@cardhaul/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

export type Photo = { uri: string; width: number; height: number };
export type PickedPhoto = Photo & { bytes: number };

export type Photos = {
  /** The system's picker, which needs no permission. Empty when it is cancelled. */
  pick: (options: { limit: number }) => Promise<PickedPhoto[]>;
  /** An upright JPEG in the cache, at most 1600 px on its long side. */
  resize: (photo: { uri: string }) => Promise<string>;
};

export const phonePhotos: Photos = {
  async pick({ limit }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    });
    return (assets ?? []).map(({ uri, width, height, fileSize }) => ({
      uri,
      width,
      height,
      bytes: fileSize ?? 0,
    }));
  },

  async resize({ uri }) {
    const context = ImageManipulator.manipulate(uri);
    // Only the loaded image is sure to have its sides the right way round.
    const original = await context.renderAsync();
    const longSide = original.width >= original.height ? 'width' : 'height';
    if (original[longSide] > PHOTO.longSide) context.resize({ [longSide]: PHOTO.longSide });
    const resized = await context.renderAsync();
    try {
      return (await resized.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO.quality })).uri;
    } finally {
      // Each holds tens of megabytes, and a batch of cards outruns the garbage collector.
      for (const held of [original, resized, context]) held.release();
    }
  },
};
