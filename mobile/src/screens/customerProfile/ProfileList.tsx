import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CaseSectionHeader } from './CaseSectionHeader';
import { ContactHeader } from './ContactHeader';
import { DetailsCard } from './DetailsCard';
import { PastCaseRow } from './PastCaseRow';
import { buildOpenRows, buildPastRows, getRowKey, type ProfileRow } from './profileRows';
import { SummaryBand } from './SummaryBand';
import type { Customer, CustomerContact } from '../../domain/models';
import { useCustomerHistory, useCustomerOpenCases } from '../../hooks/useCustomer';
import { useNextPageRequest } from '../../hooks/useNextPageRequest';
import { space } from '../../theme';
import { CaseRow } from '../common/CaseRow';
import { PagingFooter } from '../common/PagingFooter';
import { RefreshErrorNotice } from '../common/RequestErrorNotice';
import { SectionFallback } from '../common/SectionFallback';
import { useRefreshControl } from '../common/useRefreshControl';

interface ProfileListProps {
  contact: CustomerContact;
  customerQuery: UseQueryResult<Customer>;
}

export function ProfileList({ contact, customerQuery }: ProfileListProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { query: openQuery, cases: openCases } = useCustomerOpenCases(contact.id);
  const historyQuery = useCustomerHistory(contact.id);
  const { data: customer } = customerQuery;
  const { data: history } = historyQuery;

  const queries = [customerQuery, openQuery, historyQuery];
  const refetchProfile = () => Promise.all(queries.map((query) => query.refetch()));
  const refreshControl = useRefreshControl(refetchProfile);
  const failedQuery = queries.find((query) => query.isRefetchError && !query.isFetching);

  // Past cases follow the last page of open cases, so only the end of the list ever grows.
  const pagedQuery = openQuery.hasNextPage ? openQuery : historyQuery;
  const pastRows = openQuery.hasNextPage ? [] : buildPastRows(history?.cases);
  const rows = [...buildOpenRows(openCases), ...pastRows];
  const requestNextPage = useNextPageRequest(pagedQuery, rows.length);

  function renderRow({ item: row }: { item: ProfileRow }) {
    switch (row.kind) {
      case 'openHeader':
        return (
          <CaseSectionHeader
            title={t('customers.profile.openCases')}
            emptyMessage={t('customers.profile.noOpenCases')}
            rowCount={openCases?.length}
            query={openQuery}
          />
        );
      case 'openCase':
        return (
          <View style={styles.openCase}>
            <CaseRow summary={row.summary} hasCallButton={false} />
          </View>
        );
      case 'pastHeader':
        return (
          <CaseSectionHeader
            title={t('customers.profile.pastCases')}
            emptyMessage={t('customers.profile.noPastCases')}
            rowCount={history?.cases.length}
            query={historyQuery}
          />
        );
      case 'pastCase':
        return <PastCaseRow summary={row.summary} isFirst={row.isFirst} isLast={row.isLast} />;
    }
  }

  const header = (
    <View style={styles.header}>
      {failedQuery && <RefreshErrorNotice query={failedQuery} onRetry={refetchProfile} />}
      <ContactHeader contact={contact} />
      <SummaryBand
        openCount={history?.openCount}
        closedCount={history?.closedCount}
        createdAt={customer?.created_at}
      />
      {customer ? (
        <DetailsCard customer={customer} />
      ) : (
        <SectionFallback
          query={customerQuery}
          offlineMessage={t('customers.profile.detailsNotCached')}
        />
      )}
    </View>
  );

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={(row) => row.kind}
      ListHeaderComponent={header}
      ListFooterComponent={<PagingFooter query={pagedQuery} />}
      onEndReached={requestNextPage}
      refreshControl={refreshControl}
      // Anchoring a row would scroll the name out of view as the sections above it load.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: space.lg, paddingBottom: insets.bottom + space.lg }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingBottom: space.md },
  openCase: { paddingBottom: space.md },
});
