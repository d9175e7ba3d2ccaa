import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { useCachedCaseSummary, useCase } from '../../hooks/useCase';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme';
import { CallButton } from '../common/CallButton';
import { CustomerCard } from '../common/CustomerCard';
import { OfflineBanner } from '../common/OfflineBanner';
import { QueryFallback } from '../common/QueryFallback';
import { useRefreshControl } from '../common/useRefreshControl';
import { CaseTimeline } from '../notes/CaseTimeline';
import { NoteComposer } from '../notes/NoteComposer';
import { CaseSummaryCard } from './CaseSummaryCard';

export function CaseDetailScreen({ route, navigation }: ScreenProps<'CaseDetail'>) {
  const { caseId } = route.params;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useCase(caseId);
  const cachedSummary = useCachedCaseSummary(caseId);
  const refreshControl = useRefreshControl(query.refetch);
  const summary = query.data ?? cachedSummary;

  if (!summary) {
    return (
      <Screen>
        <StackHeader title={t('caseDetail.title')} />
        <QueryFallback query={query} skeletonCardCount={3} />
      </Screen>
    );
  }
  const header = (
    <View style={styles.sections}>
      <CaseSummaryCard summary={summary} description={query.data?.description} />
      <CustomerCard
        customer={summary.customer}
        onPress={() => navigation.navigate('CustomerProfile', { customerId: summary.customer_id })}
      >
        <CallButton customer={summary.customer} relatedCase={summary} />
      </CustomerCard>
    </View>
  );
  return (
    <Screen>
      <StackHeader title={summary.case_number}>
        <TextButton
          label={t('caseDetail.edit')}
          disabled={!isOnline || !query.data?.can_edit}
          onPress={() => navigation.navigate('CaseForm', { caseId })}
        />
      </StackHeader>
      <OfflineBanner message={t('caseDetail.offline')} />
      <CaseTimeline
        caseId={caseId}
        caseDetail={query.data}
        header={header}
        refreshControl={refreshControl}
      />
      {summary.status !== 'closed' && (
        <NoteComposer caseId={caseId} caseNumber={summary.case_number} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ sections: { gap: space.md } });
