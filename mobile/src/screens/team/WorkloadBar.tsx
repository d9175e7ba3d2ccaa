import { View } from 'react-native';

import type { Workload } from '../../domain/models';
import { createStyleHook, radii, space } from '../../theme';

interface WorkloadBarProps {
  workload: Workload;
  /** The count that fills the bar. */
  maxOpenCount: number;
}

/** Draws a person's open cases, with the overdue share first. The row's text states the counts. */
export function WorkloadBar({ workload, maxOpenCount }: WorkloadBarProps) {
  const styles = useStyles();
  const { open_count: openCount, overdue_count: overdueCount } = workload;
  return (
    <View aria-hidden style={styles.track}>
      {overdueCount > 0 && (
        <View style={[styles.segment, styles.overdue, { flex: overdueCount }]} />
      )}
      {openCount > overdueCount && (
        <View style={[styles.segment, { flex: openCount - overdueCount }]} />
      )}
      {maxOpenCount > openCount && <View style={{ flex: maxOpenCount - openCount }} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    height: space.sm,
    flexDirection: 'row',
    gap: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  segment: { minWidth: space.sm, borderRadius: radii.pill, backgroundColor: colors.info },
  overdue: { backgroundColor: colors.error },
}));
