import type { CalendarDate } from './calendarDate';
import { resolveDateRange, type DatePreset, type DateRange } from './dateRange';
import type { CaseType, OpenCaseStatus } from './models';

/** The scopes whose lists have filters and counts. */
export type ListScope = 'store' | 'mine';

/** What the user selected. An empty array selects every value. */
export interface CaseFilters {
  types: CaseType[];
  statuses: OpenCaseStatus[];
  /** A preset is kept by name, so that it stays relative to the current date. */
  createdPeriod: DatePreset | DateRange | null;
  isFollowUpDue: boolean;
}

/** The conditions that a listed case must meet. An unused condition is absent. */
export interface CaseCriteria extends Partial<DateRange> {
  types?: CaseType[];
  statuses?: OpenCaseStatus[];
  isFollowUpDue?: boolean;
  searchText?: string;
}

export const emptyFilters: CaseFilters = {
  types: [],
  statuses: [],
  createdPeriod: null,
  isFollowUpDue: false,
};

export function countActiveFilters(filters: CaseFilters): number {
  return (
    filters.types.length +
    filters.statuses.length +
    Number(filters.createdPeriod !== null) +
    Number(filters.isFollowUpDue)
  );
}

/** Sorts the arrays, so that the order of selection does not change the cache key. */
export function buildCaseCriteria(
  { types, statuses, createdPeriod, isFollowUpDue }: CaseFilters,
  searchText: string,
  today: CalendarDate,
): CaseCriteria {
  return {
    ...(types.length > 0 && { types: [...types].sort() }),
    ...(statuses.length > 0 && { statuses: [...statuses].sort() }),
    ...(createdPeriod && resolveDateRange(createdPeriod, today)),
    ...(isFollowUpDue && { isFollowUpDue }),
    ...(searchText !== '' && { searchText }),
  };
}
