import { useTranslation } from 'react-i18next';

import { reportStorageFailure } from './reportStorageFailure';
import { showToast } from '../../components/Toast';
import { countryCallingCode } from '../../domain/mobileNumber';
import type { CaseSummary, CustomerContact } from '../../domain/models';
import { useApp } from '../../hooks/useApp';
import { useSession } from '../../hooks/useSession';
import { startedCallKey } from '../../state/startedCall';

export type RelatedCase = Pick<CaseSummary, 'id' | 'case_number'>;

/** Returns a function that opens the dialer. With a case, the app later asks for the outcome. */
export function useCustomerCall() {
  const { t } = useTranslation();
  const { device } = useApp();
  const { startedCalls } = useSession();

  return async function callCustomer(customer: CustomerContact, relatedCase?: RelatedCase) {
    try {
      await device.dialer.openDialer(`${countryCallingCode}${customer.mobile}`);
    } catch {
      showToast({ icon: 'phone-disabled', message: t('common.callNotStarted') });
      return;
    }
    if (!relatedCase) return;
    await startedCalls
      .saveRecord(startedCallKey, {
        idempotencyKey: device.generateUuid(),
        caseId: relatedCase.id,
        caseNumber: relatedCase.case_number,
      })
      .catch(reportStorageFailure);
  };
}
