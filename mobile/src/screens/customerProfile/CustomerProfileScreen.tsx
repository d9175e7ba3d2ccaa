import { useTranslation } from 'react-i18next';

import { ProfileList } from './ProfileList';
import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { useCustomer } from '../../hooks/useCustomer';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/routes';
import { OfflineBanner } from '../common/OfflineBanner';
import { ScreenFallback } from '../common/ScreenFallback';

export function CustomerProfileScreen({ route, navigation }: ScreenProps<'CustomerProfile'>) {
  const { customerId } = route.params;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { query, contact } = useCustomer(customerId);
  return (
    <Screen>
      <StackHeader title={t('customers.profile.title')}>
        {contact && (
          <TextButton
            label={t('customers.profile.edit')}
            disabled={!isOnline}
            onPress={() => navigation.navigate('CustomerForm', { customerId })}
          />
        )}
      </StackHeader>
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
      {contact ? (
        <ProfileList contact={contact} customerQuery={query} />
      ) : (
        <ScreenFallback
          query={query}
          skeletonCardCount={3}
          notFoundTitle={t('customers.notFound')}
        />
      )}
    </Screen>
  );
}
