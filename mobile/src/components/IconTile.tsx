import { StyleSheet, View } from 'react-native';

import { radii, useColors, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  shape?: 'square' | 'circle';
}

export function IconTile({ icon, tone = 'neutral', size = 40, shape = 'square' }: IconTileProps) {
  const colors = useColors();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: shape === 'circle' ? radii.pill : size / 4,
    backgroundColor: colors[`${tone}Container`],
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon name={icon} size={Math.round(size / 2)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
