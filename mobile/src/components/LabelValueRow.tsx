import { StyleSheet, View } from 'react-native';

import { sizes, space } from '../theme';
import { Text } from './Text';

interface LabelValueRowProps {
  label: string;
  value: string | null;
  /** Shown in place of a null `value`. */
  placeholder: string;
}

export function LabelValueRow({ label, value, placeholder }: LabelValueRowProps) {
  return (
    <View style={styles.row}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text
        variant={value === null ? 'body' : 'label'}
        color={value === null ? 'textSecondary' : 'text'}
        selectable={value !== null}
        align="right"
        style={styles.value}
      >
        {value ?? placeholder}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingVertical: space.md,
  },
  value: { flex: 1, minWidth: 0 },
});
