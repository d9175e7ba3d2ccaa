import { useContext, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Text } from '../../components/Text';
import {
  ColorSchemeContext,
  createStyleHook,
  maxFontScale,
  radii,
  space,
  textVariants,
  useColors,
} from '../../theme';

const maxInputHeight = 5 * textVariants.body.lineHeight + 2 * space.md;

interface NoteInputProps extends Pick<TextInputProps, 'onChangeText' | 'onFocus' | 'onPressIn'> {
  ref: Ref<TextInput>;
  value: string;
  error?: string;
}

export function NoteInput({ error, ...inputProps }: NoteInputProps) {
  const { t } = useTranslation();
  const colorScheme = useContext(ColorSchemeContext);
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={[styles.frame, error !== undefined && styles.invalidFrame]}>
      {/* An invisible copy sets the height, also after a template or a send changes the value. */}
      <Text aria-hidden style={[styles.text, styles.sizingText]}>
        {`${inputProps.value}\u200B`}
      </Text>
      <TextInput
        multiline
        aria-label={t('notes.input')}
        accessibilityHint={error}
        placeholder={t('notes.input')}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={maxFontScale}
        style={[styles.text, styles.input]}
        {...inputProps}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { flex: 1, borderWidth: 1, borderColor: colors.outline, borderRadius: radii.sheet },
  invalidFrame: { borderColor: colors.error },
  text: {
    ...textVariants.body,
    paddingHorizontal: 14,
    paddingTop: space.md,
    paddingBottom: space.md,
  },
  sizingText: { maxHeight: maxInputHeight, opacity: 0, overflow: 'hidden' },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: radii.sheet,
    color: colors.text,
    textAlignVertical: 'top',
  },
}));
