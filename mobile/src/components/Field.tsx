import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook, radii, sizes, space } from '../theme';
import { IconLabel } from './IconLabel';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  /** Hides the visible label. The control still uses `label` as its accessible name. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

/** The label above a form control, and the hint or error below it. */
export function Field({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="labelSmall">
          {label}
          {isOptional && (
            <Text variant="caption" color="textSecondary">{` ${t('common.optional')}`}</Text>
          )}
        </Text>
      )}
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View role="alert" accessible>
      <IconLabel icon="error" label={message} color="error" />
    </View>
  );
}

/** A thicker border takes its extra pixel from the padding, so the content does not move. */
export const useFieldStyles = createStyleHook((colors) => ({
  field: { gap: space.sm },
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focusedFrame: {
    borderWidth: 2,
    paddingHorizontal: 13,
    paddingVertical: 0,
    borderColor: colors.text,
  },
  invalidFrame: {
    borderWidth: 2,
    paddingHorizontal: 13,
    paddingVertical: 0,
    borderColor: colors.error,
  },
}));
