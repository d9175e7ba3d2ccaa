import { screen } from '@testing-library/react-native';

import { createTestApp, pressControl } from '../../../../dev/testing/testApp';

test('a failed launch offers a restart that opens the app', async () => {
  const app = createTestApp();
  jest
    .spyOn(app.device.keyValueStorage, 'getAllKeys')
    .mockRejectedValueOnce(new Error('database is locked'));
  // React logs the error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  await app.launchApp();

  await pressControl('Restart Tillside');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
