import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { shrinkPhoto, type LocalFile } from './files';

/** False when the person refuses, or the device has no camera. */
export function askForCamera(): Promise<boolean> {
  return Camera.requestCameraPermissionsAsync().then(
    ({ granted }) => granted,
    () => false,
  );
}

export interface Shutter {
  /** Gives a JPEG that is small enough to send. Call it only after `onReady`. */
  takePhoto(): Promise<LocalFile>;
}

interface ViewfinderProps {
  ref: Ref<Shutter>;
  onReady: () => void;
  onFail: () => void;
}

/** The back camera's picture, filling its parent. */
export function Viewfinder({ ref, onReady, onFail }: ViewfinderProps): ReactNode {
  const camera = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!camera.current) throw new Error('The camera is closed.');
      return shrinkPhoto((await camera.current.takePictureAsync()).uri);
    },
  }));
  return (
    <CameraView
      ref={camera}
      facing="back"
      style={StyleSheet.absoluteFill}
      onCameraReady={onReady}
      onMountError={onFail}
    />
  );
}
