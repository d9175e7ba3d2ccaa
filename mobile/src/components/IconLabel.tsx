import { StyleSheet, View } from 'react-native';

import { space, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface IconLabelProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  numberOfLines?: number;
}

/** A caption with a leading icon, for metadata such as a priority or an upload state. */
export function IconLabel({ icon, label, color = 'textSecondary', numberOfLines }: IconLabelProps) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="caption" color={color} numberOfLines={numberOfLines} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs, flexShrink: 1 },
  label: { flexShrink: 1 },
});
