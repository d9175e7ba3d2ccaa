import { useTranslation } from 'react-i18next';

import { ReassignBar } from './ReassignBar';
import { SelectableCaseRow } from './SelectableCaseRow';
import { SelectionBar } from './SelectionBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useCaseList } from '../../hooks/useCaseList';
import { useCaseSelection } from '../../hooks/useCaseSelection';
import { useWorkloads } from '../../hooks/useTeam';
import type { ScreenProps } from '../../navigation/routes';
import { OfflineBanner } from '../common/OfflineBanner';
import { PagedCaseList } from '../common/PagedCaseList';
import { PagingFooter } from '../common/PagingFooter';
import { QueryFallback } from '../common/QueryFallback';

export function TeamMemberScreen({ navigation, route }: ScreenProps<'TeamMember'>) {
  const { staffId, displayName } = route.params;
  const { t } = useTranslation();
  const query = useCaseList({ scope: 'store', assigneeId: staffId });
  const workloadsQuery = useWorkloads();
  const workload = workloadsQuery.data?.find(({ id }) => id === staffId);
  const selection = useCaseSelection(query, workload?.open_count ?? 0);

  const emptyState = query.data ? (
    <EmptyState
      icon="task-alt"
      tone="secondary"
      title={t('team.empty.title')}
      message={t('team.empty.message', { name: displayName })}
    >
      <Button
        variant="outline"
        label={t('team.empty.action')}
        onPress={() => navigation.goBack()}
      />
    </EmptyState>
  ) : (
    <QueryFallback query={query} skeletonCardCount={5} />
  );

  return (
    <Screen>
      <StackHeader title={displayName} />
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
      {selection.totalCount > 0 && <SelectionBar selection={selection} />}
      <PagedCaseList
        query={query}
        cases={query.data}
        renderCase={(summary) => (
          <SelectableCaseRow
            summary={summary}
            isSelected={selection.isSelected(summary.id)}
            onToggle={selection.toggleCase}
          />
        )}
        emptyState={emptyState}
        footer={<PagingFooter query={query} />}
        onRefresh={() => Promise.all([query.refetch(), workloadsQuery.refetch()])}
      />
      <ReassignBar currentAssignee={route.params} selection={selection} />
    </Screen>
  );
}
