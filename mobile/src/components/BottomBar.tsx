import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, space } from '../theme';

/** A bar at the bottom of a pushed screen. It clears the home indicator and the keyboard. */
export function BottomBar({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, space.md);
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - space.md }}>
      <View style={[styles.bar, { paddingBottom }, style]} {...viewProps} />
    </KeyboardStickyView>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
