import { StyleSheet, View } from 'react-native';

import { space, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MenuRowProps {
  icon: IconName;
  tone: Tone;
  label: string;
  value?: string;
  /** Without it the row only displays `value`. */
  onPress?: () => void;
}

export function MenuRow({ icon, tone, label, value, onPress }: MenuRowProps) {
  const content = (
    <>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="label" style={styles.text}>
          {label}
        </Text>
        {value !== undefined && (
          <Text variant="caption" color="textSecondary" style={styles.text}>
            {value}
          </Text>
        )}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={value === undefined ? label : `${label}, ${value}`}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  text: { flexShrink: 1 },
});
