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
import { buildCreationScope } from '../../state/formDrafts';
import { DraftFormLayout } from '../forms/DraftFormLayout';
import { useCreationForm } from '../forms/useCreationForm';
import { useFormExit } from '../forms/useFormExit';

/** A draft reopens from its customer's profile, and from a case list if it was started there. */
function listDraftScopes(baseValues: CaseFormValues, values: CaseFormValues): string[] {
  const customerId = values.customer_id || baseValues.customer_id;
  const scopes = customerId ? [buildCreationScope(customerId)] : [];
  return baseValues.customer_id ? scopes : [...scopes, 'new'];
}

interface NewCaseFormProps {
  initialCustomerId?: string;
  draftKey?: string;
}

export function NewCaseForm({ initialCustomerId, draftKey }: NewCaseFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { replaceForm } = useFormExit();
  const [baseValues] = useState(() => buildNewCaseValues(initialCustomerId));
  const controller = useCreationForm({
    adapter: useCaseFormAdapter(),
    resolver: zodResolver(caseFormSchema),
    baseValues,
    identityField: 'customer_id',
    draftKey,
    listScopes: (values) => listDraftScopes(baseValues, values),
    successMessage: t('caseForm.created'),
    onCreated: (caseId) => replaceForm('CaseDetail', { caseId }),
    openEditForm: (caseId) => navigation.navigate('CaseForm', { caseId }),
  });
  const { form } = controller;
  const customerId = useWatch({ control: form.control, name: 'customer_id' });

  function restoreCustomerDraft(selectedId: string) {
    const { title, description } = form.getValues();
    if (title === '' && description === '') {
      controller.restoreDraftInScope(buildCreationScope(selectedId));
    }
  }

  return (
    <DraftFormLayout controller={controller} saveLabel={t('caseForm.save')}>
      <CustomerField form={form} onBeforeSelect={restoreCustomerDraft} />
      {customerId !== '' && <OpenCaseHint customerId={customerId} />}
      <CaseFields form={form} />
    </DraftFormLayout>
  );
}
