import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useCustomerOpenCases } from '../../hooks/useCustomer';

/** Links to the customer's only open case, or to the profile that lists several. */
export function OpenCaseHint({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cases = [] } = useCustomerOpenCases(customerId);
  const [newestCase] = cases;
  if (!newestCase) return null;

  const viewOpenCases = () => {
    if (cases.length === 1) navigation.navigate('CaseDetail', { caseId: newestCase.id });
    else navigation.navigate('CustomerProfile', { customerId });
  };
  return (
    <Notice
      tone="warning"
      title={t('caseForm.customer.openCases', { count: cases.length })}
      message={`${newestCase.case_number} · ${newestCase.title}`}
      action={{ label: t('caseForm.customer.viewOpenCases'), onPress: viewOpenCases }}
    />
  );
}
