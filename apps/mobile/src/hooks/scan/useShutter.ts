import { useRef, useState } from 'react';
import type { Shutter } from '../../device/camera';
import type { Photo } from '../../device/photos';
import { errorMessage } from '../../lib/errorMessage';
import { takeTurns } from '../../lib/turns';
import { useServices } from '../useServices';

/**
 * Takes photos one at a time, as iOS refuses one while it takes another. A press that comes
 * meanwhile waits its turn if `queuesPresses`, and is otherwise taken for a double tap.
 */
export function useShutter(
  keep: (photo: Photo, code: string | null) => Promise<void>,
  { queuesPresses }: { queuesPresses: boolean },
) {
  const { dialogs } = useServices();
  const [inTurn] = useState(takeTurns);
  const [isBusy, setIsBusy] = useState(false);
  const presses = useRef(0);

  async function press(shutter: Shutter, code: string | null) {
    if (presses.current > 0 && !queuesPresses) return;
    presses.current += 1;
    setIsBusy(true);
    try {
      await inTurn(async () => keep(await shutter.takePhoto(), code));
    } catch (error) {
      dialogs.alert("Couldn't take the photo", errorMessage(error));
    }
    presses.current -= 1;
    setIsBusy(presses.current > 0);
  }

  return { isBusy, press: (shutter: Shutter, code: string | null) => void press(shutter, code) };
}
