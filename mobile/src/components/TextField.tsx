import { useContext, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import {
  ColorSchemeContext,
  createStyleHook,
  maxFontScale,
  sizes,
  space,
  textVariants,
  useColors,
} from '../theme';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** `maxLength` is omitted: it truncates pasted text and splits emoji. Validate the length. */
export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'maxLength'> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  prefix?: string;
  /** An `IconButton` inside the frame. */
  trailingButton?: ReactNode;
  /** Shows the typed value in heading type, for a screen's only field. */
  isProminent?: boolean;
}

export function TextField({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  icon,
  prefix,
  trailingButton,
  isProminent,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const colorScheme = useContext(ColorSchemeContext);
  const colors = useColors();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      isOptional={isOptional}
      hint={hint}
      error={error}
    >
      <View
        style={[
          fieldStyles.frame,
          isFocused && fieldStyles.focusedFrame,
          error !== undefined && fieldStyles.invalidFrame,
        ]}
      >
        {icon && <Icon name={icon} />}
        {prefix !== undefined && <Text color="textSecondary">{prefix}</Text>}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={maxFontScale}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            isProminent && styles.prominentInput,
            isProminent && Boolean(inputProps.value) && styles.prominentValue,
          ]}
          {...inputProps}
        />
        {Boolean(trailingButton) && <View style={styles.trailingButton}>{trailingButton}</View>}
      </View>
    </Field>
  );
}

// A single-line input sets no lineHeight, because iOS then draws its text below the centre.
const useStyles = createStyleHook((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.text,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
  },
  multilineInput: {
    minHeight: 104,
    maxHeight: 240,
    paddingTop: space.md,
    paddingBottom: space.md,
    lineHeight: textVariants.body.lineHeight,
    textAlignVertical: 'top',
  },
  prominentInput: { minHeight: 50 },
  prominentValue: {
    fontFamily: textVariants.heading.fontFamily,
    fontSize: textVariants.heading.fontSize,
  },
  trailingButton: { marginRight: -space.md },
}));
