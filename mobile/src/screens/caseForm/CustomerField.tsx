import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CustomerPicker } from './CustomerPicker';
import { TextButton } from '../../components/TextButton';
import type { CaseFormValues } from '../../domain/caseForm';
import { useCustomer } from '../../hooks/useCustomer';
import type { ScreenProps } from '../../navigation/routes';
import { CustomerCard } from '../common/CustomerCard';
import { SectionFallback } from '../common/SectionFallback';

type CaseFormProps = ScreenProps<'CaseForm'>;

interface CustomerFieldProps {
  form: UseFormReturn<CaseFormValues>;
  onBeforeSelect?: (customerId: string) => void;
}

export function CustomerField({ form, onBeforeSelect }: CustomerFieldProps) {
  const navigation = useNavigation<CaseFormProps['navigation']>();
  const routeCustomerId = useRoute<CaseFormProps['route']>().params.customerId;
  const [previousCustomerId, setPreviousCustomerId] = useState<string>();
  const {
    field: { ref, value: customerId, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'customer_id' });

  function selectCustomer(selectedId: string) {
    onBeforeSelect?.(selectedId);
    onChange(selectedId);
    if (form.getValues('title') === '') form.setFocus('title');
  }

  // A profile and the Customer Form both pass their customer as a route parameter.
  const consumeRouteCustomer = useEffectEvent((selectedId: string) => {
    selectCustomer(selectedId);
    navigation.setParams({ customerId: undefined });
  });
  useEffect(() => {
    if (routeCustomerId) consumeRouteCustomer(routeCustomerId);
  }, [routeCustomerId]);

  function clearCustomer() {
    setPreviousCustomerId(customerId);
    onChange('');
  }

  if (customerId && !fieldState.invalid) {
    return <SelectedCustomer customerId={customerId} onClear={clearCustomer} />;
  }
  return (
    <CustomerPicker
      ref={ref}
      isInvalid={fieldState.invalid}
      previousCustomerId={previousCustomerId}
      onSelect={selectCustomer}
    />
  );
}

function SelectedCustomer({ customerId, onClear }: { customerId: string; onClear: () => void }) {
  const { t } = useTranslation();
  const { query, contact } = useCustomer(customerId);
  if (!contact) {
    return <SectionFallback query={query} offlineMessage={t('caseForm.customer.notCached')} />;
  }
  return (
    <CustomerCard customer={contact}>
      <TextButton
        label={t('caseForm.customer.change')}
        accessibleName={t('caseForm.customer.changeCustomer')}
        onPress={onClear}
      />
    </CustomerCard>
  );
}
