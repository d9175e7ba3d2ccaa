import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { maxCustomerFieldLengths, type CustomerFormValues } from '../../domain/customerForm';
import { MobileNumberField } from '../common/MobileNumberField';
import { FormTextField } from '../forms/FormTextField';

interface CustomerFieldsProps {
  form: UseFormReturn<CustomerFormValues>;
  autoFocus?: boolean;
  onMobileChange: () => void;
}

/** Autofill would offer the staff member's own details, and autocorrect would alter names. */
const verbatimInputProps = { autoComplete: 'off', autoCorrect: false } as const;

export function CustomerFields({ form, autoFocus, onMobileChange }: CustomerFieldsProps) {
  const { t } = useTranslation();
  const { control } = form;

  function buildNextKeyProps(nextField: keyof CustomerFormValues) {
    return {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(nextField),
    } as const;
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('customers.name')}
        placeholder={t('customers.form.namePlaceholder')}
        invalidMessage={t('customers.form.invalidName')}
        maxCharacterCount={maxCustomerFieldLengths.name}
        autoCapitalize="words"
        autoFocus={autoFocus}
        {...verbatimInputProps}
        {...buildNextKeyProps('mobile')}
      />
      <Controller
        control={control}
        name="mobile"
        render={({ field, fieldState }) => (
          <MobileNumberField
            ref={field.ref}
            label={t('customers.mobile')}
            value={field.value}
            error={fieldState.error && t('customers.invalidMobile')}
            onChangeText={(text) => {
              field.onChange(text);
              onMobileChange();
            }}
            {...buildNextKeyProps('email')}
          />
        )}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('customers.email')}
        isOptional
        placeholder={t('customers.form.emailPlaceholder')}
        invalidMessage={t('customers.form.invalidEmail')}
        maxCharacterCount={maxCustomerFieldLengths.email}
        inputMode="email"
        autoCapitalize="none"
        {...verbatimInputProps}
        {...buildNextKeyProps('city')}
      />
      <FormTextField
        control={control}
        name="city"
        label={t('customers.city')}
        isOptional
        placeholder={t('customers.form.cityPlaceholder')}
        maxCharacterCount={maxCustomerFieldLengths.city}
        autoCapitalize="words"
        {...verbatimInputProps}
        {...buildNextKeyProps('loyalty_id')}
      />
      <FormTextField
        control={control}
        name="loyalty_id"
        label={t('customers.loyaltyId')}
        isOptional
        placeholder={t('customers.form.loyaltyIdPlaceholder')}
        maxCharacterCount={maxCustomerFieldLengths.loyalty_id}
        autoCapitalize="characters"
        enterKeyHint="done"
        {...verbatimInputProps}
      />
    </>
  );
}
