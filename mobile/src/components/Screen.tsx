import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../theme';

/** The root of a screen. Its header and bottom bar apply the safe-area insets. */
export function Screen({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.screen}>{children}</View>;
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
