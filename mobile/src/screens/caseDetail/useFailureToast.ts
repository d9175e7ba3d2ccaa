import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/Toast';
import type { CaseSummary } from '../../domain/models';

/** Reports a write that fails after the user has left the case, where its inline error is hidden. */
export function useFailureToast(
  { case_number: caseNumber }: CaseSummary,
  changeKind: 'status' | 'followUp' | 'product',
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return function reportFailureIfUnfocused() {
    if (navigation.isFocused()) return;
    showToast({ icon: 'error', message: t(`caseDetail.notSaved.${changeKind}`, { caseNumber }) });
  };
}
