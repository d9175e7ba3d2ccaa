import { StyleSheet, View } from 'react-native';

import { getInitials } from '../domain/personName';
import { radii, useColors, type TextVariant, type Tone } from '../theme';
import { Text } from './Text';

const avatarSizes = {
  small: { diameter: 32, textVariant: 'badge' },
  medium: { diameter: 44, textVariant: 'subheading' },
  large: { diameter: 60, textVariant: 'heading' },
} satisfies Record<string, { diameter: number; textVariant: TextVariant }>;

interface AvatarProps {
  name: string;
  /** Customers use `primary` and staff use `info`. */
  tone: Tone;
  size?: keyof typeof avatarSizes;
}

export function Avatar({ name, tone, size = 'medium' }: AvatarProps) {
  const colors = useColors();
  const { diameter, textVariant } = avatarSizes[size];
  const backgroundColor = colors[`${tone}Container`];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: diameter, height: diameter, backgroundColor }]}
    >
      <Text variant={textVariant} color={tone} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
