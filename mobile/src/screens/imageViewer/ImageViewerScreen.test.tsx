import { fireEvent, screen } from '@testing-library/react-native';

import { renderCaseDetail } from '../../../../dev/testing/caseDetailActions';
import { chooseFiles } from '../../../../dev/testing/noteActions';
import { advanceTime, pressControl } from '../../../../dev/testing/testApp';
import { createImageNote, failImageLoad, jarPhoto } from '../../../../dev/testing/testImages';

const getImage = () => screen.getByLabelText('jar.jpg');

async function renderUploadedImage() {
  const { app } = await renderCaseDetail(createImageNote);
  await pressControl('jar.jpg, Uploaded');
  return app;
}

async function renderPendingImage() {
  const { app } = await renderCaseDetail();
  await app.setOnline(false);
  await chooseFiles(app, jarPhoto);
  await pressControl('Send note');
  await pressControl('jar.jpg, Pending');
  return app;
}

describe('an uploaded image', () => {
  test('the full-size content is shown under its file name', async () => {
    await renderUploadedImage();

    expect(screen.getByRole('heading', { name: 'jar.jpg' })).toBeVisible();
    expect(getImage().props).toHaveProperty('source.0.uri', expect.stringMatching(/\/content$/));
  });

  test('progress is shown until the image has loaded', async () => {
    await renderUploadedImage();
    expect(screen.getByLabelText('Loading')).toBeVisible();

    fireEvent(getImage(), 'load', { nativeEvent: { source: { width: 1500, height: 2000 } } });

    expect(screen.queryByLabelText('Loading')).toBeNull();
  });

  test('a failed load can be retried', async () => {
    await renderUploadedImage();
    await failImageLoad(getImage());
    await failImageLoad(getImage());
    expect(screen.getByText('Couldn’t show this image')).toBeVisible();

    await pressControl('Retry');

    expect(getImage()).toBeVisible();
  });

  test('offline, an image that is not cached shows the offline state', async () => {
    const app = await renderUploadedImage();
    await app.setOnline(false);

    await failImageLoad(getImage());

    expect(screen.getByText('You’re offline')).toBeVisible();
  });

  test('offline, sharing is disabled and the image stays', async () => {
    const app = await renderUploadedImage();

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Reconnect to share' })).toBeDisabled();
    expect(getImage()).toBeVisible();
  });

  test('Share passes the downloaded file to the system', async () => {
    const app = await renderUploadedImage();

    await pressControl('Share');

    expect(app.device.sharing.shareFile.mock.calls).toMatchObject([[{ name: 'jar.jpg' }]]);
  });

  test('a failed download is shown with its reason', async () => {
    const app = await renderUploadedImage();
    app.network.failRequests('downloadAttachment', 'timeout');

    await pressControl('Share');

    expect(screen.getByRole('alert')).toHaveTextContent(/The server took too long/);
  });

  test('closing the viewer during the download shares nothing', async () => {
    const app = await renderUploadedImage();
    const resumeDownload = app.network.pauseRequests('downloadAttachment');
    await pressControl('Share');

    await pressControl('Close');
    resumeDownload();
    await advanceTime();

    expect(app.device.sharing.shareFile).not.toHaveBeenCalled();
  });
});

describe('a pending image', () => {
  test('the stored file is shown', async () => {
    await renderPendingImage();

    expect(getImage().props).toHaveProperty('source.0.uri', expect.stringContaining('/documents/'));
  });

  test('it can be shared offline', async () => {
    const app = await renderPendingImage();

    await pressControl('Share');

    expect(app.device.sharing.shareFile.mock.calls).toMatchObject([[{ name: 'jar.jpg' }]]);
  });

  test('sharing it after its upload has ended says how to continue', async () => {
    const app = await renderPendingImage();
    await app.setOnline(true);
    app.device.sharing.shareFile.mockRejectedValue(new Error('source file does not exist'));

    await pressControl('Share');

    expect(screen.getByRole('alert')).toHaveTextContent(/Open it again from the note/);
  });
});
