import { StyleSheet } from 'react-native';

import { sizes, type ColorName } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  accessibleName?: string;
  color?: ColorName;
  disabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  accessibleName = label,
  color = 'primary',
  disabled,
}: TextButtonProps) {
  return (
    <Touchable
      aria-label={accessibleName}
      disabled={disabled}
      onPress={onPress}
      style={styles.button}
    >
      <Text variant="labelMedium" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
