import * as Linking from 'expo-linking';

export interface Dialer {
  canPlaceCalls(): Promise<boolean>;
  /** `phoneNumber` is in E.164 form, such as +919876543210. */
  openDialer(phoneNumber: string): Promise<void>;
}

export const nativeDialer: Dialer = {
  canPlaceCalls: () => Linking.canOpenURL('tel:+910000000000'),
  async openDialer(phoneNumber) {
    await Linking.openURL(`tel:${phoneNumber}`);
  },
};
