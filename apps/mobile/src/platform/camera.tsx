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

const FRAME_WAIT = 100;
const FRAME_TRIES = 50;

/** A browser says that the camera is ready before its first frame has come. */
async function takeFrame(camera: CameraView, triesLeft = FRAME_TRIES): Promise<string> {
  try {
    return (await camera.takePictureAsync()).uri;
  } catch (error) {
    const isEarly = (error as { code?: string }).code === 'ERR_CAMERA_NOT_READY';
    if (!isEarly || triesLeft === 0) throw error;
    await new Promise((resolve) => setTimeout(resolve, FRAME_WAIT));
    return takeFrame(camera, triesLeft - 1);
  }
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
      return shrinkPhoto(await takeFrame(camera.current));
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
