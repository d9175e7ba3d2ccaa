import { View } from 'react-native';

import { createStyleHook, radii, space } from '../theme';
import { Text } from './Text';

interface Statistic {
  label: string;
  /** Undefined until it has loaded. */
  value: string | number | undefined;
}

export function StatisticsBand({ statistics }: { statistics: Statistic[] }) {
  const styles = useStyles();
  return (
    <View style={styles.band}>
      {statistics.map(({ label, value = '–' }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.statistic}
        >
          <Text variant="heading" color="onInverseSurface">
            {value}
          </Text>
          <Text variant="caption" color="onInverseSurfaceSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
  },
  statistic: { flexGrow: 1, alignItems: 'center' },
}));
