import { useCallback, useState } from 'react';

import type { CaseListQuery } from './useCaseList';
import {
  countSelectedCases,
  emptySelection,
  fullSelection,
  isCaseSelected,
  isFullSelection,
  listSelectedIds,
  maxPartialSelectionSize,
  toggleCase,
} from '../domain/caseSelection';

/** A snapshot of the selection, so that a retry repeats the request after the list has changed. */
export interface SelectedCases {
  /** Absent when every case is selected. */
  caseIds?: string[];
  caseCount: number;
}

export type CaseSelectionState = ReturnType<typeof useCaseSelection>;

/** Tracks the selected rows of `query`. `openCount` is the list's length with all pages loaded. */
export function useCaseSelection(query: CaseListQuery, openCount: number) {
  const [selection, setSelection] = useState(emptySelection);
  const loadedCases = query.data ?? [];
  const totalCount = Math.max(loadedCases.length, query.hasNextPage ? openCount : 0);
  const selectedCount = countSelectedCases(selection, loadedCases, totalCount);

  /** "All except some" is sent as a list of ids, so it loads the remaining pages. */
  async function resolveSelection(): Promise<SelectedCases> {
    if (isFullSelection(selection)) return { caseCount: selectedCount };
    let result = query;
    while (selection.isSelectedByDefault && result.hasNextPage) {
      result = await query.fetchNextPage({ cancelRefetch: false, throwOnError: true });
    }
    const caseIds = listSelectedIds(selection, result.data ?? []);
    return { caseIds, caseCount: caseIds.length };
  }

  return {
    totalCount,
    selectedCount,
    isTooLarge: !isFullSelection(selection) && selectedCount > maxPartialSelectionSize,
    isSelected: (caseId: string) => isCaseSelected(selection, caseId),
    toggleCase: useCallback(
      (caseId: string) => setSelection((current) => toggleCase(current, caseId)),
      [],
    ),
    selectAll: () => setSelection(fullSelection),
    clearSelection: () => setSelection(emptySelection),
    resolveSelection,
  };
}
