import { useWindowDimensions, View } from 'react-native';

import { boxShadows, createStyleHook, radii, sizes, space, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Segment<Value extends string> {
  value: Value;
  label: string;
  icon?: IconName;
  iconColor?: ColorName;
}

interface SegmentedControlProps<Value extends string> {
  accessibleName: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

const minSegmentWidth = 88;
const minSegmentWidthWithIcon = 118;

export function SegmentedControl<Value extends string>({
  accessibleName,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasWidthForIcons = width / segments.length >= minSegmentWidthWithIcon * fontScale;
  return (
    <View role="radiogroup" aria-label={accessibleName} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            style={[styles.touchTarget, { flexBasis: minSegmentWidth * fontScale }]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              {hasWidthForIcons && segment.icon && (
                <Icon name={segment.icon} size={18} color={segment.iconColor ?? color} />
              )}
              <Text variant="labelMedium" color={color}>
                {segment.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  touchTarget: { flexGrow: 1, minHeight: sizes.touchTarget, padding: 2 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: space.xs,
    borderRadius: radii.badge,
  },
  selectedSegment: { backgroundColor: colors.selectedSegment, boxShadow: boxShadows.segment },
}));
