import { createStyleHook, radii, sizes, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const iconColors = {
  plain: 'text',
  tonal: 'text',
  primary: 'onPrimary',
  secondary: 'secondary',
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconName;
  accessibleName: string;
  onPress: () => void;
  variant?: keyof typeof iconColors;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  accessibleName,
  onPress,
  variant = 'plain',
  color = iconColors[variant],
  disabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibleName}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} size={variant === 'plain' ? 24 : 22} color={color} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  plain: {},
  tonal: { backgroundColor: colors.fill },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.secondaryContainer },
}));
