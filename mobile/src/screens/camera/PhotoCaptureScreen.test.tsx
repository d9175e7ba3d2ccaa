import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { renderCaseDetail } from '../../../../dev/testing/caseDetailActions';
import { advanceTime, pressControl } from '../../../../dev/testing/testApp';

async function renderPhotoReview() {
  const { app } = await renderCaseDetail();
  await pressControl('Camera');
  await pressControl('Take photo');
  return app;
}

function countDraftPhotos(): number {
  const options = { name: /^Remove Photo-2027-01-08-\d{6}\.jpg$/, includeHiddenElements: true };
  return screen.queryAllByRole('button', options).length;
}

test('the shutter is disabled until the camera is ready', async () => {
  const { app } = await renderCaseDetail();
  app.device.camera.Viewfinder = function StartingViewfinder({ ref, ...props }) {
    return <View testID="viewfinder" {...props} />;
  };
  await pressControl('Camera');
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();

  fireEvent(screen.getByTestId('viewfinder'), 'ready');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('the torch can be turned on', async () => {
  await renderCaseDetail();
  await pressControl('Camera');

  await pressControl('Turn torch on');

  expect(screen.getByTestId('viewfinder')).toHaveProp('isTorchOn', true);
});

test('a double tap on the shutter takes one photo', async () => {
  const { app } = await renderCaseDetail();
  await pressControl('Camera');

  fireEvent.press(screen.getByRole('button', { name: 'Take photo' }));
  await pressControl('Take photo');

  expect(app.device.camera.takePhoto).toHaveBeenCalledTimes(1);
});

test('a failed capture is shown, and the shutter stays available', async () => {
  const { app } = await renderCaseDetail();
  app.device.camera.takePhoto.mockRejectedValue(new Error('capture failed'));
  await pressControl('Camera');

  await pressControl('Take photo');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t take the photo/);
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('the review shows the photo and releases the camera', async () => {
  await renderPhotoReview();

  expect(screen.getByLabelText('The photo you took')).toBeVisible();
  expect(screen.queryByTestId('viewfinder')).toBeNull();
});

test('Retake returns to the camera and attaches nothing', async () => {
  await renderPhotoReview();

  await pressControl('Retake');

  expect(screen.getByTestId('viewfinder')).toBeVisible();
  expect(countDraftPhotos()).toBe(0);
});

test('"Use photo" returns to the note input with the photo attached', async () => {
  await renderPhotoReview();

  await pressControl('Use photo');

  expect(screen.getByLabelText('Add a note')).toBeVisible();
  expect(countDraftPhotos()).toBe(1);
});

test('the stored file is the compressed copy', async () => {
  const { device } = await renderPhotoReview();
  const uri = 'file:///cache/compressed.jpg';
  device.photoCompressor.compressPhoto.mockResolvedValue({ uri, sizeBytes: 1000 });

  await pressControl('Use photo');

  expect(device.fileStorage.storeFile).toHaveBeenCalledWith(uri, expect.any(String));
});

test('a failed compression is shown, and the photo is kept', async () => {
  const { device } = await renderPhotoReview();
  device.photoCompressor.compressPhoto.mockRejectedValue(new Error('no space left'));

  await pressControl('Use photo');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t add the photo/);
  expect(screen.getByLabelText('The photo you took')).toBeVisible();
});

test('a photo that could not be stored is attached once at the next attempt', async () => {
  const { device } = await renderPhotoReview();
  device.fileStorage.storeFile.mockRejectedValueOnce(new Error('no space left'));
  await pressControl('Use photo');
  expect(screen.getByRole('alert')).toHaveTextContent(/Free up some space/);

  await pressControl('Use photo');

  expect(countDraftPhotos()).toBe(1);
});

test('closing during a slow save attaches the photo and stays on the case', async () => {
  const { device } = await renderPhotoReview();
  const compressionDurationMs = 5000;
  device.photoCompressor.compressPhoto.mockImplementation(
    (uri) =>
      new Promise((resolve) => setTimeout(resolve, compressionDurationMs, { uri, sizeBytes: 1 })),
  );
  await pressControl('Use photo');

  await pressControl('Close');
  await advanceTime(compressionDurationMs);

  expect(screen.getByLabelText('Add a note')).toBeVisible();
  expect(countDraftPhotos()).toBe(1);
});

test('with the permission denied, "Go back" returns to the note input', async () => {
  const { app } = await renderCaseDetail();
  app.device.camera.getPermission.mockResolvedValue('denied');
  await pressControl('Camera');
  expect(screen.getByText('Camera access is off')).toBeVisible();

  await pressControl('Go back');

  expect(screen.getByRole('button', { name: 'Choose file' })).toBeVisible();
});
