import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { normalizeMobileNumber } from '../../domain/mobileNumber';
import { isPartialMobileNumber } from '../../domain/partialMobileNumber';

/** The state of a search by mobile number. An incomplete number is an error only once submitted. */
export function useMobileSearchInput() {
  const { t } = useTranslation();
  const [input, setInput] = useState({ text: '', isSubmitted: false });
  const mobile = normalizeMobileNumber(input.text);
  const isInvalid = mobile === null && (input.isSubmitted || !isPartialMobileNumber(input.text));
  return {
    mobile,
    fieldProps: {
      value: input.text,
      error: isInvalid ? t('customers.invalidMobile') : undefined,
      enterKeyHint: 'search' as const,
      onChangeText: (text: string) => setInput({ text, isSubmitted: false }),
      onSubmitEditing: () => setInput(({ text }) => ({ text, isSubmitted: true })),
    },
  };
}
