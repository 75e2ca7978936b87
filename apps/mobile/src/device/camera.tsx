import { Camera as NativeCamera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ComponentType, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import type { Photo } from './photos';

export type Shutter = { takePhoto: () => Promise<Photo> };

export type ViewfinderProps = {
  ref: Ref<Shutter>;
  facing: 'back' | 'front';
  flash: boolean;
  /** Take no photo before this: Android would never answer. */
  onReady: () => void;
  onFail: () => void;
  /** Repeats about twice a second while a QR code is in view. */
  onCode?: (code: string) => void;
};

export type Camera = {
  isAllowed: () => Promise<boolean>;
  /** Shows the system's question, if the system still lets us ask. */
  askPermission: () => Promise<boolean>;
  Viewfinder: ComponentType<ViewfinderProps>;
};

function Viewfinder({ ref, facing, flash, onReady, onFail, onCode }: ViewfinderProps) {
  const camera = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!camera.current) throw new Error('The camera closed before the photo was taken.');
      return camera.current.takePictureAsync({ quality: 0.9 });
    },
  }));

  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      facing={facing}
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
