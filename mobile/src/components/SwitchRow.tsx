import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { animationDurationMs, createStyleHook, radii, sizes, space } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  hint: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps) {
  const styles = useStyles();
  const thumbMotion = {
    transform: [{ translateX: value ? 20 : 0 }],
    transitionProperty: 'transform',
    transitionDuration: useReducedMotion() ? 0 : animationDurationMs,
  };
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text variant="label">{label}</Text>
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      </View>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbMotion]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1 },
  track: { width: 48, padding: 3, borderRadius: radii.pill, backgroundColor: colors.outline },
  checkedTrack: { backgroundColor: colors.secondary },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.surface },
}));
