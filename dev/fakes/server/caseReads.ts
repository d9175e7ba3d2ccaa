import {
  buildCaseDetail,
  buildCaseSummary,
  findCase,
  findCustomer,
  getFollowUpState,
  listOpenCases,
  listStoreCases,
} from './caseRecords';
import type { CaseRecord, Handlers, RequestContext } from './fakeDatabase';
import { requireFound, selectPage } from './requestRules';
import { convertToZonedTime } from '../../../mobile/src/domain/calendarDate';
import { normalizeCaseNumber } from '../../../mobile/src/domain/caseNumber';
import { normalizeMobileNumber } from '../../../mobile/src/domain/mobileNumber';
import type { CaseStatus } from '../../../mobile/src/domain/models';
import { normalizeText } from '../../../mobile/src/domain/text';
import type { CaseQuery } from '../../../mobile/src/services/api/CrmApi';

export function createCaseReadHandlers(
  context: RequestContext,
): Handlers<'listCases' | 'countCases' | 'getCase' | 'getCaseByNumber' | 'getCustomerHistory'> {
  function isFollowUpDue(record: CaseRecord): boolean {
    const state = getFollowUpState(context, record);
    return state === 'due_today' || state === 'overdue';
  }

  function matchesSearchText(record: CaseRecord, searchText: string): boolean {
    const customer = findCustomer(context, record.customer_id);
    const term = normalizeMobileNumber(searchText) ?? normalizeText(searchText).toLowerCase();
    const searchedTexts = [record.title, record.case_number, customer.name, customer.mobile];
    return (
      record.case_number === normalizeCaseNumber(searchText) ||
      searchedTexts.some((text) => text.toLowerCase().includes(term))
    );
  }

  function matchesQuery(record: CaseRecord, query: CaseQuery): boolean {
    const { date } = convertToZonedTime(record.created_at, context.user.store.time_zone);
    const assigneeId = query.scope === 'mine' ? context.user.id : query.assigneeId;
    return (
      (!assigneeId || record.assignee_id === assigneeId) &&
      (!query.customerId || record.customer_id === query.customerId) &&
      (!query.types?.length || query.types.includes(record.type)) &&
      (!query.statuses?.length || query.statuses.some((status) => status === record.status)) &&
      (!query.from || date >= query.from) &&
      (!query.to || date <= query.to) &&
      (!query.isFollowUpDue || isFollowUpDue(record)) &&
      (!query.searchText || matchesSearchText(record, query.searchText))
    );
  }

  function selectCasePage(records: CaseRecord[], cursor?: string) {
    const page = selectPage(
      records,
      (record) => `${record.created_at} ${record.case_number}`,
      cursor,
    );
    return { ...page, items: page.items.map((record) => buildCaseSummary(context, record)) };
  }

  const filterCases = (query: CaseQuery) =>
    listOpenCases(context).filter((record) => matchesQuery(record, query));

  return {
    listCases: (query, cursor) => selectCasePage(filterCases(query), cursor),

    countCases(scope) {
      const records = filterCases({ scope });
      const countStatus = (status: CaseStatus) =>
        records.filter((record) => record.status === status).length;
      return {
        total: records.length,
        new: countStatus('new'),
        in_progress: countStatus('in_progress'),
        on_hold: countStatus('on_hold'),
        resolved: countStatus('resolved'),
        follow_up_due: records.filter(isFollowUpDue).length,
      };
    },

    getCase: (caseId) => buildCaseDetail(context, findCase(context, caseId)),

    getCaseByNumber(input) {
      const caseNumber = normalizeCaseNumber(input);
      const record = listStoreCases(context).find(
        (candidate) => candidate.case_number === caseNumber,
      );
      return buildCaseDetail(context, requireFound(record, 'case'));
    },

    getCustomerHistory(customerId, cursor) {
      const { id } = findCustomer(context, customerId);
      const records = listStoreCases(context).filter((record) => record.customer_id === id);
      const closedRecords = records.filter((record) => record.status === 'closed');
      return {
        ...selectCasePage(closedRecords, cursor),
        open_count: records.length - closedRecords.length,
        closed_count: closedRecords.length,
      };
    },
  };
}
