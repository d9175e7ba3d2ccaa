import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { ClearButton } from './ClearButton';
import { CustomerSearchResult } from './CustomerSearchResult';
import { EmptyState } from '../../components/EmptyState';
import { isPartialMobileNumber } from '../../domain/partialMobileNumber';
import { MobileNumberField } from '../common/MobileNumberField';
import { useMobileSearchInput } from '../common/useMobileSearchInput';

export function CustomerSearch() {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const { mobile, fieldProps } = useMobileSearchInput();

  function clearInput() {
    fieldProps.onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <>
      <MobileNumberField
        {...fieldProps}
        ref={inputRef}
        label={t('customers.mobile')}
        isLabelHidden
        isProminent
        trailingButton={fieldProps.value !== '' && <ClearButton onPress={clearInput} />}
      />
      {mobile ? (
        <CustomerSearchResult
          mobile={mobile}
          isInputComplete={!isPartialMobileNumber(fieldProps.value)}
        />
      ) : (
        <EmptyState
          icon="dialpad"
          tone="primary"
          title={t('search.customer.promptTitle')}
          message={t('search.customer.promptMessage')}
        />
      )}
    </>
  );
}
