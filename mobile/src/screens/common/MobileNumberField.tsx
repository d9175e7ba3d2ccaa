import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '../../components/TextField';
import { countryCallingCode } from '../../domain/mobileNumber';

/** Autofill is off, because it would offer the staff member's own number. */
export function MobileNumberField(textFieldProps: TextFieldProps) {
  const { t } = useTranslation();
  const hasCallingCode = textFieldProps.value?.includes('+');
  return (
    <TextField
      prefix={hasCallingCode ? undefined : countryCallingCode}
      placeholder={t('customers.mobilePlaceholder')}
      inputMode="tel"
      autoComplete="off"
      {...textFieldProps}
    />
  );
}
