import { useTranslation } from 'react-i18next';

import { EditCaseForm } from './EditCaseForm';
import { NewCaseForm } from './NewCaseForm';
import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function CaseFormScreen({ route }: ScreenProps<'CaseForm'>) {
  const { t } = useTranslation();
  const { caseId, customerId, draftKey } = route.params;
  return (
    <Screen>
      <StackHeader
        dismissal="close"
        title={t(caseId ? 'caseForm.editTitle' : 'caseForm.createTitle')}
      />
      {caseId ? (
        <EditCaseForm caseId={caseId} />
      ) : (
        <NewCaseForm initialCustomerId={customerId} draftKey={draftKey} />
      )}
    </Screen>
  );
}
