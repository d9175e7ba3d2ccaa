import { zodResolver } from '@hookform/resolvers/zod';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CustomerFields } from './CustomerFields';
import { DuplicateNotice, getDuplicateCustomerId } from './DuplicateNotice';
import { buildNewCustomerValues, customerFormSchema } from '../../domain/customerForm';
import { normalizeMobileNumber } from '../../domain/mobileNumber';
import { useCustomerFormAdapter } from '../../hooks/useFormAdapters';
import { buildCreationScope } from '../../state/formDrafts';
import { DraftFormLayout } from '../forms/DraftFormLayout';
import { useCreationForm } from '../forms/useCreationForm';
import { useFormExit } from '../forms/useFormExit';

interface NewCustomerFormProps {
  mobile: string;
  /** The route of the Case Form that receives the customer. */
  caseFormKey?: string;
  draftKey?: string;
}

export function NewCustomerForm({ mobile, caseFormKey, draftKey }: NewCustomerFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { closeForm, replaceForm } = useFormExit();

  function returnToCaseForm(customerId: string) {
    navigation.dispatch((state) => ({
      ...CommonActions.setParams({ customerId }),
      source: caseFormKey,
      target: state.key,
    }));
    closeForm();
  }

  const controller = useCreationForm({
    adapter: useCustomerFormAdapter(),
    resolver: zodResolver(customerFormSchema),
    baseValues: buildNewCustomerValues(mobile),
    identityField: 'mobile',
    draftKey,
    listScopes: (values) => [buildCreationScope(normalizeMobileNumber(values.mobile) ?? mobile)],
    successMessage: t('customers.form.created'),
    onCreated(customerId) {
      // A user who left during the request may have selected another customer since.
      if (caseFormKey && navigation.isFocused()) returnToCaseForm(customerId);
      else replaceForm('CustomerProfile', { customerId });
    },
    openEditForm: (customerId) => navigation.navigate('CustomerForm', { customerId }),
  });
  const duplicateId = getDuplicateCustomerId(controller.saveError);

  function selectDuplicate(customerId: string) {
    controller.discardDraft();
    returnToCaseForm(customerId);
  }

  return (
    <DraftFormLayout
      controller={controller}
      saveLabel={t('customers.form.save')}
      notice={
        duplicateId && (
          <DuplicateNotice
            customerId={duplicateId}
            onSelect={caseFormKey ? selectDuplicate : undefined}
          />
        )
      }
    >
      <CustomerFields form={controller.form} autoFocus onMobileChange={controller.clearSaveError} />
    </DraftFormLayout>
  );
}
