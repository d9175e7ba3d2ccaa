import { useTranslation } from 'react-i18next';

import { useCustomerCall, type RelatedCase } from './useCustomerCall';
import { IconButton } from '../../components/IconButton';
import type { CustomerContact } from '../../domain/models';
import { useApp } from '../../hooks/useApp';

interface CallButtonProps {
  customer: CustomerContact;
  relatedCase?: RelatedCase;
}

/** The round call button. It is hidden on a device that cannot place calls. */
export function CallButton({ customer, relatedCase }: CallButtonProps) {
  const { t } = useTranslation();
  const callCustomer = useCustomerCall();
  if (!useApp().canPlaceCalls) return null;
  return (
    <IconButton
      icon="call"
      variant="secondary"
      accessibleName={t('common.callPerson', { name: customer.name })}
      onPress={() => void callCustomer(customer, relatedCase)}
    />
  );
}
