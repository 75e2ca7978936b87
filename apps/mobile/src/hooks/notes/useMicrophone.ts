import { useEffect, useState } from 'react';
import { useServices } from '../useServices';

/** Whether the microphone is denied. Checked again on coming back, as from Settings. */
export function useMicrophone() {
  const { audio, appState } = useServices();
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    const check = () => void audio.isMicrophoneDenied().then(setIsDenied);
    check();
    return appState.onForeground(check);
  }, [audio, appState]);

  async function ask() {
    const isAllowed = await audio.askForMicrophone();
    setIsDenied(!isAllowed);
    return isAllowed;
  }

  return { isDenied, ask };
}
