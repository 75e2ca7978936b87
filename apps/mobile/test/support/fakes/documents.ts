/** `offer` sets what the picker gives next. Uploads go to the real API, pausing halfway if held. */
export function fakeDocuments(files, fetch) {
  let offered = [];
  let hold = Promise.resolve();

  return {
    pickPdfs: async () => offered,
    async upload({ uri, url, headers, fields, onProgress }) {
      const body = new FormData();
      Object.entries(fields).forEach(([name, value]) => body.append(name, value));
      body.append('file', new File([files.read(uri)], 'upload'));
      onProgress(0.5);
      await hold;
      const response = await fetch(url, { method: 'POST', headers, body });
      return { status: response.status, body: await response.text() };
    },

    offer(name, bytes) {
      offered = [{ name, bytes: bytes.length, uri: files.putInCache(bytes, 'pdf') }];
    },
    /** Gives the way to let them go on. */
    holdUploads() {
      let release;
      hold = new Promise((resolve) => (release = resolve));
      return release;
    },
  };
}
