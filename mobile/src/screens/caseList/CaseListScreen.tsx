import { CaseListEmptyState } from './CaseListEmptyState';
import { CaseListFooter } from './CaseListFooter';
import { CaseListHeader } from './CaseListHeader';
import { FilterBar } from './FilterBar';
import { NewCaseButton, newCaseButtonClearance } from './NewCaseButton';
import { SearchHeader } from './SearchHeader';
import { useListSearch } from './useListSearch';
import { Screen } from '../../components/Screen';
import {
  buildCaseCriteria,
  countActiveFilters,
  emptyFilters,
  type CaseFilters,
  type ListScope,
} from '../../domain/caseFilters';
import { useCaseFilters } from '../../hooks/useCaseFilters';
import { useCaseCounts } from '../../hooks/useCaseList';
import { useMatchingCases } from '../../hooks/useMatchingCases';
import { useStoreCalendar } from '../../hooks/useStoreCalendar';
import { CaseRow } from '../common/CaseRow';
import { OfflineBanner } from '../common/OfflineBanner';
import { PagedCaseList } from '../common/PagedCaseList';
import { reportStorageFailure } from '../common/reportStorageFailure';

export function CaseListScreen({ scope }: { scope: ListScope }) {
  const { today } = useStoreCalendar();
  const { filters, saveFilters } = useCaseFilters(scope);
  const search = useListSearch();
  const criteria = buildCaseCriteria(filters, search.appliedText, today);
  const matches = useMatchingCases(scope, criteria);
  const countsQuery = useCaseCounts(scope);

  function updateFilters(changes: Partial<CaseFilters>) {
    saveFilters({ ...filters, ...changes }).catch(reportStorageFailure);
  }

  return (
    <Screen>
      {search.isOpen ? (
        <SearchHeader search={search} />
      ) : (
        <CaseListHeader
          scope={scope}
          matches={matches}
          openCount={countsQuery.data?.total}
          onSearchPress={search.openSearch}
        />
      )}
      <OfflineBanner updatedAt={matches.updatedAt} />
      <FilterBar
        filters={filters}
        counts={countsQuery.data}
        hasSearchText={search.appliedText !== ''}
        onChange={updateFilters}
      />
      <PagedCaseList
        // Other criteria make another list, which starts at its top.
        key={JSON.stringify(criteria)}
        query={matches.query}
        cases={matches.cases}
        renderCase={(summary) => <CaseRow summary={summary} />}
        emptyState={
          <CaseListEmptyState
            scope={scope}
            matches={matches}
            hasFilters={countActiveFilters(filters) > 0}
            onClearFilters={() => updateFilters(emptyFilters)}
            onClearSearch={search.clearText}
          />
        }
        footer={<CaseListFooter matches={matches} />}
        bottomPadding={newCaseButtonClearance}
        onRefresh={() => Promise.all([matches.query.refetch(), countsQuery.refetch()])}
      />
      <NewCaseButton />
    </Screen>
  );
}
