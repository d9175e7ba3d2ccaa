import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type {
  Camera,
  CameraPermission,
  ViewfinderProps,
} from '../../mobile/src/services/device/camera';

/** A test scans with `fireEvent(screen.getByTestId('viewfinder'), 'barcodeScanned', code)`. */
export function createFakeCamera() {
  const takePhoto = jest.fn(() => Promise.resolve('file:///cache/Camera/photo.jpg'));

  function Viewfinder({ ref, ...props }: ViewfinderProps) {
    const reportReady = useEffectEvent(() => props.onReady?.());
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(() => reportReady(), []);
    return <View testID="viewfinder" {...props} />;
  }

  return {
    getPermission: jest.fn(() => Promise.resolve<CameraPermission>('granted')),
    requestPermission: jest.fn(() => Promise.resolve<CameraPermission>('granted')),
    openSettings: jest.fn(() => Promise.resolve()),
    Viewfinder,
    takePhoto,
  } satisfies Camera & { takePhoto: unknown };
}
