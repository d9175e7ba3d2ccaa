import { convertToZonedTime, type StoreCalendar } from './calendarDate';
import type { CaseCriteria } from './caseFilters';
import { normalizeCaseNumber } from './caseNumber';
import { formatMobileNumber, normalizeMobileNumber } from './mobileNumber';
import type { CaseSummary } from './models';
import { convertDevanagariDigits } from './text';

function normalizeSearchText(text: string): string {
  return convertDevanagariDigits(text).toLowerCase();
}

function matchesSearchText(summary: CaseSummary, searchText: string): boolean {
  const { name, mobile } = summary.customer;
  const term = normalizeMobileNumber(searchText) ?? normalizeSearchText(searchText);
  const values = [summary.title, summary.case_number, name, mobile, formatMobileNumber(mobile)];
  return (
    summary.case_number === normalizeCaseNumber(searchText) ||
    values.some((value) => normalizeSearchText(value).includes(term))
  );
}

/** Applies `criteria` to a cached row, for when the server's result is not available. */
export function matchesCriteria(
  summary: CaseSummary,
  { types, statuses, from, to, isFollowUpDue, searchText }: CaseCriteria,
  { timeZone, today }: StoreCalendar,
): boolean {
  const getCreatedDate = () => convertToZonedTime(summary.created_at, timeZone).date;
  return (
    (!types || types.includes(summary.type)) &&
    (!statuses || statuses.some((status) => status === summary.status)) &&
    (!from || getCreatedDate() >= from) &&
    (!to || getCreatedDate() <= to) &&
    (!isFollowUpDue || (summary.follow_up_date !== null && summary.follow_up_date <= today)) &&
    (!searchText || matchesSearchText(summary, searchText))
  );
}

/**
 * Extends the first pages of a list with the `otherCases` that sort after them. Any other case
 * that `newestCases` lacks has left the list.
 */
export function appendOlderCases(
  newestCases: CaseSummary[],
  otherCases: CaseSummary[],
): CaseSummary[] {
  const lastCase = newestCases.at(-1);
  if (!lastCase) return otherCases;
  const listedIds = new Set(newestCases.map(({ id }) => id));
  const olderCases = otherCases.filter(
    (summary) =>
      !listedIds.has(summary.id) &&
      Date.parse(summary.created_at) <= Date.parse(lastCase.created_at),
  );
  return [...newestCases, ...olderCases];
}
