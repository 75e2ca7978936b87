import { useEffect, useRef, useState } from 'react';
import type { Player } from '../../device/audio';
import { useMediaSource } from '../useMediaSource';
import { useServices } from '../useServices';

type Playback = { state: 'stopped' | 'playing' | 'paused' | 'failed'; seconds: number };

const STOPPED: Playback = { state: 'stopped', seconds: 0 };
const FAILED: Playback = { state: 'failed', seconds: 0 };

// The phone has one loudspeaker, so this is shared by every player on every screen.
let pauseCurrent: (() => void) | undefined;

/** Pauses the voice note that is playing, if any. `pause` is how the next caller pauses this one. */
export function takeLoudspeaker(pause?: () => void) {
  pauseCurrent?.();
  pauseCurrent = pause;
}

export function useVoicePlayer(url: string) {
  const { audio } = useServices();
  const source = useMediaSource(url);
  const [playback, setPlayback] = useState(STOPPED);
  const latestSource = useRef(source);
  const player = useRef<Player | null>(null);

  function close(next: Playback) {
    player.current?.close();
    player.current = null;
    setPlayback(next);
  }

  function pause() {
    if (!player.current) return;
    player.current.pause();
    setPlayback(({ seconds }) => ({ state: 'paused', seconds }));
  }

  function open() {
    const opened = latestSource.current;
    if (!opened) return;
    player.current?.close();
    player.current = audio.play(opened, {
      onProgress: (seconds) => setPlayback(({ state }) => ({ state, seconds })),
      onFinished: () => close(STOPPED),
      // The phone's own file is deleted once it has been sent, which can be just as it is opened.
      onFailed: () => (latestSource.current === opened ? close(FAILED) : open()),
    });
  }

  function play() {
    takeLoudspeaker(pause);
    setPlayback(({ seconds }) => ({ state: 'playing', seconds }));
    if (player.current) player.current.resume();
    else open();
  }

  useEffect(() => {
    latestSource.current = source;
  }, [source]);
  useEffect(() => () => close(STOPPED), []);

  return { ...playback, play, pause };
}
