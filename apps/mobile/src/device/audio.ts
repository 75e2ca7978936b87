import { LIMITS } from '@cardhaul/domain';
import {
  AudioModule,
  RecordingPresets,
  createAudioPlayer,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

type AudioSource = { uri: string; headers?: Record<string, string> };

type RecordingListener = {
  onProgress: (seconds: number) => void;
  /** The phone cut the recording short: a call came in, or time ran out. */
  onInterrupted: () => void;
};
/** `stop` gives the address of an m4a file in the cache. */
export type Recorder = { stop: () => Promise<string> };

type PlaybackListener = {
  onProgress: (seconds: number) => void;
  onFinished: () => void;
  onFailed: () => void;
};
export type Player = { pause: () => void; resume: () => void; close: () => void };

export type Audio = {
  isMicrophoneDenied: () => Promise<boolean>;
  /** True when allowed. Asks only if the phone still may. */
  askForMicrophone: () => Promise<boolean>;
  record: (listener: RecordingListener) => Promise<Recorder>;
  play: (source: AudioSource, listener: PlaybackListener) => Player;
};

const PROGRESS_INTERVAL_MS = 200;
const KEEP_AWAKE_TAG = 'voice-note';

// Plenty for speech, and three minutes come to about 1 MB on a hall's Wi-Fi.
const SPEECH = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 48_000 };

const setRecordingAllowed = (allowsRecording: boolean) =>
  setAudioModeAsync({ allowsRecording, playsInSilentMode: true, interruptionMode: 'doNotMix' });

// Not `useAudioRecorder`: it releases the recorder as its screen closes, which on Android leaves
// the file unfinished.
async function record(listener: RecordingListener): Promise<Recorder> {
  await setRecordingAllowed(true);
  const recorder = new AudioModule.AudioRecorder({
    ...SPEECH,
    ...(Platform.OS === 'ios' ? SPEECH.ios : SPEECH.android),
  });
  await recorder.prepareToRecordAsync();
  // The screen locking itself would end the recording.
  await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  recorder.record({ forDuration: LIMITS.voiceNoteSeconds });

  const timer = setInterval(() => {
    const status = recorder.getStatus();
    if (status.isRecording) listener.onProgress(status.durationMillis / 1000);
    else listener.onInterrupted();
  }, PROGRESS_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(timer);
      void deactivateKeepAwake(KEEP_AWAKE_TAG);
      await recorder.stop();
      const { uri } = recorder;
      recorder.release();
      void setRecordingAllowed(false);
      if (!uri) throw new Error('The recorder left no file.');
      return uri;
    },
  };
}

function play(source: AudioSource, listener: PlaybackListener): Player {
  const player = createAudioPlayer(source, { updateInterval: PROGRESS_INTERVAL_MS });
  const updates = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) listener.onFailed();
    else if (status.didJustFinish) listener.onFinished();
    else listener.onProgress(status.currentTime);
  });
  setRecordingAllowed(false).catch(() => listener.onFailed());
  player.play();

  return {
    pause: () => player.pause(),
    resume: () => player.play(),
    close() {
      updates.remove();
      player.pause();
      player.remove();
      player.release();
    },
  };
}

export const phoneAudio: Audio = {
  // Not `status`, which also says denied once Android's "Only this time" has run out.
  isMicrophoneDenied: async () => !(await getRecordingPermissionsAsync()).canAskAgain,
  askForMicrophone: async () => (await requestRecordingPermissionsAsync()).granted,
  record,
  play,
};
