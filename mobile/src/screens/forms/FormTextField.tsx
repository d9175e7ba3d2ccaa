import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '../../components/TextField';
import { countCodePoints, normalizeText } from '../../domain/text';
import { useTextFieldProps } from '../common/useTextFieldProps';

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** The limit that the message for `too_long` states. */
  maxCharacterCount: number;
  /** The message for every other error code. */
  invalidMessage?: string;
}

/** A text field whose errors, from the schema or from the server, are field error codes. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  maxCharacterCount,
  invalidMessage,
  ...textFieldProps
}: FormTextFieldProps<Values>) {
  const { t } = useTranslation();
  const { error: errorCode, ...inputProps } = useTextFieldProps(control, name);

  function describeFieldError() {
    if (errorCode !== 'too_long') return invalidMessage ?? t('drafts.fieldInvalid');
    const actualCount = countCodePoints(normalizeText(inputProps.value ?? ''));
    return t('drafts.fieldTooLong', { maxCount: maxCharacterCount, actualCount });
  }

  return (
    <TextField {...textFieldProps} {...inputProps} error={errorCode && describeFieldError()} />
  );
}
