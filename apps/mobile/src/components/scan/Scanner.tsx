import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useCameraAccess } from '../../hooks/scan/useCameraAccess';
import { useCapture } from '../../hooks/scan/useCapture';
import type { TabProps } from '../../navigation/routes';
import type { HeaderAction } from '../Header';
import { Screen } from '../Screen';
import { ScrollScreen } from '../ScrollScreen';
import { CameraStage } from './CameraStage';
import { CameraUnavailable } from './CameraUnavailable';

/** The Scan tab of someone who may scan. */
export function Scanner(tab: TabProps<'Scan'>) {
  const capture = useCapture(tab);
  const { access, markFailed, retry } = useCameraAccess();
  const [flash, setFlash] = useState(false);
  const [facing, setFacing] = useState<'back' | 'front'>('back');
  // Only unmounting frees the camera on Android, but it also drops a photo that is under way.
  const needsCamera = useIsFocused() || capture.isTakingPhoto;

  if (access === 'denied' || access === 'failed') {
    return (
      <ScrollScreen title="Scan">
        <CameraUnavailable reason={access} capture={capture} onRetry={retry} />
      </ScrollScreen>
    );
  }

  const flashAction: HeaderAction = {
    label: flash ? 'Turn flash off' : 'Turn flash on',
    icon: flash ? 'flash' : 'flash-off-outline',
    onPress: () => setFlash(!flash),
  };
  const flipAction: HeaderAction = {
    label: 'Flip camera',
    icon: 'camera-reverse-outline',
    onPress: () => setFacing(facing === 'back' ? 'front' : 'back'),
  };
  return (
    <Screen title="Scan" leading={flashAction} actions={[flipAction]}>
      {needsCamera && access === 'allowed' && (
        <CameraStage capture={capture} facing={facing} flash={flash} onFail={markFailed} />
      )}
    </Screen>
  );
}
