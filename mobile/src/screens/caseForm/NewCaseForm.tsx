import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CaseFields } from './CaseFields';
import { CustomerField } from './CustomerField';
import { OpenCaseHint } from './OpenCaseHint';
import { buildNewCaseValues, caseFormSchema, type CaseFormValues } from '../../domain/caseForm';
import { useCaseFormAdapter } from '../../hooks/useFormAdapters';
import { DraftFormLayout } from '../common/DraftFormLayout';
import { useCreationForm } from '../common/useCreationForm';
import { useFormExit } from '../common/useFormExit';

/** A draft reopens from its customer's profile, and from a case list if it was started there. */
function listDraftScopes(baseValues: CaseFormValues, values: CaseFormValues): string[] {
  const customerId = values.customer_id || baseValues.customer_id;
  const scopes = customerId ? [`new/${customerId}`] : [];
  return baseValues.customer_id ? scopes : [...scopes, 'new'];
}

export function NewCaseForm({ initialCustomerId }: { initialCustomerId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { replaceForm } = useFormExit();
  const [baseValues] = useState(() => buildNewCaseValues(initialCustomerId));
  const controller = useCreationForm({
    adapter: useCaseFormAdapter(),
    resolver: zodResolver(caseFormSchema),
    baseValues,
    listScopes: (values) => listDraftScopes(baseValues, values),
    successMessage: t('caseForm.created'),
    onCreated: (caseId) => replaceForm('CaseDetail', { caseId }),
    openEditForm: (caseId) => navigation.navigate('CaseForm', { caseId }),
  });
  const { form } = controller;
  const customerId = useWatch({ control: form.control, name: 'customer_id' });
  return (
    <DraftFormLayout controller={controller} saveLabel={t('caseForm.save')}>
      <CustomerField form={form} />
      {customerId !== '' && <OpenCaseHint customerId={customerId} />}
      <CaseFields form={form} />
    </DraftFormLayout>
  );
}
