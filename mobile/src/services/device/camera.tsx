import {
  Camera as ExpoCamera,
  CameraView,
  type BarcodeScanningResult,
  type BarcodeSettings,
  type PermissionResponse,
} from 'expo-camera';
import * as Linking from 'expo-linking';
import { useImperativeHandle, useRef, type ComponentType, type Ref } from 'react';
import { StyleSheet } from 'react-native';

import { cacheDirectoryNames, deleteCacheDirectory } from './cacheDirectories';

/** With `requestable` the system can still show its prompt. With `denied` it cannot. */
export type CameraPermission = 'granted' | 'requestable' | 'denied';

export interface ViewfinderHandle {
  /** Returns the URI of a full-size photo, which the next call deletes. Call it after `onReady`. */
  takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref?: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  onReady?: () => void;
  onError: () => void;
  /** Enables scanning. It is called for every frame that shows a barcode. */
  onBarcodeScanned?: (code: string) => void;
}

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
  /** The back camera's preview. It fills its parent and holds the camera while mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

const barcodeSettings: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'code128'] };

function convertPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

function Viewfinder({ ref, isTorchOn, onReady, onError, onBarcodeScanned }: ViewfinderProps) {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto was called with no mounted CameraView');
      deleteCacheDirectory(cacheDirectoryNames.camera);
      return (await cameraRef.current.takePictureAsync()).uri;
    },
  }));

  // Both platforms can report a barcode that they detected but did not decode.
  function handleBarcodeScanned({ data }: BarcodeScanningResult) {
    if (data) onBarcodeScanned?.(data);
  }

  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={barcodeSettings}
      onBarcodeScanned={onBarcodeScanned && handleBarcodeScanned}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const nativeCamera: Camera = {
  getPermission: async () => convertPermission(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () =>
    convertPermission(await ExpoCamera.requestCameraPermissionsAsync()),
  openSettings: () => Linking.openSettings(),
  Viewfinder,
};
