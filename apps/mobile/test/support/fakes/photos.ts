export function fakePhotos(files) {
  const photos = {
    /** The images that the person will choose in the gallery. */
    chosen: [],
    pick: async ({ limit }) =>
      photos.chosen.slice(0, limit).map((image) => ({
        uri: files.putInCache(image, 'jpg'),
        bytes: image.length,
        width: 1400,
        height: 800,
      })),
    resize: async ({ uri }) => files.putInCache(files.read(uri), 'jpg'),
  };
  return photos;
}
