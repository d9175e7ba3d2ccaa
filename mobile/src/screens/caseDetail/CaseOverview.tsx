import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CaseSummaryCard } from './CaseSummaryCard';
import { FollowUpControl } from './followUp/FollowUpControl';
import { FollowUpRow } from './followUp/FollowUpRow';
import { ProductSection } from './products/ProductSection';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { StatusControl } from './status/StatusControl';
import type { CaseDetail, CaseSummary } from '../../domain/models';
import { space } from '../../theme';
import { CallButton } from '../common/CallButton';
import { CustomerCard } from '../common/CustomerCard';
import { RefreshErrorNotice } from '../common/RequestErrorNotice';
import { SectionFallback } from '../common/SectionFallback';

interface CaseOverviewProps {
  /** The loaded case, or its cached list row while `query` has no data. */
  summary: CaseSummary;
  query: UseQueryResult<CaseDetail>;
  hasNoteDraft: boolean;
  onRevealProducts: (offset: number) => void;
}

/** Everything above the timeline. */
export function CaseOverview({
  summary,
  query,
  hasNoteDraft,
  onRevealProducts,
}: CaseOverviewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const caseDetail = query.data;
  return (
    <View style={styles.sections}>
      <RefreshErrorNotice query={query} />
      <CaseSummaryCard summary={summary} description={caseDetail?.description}>
        {caseDetail ? (
          <FollowUpControl caseDetail={caseDetail} />
        ) : (
          <FollowUpRow summary={summary} />
        )}
      </CaseSummaryCard>
      {caseDetail && <StatusControl caseDetail={caseDetail} />}
      {caseDetail?.can_edit === false && (
        <ReadOnlyNotice caseDetail={caseDetail} hasNoteDraft={hasNoteDraft} />
      )}
      <CustomerCard
        customer={summary.customer}
        onPress={() => navigation.navigate('CustomerProfile', { customerId: summary.customer_id })}
      >
        <CallButton customer={summary.customer} relatedCase={summary} />
      </CustomerCard>
      {caseDetail ? (
        <ProductSection caseDetail={caseDetail} onReveal={onRevealProducts} />
      ) : (
        <SectionFallback
          query={query}
          offlineMessage={t('caseDetail.detailsOffline')}
          errorTitle={t('caseDetail.detailsFailed')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: space.md },
});
