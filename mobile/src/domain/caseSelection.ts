import { toggleItem } from './toggleItem';

/** A selection over a paged list, which can include rows that are not loaded. */
export interface CaseSelection {
  isSelectedByDefault: boolean;
  /** The cases whose state is the opposite of `isSelectedByDefault`. */
  toggledIds: string[];
}

export const emptySelection: CaseSelection = { isSelectedByDefault: false, toggledIds: [] };
export const fullSelection: CaseSelection = { isSelectedByDefault: true, toggledIds: [] };

/** The server's limit on `case_ids`. A full selection sends no ids and has no limit. */
export const maxPartialSelectionSize = 1000;

export function isFullSelection(selection: CaseSelection): boolean {
  return selection.isSelectedByDefault && selection.toggledIds.length === 0;
}

export function isCaseSelected(selection: CaseSelection, caseId: string): boolean {
  return selection.isSelectedByDefault !== selection.toggledIds.includes(caseId);
}

export function toggleCase(selection: CaseSelection, caseId: string): CaseSelection {
  return { ...selection, toggledIds: toggleItem(selection.toggledIds, caseId) };
}

export function listSelectedIds(selection: CaseSelection, cases: { id: string }[]): string[] {
  return cases.map(({ id }) => id).filter((id) => isCaseSelected(selection, id));
}

/** `totalCount` includes the cases that are not in `loadedCases`. */
export function countSelectedCases(
  selection: CaseSelection,
  loadedCases: { id: string }[],
  totalCount: number,
): number {
  const unloadedCount = selection.isSelectedByDefault ? totalCount - loadedCases.length : 0;
  return listSelectedIds(selection, loadedCases).length + unloadedCount;
}
