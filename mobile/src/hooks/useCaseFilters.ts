import { useStore } from 'zustand';

import { useSession } from './useSession';
import { emptyFilters, type CaseFilters, type ListScope } from '../domain/caseFilters';

/** The filters that the signed-in user last applied to the list of `scope`. */
export function useCaseFilters(scope: ListScope) {
  const filterStore = useSession().filters;
  return {
    filters: useStore(filterStore, (records) => records[scope] ?? emptyFilters),
    saveFilters: (filters: CaseFilters) => filterStore.saveRecord(scope, filters),
  };
}
