import { useAction } from '../../hooks/useAction';
import type { Capture } from '../../hooks/scan/useCapture';
import { useServices } from '../../hooks/useServices';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { OpenPileButton } from './OpenPileButton';

type Props = { reason: 'denied' | 'failed'; capture: Capture; onRetry: () => void };

const EXPLANATIONS = {
  denied: {
    title: 'Camera access is off',
    message:
      'Cardhaul needs the camera to photograph cards and badges. Allow it in Settings, or import photos you already have.',
  },
  failed: {
    title: "The camera didn't start",
    message: 'Another app may be using it. Try again, or import photos you already have.',
  },
};

export function CameraUnavailable({ reason, capture, onRetry }: Props) {
  const openSettings = useAction("Couldn't open Settings", useServices().links.openSettings);
  return (
    <EmptyState icon="camera-outline" {...EXPLANATIONS[reason]}>
      {reason === 'denied' ? (
        <Button label="Open Settings" onPress={openSettings.run} />
      ) : (
        <Button label="Try again" onPress={onRetry} />
      )}
      <Button
        variant="secondary"
        icon="images-outline"
        label={capture.awaitsBack ? "Import the card's back" : 'Import from gallery'}
        onPress={capture.importPhotos}
      />
      {capture.awaitsBack && (
        <Button variant="plain" label="Skip the back" onPress={capture.skipBack} />
      )}
      <OpenPileButton />
    </EmptyState>
  );
}
