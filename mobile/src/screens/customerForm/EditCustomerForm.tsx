import { zodResolver } from '@hookform/resolvers/zod';
import { useTranslation } from 'react-i18next';

import { CustomerFields } from './CustomerFields';
import { DuplicateNotice, getDuplicateCustomerId } from './DuplicateNotice';
import { customerFormSchema } from '../../domain/customerForm';
import type { Customer } from '../../domain/models';
import { useCustomer } from '../../hooks/useCustomer';
import { useCustomerFormAdapter } from '../../hooks/useFormAdapters';
import { getErrorCode } from '../../services/api/CrmError';
import { ScreenFallback } from '../common/ScreenFallback';
import { DraftFormLayout } from '../forms/DraftFormLayout';
import { EditConflictNotice } from '../forms/EditConflictNotice';
import { useEditForm } from '../forms/useEditForm';

export function EditCustomerForm({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const { query } = useCustomer(customerId);
  if (query.data) return <LoadedCustomerForm customer={query.data} />;
  return (
    <ScreenFallback query={query} skeletonCardCount={3} notFoundTitle={t('customers.notFound')} />
  );
}

function LoadedCustomerForm({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const controller = useEditForm({
    adapter: useCustomerFormAdapter(),
    resource: customer,
    buildResolver: () => zodResolver(customerFormSchema),
  });

  function renderNotice() {
    if (getErrorCode(controller.saveError) === 'stale_update') {
      return <EditConflictNotice title={t('customers.form.conflict')} reload={controller.reload} />;
    }
    const duplicateId = getDuplicateCustomerId(controller.saveError);
    return duplicateId && <DuplicateNotice customerId={duplicateId} />;
  }

  return (
    <DraftFormLayout
      controller={controller}
      saveLabel={t('customers.form.save')}
      notice={renderNotice()}
    >
      <CustomerFields form={controller.form} onMobileChange={controller.clearSaveError} />
    </DraftFormLayout>
  );
}
