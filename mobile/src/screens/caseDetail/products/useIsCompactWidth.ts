import { useWindowDimensions } from 'react-native';

const minRegularWidth = 360;

/** True on a narrow screen or with enlarged text, where labels need the width of their icons. */
export function useIsCompactWidth(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minRegularWidth;
}
