import { useTranslation } from 'react-i18next';

import { EditCustomerForm } from './EditCustomerForm';
import { NewCustomerForm } from './NewCustomerForm';
import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function CustomerFormScreen({ route: { params } }: ScreenProps<'CustomerForm'>) {
  const { t } = useTranslation();
  const isEditing = 'customerId' in params;
  return (
    <Screen>
      <StackHeader
        dismissal="close"
        title={t(isEditing ? 'customers.form.editTitle' : 'customers.form.createTitle')}
      />
      {isEditing ? <EditCustomerForm {...params} /> : <NewCustomerForm {...params} />}
    </Screen>
  );
}
