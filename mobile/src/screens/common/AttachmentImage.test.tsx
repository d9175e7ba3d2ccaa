import { screen } from '@testing-library/react-native';

import { openListedCase, renderCaseDetail } from '../../../../dev/testing/caseDetailActions';
import { createTestApp, pressControl } from '../../../../dev/testing/testApp';
import { createTestCase } from '../../../../dev/testing/testData';
import { createImageNote, failImageLoad } from '../../../../dev/testing/testImages';

const getThumbnail = () => screen.getByTestId('attachment-image');

test('a kept session caches the image on disk', async () => {
  await renderCaseDetail(createImageNote);

  expect(getThumbnail()).toHaveProp('cachePolicy', 'memory-disk');
});

test('a session that is not kept caches the image in memory only', async () => {
  const app = createTestApp();
  await createImageNote(app, (await createTestCase(app.agent.api)).id);
  await app.launchApp();
  await pressControl('Keep me signed in', 'switch');
  await app.signIn();

  await openListedCase();

  expect(getThumbnail()).toHaveProp('cachePolicy', 'memory');
});

test('a failed load is repeated after a request that renews the token', async () => {
  const { app } = await renderCaseDetail(createImageNote);
  const initialRequestCount = app.network.listRequests('getProfile').length;
  const failedImage = getThumbnail();

  await failImageLoad(failedImage);

  expect(app.network.listRequests('getProfile')).toHaveLength(initialRequestCount + 1);
  expect(failedImage).not.toBeOnTheScreen();
  expect(getThumbnail()).toBeVisible();
});

test('a second failure removes the image', async () => {
  await renderCaseDetail(createImageNote);

  await failImageLoad(getThumbnail());
  await failImageLoad(getThumbnail());

  expect(screen.queryByTestId('attachment-image')).toBeNull();
});

test('an image that failed offline loads again on reconnection', async () => {
  const { app } = await renderCaseDetail(createImageNote);
  await app.setOnline(false);
  await failImageLoad(getThumbnail());
  expect(screen.queryByTestId('attachment-image')).toBeNull();

  await app.setOnline(true);

  expect(getThumbnail()).toBeVisible();
});
