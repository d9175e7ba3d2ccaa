import { canOpenURL, openURL } from 'expo-linking';

import { nativeDialer } from './dialer';

jest.mock('expo-linking', () => ({ canOpenURL: jest.fn(), openURL: jest.fn() }));

test.each([true, false])(
  'canPlaceCalls is %s when canOpenURL is that for tel:',
  async (canOpen) => {
    jest.mocked(canOpenURL).mockResolvedValue(canOpen);

    expect(await nativeDialer.canPlaceCalls()).toBe(canOpen);
    expect(canOpenURL).toHaveBeenLastCalledWith(expect.stringMatching(/^tel:/));
  },
);

test('openDialer opens a tel: URL with the number', async () => {
  await nativeDialer.openDialer('+919876543210');

  expect(openURL).toHaveBeenCalledWith('tel:+919876543210');
});
