import { LIMITS } from '@cardhaul/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Recorder } from '../../device/audio';
import { useAction } from '../useAction';
import { useMicrophone } from './useMicrophone';
import { useServices } from '../useServices';
import { takeLoudspeaker } from './useVoicePlayer';

/** An m4a file in the cache. */
export type Recording = { uri: string; seconds: number };

/** Only `cancel` drops a recording. Leaving the screen or the app, or a call, ends and keeps it. */
export function useVoiceRecorder(onRecorded: (recording: Recording) => Promise<unknown>) {
  const { audio, appState, haptics } = useServices();
  const navigation = useNavigation();
  const microphone = useMicrophone();
  /** Null while nothing is being recorded. */
  const [seconds, setSeconds] = useState<number | null>(null);
  const recorder = useRef<Recorder | null>(null);
  const recordedSeconds = useRef(0);
  const isMounted = useRef(false);

  function stopRecorder() {
    const stopping = recorder.current?.stop();
    recorder.current = null;
    setSeconds(null);
    return stopping;
  }

  const finish = useAction("Couldn't save the voice note", async () => {
    const uri = await stopRecorder();
    if (uri) await onRecorded({ uri, seconds: Math.max(Math.floor(recordedSeconds.current), 1) });
  });

  function onProgress(soFar: number) {
    recordedSeconds.current = Math.min(soFar, LIMITS.voiceNoteSeconds);
    setSeconds(Math.floor(recordedSeconds.current));
    if (soFar >= LIMITS.voiceNoteSeconds) finish.run();
  }

  const start = useAction("Couldn't start recording", async () => {
    if (!(await microphone.ask())) return;
    takeLoudspeaker();
    haptics.tick();
    recorder.current = await audio.record({ onProgress, onInterrupted: finish.run });
    if (isMounted.current) onProgress(0);
    else await stopRecorder();
  });

  const cancel = useAction("Couldn't stop recording", async () => stopRecorder());

  const onLeave = useEffectEvent(() => finish.run());
  useEffect(() => {
    isMounted.current = true;
    const listeners = [
      appState.onBackground(() => onLeave()),
      navigation.addListener('blur', () => onLeave()),
    ];
    return () => {
      isMounted.current = false;
      listeners.forEach((remove) => remove());
      onLeave();
    };
  }, [appState, navigation]);

  return {
    seconds,
    isDenied: microphone.isDenied,
    start: start.run,
    finish: finish.run,
    cancel: cancel.run,
  };
}
