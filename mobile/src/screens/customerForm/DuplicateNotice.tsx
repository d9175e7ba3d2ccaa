import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { CrmError } from '../../services/api/CrmError';

/** Returns the id of the customer who has the mobile number that `error` refused. */
export function getDuplicateCustomerId(error: unknown): string | undefined {
  const isDuplicate = error instanceof CrmError && error.code === 'duplicate_mobile';
  return isDuplicate ? error.details.customer_id : undefined;
}

interface DuplicateNoticeProps {
  customerId: string;
  /** Replaces the link to the profile, when a Case Form is waiting for a customer. */
  onSelect?: (customerId: string) => void;
}

export function DuplicateNotice({ customerId, onSelect }: DuplicateNoticeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = onSelect
    ? { label: t('customers.form.selectDuplicate'), onPress: () => onSelect(customerId) }
    : {
        label: t('customers.form.viewDuplicate'),
        onPress: () => navigation.navigate('CustomerProfile', { customerId }),
      };
  return <Notice tone="error" title={t('errors.duplicate_mobile')} action={action} />;
}
