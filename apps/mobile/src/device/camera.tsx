import { Camera as NativeCamera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ComponentType, type Ref } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { withinTime } from '../lib/withinTime';
import type { Photo } from './photos';

export type Shutter = { takePhoto: () => Promise<Photo> };

export type ViewfinderProps = {
  ref: Ref<Shutter>;
  facing: 'back' | 'front';
  flash: boolean;
  /** Take no photo before this: Android would never answer. */
  onReady: () => void;
  onFail: () => void;
  /** Repeats while a QR code is in view: twice a second, and for each frame in which it moves. */
  onCode?: (code: string) => void;
};

export type Camera = {
  isAllowed: () => Promise<boolean>;
  /** Shows the system's question, if the system still lets us ask. */
  askPermission: () => Promise<boolean>;
  Viewfinder: ComponentType<ViewfinderProps>;
};

// Android never answers for a photo that was under way when the camera closed.
const PHOTO_TIMEOUT_MS = 15_000;

// Pro iPhones cannot focus as near as a card that fills the outline. At about 1.6 times, it is
// held further away.
const BACK_ZOOM = Platform.OS === 'ios' ? 0.1 : 0;

function Viewfinder({ ref, facing, flash, onReady, onFail, onCode }: ViewfinderProps) {
  const camera = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!camera.current) throw new Error('The camera closed before the photo was taken.');
      // Android would otherwise re-encode the full-size photo while the next card waits.
      const options = { quality: 0.9, skipProcessing: true };
      return withinTime(PHOTO_TIMEOUT_MS, camera.current.takePictureAsync(options));
    },
  }));

  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      facing={facing}
      zoom={facing === 'back' ? BACK_ZOOM : 0}
      flash={flash ? 'on' : 'off'}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      // On Android `data` is only display text, such as the name in a vCard.
      onBarcodeScanned={onCode && (({ raw, data }) => onCode(raw ?? data))}
      onCameraReady={onReady}
      onMountError={onFail}
    />
  );
}

export const phoneCamera: Camera = {
  isAllowed: async () => (await NativeCamera.getCameraPermissionsAsync()).granted,
  askPermission: async () => (await NativeCamera.requestCameraPermissionsAsync()).granted,
  Viewfinder,
};
