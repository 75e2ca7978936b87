import { randomBytes } from 'node:crypto';

// The opening box of an Android recording, which is what the server judges a file's type by.
const MP4_HEADER = Buffer.from('\0\0\0\x18ftypmp42\0\0\0\0isommp42', 'latin1');

/** `recording` and `playing` are the app's listeners, for a test to call as the phone would. */
export function fakeAudio(files, fetch) {
  async function load({ uri, headers }) {
    if (uri.startsWith('file:')) return files.read(uri);
    const response = await fetch(uri, { headers });
    if (!response.ok) throw new Error(`The server answered ${response.status}.`);
    return Buffer.from(await response.arrayBuffer());
  }

  const audio = {
    isAllowed: true,
    /** What this phone's microphone picks up. */
    sound: Buffer.concat([MP4_HEADER, randomBytes(2000)]),
    /** What its loudspeaker last played. */
    heard: null,
    recording: null,
    playing: null,

    isMicrophoneDenied: async () => !audio.isAllowed,
    askForMicrophone: async () => audio.isAllowed,
    async record(listener) {
      audio.recording = listener;
      return {
        async stop() {
          audio.recording = null;
          return files.putInCache(audio.sound, 'm4a');
        },
      };
    },
    play(source, listener) {
      audio.playing = listener;
      load(source).then((bytes) => (audio.heard = bytes), listener.onFailed);
      return { pause() {}, resume() {}, close() {} };
    },
  };
  return audio;
}
