import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { CustomerContact } from '../../domain/models';
import { useCustomerSearch } from '../../hooks/useCustomerSearch';
import { useIsOnline } from '../../hooks/useIsOnline';
import { CallButton } from '../common/CallButton';
import { CustomerCard } from '../common/CustomerCard';
import { SectionFallback } from '../common/SectionFallback';

interface CustomerSearchResultProps {
  mobile: string;
  /** False while more digits may follow, as after a typed 91. */
  isInputComplete: boolean;
}

export function CustomerSearchResult({ mobile, isInputComplete }: CustomerSearchResultProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { query, match } = useCustomerSearch(mobile);
  const offlineMessage = t('search.customer.notCachedMessage');

  if (match) return <CustomerMatch customer={match} />;
  if (match === null) return <NoCustomerMatch mobile={mobile} isInputComplete={isInputComplete} />;
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off"
        tone="neutral"
        title={t('search.notCachedTitle')}
        message={offlineMessage}
      />
    );
  }
  return (
    <SectionFallback
      query={query}
      errorTitle={t('search.failed')}
      offlineMessage={offlineMessage}
    />
  );
}

function CustomerMatch({ customer }: { customer: CustomerContact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  useAnnouncement(customer.name);
  const openProfile = () => navigation.navigate('CustomerProfile', { customerId: customer.id });
  return (
    <>
      <CustomerCard customer={customer} onPress={openProfile}>
        <CallButton customer={customer} />
      </CustomerCard>
      <ButtonRow>
        <Button variant="outline" label={t('search.customer.viewProfile')} onPress={openProfile} />
        <Button
          icon="add"
          label={t('customers.newCase')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('CaseForm', { customerId: customer.id })}
        />
      </ButtonRow>
    </>
  );
}

function NoCustomerMatch({ mobile, isInputComplete }: CustomerSearchResultProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const title = t('search.customer.noMatchTitle');
  useAnnouncement(title);

  // The keypad would cover the button.
  useEffect(() => {
    if (isInputComplete && navigation.isFocused()) Keyboard.dismiss();
  }, [isInputComplete, navigation]);

  return (
    <EmptyState
      icon="person-search"
      tone="info"
      title={title}
      message={t('search.customer.noMatchMessage')}
    >
      <Button
        icon="person-add"
        label={t('search.customer.create')}
        disabled={!isOnline}
        onPress={() => navigation.navigate('CustomerForm', { mobile })}
      />
    </EmptyState>
  );
}
