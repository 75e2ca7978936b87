import { useEffect, useState } from 'react';
import { useServices } from '../useServices';

type Access = 'asking' | 'allowed' | 'denied' | 'failed';

/** Asks for the camera once, and looks again whenever someone may be back from Settings. */
export function useCameraAccess() {
  const { appState, camera } = useServices();
  const [access, setAccess] = useState<Access>('asking');

  useEffect(() => {
    const follow = (answer: Promise<boolean>) =>
      void answer.then(
        (allowed) => setAccess(allowed ? 'allowed' : 'denied'),
        () => setAccess('failed'),
      );
    follow(camera.askPermission());
    return appState.onForeground(() => follow(camera.isAllowed()));
  }, [appState, camera]);

  return { access, markFailed: () => setAccess('failed'), retry: () => setAccess('allowed') };
}
