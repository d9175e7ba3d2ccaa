import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TeamTotals } from './TeamTotals';
import { WorkloadSection } from './WorkloadSection';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { Workload } from '../../domain/models';
import { useProfile } from '../../hooks/useSession';
import { useWorkloads } from '../../hooks/useTeam';
import { space } from '../../theme';
import { OfflineBanner } from '../common/OfflineBanner';
import { QueryFallback } from '../common/QueryFallback';
import { RefreshErrorNotice } from '../common/RequestErrorNotice';
import { useRefreshControl } from '../common/useRefreshControl';

export function TeamScreen() {
  const { t } = useTranslation();
  // An administrator can change the role while this screen is open.
  const isManager = useProfile().role === 'manager';
  return (
    <Screen>
      <StackHeader title={t('team.title')} />
      {isManager ? (
        <TeamContent />
      ) : (
        <EmptyState
          icon="lock"
          tone="neutral"
          title={t('team.managersOnly.title')}
          message={t('team.managersOnly.message')}
        />
      )}
    </Screen>
  );
}

function TeamContent() {
  const query = useWorkloads();
  const refreshControl = useRefreshControl(query.refetch);
  const insets = useSafeAreaInsets();
  return (
    <>
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
      >
        <RefreshErrorNotice query={query} />
        {query.data ? (
          <TeamWorkloads workloads={query.data} />
        ) : (
          <QueryFallback query={query} skeletonCardCount={4} />
        )}
      </ScrollView>
    </>
  );
}

function TeamWorkloads({ workloads }: { workloads: Workload[] }) {
  const { t } = useTranslation();
  const maxOpenCount = Math.max(...workloads.map((workload) => workload.open_count));
  return (
    <>
      <TeamTotals workloads={workloads} />
      <WorkloadSection
        title={t('team.formerStaff')}
        hint={t('team.formerStaffHint')}
        workloads={workloads.filter((workload) => workload.has_left)}
        maxOpenCount={maxOpenCount}
      />
      <WorkloadSection
        title={t('team.currentStaff')}
        workloads={workloads.filter((workload) => !workload.has_left)}
        maxOpenCount={maxOpenCount}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.lg, padding: space.lg },
});
