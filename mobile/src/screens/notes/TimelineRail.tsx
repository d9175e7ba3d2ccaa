import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook, space } from '../../theme';

interface TimelineRailProps {
  marker: ReactNode;
  /** The last entry has no line below its marker. */
  isLast?: boolean;
  children: ReactNode;
}

/** Places an entry beside its marker and the line that leads to the next entry. */
export function TimelineRail({ marker, isLast, children }: TimelineRailProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.rail}>
        {marker}
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, marginVertical: space.xs, backgroundColor: colors.divider },
  content: { flex: 1, paddingBottom: space.md },
}));
