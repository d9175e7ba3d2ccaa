import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import { useColors, type ColorName } from '../theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph. The control or text beside it supplies the accessible name. */
export function Icon({ name, size = 20, color = 'textSecondary' }: IconProps) {
  const colors = useColors();
  return <MaterialIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
