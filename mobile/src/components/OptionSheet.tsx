import { View } from 'react-native';

import { createStyleHook, radii, sizes, space } from '../theme';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value extends string> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value extends string> extends Omit<BottomSheetProps, 'footer'> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
}

/** A single-choice list that closes on selection. `children` appear above the options. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onSelect,
  children,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const styles = useStyles();
  return (
    <BottomSheet {...sheetProps}>
      {children}
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              accessibilityHint={option.description}
              aria-checked={isSelected}
              onPress={() => {
                onSelect(option.value);
                sheetProps.onClose();
              }}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <View style={styles.texts}>
                <Text variant={isSelected ? 'label' : 'body'}>{option.label}</Text>
                {option.description !== undefined && (
                  <Text variant="caption" color="textSecondary">
                    {option.description}
                  </Text>
                )}
              </View>
              {isSelected && <Icon name="check" color="secondary" />}
            </Touchable>
          );
        })}
      </View>
    </BottomSheet>
  );
}

const useStyles = createStyleHook((colors) => ({
  option: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.control,
  },
  selectedOption: { backgroundColor: colors.fill },
  texts: { flex: 1 },
}));
