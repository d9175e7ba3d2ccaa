import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook, radii, sizes, space } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** A selected `checkbox` or `radio` shows a check mark and reports its state. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  count?: number;
  accessibleName?: string;
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  count,
  accessibleName = count === undefined ? label : `${label} ${count}`,
  disabled,
}: ChipProps) {
  const styles = useStyles();
  const isChecked = role === 'button' ? undefined : isSelected;
  const leadingIcon = isChecked ? 'check' : icon;
  const contentColor = isSelected ? 'background' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {leadingIcon && <Icon name={leadingIcon} size={18} color={contentColor} />}
        <Text variant="labelMedium" color={contentColor} style={styles.label}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="caption" color={isSelected ? contentColor : 'textSecondary'}>
            {count}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={16} color={contentColor} />}
      </View>
    </Touchable>
  );
}

/** Lays chips out in rows that wrap. */
export function ChipGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

const useStyles = createStyleHook((colors) => ({
  touchTarget: { minHeight: sizes.touchTarget, maxWidth: '100%', paddingVertical: space.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 13,
    paddingVertical: space.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  selectedChip: { backgroundColor: colors.text },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
}));
