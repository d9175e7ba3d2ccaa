import { useTranslation } from 'react-i18next';

import { CaseListFooter } from './CaseListFooter';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { ListScope } from '../../domain/caseFilters';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { MatchingCases } from '../../hooks/useMatchingCases';
import { QueryFallback } from '../common/QueryFallback';

interface CaseListEmptyStateProps {
  scope: ListScope;
  matches: MatchingCases;
  hasFilters: boolean;
  onClearFilters: () => void;
  onClearSearch: () => void;
}

/** The state of a list with no rows: loading, failed, offline, empty or no match. */
export function CaseListEmptyState({
  scope,
  matches,
  hasFilters,
  onClearFilters,
  onClearSearch,
}: CaseListEmptyStateProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!matches.cases) return <QueryFallback query={matches.query} skeletonCardCount={6} />;
  if (!matches.hasCriteria) {
    return (
      <EmptyState
        icon="task-alt"
        tone="secondary"
        title={t(`caseList.empty.${scope}.title`)}
        message={t(`caseList.empty.${scope}.message`)}
      />
    );
  }
  if (!matches.isComplete && isOnline) return <CaseListFooter matches={matches} />;

  const hint = t(hasFilters ? 'caseList.noMatch.filterMessage' : 'caseList.noMatch.searchMessage');
  return (
    <EmptyState
      icon={hasFilters ? 'filter-alt-off' : 'search-off'}
      tone="info"
      title={t('caseList.noMatch.title')}
      message={matches.isComplete ? hint : t('caseList.savedCasesOnly')}
    >
      {hasFilters ? (
        <Button variant="outline" label={t('caseList.filter.clear')} onPress={onClearFilters} />
      ) : (
        <Button variant="outline" label={t('caseList.search.clear')} onPress={onClearSearch} />
      )}
    </EmptyState>
  );
}
