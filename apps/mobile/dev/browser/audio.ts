import { phoneAudio, type Audio } from '../../src/device/audio';

const MP4 = 'audio/mp4';

/** expo-audio's permissions and player work in a browser; its recorder class is absent there. */
export const browserAudio: Audio = {
  ...phoneAudio,

  // A browser's player sends no headers, so the dev server takes the token in the address.
  play({ uri, headers }, listener) {
    const token = headers?.Authorization?.replace('Bearer ', '');
    return phoneAudio.play({ uri: token ? `${uri}?access_token=${token}` : uri }, listener);
  },

  async record(listener) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const recorder = new MediaRecorder(stream, { mimeType: MP4 });
    const sound = new Promise<Blob>((resolve) => {
      recorder.ondataavailable = (event) => resolve(event.data);
    });
    recorder.start();
    const startedAt = Date.now();
    const timer = setInterval(() => listener.onProgress((Date.now() - startedAt) / 1000), 200);

    return {
      async stop() {
        clearInterval(timer);
        recorder.stop();
        stream.getTracks().forEach((track) => track.stop());
        return URL.createObjectURL(await sound);
      },
    };
  },
};
