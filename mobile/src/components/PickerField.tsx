import { Keyboard, StyleSheet } from 'react-native';

import { space } from '../theme';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  value: string | undefined;
  placeholder?: string;
  /** A leading icon, which replaces the trailing chevron. */
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** A form control that shows a value and opens a sheet or calendar to change it. */
export function PickerField({
  value,
  placeholder = '',
  icon,
  disabled,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const fieldStyles = useFieldStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${value ?? placeholder}`}
        disabled={disabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[fieldStyles.frame, fieldProps.error !== undefined && fieldStyles.invalidFrame]}
      >
        {icon && <Icon name={icon} />}
        <Text color={value === undefined ? 'textSecondary' : 'text'} style={styles.value}>
          {value ?? placeholder}
        </Text>
        {!icon && <Icon name="expand-more" />}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: space.sm },
});
