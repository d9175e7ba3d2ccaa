import { BackHandler } from 'react-native';

/**
 * Accepts listeners and never calls them, as on iOS. react-native-modal always subscribes, and
 * react-native-web would answer each subscription with an error overlay.
 */
export function installBackHandler(): void {
  BackHandler.addEventListener = () => ({ remove: () => undefined });
}
