import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView, PermissionStatus } from 'expo-camera';
import { createRef } from 'react';

import { nativeCamera, type ViewfinderHandle, type ViewfinderProps } from './camera';
import { createCacheFile } from '../../../../dev/testing/testFiles';

function renderViewfinder(props: Partial<ViewfinderProps>) {
  render(<nativeCamera.Viewfinder isTorchOn={false} onError={jest.fn()} {...props} />);
  return screen.UNSAFE_getByType(CameraView);
}

test.each([
  { status: PermissionStatus.GRANTED, canAskAgain: true, expected: 'granted' },
  { status: PermissionStatus.UNDETERMINED, canAskAgain: true, expected: 'requestable' },
  { status: PermissionStatus.DENIED, canAskAgain: true, expected: 'requestable' },
  { status: PermissionStatus.DENIED, canAskAgain: false, expected: 'denied' },
])(
  'status $status with canAskAgain $canAskAgain is $expected',
  async ({ status, canAskAgain, expected }) => {
    const granted = status === PermissionStatus.GRANTED;
    jest
      .spyOn(Camera, 'getCameraPermissionsAsync')
      .mockResolvedValue({ status, granted, canAskAgain, expires: 'never' });

    expect(await nativeCamera.getPermission()).toBe(expected);
  },
);

test('the viewfinder scans EAN-13, EAN-8, UPC-A and Code 128', () => {
  const cameraView = renderViewfinder({ onBarcodeScanned: jest.fn() });

  expect(cameraView.props).toMatchObject({
    barcodeScannerSettings: { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'code128'] },
  });
});

test('the viewfinder does not scan without a listener', () => {
  expect(renderViewfinder({}).props).toMatchObject({ onBarcodeScanned: undefined });
});

test('only a decoded barcode is reported', () => {
  const onBarcodeScanned = jest.fn();
  const cameraView = renderViewfinder({ onBarcodeScanned });

  fireEvent(cameraView, 'barcodeScanned', { type: 'code128', data: null });
  fireEvent(cameraView, 'barcodeScanned', { type: 'ean13', data: '012345678905' });

  expect(onBarcodeScanned.mock.calls).toEqual([['012345678905']]);
});

test('taking a photo replaces the previous original in the cache', async () => {
  const previousPhoto = createCacheFile('Camera/previous.jpg');
  const takePicture = jest.spyOn(CameraView.prototype, 'takePictureAsync');
  takePicture.mockResolvedValue({
    uri: 'file:///next.jpg',
    width: 3000,
    height: 4000,
    format: 'jpg',
  });
  const ref = createRef<ViewfinderHandle>();
  renderViewfinder({ ref });

  expect(await ref.current?.takePhoto()).toBe('file:///next.jpg');
  expect(previousPhoto.exists).toBe(false);
});
