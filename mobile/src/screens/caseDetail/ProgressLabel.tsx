import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { sizes, space, useColors } from '../../theme';

export function ProgressLabel({ label }: { label: string }) {
  const colors = useColors();
  return (
    <View accessible role="status" style={styles.row}>
      <ActivityIndicator aria-hidden color={colors.textSecondary} />
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: { flex: 1 },
});
