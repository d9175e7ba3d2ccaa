import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/Card';
import { LabelValueRow } from '../../components/LabelValueRow';
import type { Customer } from '../../domain/models';

export function DetailsCard({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const placeholder = t('customers.profile.notAdded');
  return (
    <RowCard>
      <LabelValueRow
        label={t('customers.email')}
        value={customer.email}
        placeholder={placeholder}
      />
      <LabelValueRow label={t('customers.city')} value={customer.city} placeholder={placeholder} />
      <LabelValueRow
        label={t('customers.loyaltyId')}
        value={customer.loyalty_id}
        placeholder={placeholder}
      />
    </RowCard>
  );
}
