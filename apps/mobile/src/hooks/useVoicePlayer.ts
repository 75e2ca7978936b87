import { useEffect, useRef, useState } from 'react';
import type { Player } from '../device/audio';
import { useMediaSource } from './useMediaSource';
import { useServices } from './useServices';

type Playback = { state: 'stopped' | 'playing' | 'paused' | 'failed'; seconds: number };

const STOPPED: Playback = { state: 'stopped', seconds: 0 };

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

  function play() {
    if (!source) return;
    takeLoudspeaker(pause);
    setPlayback(({ seconds }) => ({ state: 'playing', seconds }));
    player.current?.resume();
    player.current ??= audio.play(source, {
      onProgress: (seconds) => setPlayback(({ state }) => ({ state, seconds })),
      onFinished: () => close(STOPPED),
      onFailed: () => close({ state: 'failed', seconds: 0 }),
    });
  }

  useEffect(() => () => close(STOPPED), []);

  return { ...playback, play, pause };
}
