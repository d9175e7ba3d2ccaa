import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AssigneeField } from './AssigneeField';
import { CaseFields } from './CaseFields';
import { ClosingConfirmation } from './ClosingConfirmation';
import { CustomerField } from './CustomerField';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { StatusField } from './StatusField';
import { buildCaseEditSchema } from '../../domain/caseForm';
import type { CaseDetail } from '../../domain/models';
import { useCase } from '../../hooks/useCase';
import { useCaseFormAdapter } from '../../hooks/useFormAdapters';
import { getErrorCode, isUnconfirmedFailure } from '../../services/api/CrmError';
import { ScreenFallback } from '../common/ScreenFallback';
import { DraftFormLayout } from '../forms/DraftFormLayout';
import { EditConflictNotice } from '../forms/EditConflictNotice';
import { useEditForm } from '../forms/useEditForm';

export function EditCaseForm({ caseId }: { caseId: string }) {
  const { t } = useTranslation();
  const query = useCase(caseId);
  if (query.data) return <LoadedCaseForm latestCase={query.data} />;
  return (
    <ScreenFallback query={query} skeletonCardCount={4} notFoundTitle={t('caseForm.notFound')} />
  );
}

function LoadedCaseForm({ latestCase }: { latestCase: CaseDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirmationVisible, setIsConfirmationVisible] = useState(false);
  const controller = useEditForm({
    adapter: useCaseFormAdapter(),
    resource: latestCase,
    buildResolver: (base) => zodResolver(buildCaseEditSchema(base)),
  });
  const { form, base } = controller;

  function showConfirmation() {
    Keyboard.dismiss();
    setIsConfirmationVisible(true);
  }

  function requestSave() {
    if (form.getValues('status') === 'closed') void form.handleSubmit(showConfirmation)();
    else controller.submitForm();
  }

  function discardAndClose() {
    controller.discardDraft();
    navigation.goBack();
  }

  // The user's own request may have closed the case. Until it is confirmed, they can repeat it.
  const isSaveUnconfirmed = controller.isSaving || isUnconfirmedFailure(controller.saveError);
  const isReadOnly = !latestCase.can_edit && !isSaveUnconfirmed;

  function renderNotice() {
    if (isReadOnly) return <ReadOnlyNotice savedCase={latestCase} onDiscard={discardAndClose} />;
    const hasConflict = getErrorCode(controller.saveError) === 'stale_update';
    return (
      hasConflict && (
        <EditConflictNotice title={t('errors.stale_update')} reload={controller.reload} />
      )
    );
  }

  return (
    <>
      <DraftFormLayout
        controller={controller}
        saveLabel={t('caseForm.save')}
        onSave={requestSave}
        isSaveDisabled={isReadOnly}
        notice={renderNotice()}
      >
        <CustomerField form={form} />
        <CaseFields form={form} />
        <StatusField control={form.control} savedCase={base} />
        <AssigneeField control={form.control} savedCase={base} />
      </DraftFormLayout>
      <ClosingConfirmation
        isVisible={isConfirmationVisible}
        onClose={() => setIsConfirmationVisible(false)}
        onConfirmed={controller.submitForm}
      />
    </>
  );
}
